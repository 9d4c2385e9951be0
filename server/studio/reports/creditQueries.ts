import { type CreditReport, RIDER_LIST_LIMIT } from '@nabda/core/contract/studio/reportFigures'
import { expiryAfter } from '@nabda/core/rules/credits'
import { sql } from 'kysely'
import { jsonArrayFrom } from 'kysely/helpers/postgres'
import { isoOf } from '../../db/fragments'
import type { Db } from '../../db/tables'
import { formatUserName, readSingleRow } from './sharedQueries'

/** Filters on `expires_at`, because a lot keeps its `remaining` until the expiry job has run. */
export function readOutstandingCredits(db: Db, now: Date): Promise<CreditReport> {
  const weekEnd = expiryAfter(now, 7)
  const monthEnd = expiryAfter(now, 30)
  const expiringRiders = sql`(
    select u.id, ${formatUserName('u')} as name, sum(l.remaining) as credits,
      ${sql.raw(isoOf('min(l.expires_at)'))} as "expiresAt"
    from credit_lots l join users u on u.id = l.user_id and u.deactivated_at is null
    where l.expires_at between ${now} and ${weekEnd} and l.remaining > 0
    group by u.id order by credits desc, min(l.expires_at), name limit ${RIDER_LIST_LIMIT})`
  return readSingleRow(
    db,
    sql`
      with active_lots as (
        select user_id, order_id, unlimited, total, remaining, expires_at from credit_lots
        where expires_at >= ${now} and voided_at is null and (unlimited or remaining > 0)),
      credit_totals as (
        select coalesce(sum(remaining), 0) as outstanding,
          count(distinct l.user_id) as rider_count,
          coalesce(sum(remaining) filter (where o.id is not null), 0) as purchased,
          round(coalesce(sum(o.amount_qar * remaining / total), 0), 2) as prepaid_qar,
          coalesce(sum(remaining) filter (where expires_at <= ${weekEnd}), 0) as expiring_in_week,
          coalesce(sum(remaining) filter (
            where expires_at > ${weekEnd} and expires_at <= ${monthEnd}), 0) as expiring_in_month,
          coalesce(sum(remaining) filter (where expires_at > ${monthEnd}), 0) as expiring_later
        from active_lots l left join orders o on o.id = l.order_id and not o.sandbox
        where not unlimited),
      member_totals as (
        select count(*) as member_count,
          count(*) filter (where ends_at <= ${weekEnd}) as members_ending_in_week
        from (select max(expires_at) as ends_at from active_lots where unlimited group by user_id) m)
      select credit_totals.*, member_totals.*, ${jsonArrayFrom(expiringRiders)} as expiring_riders
      from credit_totals, member_totals`,
  )
}
