import { type TrialReport, RIDER_LIST_LIMIT } from '@nabda/core/contract/studio/reportFigures'
import { sql } from 'kysely'
import { jsonArrayFrom } from 'kysely/helpers/postgres'
import { isActive, isoOf } from '../../db/fragments'
import type { Db } from '../../db/tables'
import { formatUserName, isInRange, readSingleRow, type TimeRange } from './sharedQueries'

/** The cohort is the riders whose trial class started in `range`. A purchase counts at any date. */
export function readTrials(db: Db, range: TimeRange): Promise<TrialReport> {
  const unconvertedRiders = sql`(
    select * from unconverted order by "rodeAt" desc, name limit ${RIDER_LIST_LIMIT})`
  return readSingleRow(
    db,
    sql`
      with cohort as (
        select b.user_id, max(b.starts_at) filter (where ${isActive('b')}) as rode_at,
          exists (select from orders o
            where o.user_id = b.user_id and o.status = 'paid' and not o.sandbox) as has_paid
        from bookings b join classes c on c.id = b.class_id
        where b.paid_with = 'trial' and b.status not in ('cancelled', 'moved')
          and ${isInRange('b.starts_at', range)}
          and c.status = 'completed' and ${isInRange('c.starts_at', range)}
        group by b.user_id),
      unconverted as (
        select u.id, ${formatUserName('u')} as name, ${sql.raw(isoOf('rode_at'))} as "rodeAt"
        from cohort join users u on u.id = user_id
        where rode_at is not null and not has_paid
          and u.deleted_at is null and u.deactivated_at is null)
      select count(*) as booked, count(rode_at) as attended,
        count(rode_at) filter (where has_paid) as converted,
        (select count(*) from unconverted) as unconverted_rider_count,
        ${jsonArrayFrom(unconvertedRiders)} as unconverted_riders
      from cohort`,
  )
}
