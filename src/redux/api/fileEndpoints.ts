import { type Input, type Reply, type RouteName, contract } from '@nabda/core/contract'
import type { Route } from '@nabda/core/contract/route'
import type { ApiError } from '../../global/apiError'
import type { PhoneFile } from '../../global/services/phone'
import type { CallInput, Extra } from './baseQuery'
import { type Build, type Mutation, type Tagged, tagsFor } from './endpoints'

type UploadArg<Name extends RouteName> = Omit<Input<Name>, 'body'> & { file: PhoneFile }

const tooLarge: ApiError = { code: 'too_large', status: 413, message: 'The file is too large' }

/** Sends a picked file. A mutation's argument is not kept, so the bytes never sit in the store. */
export function upload<Name extends RouteName>(
  build: Build,
  name: Name,
  options: Tagged<UploadArg<Name>> = {},
): Mutation<UploadArg<Name>, Reply<Name>> {
  const route: Route = contract[name]
  const { mediaTypes = [], maxBytes = 0 } = route.upload ?? {}
  return build.mutation<Reply<Name>, UploadArg<Name>>({
    async queryFn({ file, ...input }, _api, _options, send) {
      if (file.bytes.length > maxBytes) return { error: tooLarge }
      // Phones label files loosely, and the server goes by the content.
      const [usual = file.mediaType] = mediaTypes
      const mediaType = mediaTypes.includes(file.mediaType) ? file.mediaType : usual
      const { data, error } = await send({
        name,
        input: { ...input, file: { ...file, mediaType } },
      })
      return error ? { error } : { data: data as Reply<Name> }
    },
    invalidatesTags: tagsFor(options),
  })
}

type DownloadArg<Name extends RouteName> = Input<Name> & { fileName: string }

/** Fetches a file and hands it straight to the phone. The result is false if she backs out. */
export function download<Name extends RouteName>(
  build: Build,
  name: Name,
): Mutation<DownloadArg<Name>, boolean> {
  const route: Route = contract[name]
  const mediaType = route.download ?? 'application/octet-stream'
  return build.mutation<boolean, DownloadArg<Name>>({
    async queryFn(input, { extra }, _options, send) {
      const { data, error } = await send({ name, input: input as CallInput })
      if (error) return { error }
      const { files } = (extra as Extra).services
      return {
        data: await files.save({ name: input.fileName, mediaType, bytes: data as Uint8Array }),
      }
    },
  })
}
