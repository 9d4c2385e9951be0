import { api } from '../api/api'
import { read, write } from '../api/endpoints'

const passkeysApi = api.injectEndpoints({
  endpoints: (build) => ({
    listPasskeys: read(build, 'listPasskeys', { tags: ['Passkeys'] }),
    beginPasskey: write(build, 'beginPasskey'),
    addPasskey: write(build, 'addPasskey', { tags: ['Passkeys'] }),
    removePasskey: write(build, 'removePasskey', { tags: ['Passkeys'] }),
    beginPasskeySignIn: write(build, 'beginPasskeySignIn'),
    verifyPasskey: write(build, 'verifyPasskey'),
  }),
})

export const {
  useListPasskeysQuery,
  useBeginPasskeyMutation,
  useAddPasskeyMutation,
  useRemovePasskeyMutation,
  useBeginPasskeySignInMutation,
  useVerifyPasskeyMutation,
} = passkeysApi
