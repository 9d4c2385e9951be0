import type { Changes, Context } from '../context'
import { type Locks, takeLocks } from './locks'
import type { Db } from './tables'

/** One transaction, with its locks held. */
export type Unit = {
  db: Db
  now: Date
  /** Announced after the commit. It starts as everything that was locked. */
  changes: Changes
}

/** The inputs of a read, inside or outside a transaction. */
export type Reader = Pick<Unit, 'db' | 'now'>

export type Work<Result> = (unit: Unit) => Promise<Result>

/** Looks up what to lock, where that depends on rows which can change. */
export type FindLocks = (db: Db, now: Date) => Promise<Locks>

class LocksOutgrown extends Error {}

function covers(held: Locks, needed: Locks): boolean {
  return (['roomIds', 'classIds', 'riderIds'] as const).every((kind) =>
    (needed[kind] ?? []).every((id) => held[kind]?.includes(id)),
  )
}

/**
 * Locks, then runs `work`, which reads its facts, decides and writes. A `FindLocks` is asked again
 * once its locks are held, and if its answer has grown meanwhile the transaction starts over.
 */
export async function transact<Result>(
  ctx: Pick<Context, 'db' | 'clock' | 'commits'>,
  wanted: Locks | FindLocks,
  work: Work<Result>,
): Promise<Result> {
  try {
    const { result, changes } = await ctx.db.transaction().execute(async (db) => {
      const locks = typeof wanted === 'function' ? await wanted(db, ctx.clock.now()) : wanted
      const riderIds = new Set(await takeLocks(db, locks))
      const now = ctx.clock.now()
      if (typeof wanted === 'function' && !covers(locks, await wanted(db, now))) {
        throw new LocksOutgrown()
      }
      const changes = { classIds: new Set(locks.classIds), riderIds, studio: false }
      return { result: await work({ db, now, changes }), changes }
    })
    ctx.commits.emit('commit', changes)
    return result
  } catch (error) {
    if (error instanceof LocksOutgrown) return transact(ctx, wanted, work)
    throw error
  }
}
