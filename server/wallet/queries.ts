import type { CreditLot, StatementEntry } from '@nabda/core/contract/wallet'
import { sql } from 'kysely'
import { isoOf, rowsOf } from '../db/fragments'
import type { Db } from '../db/tables'

/** Older ones are still in the statement. */
const ENDED_LOTS_SHOWN = 30

/** Over `credit_lots l`. */
const lotSource = sql`l.reason, l.unlimited,
  (select json_build_object('name', o.product_name, 'nameAr', o.product_name_ar)
    from orders o where o.id = l.order_id) as product`

/** The expiry job may not have been round yet, so what an expired lot still holds has lapsed too. */
export function readLots(db: Db, userId: string, now: Date): Promise<CreditLot[]> {
  return rowsOf(
    db,
    sql<CreditLot>`
      with hers as (
        select *, case
          when voided_at is not null then 'refunded'
          when expires_at < ${now} then 'expired'
          when unlimited or remaining > 0 then 'active'
          else 'used' end as state
        from credit_lots where user_id = ${userId}
      ), shown as (
        select * from hers where state = 'active'
        union all
        (select * from hers where state <> 'active'
          order by created_at desc limit ${sql.lit(ENDED_LOTS_SHOWN)})
      )
      select l.id, l.order_id, l.total, l.remaining, l.state, ${lotSource},
        ${sql.raw(isoOf('l.expires_at'))} as expires_at,
        coalesce(gone.credits, 0) + case l.state when 'expired' then l.remaining else 0 end as lapsed
      from shown l
      left join (select lot_id, -sum(delta) as credits from ledger
        where user_id = ${userId} and kind = 'expired' group by lot_id) gone on gone.lot_id = l.id
      order by l.created_at, l.id`,
  )
}

export function readEntries(
  db: Db,
  userId: string,
  page: { before: number; size: number },
): Promise<StatementEntry[]> {
  return rowsOf(
    db,
    sql<StatementEntry>`
      select e.id::text, e.kind, e.delta, e.balance_after, e.note, ${lotSource},
        ${sql.raw(isoOf('e.created_at'))} as created_at,
        (select json_build_object('status', b.status, 'cancelReason', b.cancel_reason,
            'type', c.type, 'typeAr', c.type_ar, 'startsAt', ${sql.raw(isoOf('c.starts_at'))})
          from bookings b join classes c on c.id = b.class_id where b.id = e.booking_id) as booking
      from (
        select *, sum(delta) over (order by id) as balance_after
        from ledger where user_id = ${userId} and id < ${page.before}
        order by id desc limit ${sql.lit(page.size)}
      ) e
      join credit_lots l on l.id = e.lot_id
      order by e.id desc`,
  )
}
