export const roomErrors = {} as const
