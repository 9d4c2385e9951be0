import type { ParsedInput } from '@nabda/core/contract'
import type { Booking } from '@nabda/core/contract/bookings'
import { bikeObstacle } from '@nabda/core/rules/booking'
import type { Call } from '../context'
import type { Unit } from '../db/transact'
import { Refusal } from '../refusal'
import { readSeatFacts } from './factQueries'
import { changeOwnBooking } from './ownBooking'
import { updateBooking } from './queries'

/** Puts an active booking on another bike. No more bikes are free after it, so it promotes nobody. */
export async function reseat(unit: Unit, booking: Booking, bikeId: string): Promise<Booking> {
  if (bikeId === booking.bikeId) return booking
  const { userId: riderId, classId } = booking
  const { bike, session } = await readSeatFacts(unit, { riderId, classId, bikeId })
  const obstacle = bikeObstacle(bike, session.startsAt)
  if (obstacle) throw new Refusal(obstacle)
  await updateBooking(unit.db, booking.id, { bikeId })
  return { ...booking, bikeId, bikeNumber: bike.number }
}

export function changeBike(
  call: Call,
  { params, body }: ParsedInput<'changeBike'>,
): Promise<Booking> {
  return changeOwnBooking(call, params, (unit, booking) => reseat(unit, booking, body.bikeId))
}
