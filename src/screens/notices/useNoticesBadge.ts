/** How many notices she has not read. */
export function useNoticesBadge(): number {
  return 0
}
