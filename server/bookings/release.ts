import type { Booking, CancelReason } from '@nabda/core/contract/bookings'
import { sql } from 'kysely'
import { returnPayments, type ReturnsByBookingId } from '../credits/returnPayment'
import { isActive, rowsOf } from '../db/fragments'
import type { FindLocks, Unit } from '../db/transact'
import type { Returned } from '../notices/events'
import { found } from '../refusal'
import { promoteWaitlist } from '../waitlist/promote'
import { removeFromQueue } from '../waitlist/queries'
import { readFutureBookings, updateBookings } from './queries'

type Cause = { reason: CancelReason; actorId: string | null }

/** Cancels active `bookings` with a refund, however late. The caller promotes the waitlists. */
export async function releaseBookings(
  unit: Unit,
  bookings: Booking[],
  { reason, actorId }: Cause,
): Promise<ReturnsByBookingId> {
  await updateBookings(unit.db, bookings, {
    status: 'cancelled',
    cancelledAt: unit.now,
    cancelReason: reason,
  })
  return returnPayments(unit, bookings, { by: reason === 'rider' ? 'rider' : 'studio', actorId })
}

export async function releaseBooking(
  unit: Unit,
  booking: Booking,
  cause: Cause,
): Promise<Returned> {
  const returns = await releaseBookings(unit, [booking], cause)
  return found(returns.get(booking.id))
}

/** Refunds late cancels and no-shows. Check `holdsForfeit` on each under the lock first. */
export async function returnForfeits(
  unit: Unit,
  bookings: Booking[],
  actorId: string,
): Promise<ReturnsByBookingId> {
  await updateBookings(unit.db, bookings, { forfeitReturned: true })
  return returnPayments(unit, bookings, { by: 'studio', actorId })
}

/** Locks a rider with every class that she is booked into or waiting for. */
export function riderWithHerClasses(riderId: string): FindLocks {
  return async (db, now) => {
    const classes = await rowsOf(
      db,
      sql<{ classId: string }>`
        select class_id from bookings b
        where b.user_id = ${riderId} and b.ends_at > ${now} and ${isActive('b')}
        union select class_id from waitlist_entries where user_id = ${riderId}`,
    )
    const classIds = classes.map((row) => row.classId)
    return { classIds, riderIds: [riderId], including: 'waitlist' }
  }
}

/** Refunds one rider's `bookings` and offers each bike to its waitlist. Needs `riderWithHerClasses`. */
export async function releaseBookingsToWaitlists(
  unit: Unit,
  bookings: Booking[],
  cause: Cause,
): Promise<void> {
  await releaseBookings(unit, bookings, cause)
  for (const { classId, bikeId } of bookings) await promoteWaitlist(unit, classId, [bikeId])
}

/** Removes `riderId` from her waitlists and future classes. Needs `riderWithHerClasses`. */
export async function withdrawRider(unit: Unit, riderId: string, cause: Cause): Promise<void> {
  await removeFromQueue(unit, { userId: riderId })
  await releaseBookingsToWaitlists(unit, await readFutureBookings(unit, riderId), cause)
}
