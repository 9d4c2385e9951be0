export const settingsErrors = {} as const
