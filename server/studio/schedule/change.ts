import type { AffectedClass, AffectedRider, Impact } from '@nabda/core/contract/studio/impact'
import type { Tally } from '@nabda/core/contract/studio/schedule'
import type { Call } from '../../context'
import { answerOnce } from '../../db/answerOnce'
import type { Db } from '../../db/tables'
import { type FindLocks, transact, type Unit } from '../../db/transact'
import { readRiderNames } from './queries'

export type RiderEffect = Omit<AffectedRider, 'name'>
export type Effect = Omit<AffectedClass, 'riders'> & { riders: RiderEffect[] }

/** A write to the timetable, a room or an instructor. It notes in `effects` whom it touched. */
export type Change<Reply> = {
  locks: FindLocks
  apply: (unit: Unit, effects: Effect[]) => Promise<Reply>
}

/**
 * Locks the given classes with their riders, and every room. An instructor can clash across rooms,
 * so changes to the timetable take turns. Bookings lock no room, and do not wait for them.
 */
export function timetableLocks(
  findClasses?: (db: Db, now: Date) => Promise<{ id: string }[]> | { id: string }[],
): FindLocks {
  return async (db, now) => {
    const rooms = await db.selectFrom('rooms').select('id').execute()
    const roomIds = rooms.map(({ id }) => id)
    if (!findClasses) return { roomIds }
    const classes = await findClasses(db, now)
    return { roomIds, classIds: classes.map(({ id }) => id), including: 'everyone' }
  }
}

type Plan<Input, Reply> = (actorId: string, input: Input) => Change<Reply>
type Handler<Input, Reply> = (call: Call, input: Input) => Promise<Reply>

export function commit<Reply>(call: Call, change: Change<Reply>): Promise<Reply> {
  return answerOnce(call, change.locks, (unit) => {
    unit.changes.studio = true
    return change.apply(unit, [])
  })
}

export function committing<Input, Reply>(plan: Plan<Input, Reply>): Handler<Input, Reply> {
  return (call, input) => commit(call, plan(call.actor.id, input))
}

export function previewing<Input>(plan: Plan<Input, unknown>): Handler<Input, Impact> {
  return (call, input) => preview(call, plan(call.actor.id, input))
}

class Rehearsed extends Error {}

/** Makes the change and rolls it back, so that a preview cannot differ from the real thing. */
async function preview(call: Call, change: Change<unknown>): Promise<Impact> {
  const effects: Effect[] = []
  try {
    await transact(call, change.locks, async (unit) => {
      await change.apply(unit, effects)
      throw new Rehearsed()
    })
  } catch (error) {
    if (!(error instanceof Rehearsed)) throw error
  }
  const riderIds = effects.flatMap(({ riders }) => riders.map(({ riderId }) => riderId))
  const names = await readRiderNames(call.db, riderIds)
  return {
    classes: effects.map((effect) => ({
      ...effect,
      riders: effect.riders.map((rider) => ({ ...rider, name: names.get(rider.riderId) ?? '' })),
    })),
  }
}

export function tallyOf(effects: Effect[]): Tally {
  const skipped = effects.filter((effect) => effect.skipped).length
  return { done: effects.length - skipped, skipped }
}
