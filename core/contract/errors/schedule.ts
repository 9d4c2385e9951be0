export const scheduleErrors = {} as const
