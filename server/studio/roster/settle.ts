import type { ParsedInput } from '@nabda/core/contract'
import type { Settled } from '@nabda/core/contract/studio/roster'
import { holdsForfeit } from '@nabda/core/rules/cancellation'
import { isBefore } from '@nabda/core/rules/time'
import { readBooking, updateBooking } from '../../bookings/queries'
import { releaseBooking, returnForfeits } from '../../bookings/release'
import type { Call } from '../../context'
import { queueNotices } from '../../notices/queue'
import { found, Refusal } from '../../refusal'
import { promoteWaitlist } from '../../waitlist/promote'
import { changeBooking, logBookingAction, requireUnfinished } from './deskBooking'

export function cancelForRider(
  call: Call,
  { params, body }: ParsedInput<'cancelForRider'>,
): Promise<Settled> {
  return changeBooking(call, params.id, async (unit, booking) => {
    const { db, now } = unit
    requireUnfinished(booking, now)
    let returned: Settled['returned'] = 'nothing'
    if (body.keepForfeit && !isBefore(now, booking.cancelBy)) {
      const late = { status: 'late_cancelled', cancelledAt: now, cancelReason: 'staff' } as const
      await updateBooking(db, booking.id, late)
    } else {
      returned = await releaseBooking(unit, booking, { reason: 'staff', actorId: call.actor.id })
    }
    await logBookingAction(unit, call, 'booking_cancelled', booking)
    const event = { kind: 'cancelled_by_staff', class: booking.class, returned } as const
    await queueNotices(unit, [{ userId: booking.userId, event }])
    await promoteWaitlist(unit, booking.classId, [booking.bikeId])
    return { booking: await readBooking(db, booking.id), returned }
  })
}

export function returnForfeitAtDesk(
  call: Call,
  { params }: ParsedInput<'returnForfeit'>,
): Promise<Settled> {
  return changeBooking(call, params.id, async (unit, booking) => {
    if (!holdsForfeit(booking)) {
      throw new Refusal(booking.forfeitReturned ? 'forfeit_already_returned' : 'no_forfeit')
    }
    const returns = await returnForfeits(unit, [booking], call.actor.id)
    const returned = found(returns.get(booking.id))
    await logBookingAction(unit, call, 'forfeit_returned', booking)
    if (returned !== 'nothing') {
      const event = { kind: 'forfeit_returned', class: booking.class, returned } as const
      await queueNotices(unit, [{ userId: booking.userId, event }])
    }
    return { booking: { ...booking, forfeitReturned: true }, returned }
  })
}
