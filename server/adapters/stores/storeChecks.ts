import type { Environment } from '../../environment'
import type { ReceiptChecks } from '../../wallet/receiptCheck'

export function createStoreChecks(_env: Environment): ReceiptChecks {
  return {}
}
