import type { DateRange } from '@nabda/core/contract/classes'
import type { SalesReport, SalesTotals } from '@nabda/core/contract/studio/reportFigures'
import { type RawBuilder, sql } from 'kysely'
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres'
import type { Db } from '../../db/tables'
import {
  isInRange,
  readSingleRow,
  type TimeRange,
  toBucketTable,
  toStudioTime,
} from './sharedQueries'

// Amounts are summed as `numeric` and cast to text, so JSON parsing never turns them into floats.
const TOTAL_COLUMNS = sql`
  count(*) filter (where not is_refund) as "orderCount",
  coalesce(sum(amount) filter (where not is_refund), 0.00)::text as "grossQar",
  count(*) filter (where is_refund) as "refundCount",
  coalesce(-sum(amount) filter (where is_refund), 0.00)::text as "refundedQar",
  coalesce(sum(amount), 0.00)::text as "netQar"`

/** One row per payment and per refund. A refund has its own date and a negative `amount`. */
function selectTransactions(range: TimeRange): RawBuilder<unknown> {
  return sql`
    select product_id, provider, ${toStudioTime('paid_at')}::date as local_date,
      amount_qar as amount, false as is_refund
    from orders where not sandbox and ${isInRange('paid_at', range)}
    union all
    select product_id, provider, ${toStudioTime('refunded_at')}::date, -amount_qar, true
    from orders where not sandbox and ${isInRange('refunded_at', range)}`
}

export function readSalesTotals(db: Db, range: TimeRange): Promise<SalesTotals> {
  return readSingleRow(
    db,
    sql`select ${TOTAL_COLUMNS} from (${selectTransactions(range)}) transactions`,
  )
}

export function readSales(db: Db, range: TimeRange, buckets: DateRange[]): Promise<SalesReport> {
  const totals = sql`(select ${TOTAL_COLUMNS} from transactions)`
  const series = sql`(
    select bucket."from", bucket."to", ${TOTAL_COLUMNS}
    from ${toBucketTable(buckets)}
    left join transactions on local_date between bucket."from" and bucket."to"
    group by bucket."from", bucket."to" order by bucket."from")`
  const byProduct = sql`(
    select p.id, p.name, p.name_ar as "nameAr", ${TOTAL_COLUMNS}
    from transactions join products p on p.id = product_id
    group by p.id order by sum(amount) desc, p.name)`
  const byProvider = sql`(
    select provider, ${TOTAL_COLUMNS}
    from transactions group by provider order by sum(amount) desc, provider)`
  return readSingleRow(
    db,
    sql`
      with transactions as (${selectTransactions(range)})
      select ${jsonObjectFrom(totals)} as totals, ${jsonArrayFrom(series)} as series,
        ${jsonArrayFrom(byProduct)} as by_product, ${jsonArrayFrom(byProvider)} as by_provider`,
  )
}
