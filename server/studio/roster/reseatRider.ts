import type { ParsedInput } from '@nabda/core/contract'
import type { Booking } from '@nabda/core/contract/bookings'
import { isActiveStatus } from '@nabda/core/rules/booking'
import { readBooking, updateBooking } from '../../bookings/queries'
import { reseat } from '../../bookings/reseat'
import type { Call } from '../../context'
import type { Unit } from '../../db/transact'
import { queueNotices } from '../../notices/queue'
import { Refusal } from '../../refusal'
import { changeBooking, logBookingAction, requireUnfinished } from './deskBooking'

async function reseatAndTell(
  unit: Unit,
  call: Call,
  booking: Booking,
  bikeId: string,
): Promise<Booking> {
  const moved = await reseat(unit, booking, bikeId)
  await logBookingAction(unit, call, 'rider_reseated', moved)
  const bikes = { bikeNumber: moved.bikeNumber, previousBikeNumber: booking.bikeNumber }
  await queueNotices(unit, [
    {
      userId: moved.userId,
      event: { kind: 'bike_changed', class: moved.class, bookingId: moved.id, ...bikes },
    },
  ])
  return moved
}

async function swap(unit: Unit, call: Call, booking: Booking, other: Booking): Promise<Booking> {
  // The index of one rider a bike is checked row by row, so one of the two steps off first.
  await updateBooking(unit.db, other.id, { status: 'no_show' })
  const moved = await reseatAndTell(unit, call, booking, other.bikeId)
  await reseatAndTell(unit, call, other, booking.bikeId)
  await updateBooking(unit.db, other.id, { status: other.status })
  return moved
}

export function reseatRider(
  call: Call,
  { params, body }: ParsedInput<'reseatRider'>,
): Promise<Booking> {
  const { bikeId, swapWith } = body
  const change = async (unit: Unit, booking: Booking): Promise<Booking> => {
    requireUnfinished(booking, unit.now)
    if (bikeId === booking.bikeId) return booking
    if (!swapWith) return reseatAndTell(unit, call, booking, bikeId)

    const other = await readBooking(unit.db, swapWith)
    const holdsIt =
      other.classId === booking.classId && other.bikeId === bikeId && isActiveStatus(other.status)
    if (!holdsIt) throw new Refusal('bike_taken')
    return swap(unit, call, booking, other)
  }
  return changeBooking(call, params.id, change, swapWith ? 'everyone' : 'waitlist')
}
