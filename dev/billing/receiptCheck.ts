import type { ReceiptChecks, Verdict } from '../../server/wallet/receiptCheck'
import { readReceipt, STAND_IN } from './receipt'

function verdictOn(receipt: string): Verdict {
  const purchase = readReceipt(receipt)
  if (!purchase) return { outcome: 'invalid' }
  const payment = { ...purchase, quantity: 1, paidAt: null, charged: null, sandbox: false }
  return { outcome: 'paid', payment }
}

/** Accepts the billing stand-in's receipts, and no others. */
export function createStandInChecks(): ReceiptChecks {
  return {
    [STAND_IN]: {
      recognises: (receipt) => readReceipt(receipt) !== undefined,
      verify: (receipt) => Promise.resolve(verdictOn(receipt)),
    },
  }
}
