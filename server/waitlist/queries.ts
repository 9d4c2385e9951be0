import { type Selectable, sql } from 'kysely'
import { isAnyOf } from '../db/fragments'
import type { Db, Tables } from '../db/tables'
import type { Unit } from '../db/transact'

/** The position that she sees, over `waitlist_entries w`. */
export const WAITLIST_RANK = `(select count(*) from waitlist_entries ahead
  where ahead.class_id = w.class_id and ahead.position <= w.position)`

export type QueuedRider = Selectable<Tables['waitlistEntries']>

/** Entries of a class, of a rider or of both, in queue order and with `position` as a rank. */
export function readQueue(
  db: Db,
  of: { classId: string } | { userId: string },
): Promise<QueuedRider[]> {
  return db
    .selectFrom('waitlistEntries as w')
    .select(['id', 'userId', 'classId', 'onlyWhileRefundable', 'cancelWindowHours'])
    .select(['skippedFor', 'createdAt'])
    .select(sql.raw<number>(WAITLIST_RANK).as('position'))
    .where((eb) => eb.and(of))
    .orderBy('w.position')
    .execute()
}

type NewEntry = Pick<QueuedRider, 'userId' | 'classId' | 'onlyWhileRefundable'> & {
  cancelWindowHours?: number
}

/** A rider who is already waiting keeps her place. The class must be locked. */
export async function addToQueue(
  unit: Unit,
  entry: NewEntry,
  end: 'front' | 'back',
): Promise<void> {
  const next = end === 'front' ? sql`min(position) - 1` : sql`max(position) + 1`
  const position = sql<number>`(
    select coalesce(${next}, 1) from waitlist_entries where class_id = ${entry.classId})`
  await unit.db
    .insertInto('waitlistEntries')
    .values({ ...entry, position, createdAt: unit.now })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'classId'])
        .doUpdateSet({ onlyWhileRefundable: entry.onlyWhileRefundable }),
    )
    .execute()
}

/** Removes the entries of `userId`: in one class, or in all of them without `classId`. */
export async function removeFromQueue(
  unit: Unit,
  filter: { userId: string; classId?: string },
): Promise<void> {
  await unit.db
    .deleteFrom('waitlistEntries')
    .where((eb) => eb.and(filter))
    .execute()
}

/** Deletes and returns every entry of `classIds`. */
export function clearWaitlists(
  db: Db,
  classIds: string[],
): Promise<Pick<QueuedRider, 'classId' | 'userId'>[]> {
  return db
    .deleteFrom('waitlistEntries')
    .where(isAnyOf('classId', classIds))
    .returning(['classId', 'userId'])
    .execute()
}

type WaitingTerms = {
  classId: string
  startsAt: Date
  onlyWhileRefundable: boolean
  cancelWindowHours: number
}

/** Each class that has a waitlist, once for each choice that its riders made. */
export function readWaitingTerms(db: Db): Promise<WaitingTerms[]> {
  return db
    .selectFrom('waitlistEntries')
    .innerJoin('classes', 'classes.id', 'classId')
    .crossJoin('settings')
    .select(['classId', 'startsAt', 'onlyWhileRefundable', 'settings.cancelWindowHours'])
    .distinct()
    .execute()
}
