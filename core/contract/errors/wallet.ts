export const walletErrors = {
  receipt_invalid: [400, 'receipt: is not from a store that this studio sells through'],
  receipt_not_yours: [403, 'That purchase was made from another account'],
  receipt_sandbox: [403, 'This account cannot make test purchases'],
  product_unknown: [409, 'No product has the store id on that receipt'],
} as const
