export const friendErrors = {} as const
