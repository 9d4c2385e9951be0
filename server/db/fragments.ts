import { type RawBuilder, sql } from 'kysely'
import type { Db } from './tables'

/** A timestamp column as the API spells it, whatever zone the database is in. For use in JSON. */
export function isoOf(column: string): string {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
}

/** Spelt out rather than bound, so that PostgreSQL can use the partial indexes. */
export function isActive(bookingAlias: string): RawBuilder<boolean> {
  return sql.raw(`${bookingAlias}.status in ('booked', 'attended')`)
}

/** One parameter however many ids there are, and right for none. */
export function isAnyOf(column: string, ids: readonly string[]): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = any(${ids}::uuid[])`
}

/**
 * Input for `json_to_recordset`. Its row estimate is constant, so PostgreSQL caches one plan for
 * every batch size. Join it with `lateral (… limit 1)` to keep each lookup an index scan.
 */
export function toJsonParameter(rows: readonly object[]): RawBuilder<unknown> {
  return sql`${JSON.stringify(rows)}::json`
}

export async function rowsOf<Row>(db: Db, statement: RawBuilder<Row>): Promise<Row[]> {
  return (await statement.execute(db)).rows
}
