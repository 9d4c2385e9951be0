import { providerName } from '@nabda/core/format/providers'
import { UNLIMITED } from '@nabda/core/rules/orders'
import { sql } from 'kysely'
import type { Database } from '../../../db/connect'
import { formatStudioDateTime, formatUserName, isInRange, type TimeRange } from '../sharedQueries'
import { generateCsv } from './csv'
import { DELETED_ACCOUNT, formatBoolean, ORDER_STATUS_LABELS } from './labels'

/**
 * Orders paid or refunded in `range`, and unpaid ones created in it. The "Net sales" column sums to
 * the report's net sales for the same range.
 */
export function generateOrdersCsv(
  { db, pool }: Database,
  range: TimeRange,
): AsyncGenerator<string> {
  const isPaidInRange = isInRange('o.paid_at', range)
  const isRefundedInRange = isInRange('o.refunded_at', range)
  const isUnpaidInRange = sql<boolean>`(o.paid_at is null and ${isInRange('o.created_at', range)})`
  const netSales = sql<string>`
    case when not o.sandbox and ${isPaidInRange} then o.amount_qar else 0.00 end
    - case when not o.sandbox and ${isRefundedInRange} then o.amount_qar else 0.00 end`
  const query = db
    .selectFrom('orders as o')
    .innerJoin('users as u', 'u.id', 'o.userId')
    .select(['o.number', 'o.status', 'o.credits', 'o.amountQar', 'o.sandbox', 'o.userId'])
    .select(['o.provider', 'o.providerPaymentId', 'o.chargedAmount', 'o.chargedCurrency'])
    .select([
      'u.email',
      'o.productName',
      netSales.as('netQar'),
      formatUserName('u').as('riderName'),
      formatStudioDateTime('o.created_at').as('createdAt'),
      formatStudioDateTime('o.paid_at').as('paidAt'),
      formatStudioDateTime('o.refunded_at').as('refundedAt'),
    ])
    .where((eb) => eb.or([isPaidInRange, isRefundedInRange, isUnpaidInRange]))
    .orderBy('o.number')
  return generateCsv(pool, query.compile(), {
    'Order number': (row) => row.number,
    Created: (row) => row.createdAt,
    Paid: (row) => row.paidAt,
    Refunded: (row) => row.refundedAt,
    Status: (row) => ORDER_STATUS_LABELS[row.status],
    Rider: (row) => row.riderName ?? DELETED_ACCOUNT,
    'E-mail': (row) => row.email,
    Product: (row) => row.productName,
    Credits: (row) => (row.credits === UNLIMITED ? 'Unlimited' : row.credits),
    'Amount (QAR)': (row) => row.amountQar,
    'Net sales (QAR)': (row) => row.netQar,
    'Payment method': (row) => row.provider && providerName(row.provider, 'en'),
    'Store amount': (row) => row.chargedAmount,
    'Store currency': (row) => row.chargedCurrency,
    'Store reference': (row) => row.providerPaymentId,
    'Test purchase': (row) => formatBoolean(row.sandbox),
    'Rider ID': (row) => row.userId,
  })
}
