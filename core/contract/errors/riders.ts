export const riderErrors = {} as const
