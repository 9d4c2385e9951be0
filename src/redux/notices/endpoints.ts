import { api } from '../api/api'
import { read, readPages, write } from '../api/endpoints'

const noticesApi = api.injectEndpoints({
  endpoints: (build) => ({
    latestNotices: read(build, 'listNotices', { tags: ['Notices'], offline: true }),
    inbox: readPages(build, 'listNotices', {
      tags: ['Notices'],
      next: ({ cursor }) => (cursor ? { after: cursor } : null),
    }),
    markNoticesRead: write(build, 'markNoticesRead', { tags: ['Notices'] }),
    readNoticeSettings: read(build, 'readNoticeSettings', { tags: ['Me'], offline: true }),
    updateNoticeSettings: write(build, 'updateNoticeSettings', { tags: ['Me'] }),
  }),
})

export const FIRST_PAGE = { query: {} }

export const {
  useLatestNoticesQuery,
  useInboxInfiniteQuery,
  useMarkNoticesReadMutation,
  useReadNoticeSettingsQuery,
  useUpdateNoticeSettingsMutation,
} = noticesApi
