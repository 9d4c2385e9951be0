export const walletErrors = {} as const
