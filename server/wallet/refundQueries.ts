import type { HeldLot } from '@nabda/core/rules/orders'
import { sql } from 'kysely'
import { isActive, rowsOf } from '../db/fragments'
import type { Db } from '../db/tables'
import type { RefundNews } from './receiptCheck'

export type OrderLot = HeldLot & { expiresAt: Date; orderId: string | null; voidedAt: Date | null }

/** The order's own lot, and each of her memberships that has not ended. */
export function readLotsAround(
  db: Db,
  order: { id: string; userId: string },
  now: Date,
): Promise<OrderLot[]> {
  return rowsOf(
    db,
    sql<OrderLot>`
      select l.id, l.order_id, l.unlimited, l.remaining, l.expires_at, l.voided_at, o.validity_days
      from credit_lots l left join orders o on o.id = l.order_id
      where l.user_id = ${order.userId} and (l.order_id = ${order.id}
        or (l.unlimited and l.voided_at is null and l.expires_at >= ${now}))`,
  )
}

/** Classes that have started and forfeits that stand, paid for by this order. */
export async function countRidesTaken(
  db: Db,
  order: { id: string; userId: string },
  now: Date,
): Promise<number> {
  const rides = await rowsOf(
    db,
    sql`
      select from bookings b join credit_lots l on l.id = b.credit_lot_id
      where b.user_id = ${order.userId} and l.order_id = ${order.id} and not b.forfeit_returned
        and (b.status in ('late_cancelled', 'no_show') or ${isActive('b')} and b.starts_at <= ${now})`,
  )
  return rides.length
}

export async function countVoidedCredits(db: Db, userId: string, lotId: string): Promise<number> {
  const [voided] = await rowsOf(
    db,
    sql<{ credits: number | null }>`
      select -sum(delta) as credits from ledger
      where user_id = ${userId} and lot_id = ${lotId} and kind in ('voided', 'reinstated')`,
  )
  return voided?.credits ?? 0
}

/** News can arrive twice or out of order, so only a later word replaces an earlier one. */
export async function saveRefundNews(db: Db, provider: string, news: RefundNews[]): Promise<void> {
  await sql`
    insert into store_refunds (provider, payment_id, refunded, as_of)
    select distinct on ("paymentId") ${provider}, "paymentId", refunded, "asOf"
    from json_to_recordset(${JSON.stringify(news)}::json)
      as news ("paymentId" text, refunded boolean, "asOf" timestamptz)
    order by "paymentId", "asOf" desc
    on conflict (provider, payment_id) do update
      set refunded = excluded.refunded, as_of = excluded.as_of
      where excluded.as_of > store_refunds.as_of
  `.execute(db)
}

export async function isRefundedByStore(db: Db, provider: string, id: string): Promise<boolean> {
  const news = await db
    .selectFrom('storeRefunds')
    .select('refunded')
    .where('provider', '=', provider)
    .where('paymentId', '=', id)
    .executeTakeFirst()
  return news?.refunded ?? false
}

/** Orders that disagree with their store's last word. A store cannot reverse a refund by staff. */
export function readOutOfStep(db: Db): Promise<{ id: string; userId: string }[]> {
  return rowsOf(
    db,
    sql<{ id: string; userId: string }>`
      select o.id, o.user_id from store_refunds r
      join orders o on o.provider = r.provider and o.provider_payment_id = r.payment_id
      where case when r.refunded then o.status = 'paid'
        else o.status = 'refunded' and o.refunded_by is null end`,
  )
}
