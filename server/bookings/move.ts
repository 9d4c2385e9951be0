import type { ParsedInput } from '@nabda/core/contract'
import type { Booking } from '@nabda/core/contract/bookings'
import { moveObstacle, paymentOf } from '@nabda/core/rules/booking'
import type { Call } from '../context'
import { Refusal } from '../refusal'
import { promoteWaitlist } from '../waitlist/promote'
import { readSeatFacts } from './factQueries'
import { changeOwnBooking } from './ownBooking'
import { placeBooking } from './place'
import { updateBooking } from './queries'
import { reseat } from './reseat'

export function move(call: Call, { params, body }: ParsedInput<'moveBooking'>): Promise<Booking> {
  const target = { id: params.id, otherClassId: body.classId }
  return changeOwnBooking(call, target, async (unit, old, phase) => {
    if (old.classId === body.classId) return reseat(unit, old, body.bikeId)
    if (phase === 'late') throw new Refusal('move_too_late')

    const facts = await readSeatFacts(unit, { ...body, riderId: old.userId })
    const payment = paymentOf(old)
    const obstacle = moveObstacle(facts, { classId: old.classId, payment }, unit.now)
    if (obstacle) throw new Refusal(obstacle)

    await updateBooking(unit.db, old.id, { status: 'moved', cancelledAt: unit.now })
    const origin = { actorId: old.userId, movedFromId: old.id }
    const moved = await placeBooking(unit, facts, payment, origin)
    await promoteWaitlist(unit, old.classId, [old.bikeId])
    return moved
  })
}
