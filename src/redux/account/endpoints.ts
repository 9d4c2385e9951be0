import { api } from '../api/api'
import { read, write } from '../api/endpoints'
import { download } from '../api/fileEndpoints'

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    listBikeChoices: read(build, 'listBikeChoices', { tags: ['Studio', 'Rooms'], offline: true }),
    readAcceptedWaiver: read(build, 'readAcceptedWaiver', { tags: ['Me'], offline: true }),
    readDeletionCost: read(build, 'readDeletionCost', { tags: ['Wallet', 'Bookings'] }),
    deleteMe: write(build, 'deleteMe'),
    exportMyData: download(build, 'exportMyData'),
  }),
})

export const {
  useListBikeChoicesQuery,
  useReadAcceptedWaiverQuery,
  useReadDeletionCostQuery,
  useDeleteMeMutation,
  useExportMyDataMutation,
} = accountApi
