import { api } from '../api/api'
import { read, readPages } from '../api/endpoints'
import { download } from '../api/fileEndpoints'

const reportsApi = api.injectEndpoints({
  endpoints: (build) => ({
    readReport: read(build, 'readReport', { tags: ['Reports'] }),
    exportCsv: download(build, 'exportCsv'),
    staffLog: readPages(build, 'listStaffLog', {
      tags: ['Reports'],
      next: ({ cursor }) => (cursor ? { after: cursor } : null),
    }),
  }),
})

export const { useReadReportQuery, useExportCsvMutation, useStaffLogInfiniteQuery } = reportsApi
