import type { Booking } from '@nabda/core/contract/bookings'
import type { StaffAction } from '@nabda/core/contract/studio/staffActions'
import { isActiveStatus } from '@nabda/core/rules/booking'
import { endOf, isBefore } from '@nabda/core/rules/time'
import { readBooking, readBookingKeys } from '../../bookings/queries'
import type { Call } from '../../context'
import { answerOnce } from '../../db/answerOnce'
import type { Unit } from '../../db/transact'
import { Refusal } from '../../refusal'
import { logStaffAction } from '../staffLog'

/** Runs the desk's change to anyone's booking, with its class, rider and waitlist locked. */
export async function changeBooking<Reply>(
  call: Call,
  id: string,
  change: (unit: Unit, booking: Booking) => Promise<Reply>,
  including: 'waitlist' | 'everyone' = 'waitlist',
): Promise<Reply> {
  const { classId, userId } = await readBookingKeys(call.db, id)
  return answerOnce(call, { classIds: [classId], riderIds: [userId], including }, async (unit) =>
    change(unit, await readBooking(unit.db, id)),
  )
}

export function requireUnfinished(booking: Booking, now: Date): void {
  if (!isActiveStatus(booking.status)) throw new Refusal('booking_not_active')
  if (!isBefore(now, endOf(booking.class))) throw new Refusal('class_is_over')
}

export function logBookingAction(
  unit: Unit,
  { actor }: Call,
  action: StaffAction,
  { userId, classId, bikeNumber }: Booking,
): Promise<void> {
  return logStaffAction(unit, actor.id, action, { riderId: userId, classId, amount: bikeNumber })
}
