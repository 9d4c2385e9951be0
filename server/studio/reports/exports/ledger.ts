import type { Database } from '../../../db/connect'
import {
  formatStudioDate,
  formatStudioDateTime,
  formatUserName,
  isInRange,
  type TimeRange,
} from '../sharedQueries'
import { generateCsv } from './csv'
import { DELETED_ACCOUNT, formatBoolean, LEDGER_KIND_LABELS, LOT_REASON_LABELS } from './labels'

/** Every ledger row created in `range`, oldest first. */
export function generateLedgerCsv(
  { db, pool }: Database,
  range: TimeRange,
): AsyncGenerator<string> {
  const query = db
    .selectFrom('ledger as l')
    .innerJoin('users as u', 'u.id', 'l.userId')
    .innerJoin('creditLots as lot', 'lot.id', 'l.lotId')
    .leftJoin('orders as o', 'o.id', 'lot.orderId')
    .leftJoin('bookings as b', 'b.id', 'l.bookingId')
    .leftJoin('classes as c', 'c.id', 'b.classId')
    .leftJoin('users as actor', 'actor.id', 'l.actorId')
    .select(['l.id', 'l.kind', 'l.delta', 'l.note', 'l.userId', 'l.actorId', 'u.email'])
    .select(['lot.reason', 'lot.unlimited', 'o.number as orderNumber', 'c.type as classType'])
    .select([
      formatUserName('u').as('riderName'),
      formatUserName('actor').as('actorName'),
      formatStudioDateTime('l.created_at').as('createdAt'),
      formatStudioDateTime('c.starts_at').as('classStartsAt'),
      formatStudioDate('lot.expires_at').as('expiresOn'),
    ])
    .where(isInRange('l.created_at', range))
    .orderBy('l.createdAt')
    .orderBy('l.id')
  return generateCsv(pool, query.compile(), {
    'Entry number': (row) => row.id,
    Time: (row) => row.createdAt,
    Rider: (row) => row.riderName ?? DELETED_ACCOUNT,
    'E-mail': (row) => row.email,
    Event: (row) => LEDGER_KIND_LABELS[row.kind],
    Credits: (row) => row.delta,
    Source: (row) => LOT_REASON_LABELS[row.reason],
    Membership: (row) => formatBoolean(row.unlimited),
    Expires: (row) => row.expiresOn,
    'Order number': (row) => row.orderNumber,
    Class: (row) => row.classType,
    'Class start': (row) => row.classStartsAt,
    By: (row) => row.actorId && (row.actorName ?? DELETED_ACCOUNT),
    Note: (row) => row.note,
    'Rider ID': (row) => row.userId,
  })
}
