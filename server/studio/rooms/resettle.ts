import type { Booking } from '@nabda/core/contract/bookings'
import { cancelPhase } from '@nabda/core/rules/cancellation'
import { findNewBikes } from '@nabda/core/rules/reseating'
import { isInServiceAt } from '@nabda/core/rules/room'
import { HOUR, toMillis } from '@nabda/core/rules/time'
import { updateBookingBikes } from '../../bookings/queries'
import { releaseBookings } from '../../bookings/release'
import { freeBikesOf } from '../../classes/freeBikes'
import type { SeatedBike, Seating } from '../../classes/queries'
import type { Unit } from '../../db/transact'
import { type QueuedNotice, queueNotices } from '../../notices/queue'
import { found } from '../../refusal'
import { promoteWaitlist } from '../../waitlist/promote'
import { addToQueue } from '../../waitlist/queries'
import type { RiderEffect } from '../schedule/change'
import { readBookingsOnBikes } from './queries'

type SeatingChange = { before: Seating; after: Seating }

/** `to` has the id of `from` if that bike was only renumbered, and is undefined if none is free. */
type Reassignment = { booking: Booking; from: SeatedBike; to?: SeatedBike; isNewRoom: boolean }

function usableBike(seating: Seating, bikeId: string): SeatedBike | undefined {
  return seating.bikes.find(
    (bike) => bike.id === bikeId && isInServiceAt(bike, seating.class.startsAt),
  )
}

/** The booked bikes that went out of use or got another number. */
function findChangedBikes({ before, after }: SeatingChange): SeatedBike[] {
  return before.bikes.filter(
    (bike) => bike.riderId && usableBike(after, bike.id)?.number !== bike.number,
  )
}

function planReassignments(change: SeatingChange, bookings: Booking[]): Reassignment[] {
  const { before, after } = change
  const changedBikes = findChangedBikes(change)
  const riders = bookings
    .filter(({ classId }) => classId === after.class.id)
    .flatMap((booking) => {
      const place = changedBikes.find((bike) => bike.id === booking.bikeId)
      return place ? [{ booking, place, keptBike: usableBike(after, place.id) }] : []
    })
  const displaced = riders.filter(({ keptBike }) => !keptBike)
  const newBikes = findNewBikes(displaced, freeBikesOf(after))
  return riders.map((rider) => ({
    booking: rider.booking,
    from: rider.place,
    to: rider.keptBike ?? newBikes.get(rider),
    isNewRoom: after.room.id !== before.room.id,
  }))
}

function toRiderEffect({ booking, from, to }: Reassignment): RiderEffect {
  const effect = { riderId: booking.userId, fromBike: from.number }
  if (!to) return { ...effect, outcome: 'waitlisted' }
  return { ...effect, outcome: to.id === from.id ? 'renumbered' : 'moved', toBike: to.number }
}

async function moveRiders(unit: Unit, reassignments: Reassignment[]): Promise<void> {
  const moves = []
  const notices: QueuedNotice[] = []
  for (const { booking, from, to, isNewRoom } of reassignments) {
    if (!to) continue
    moves.push({ id: booking.id, bikeId: to.id })
    // The notice of a new room already names the bike.
    if (isNewRoom) continue
    const seat = { class: booking.class, bookingId: booking.id, bikeNumber: to.number }
    notices.push({
      userId: booking.userId,
      event: { kind: 'bike_changed', previousBikeNumber: from.number, ...seat },
    })
  }
  await updateBookingBikes(unit.db, moves)
  await queueNotices(unit, notices)
}

/** Each rider keeps her free-cancel deadline, and waits past it only if it had passed already. */
async function moveToWaitlistFront(
  unit: Unit,
  bookings: Booking[],
  actorId: string,
): Promise<void> {
  const returns = await releaseBookings(unit, bookings, { reason: 'bike_unavailable', actorId })
  const notices: QueuedNotice[] = []
  // In reverse, so that the earliest booking ends up first on its waitlist.
  for (const booking of bookings.toReversed()) {
    const { userId, classId, bikeNumber, cancelBy } = booking
    const onlyWhileRefundable = cancelPhase({ ...booking.class, cancelBy }, unit.now) === 'free'
    const cancelWindowHours = (toMillis(booking.class.startsAt) - toMillis(cancelBy)) / HOUR
    await addToQueue(unit, { userId, classId, onlyWhileRefundable, cancelWindowHours }, 'front')
    const returned = found(returns.get(booking.id))
    notices.push({
      userId,
      event: { kind: 'bike_lost', class: booking.class, bikeNumber, returned },
    })
  }
  await queueNotices(unit, notices)
}

/**
 * Moves each rider whose bike has gone to the nearest free one. With none free she is refunded and
 * put first on the waitlist. Nobody else moves. Returns one list for each of `changes`.
 */
export async function reseatDisplaced(
  unit: Unit,
  changes: SeatingChange[],
  actorId: string,
): Promise<RiderEffect[][]> {
  const classIds = changes.map(({ after }) => after.class.id)
  const bikeIds = new Set(changes.flatMap(findChangedBikes).map(({ id }) => id))
  const bookings = await readBookingsOnBikes(unit.db, classIds, [...bikeIds])
  const plans = changes.map((change) => planReassignments(change, bookings))

  const reassignments = plans.flat()
  const unseatedBookings = reassignments.filter(({ to }) => !to).map(({ booking }) => booking)
  await moveRiders(unit, reassignments)
  await moveToWaitlistFront(unit, unseatedBookings, actorId)
  return plans.map((plan) => plan.map(toRiderEffect))
}

/** Offers the waitlist each bike that the class gained, unless one of `reseated` has taken it. */
export async function offerGainedBikes(
  unit: Unit,
  { before, after }: SeatingChange,
  reseated: RiderEffect[],
): Promise<RiderEffect[]> {
  const gainedBikeIds = freeBikesOf(after)
    .filter(({ id }) => !usableBike(before, id))
    .filter(({ number }) => !reseated.some(({ toBike }) => toBike === number))
    .map(({ id }) => id)
  if (gainedBikeIds.length === 0) return []

  const promoted = await promoteWaitlist(unit, after.class.id, gainedBikeIds)
  return promoted.map(({ userId, bikeNumber }) => ({
    riderId: userId,
    outcome: 'promoted',
    toBike: bikeNumber,
  }))
}
