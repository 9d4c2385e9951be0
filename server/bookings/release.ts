import type { Booking, CancelReason } from '@nabda/core/contract/bookings'
import { sql } from 'kysely'
import { returnPayment } from '../credits/returnPayment'
import { isActive, rowsOf } from '../db/fragments'
import type { FindLocks, Unit } from '../db/transact'
import type { Returned } from '../notices/events'
import { promoteWaitlist } from '../waitlist/promote'
import { readBookings, updateBooking } from './queries'

type Cause = { reason: CancelReason; actorId: string | null }

/** Cancels an active booking with a refund, however late. The caller offers the bike on. */
export async function releaseBooking(
  unit: Unit,
  booking: Booking,
  { reason, actorId }: Cause,
): Promise<Returned> {
  await updateBooking(unit.db, booking.id, {
    status: 'cancelled',
    cancelledAt: unit.now,
    cancelReason: reason,
  })
  return returnPayment(unit, booking, { by: reason === 'rider' ? 'rider' : 'studio', actorId })
}

/** Gives back what a late cancel or a no-show cost her. Check `holdsForfeit` under the lock first. */
export async function returnForfeit(
  unit: Unit,
  booking: Booking,
  actorId: string,
): Promise<Returned> {
  await updateBooking(unit.db, booking.id, { forfeitReturned: true })
  return returnPayment(unit, booking, { by: 'studio', actorId })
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

/**
 * Refunds her bookings that have not started, or only those that one lot paid for, and offers each
 * bike to its waitlist. Needs `riderWithHerClasses`. Returns the bookings as they were.
 */
export async function releaseFutureBookings(
  unit: Unit,
  { riderId, lotId }: { riderId: string; lotId?: string },
  cause: Cause,
): Promise<Booking[]> {
  const future = await readBookings(
    unit.db,
    sql`b.user_id = ${riderId} and b.ends_at > ${unit.now} and b.starts_at > ${unit.now}
      and ${isActive('b')} order by b.starts_at`,
  )
  const released = future.filter((booking) => !lotId || booking.creditLotId === lotId)
  for (const booking of released) {
    await releaseBooking(unit, booking, cause)
    await promoteWaitlist(unit, booking.classId, [booking.bikeId])
  }
  return released
}
