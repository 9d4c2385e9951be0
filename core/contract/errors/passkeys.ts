export const passkeyErrors = {} as const
