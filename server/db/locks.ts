import { type RawBuilder, sql } from 'kysely'
import { rowsOf } from './fragments'
import type { Db } from './tables'

export type Locks = {
  /** For work that changes a room's bikes, or puts a class into it. */
  roomIds?: string[]
  classIds?: string[]
  riderIds?: string[]
  /**
   * Which other riders of those classes may be touched: the `waitlist` when a bike may come free,
   * or `everyone`, which adds all who have a booking of any status.
   */
  including?: 'waitlist' | 'everyone'
}

/** The subquery hides the array's length, so PostgreSQL caches one plan instead of planning each call. */
function matchIds(idArray: RawBuilder<unknown>): RawBuilder<boolean> {
  return sql`id = any((select ${idArray})::uuid[])`
}

async function lockRows(db: Db, table: 'rooms' | 'classes', ids: string[]): Promise<void> {
  if (ids.length === 0) return
  await sql`
    select from ${sql.table(table)} where ${matchIds(sql`${ids}::uuid[]`)}
    order by id for no key update
  `.execute(db)
}

/**
 * Takes every lock up front, always in one order, so that no two transactions can deadlock. Each
 * step is its own statement, because a statement that waited for a lock still reads the rows of
 * before the wait. FOR UPDATE would deadlock with foreign key checks. Returns the riders locked.
 */
export async function takeLocks(db: Db, locks: Locks): Promise<string[]> {
  const { roomIds = [], classIds = [], riderIds = [], including } = locks
  await lockRows(db, 'rooms', roomIds)
  await lockRows(db, 'classes', classIds)
  if (riderIds.length === 0 && !including) return []

  const groups = [sql`${riderIds}::uuid[]`]
  const inClasses = sql`class_id = any(${classIds}::uuid[])`
  if (including) groups.push(sql`array(select user_id from waitlist_entries where ${inClasses})`)
  if (including === 'everyone') {
    groups.push(sql`array(select user_id from bookings where ${inClasses})`)
  }
  const riders = await rowsOf(
    db,
    sql<{ id: string }>`
      select id from users where ${matchIds(sql.join(groups, sql` || `))}
      order by id for no key update`,
  )
  return riders.map((rider) => rider.id)
}
