import type { ParsedInput } from '@nabda/core/contract'
import type { Booking } from '@nabda/core/contract/bookings'
import type { WalkInCheck } from '@nabda/core/contract/studio/roster'
import { entryObstacle } from '@nabda/core/rules/booking'
import { balanceOf, getPaymentKind, isTrialAvailable, payingLot } from '@nabda/core/rules/credits'
import { readUser } from '../../account/queries'
import { bookSeat } from '../../bookings/book'
import { readEntryFacts } from '../../bookings/factQueries'
import { updateBooking } from '../../bookings/queries'
import type { Call } from '../../context'
import { answerOnce } from '../../db/answerOnce'
import { queueNotices } from '../../notices/queue'
import { logBookingAction } from './deskBooking'

export async function checkWalkIn(
  { db, clock }: Call,
  { params }: ParsedInput<'checkWalkIn'>,
): Promise<WalkInCheck> {
  const now = clock.now()
  const facts = await readEntryFacts({ db, now }, { classId: params.id, riderId: params.riderId })
  const { firstName, lastName, email, phone } = await readUser(db, params.riderId)
  const lot = payingLot(facts.lots, facts.class.startsAt, now)
  return {
    rider: { firstName, lastName, email, phone },
    obstacle: entryObstacle(facts, now),
    paidWith: lot ? getPaymentKind(lot) : null,
    balance: balanceOf(facts.lots, now),
    trialAvailable: isTrialAvailable(facts.rider),
  }
}

export function bookWalkIn(
  call: Call,
  { params, body }: ParsedInput<'bookWalkIn'>,
): Promise<Booking> {
  const classId = params.id
  const { checkIn, ...seat } = body
  return answerOnce(call, { classIds: [classId], riderIds: [seat.riderId] }, async (unit) => {
    const booking = await bookSeat(unit, { ...seat, classId }, call.actor.id)
    const { id: bookingId, userId, bikeNumber } = booking
    if (checkIn) await updateBooking(unit.db, bookingId, { status: 'attended' })
    await logBookingAction(unit, call, 'walk_in_booked', booking)
    await queueNotices(unit, [
      { userId, event: { kind: 'booked_by_staff', class: booking.class, bookingId, bikeNumber } },
    ])
    return checkIn ? { ...booking, status: 'attended' } : booking
  })
}
