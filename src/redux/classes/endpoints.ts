import { api } from '../api/api'
import { read } from '../api/endpoints'

export const classesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listClasses: read(build, 'listClasses', { tags: ['Classes'], offline: 'latest' }),
    readClass: read(build, 'readClass', {
      tags: ({ params }) => [{ type: 'Classes', id: params.id }],
      offline: true,
    }),
    // The map also says what would pay, so it goes stale with her wallet.
    readBikeMap: read(build, 'readBikeMap', {
      tags: ({ params }) => [{ type: 'BikeMap', id: params.id }, 'Wallet'],
      offline: true,
    }),
  }),
})

export const { useReadClassQuery, useReadBikeMapQuery } = classesApi
