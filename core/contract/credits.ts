import { z } from 'zod'

export const lotReason = z.enum(['purchase', 'staff', 'import', 'complimentary'])
export type LotReason = z.infer<typeof lotReason>

export const ledgerKind = z.enum([
  'added',
  'spent',
  'returned',
  'deducted',
  'expired',
  'voided',
  'reinstated',
  'written_off',
])
export type LedgerKind = z.infer<typeof ledgerKind>
