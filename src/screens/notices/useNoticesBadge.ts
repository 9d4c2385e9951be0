import { FIRST_PAGE, useLatestNoticesQuery } from '../../redux/notices/endpoints'

/** How many notices she has not read. */
export function useNoticesBadge(): number {
  return useLatestNoticesQuery(FIRST_PAGE, {
    selectFromResult: ({ data }) => ({ unread: data?.unread ?? 0 }),
  }).unread
}
