import type { ReceiptChecks } from '../../server/wallet/receiptCheck'

export function createStandInChecks(): ReceiptChecks {
  return {}
}
