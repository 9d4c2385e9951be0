import { api } from '../api/api'
import { read } from '../api/endpoints'
import { upload } from '../api/fileEndpoints'

const importsApi = api.injectEndpoints({
  endpoints: (build) => ({
    previewImport: upload(build, 'importRiders'),
    commitImport: upload(build, 'importRiders', { tags: ['Riders', 'Reports', 'Wallet'] }),
    readImportProgress: { ...read(build, 'readImportProgress'), keepUnusedDataFor: 0 },
  }),
})

export const { usePreviewImportMutation, useCommitImportMutation, useReadImportProgressQuery } =
  importsApi
