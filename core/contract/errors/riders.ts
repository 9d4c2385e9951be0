export const riderErrors = {
  not_enough_credits: [409, 'She has fewer credits than that'],
} as const
