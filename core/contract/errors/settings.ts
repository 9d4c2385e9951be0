export const settingsErrors = {
  waiver_unchanged: [409, 'The waiver already reads like that'],
} as const
