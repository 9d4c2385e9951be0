import type { Booking } from '@nabda/core/contract/bookings'
import { isActiveStatus } from '@nabda/core/rules/booking'
import { cancelPhase } from '@nabda/core/rules/cancellation'
import type { Call } from '../context'
import { answerOnce } from '../db/answerOnce'
import type { Unit } from '../db/transact'
import { Refusal } from '../refusal'
import { readBooking, readBookingKeys } from './queries'

type Change = (unit: Unit, booking: Booking, phase: 'free' | 'late') => Promise<Booking>

/** Runs a rider's change to an active booking of hers, before its class starts. */
export async function changeOwnBooking(
  call: Call,
  target: { id: string; otherClassId?: string },
  change: Change,
): Promise<Booking> {
  const { classId, userId } = await readBookingKeys(call.db, target.id)
  if (userId !== call.actor.id) throw new Refusal('not_found')
  const classIds = [classId, target.otherClassId ?? classId]
  return answerOnce(call, { classIds, riderIds: [userId], including: 'waitlist' }, async (unit) => {
    const booking = await readBooking(unit.db, target.id)
    if (!isActiveStatus(booking.status)) throw new Refusal('booking_not_active')
    const phase = cancelPhase({ ...booking.class, cancelBy: booking.cancelBy }, unit.now)
    if (phase === 'started') throw new Refusal('class_started')
    return change(unit, booking, phase)
  })
}
