import type { ParsedInput } from '@nabda/core/contract'
import type { Booking } from '@nabda/core/contract/bookings'
import type { Call } from '../context'
import { Refusal } from '../refusal'
import { promoteWaitlist } from '../waitlist/promote'
import { changeOwnBooking } from './ownBooking'
import { readBooking, updateBooking } from './queries'
import { releaseBooking } from './release'

export function cancel(
  call: Call,
  { params, body }: ParsedInput<'cancelBooking'>,
): Promise<Booking> {
  return changeOwnBooking(call, params, async (unit, booking, phase) => {
    if (phase === 'free') {
      await releaseBooking(unit, booking, { reason: 'rider', actorId: call.actor.id })
    } else {
      if (!body.acceptForfeit) throw new Refusal('forfeit_unconfirmed')
      await updateBooking(unit.db, booking.id, {
        status: 'late_cancelled',
        cancelledAt: unit.now,
        cancelReason: 'rider',
      })
    }
    await promoteWaitlist(unit, booking.classId, [booking.bikeId])
    return readBooking(unit.db, booking.id)
  })
}
