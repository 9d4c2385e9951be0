export const reportErrors = {
  export_busy: [429, 'Too many exports are in progress. Retry when one has finished'],
} as const
