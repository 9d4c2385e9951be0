import type { DateRange } from '@nabda/core/contract/classes'
import { addStudioDays, HOUR, STUDIO_OFFSET, studioInstant } from '@nabda/core/rules/time'
import { type RawBuilder, sql } from 'kysely'
import { rowsOf } from '../../db/fragments'
import type { Db } from '../../db/tables'

/** Half-open: `start` is included and `end` is not. */
export type TimeRange = { start: Date; end: Date }

export function toTimeRange({ from, to }: DateRange): TimeRange {
  return { start: studioInstant(from), end: studioInstant(addStudioDays(to, 1)) }
}

export function isInRange(column: string, { start, end }: TimeRange): RawBuilder<boolean> {
  return sql`(${sql.ref(column)} >= ${start} and ${sql.ref(column)} < ${end})`
}

/** A `timestamptz` column as studio wall-clock time, independent of the session's `TimeZone`. */
export function toStudioTime(column: string): RawBuilder<unknown> {
  return sql`(${sql.ref(column)} at time zone interval ${sql.lit(`${STUDIO_OFFSET / HOUR} hours`)})`
}

export function formatStudioDate(column: string): RawBuilder<string | null> {
  return sql`to_char(${toStudioTime(column)}, 'YYYY-MM-DD')`
}

export function formatStudioDateTime(column: string): RawBuilder<string | null> {
  return sql`to_char(${toStudioTime(column)}, 'YYYY-MM-DD HH24:MI')`
}

/** The full name, the e-mail address before profile setup, or null for a deleted account. */
export function formatUserName(alias: string): RawBuilder<string | null> {
  return sql.raw(
    `coalesce(nullif(concat_ws(' ', ${alias}.first_name, ${alias}.last_name), ''), ${alias}.email)`,
  )
}

/** A table `bucket("from", "to")` with one row per item of `buckets`. */
export function toBucketTable(buckets: DateRange[]): RawBuilder<unknown> {
  return sql`json_to_recordset(${JSON.stringify(buckets)}) as bucket("from" date, "to" date)`
}

/** Executes a statement that returns exactly one row, such as an ungrouped aggregate. */
export async function readSingleRow<Row>(db: Db, statement: RawBuilder<Row>): Promise<Row> {
  const [row] = await rowsOf(db, statement)
  if (!row) throw new Error('Expected `statement` to return 1 row, got 0')
  return row
}
