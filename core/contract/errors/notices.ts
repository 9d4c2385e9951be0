export const noticeErrors = {} as const
