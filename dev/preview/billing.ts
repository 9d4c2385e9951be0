import type { Billing } from '../../src/global/services/billing'

export const billing: Billing = {
  provider: 'stand_in',
  setAccountTag: () => undefined,
  purchase: () => Promise.resolve({ error: 'unavailable', message: 'No store is set up' }),
  unfinished: () => Promise.resolve([]),
  finish: () => Promise.resolve(),
  onPurchasesChanged: () => () => undefined,
}

/** Drawn over the phone's screen. */
export function SheetPayment(): null {
  return null
}

/** Drawn in the panel. */
export function SwitchPayment(): null {
  return null
}
