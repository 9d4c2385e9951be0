import type { DateRange } from '@nabda/core/contract/classes'
import {
  type AttendanceReport,
  type AttendanceTotals,
  RIDER_LIST_LIMIT,
} from '@nabda/core/contract/studio/reportFigures'
import { type RawBuilder, sql } from 'kysely'
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres'
import { isActive } from '../../db/fragments'
import type { Db } from '../../db/tables'
import {
  formatUserName,
  isInRange,
  readSingleRow,
  type TimeRange,
  toBucketTable,
  toStudioTime,
} from './sharedQueries'

const MIN_REPEAT_ABSENCES = 2

const TOTAL_COLUMNS = sql`
  count(capacity) as "classCount",
  count(*) filter (where capacity > 0 and rides + no_shows >= capacity) as "soldOutCount",
  coalesce(sum(capacity), 0)::integer as capacity,
  coalesce(sum(rides), 0)::integer as rides,
  coalesce(sum(no_shows), 0)::integer as "noShows",
  coalesce(sum(late_cancels), 0)::integer as "lateCancels"`

/** One row per completed class. The lateral join keeps the plan on the `bookings_class` index. */
function selectClassCounts(range: TimeRange): RawBuilder<unknown> {
  return sql`
    select c.id as class_id, c.instructor_id, c.final_capacity as capacity,
      ${toStudioTime('c.starts_at')} as local_start, counts.*
    from classes c cross join lateral (
      select count(*) filter (where ${isActive('b')}) as rides,
        count(*) filter (where b.status = 'no_show') as no_shows,
        count(*) filter (where b.status = 'late_cancelled') as late_cancels
      from bookings b where b.class_id = c.id) counts
    where c.status = 'completed' and ${isInRange('c.starts_at', range)}`
}

/** Riders with repeated no-shows or late cancels. Requires a `class_counts` table in scope. */
function selectAbsentees(range: TimeRange): RawBuilder<unknown> {
  return sql`
    select u.id, ${formatUserName('u')} as name, "noShows", "lateCancels"
    from (
      select b.user_id, count(*) filter (where b.status = 'no_show') as "noShows",
        count(*) filter (where b.status = 'late_cancelled') as "lateCancels"
      from bookings b
      where b.status in ('no_show', 'late_cancelled') and ${isInRange('b.starts_at', range)}
        and b.class_id in (select class_id from class_counts)
      group by b.user_id having count(*) >= ${MIN_REPEAT_ABSENCES}) absences
    join users u on u.id = absences.user_id and u.deleted_at is null`
}

export function readAttendanceTotals(db: Db, range: TimeRange): Promise<AttendanceTotals> {
  return readSingleRow(db, sql`select ${TOTAL_COLUMNS} from (${selectClassCounts(range)}) counts`)
}

export function readAttendance(
  db: Db,
  range: TimeRange,
  buckets: DateRange[],
): Promise<AttendanceReport> {
  const totals = sql`(select ${TOTAL_COLUMNS} from class_counts)`
  const series = sql`(
    select bucket."from", bucket."to", ${TOTAL_COLUMNS}
    from ${toBucketTable(buckets)}
    left join class_counts on local_start::date between bucket."from" and bucket."to"
    group by bucket."from", bucket."to" order by bucket."from")`
  const byTime = sql`(
    select extract(dow from local_start) as weekday, to_char(local_start, 'HH24:MI') as time,
      ${TOTAL_COLUMNS}
    from class_counts group by weekday, time order by weekday, time)`
  const byInstructor = sql`(
    select i.id, i.name, i.name_ar as "nameAr", ${TOTAL_COLUMNS}
    from class_counts join instructors i on i.id = instructor_id
    group by i.id order by sum(rides) / nullif(sum(capacity), 0) desc nulls last, i.name)`
  const repeatAbsentees = sql`(
    select * from absentees
    order by "noShows" + "lateCancels" desc, "noShows" desc, name limit ${RIDER_LIST_LIMIT})`
  return readSingleRow(
    db,
    sql`
      with class_counts as (${selectClassCounts(range)}), absentees as (${selectAbsentees(range)})
      select ${jsonObjectFrom(totals)} as totals, ${jsonArrayFrom(series)} as series,
        ${jsonArrayFrom(byTime)} as by_time, ${jsonArrayFrom(byInstructor)} as by_instructor,
        ${jsonArrayFrom(repeatAbsentees)} as repeat_absentees,
        (select count(*) from absentees) as repeat_absentee_count`,
  )
}
