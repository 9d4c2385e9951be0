import type { Booking } from '@nabda/core/contract/bookings'
import { isActiveStatus } from '@nabda/core/rules/booking'
import { cancelPhase } from '@nabda/core/rules/cancellation'
import { findNewBikes } from '@nabda/core/rules/reseating'
import { isInServiceAt } from '@nabda/core/rules/room'
import { HOUR, toMillis } from '@nabda/core/rules/time'
import { updateBooking } from '../../bookings/queries'
import { releaseBooking } from '../../bookings/release'
import { freeBikesOf } from '../../classes/freeBikes'
import { readSeating, type SeatedBike, type Seating } from '../../classes/queries'
import type { Unit } from '../../db/transact'
import { queueNotices } from '../../notices/queue'
import { promoteWaitlist } from '../../waitlist/promote'
import { addToQueue } from '../../waitlist/queries'
import type { RiderEffect } from '../schedule/change'
import { readClassBookings } from '../schedule/queries'

function usableBike(seating: Seating, bikeId: string): SeatedBike | undefined {
  return seating.bikes.find(
    (bike) => bike.id === bikeId && isInServiceAt(bike, seating.class.startsAt),
  )
}

function tellOfNewBike(unit: Unit, booking: Booking, from: number, to: number): Promise<void> {
  const seat = { class: booking.class, bookingId: booking.id, bikeNumber: to }
  return queueNotices(unit, [
    { userId: booking.userId, event: { kind: 'bike_changed', previousBikeNumber: from, ...seat } },
  ])
}

/** She keeps her booking's free-cancel deadline, and waits past it only if it had passed already. */
async function refundAndQueueFirst(unit: Unit, booking: Booking, actorId: string): Promise<void> {
  const { userId, classId, bikeNumber, cancelBy } = booking
  const returned = await releaseBooking(unit, booking, { reason: 'bike_unavailable', actorId })
  const onlyWhileRefundable = cancelPhase({ ...booking.class, cancelBy }, unit.now) === 'free'
  const cancelWindowHours = (toMillis(booking.class.startsAt) - toMillis(cancelBy)) / HOUR
  await addToQueue(unit, { userId, classId, onlyWhileRefundable, cancelWindowHours }, 'front')
  await queueNotices(unit, [
    { userId, event: { kind: 'bike_lost', class: booking.class, bikeNumber, returned } },
  ])
}

/**
 * After a change to a coming class or its room, moves each rider whose bike has gone to the nearest
 * free one. With none free she is refunded and put first on the waitlist. Nobody else moves.
 */
export async function reseatDisplaced(
  unit: Unit,
  { before, after }: { before: Seating; after: Seating },
  actorId: string,
): Promise<RiderEffect[]> {
  const bookings = await readClassBookings(unit.db, after.class.id)
  const seated = bookings.flatMap((booking) => {
    const place = before.bikes.find((bike) => bike.id === booking.bikeId)
    const kept = usableBike(after, booking.bikeId)
    return place && isActiveStatus(booking.status) ? [{ booking, place, kept }] : []
  })
  const displaced = seated.filter((rider) => !rider.kept)
  const newBikes = findNewBikes(displaced, freeBikesOf(after))

  const effects: RiderEffect[] = []
  // Backwards, so that of those who go to the front of the waitlist the first to book ends first.
  for (const rider of seated.reverse()) {
    const { booking, place, kept } = rider
    const effect = { riderId: booking.userId, fromBike: place.number }
    const bike = kept ?? newBikes.get(rider)
    if (!bike) {
      await refundAndQueueFirst(unit, booking, actorId)
      effects.unshift({ ...effect, outcome: 'waitlisted' })
    } else if (!kept || bike.number !== place.number) {
      if (!kept) await updateBooking(unit.db, booking.id, { bikeId: bike.id })
      // The notice of a new room names her bike in it.
      if (after.room.id === before.room.id) {
        await tellOfNewBike(unit, booking, place.number, bike.number)
      }
      effects.unshift({ ...effect, outcome: kept ? 'renumbered' : 'moved', toBike: bike.number })
    }
  }
  return effects
}

/** Offers the waitlist each free bike that the class did not have before. */
export async function offerGainedBikes(unit: Unit, before: Seating): Promise<RiderEffect[]> {
  const classId = before.class.id
  const gained = freeBikesOf(await readSeating(unit.db, classId))
    .map((bike) => bike.id)
    .filter((bikeId) => !usableBike(before, bikeId))
  if (gained.length === 0) return []

  await promoteWaitlist(unit, classId, gained)
  const { bikes } = await readSeating(unit.db, classId)
  return bikes.flatMap(({ id, riderId, number }) =>
    riderId && gained.includes(id) ? [{ riderId, outcome: 'promoted', toBike: number }] : [],
  )
}
