import type { Booking } from '@nabda/core/contract/bookings'
import { skipReason, type SkipReason } from '@nabda/core/contract/waitlist'
import { decideBooking } from '@nabda/core/rules/booking'
import { termsOf } from '@nabda/core/rules/cancellation'
import { isStillWaiting, underEntryWindow } from '@nabda/core/rules/waitlist'
import { readSeatFacts, type SeatFacts } from '../bookings/factQueries'
import { placeBooking } from '../bookings/place'
import type { Unit } from '../db/transact'
import { queueNotices } from '../notices/queue'
import { type QueuedRider, readQueue } from './queries'

type Skip = { entry: QueuedRider; facts: SeatFacts; reason: SkipReason }

/** She hears a reason once, and again whenever a bike is left that she could take herself. */
async function tellSkipped(unit: Unit, skip: Skip, bikeIsFree: boolean): Promise<void> {
  const { entry, facts, reason } = skip
  if (entry.skippedFor === reason && !bikeIsFree) return
  await unit.db
    .updateTable('waitlistEntries')
    .set({ skippedFor: reason })
    .where('id', '=', entry.id)
    .execute()
  await queueNotices(unit, [
    {
      userId: entry.userId,
      event: { kind: 'waitlist_skipped', class: facts.class, reason, bikeIsFree },
    },
  ])
}

/**
 * Offers bikes that have just come free to the waitlist, in order and on every booking rule. It
 * runs in the transaction that freed them, which must have locked the class and its waitlist.
 */
export async function promoteWaitlist(
  unit: Unit,
  classId: string,
  freedBikeIds: string[],
): Promise<Booking[]> {
  const promoted: Booking[] = []
  const bikeIds = [...freedBikeIds]
  const skips: Skip[] = []
  for (const entry of await readQueue(unit.db, { classId })) {
    const [bikeId] = bikeIds
    if (!bikeId) break
    const seat = { riderId: entry.userId, classId, bikeId }
    const facts = underEntryWindow(await readSeatFacts(unit, seat), entry)
    if (!isStillWaiting(entry, termsOf(facts), unit.now)) continue

    const decision = decideBooking(facts, false, unit.now)
    if (typeof decision === 'string') {
      const reason = skipReason.safeParse(decision).data
      if (reason) skips.push({ entry, facts, reason })
      continue
    }
    bikeIds.shift()
    const booking = await placeBooking(unit, facts, decision, { actorId: null, fromWaitlist: true })
    promoted.push(booking)
    const { id: bookingId, bikeNumber, cancelBy, paidWith } = booking
    await queueNotices(unit, [
      {
        userId: entry.userId,
        event: {
          kind: 'waitlist_booked',
          class: facts.class,
          bookingId,
          bikeNumber,
          cancelBy,
          paidWith,
        },
      },
    ])
  }
  for (const skip of skips) await tellSkipped(unit, skip, bikeIds.length > 0)
  return promoted
}
