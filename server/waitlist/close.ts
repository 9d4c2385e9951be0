import { cancelPhase, termsOf } from '@nabda/core/rules/cancellation'
import { isStillWaiting, underEntryWindow } from '@nabda/core/rules/waitlist'
import { readSeating } from '../classes/queries'
import type { Context } from '../context'
import { transact, type Unit } from '../db/transact'
import { queueNotices } from '../notices/queue'
import { readQueue, readWaitingTerms, removeFromQueue } from './queries'

async function dropLapsedEntries(unit: Unit, classId: string): Promise<void> {
  const seating = await readSeating(unit.db, classId)
  for (const entry of await readQueue(unit.db, { classId })) {
    const terms = termsOf(underEntryWindow(seating, entry))
    if (isStillWaiting(entry, terms, unit.now)) continue
    const { userId } = entry
    await removeFromQueue(unit, { classId, userId })
    if (cancelPhase(terms, unit.now) === 'started') continue
    await queueNotices(unit, [{ userId, event: { kind: 'waitlist_ended', class: seating.class } }])
  }
}

/** Ends entries at the start, or at the free-cancel deadline for riders who chose that. */
export async function closeWaitlists(ctx: Context): Promise<void> {
  const waiting = await readWaitingTerms(ctx.db)
  const now = ctx.clock.now()
  const lapsed = waiting.filter((row) => !isStillWaiting(row, termsOf({ ...row, class: row }), now))
  for (const classId of new Set(lapsed.map((row) => row.classId))) {
    await transact(ctx, { classIds: [classId], including: 'waitlist' }, (unit) =>
      dropLapsedEntries(unit, classId),
    )
  }
}
