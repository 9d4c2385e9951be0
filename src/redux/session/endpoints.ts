import { api } from '../api/api'
import { read, write } from '../api/endpoints'
import { signedOut } from './slice'

export const sessionApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestCode: write(build, 'requestCode'),
    verifyCode: write(build, 'verifyCode'),
    readMe: read(build, 'readMe', { tags: ['Me'] }),
    updateMe: write(build, 'updateMe', {
      tags: ({ body }) => {
        if (body.language) return ['Me', 'Notices']
        return 'shareBookings' in body ? ['Me', 'Friends'] : ['Me']
      },
    }),
    readWaiver: read(build, 'readWaiver', { tags: ['Studio'], offline: true }),
    acceptWaiver: write(build, 'acceptWaiver', { tags: ['Me', 'Studio'] }),
    readStudioInfo: read(build, 'readStudioInfo', { tags: ['Studio'], offline: true }),
    signOut: build.mutation<null, { everywhere: boolean }>({
      // She can always leave this phone. Leaving the others takes the server.
      async queryFn(body, { dispatch }, _, send) {
        const { error } = await send({ name: 'signOut', input: { body } })
        if (error && body.everywhere) return { error }
        dispatch(signedOut())
        return { data: null }
      },
    }),
  }),
})

export const {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useReadMeQuery,
  useUpdateMeMutation,
  useReadWaiverQuery,
  useAcceptWaiverMutation,
  useReadStudioInfoQuery,
  useSignOutMutation,
} = sessionApi
