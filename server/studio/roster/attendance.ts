import type { ParsedInput } from '@nabda/core/contract'
import type { Booking } from '@nabda/core/contract/bookings'
import type { Attendance } from '@nabda/core/contract/studio/roster'
import type { StaffAction } from '@nabda/core/contract/studio/staffActions'
import { canMarkNoShow } from '@nabda/core/rules/attendance'
import { bikeObstacle, isActiveStatus } from '@nabda/core/rules/booking'
import { endOf, isBefore } from '@nabda/core/rules/time'
import { readBooking, updateBooking } from '../../bookings/queries'
import { readSeating } from '../../classes/queries'
import type { Call } from '../../context'
import type { Unit } from '../../db/transact'
import { Refusal } from '../../refusal'
import { removeFromQueue } from '../../waitlist/queries'
import { changeBooking, logBookingAction } from './deskBooking'
import { readBacking, readClashingBookings } from './queries'

const ACTIONS: Record<Attendance, StaffAction> = {
  attended: 'checked_in',
  no_show: 'no_show_marked',
  booked: 'attendance_undone',
}

/** Whatever would have ended the booking while it was a no-show keeps it from coming back. */
async function requireRevivable({ db, now }: Unit, booking: Booking): Promise<void> {
  const [clash] = await readClashingBookings(db, booking)
  if (clash) {
    throw new Refusal(clash.classId === booking.classId ? 'already_booked' : 'overlapping_booking')
  }
  // Nothing pays for it any more, so she is booked afresh instead.
  if (booking.forfeitReturned) throw new Refusal('forfeit_already_returned')
  if (!isBefore(now, booking.class.startsAt)) return
  const { deactivatedAt, deletedAt, voidedAt } = await readBacking(db, booking.id)
  if (deletedAt ?? voidedAt) throw new Refusal('booking_not_active')
  if (deactivatedAt) throw new Refusal('account_deactivated')
}

async function requireFreeBike({ db, now }: Unit, booking: Booking, bikeId: string): Promise<void> {
  // Correcting the record of a past class: what became of her bike since is beside the point, and
  // the unique index refuses it if someone else rode it.
  if (bikeId === booking.bikeId && !isBefore(now, endOf(booking.class))) return
  const { bikes } = await readSeating(db, booking.classId)
  const bike = bikes.find(({ id }) => id === bikeId)
  const obstacle = bike
    ? bikeObstacle({ ...bike, taken: bike.riderId !== null }, booking.class.startsAt)
    : 'bike_out_of_service'
  if (obstacle) throw new Refusal(obstacle)
}

/** A no-show's bike is left for the desk to give, so the waitlist is not offered it. */
export function markAttendance(
  call: Call,
  { params, body }: ParsedInput<'markAttendance'>,
): Promise<Booking> {
  const { status } = body
  return changeBooking(call, params.id, async (unit, booking) => {
    const { id, userId, classId } = booking
    if (booking.class.status === 'cancelled') throw new Refusal('class_cancelled')
    if (booking.status === status) return booking

    let { bikeId } = booking
    if (booking.status === 'no_show') {
      bikeId = body.bikeId ?? bikeId
      await requireRevivable(unit, booking)
      await requireFreeBike(unit, booking, bikeId)
      await removeFromQueue(unit, { userId, classId })
    } else if (!isActiveStatus(booking.status)) {
      throw new Refusal('booking_not_active')
    } else if (status === 'no_show') {
      // A colleague may have checked her in a moment ago, and she must not lose the bike she is on.
      if (booking.status === 'attended') throw new Refusal('already_checked_in')
      if (!canMarkNoShow(booking.class.startsAt, unit.now)) throw new Refusal('no_show_too_early')
    }

    await updateBooking(unit.db, id, { status, bikeId })
    const marked = await readBooking(unit.db, id)
    await logBookingAction(unit, call, ACTIONS[status], marked)
    return marked
  })
}
