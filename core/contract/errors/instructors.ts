export const instructorErrors = {} as const
