import type { User } from '@nabda/core/contract/account'
import type { Booking } from '@nabda/core/contract/bookings'
import { skipReason, type WaitlistEntry } from '@nabda/core/contract/waitlist'
import {
  bikeObstacle,
  decideBooking,
  isActiveStatus,
  moveObstacle,
  paymentOf,
} from '@nabda/core/rules/booking'
import { cancelPhase } from '@nabda/core/rules/cancellation'
import { endOf, isBefore } from '@nabda/core/rules/time'
import { findPromotionObstacle, joinObstacle } from '@nabda/core/rules/waitlist'
import { Refusal } from '../../server/refusal'
import { classSeenBy } from './classes'
import { entryFacts, leaveQueue, place, promote, refund, seatFacts } from './seats'
import { byId, type FakeRoutes, type FakeState, newId } from './state'

function ownBooking(state: FakeState, id: string, me: User): [Booking, isLate: boolean] {
  const booking = byId(
    state.bookings.filter(({ userId }) => userId === me.id),
    id,
  )
  if (!isActiveStatus(booking.status)) throw new Refusal('booking_not_active')
  const phase = cancelPhase({ ...booking.class, cancelBy: booking.cancelBy }, state.now)
  if (phase === 'started') throw new Refusal('class_started')
  return [booking, phase === 'late']
}

function describe(state: FakeState, entry: FakeState['waiting'][number], me: User): WaitlistEntry {
  const listed = classSeenBy(state, entry.classId, me)
  const obstacle = findPromotionObstacle(entryFacts(state, entry), state.now)
  return {
    ...entry,
    class: listed,
    position: listed.myWaitlistPosition ?? 0,
    cancelBy: listed.cancelBy,
    obstacle: skipReason.safeParse(obstacle).data ?? null,
    bikeIsFree: listed.spotsLeft > 0,
  }
}

export const bookingRoutes = {
  createBooking: (state, { body }, me) => {
    const seat = { ...body, userId: me.id }
    const decision = decideBooking(seatFacts(state, seat), body.useTrial, state.now)
    if (typeof decision === 'string') throw new Refusal(decision)
    return place(state, seat, decision)
  },

  cancelBooking: (state, { params, body }, me) => {
    const [booking, isLate] = ownBooking(state, params.id, me)
    if (isLate && !body.acceptForfeit) throw new Refusal('forfeit_unconfirmed')
    if (isLate)
      Object.assign(booking, {
        status: 'late_cancelled',
        cancelledAt: state.now,
        cancelReason: 'rider',
      })
    else refund(state, booking, 'rider')
    promote(state, booking)
    return booking
  },

  moveBooking: (state, { params, body }, me) => {
    const [old, isLate] = ownBooking(state, params.id, me)
    const [seat, payment] = [{ ...body, userId: me.id }, paymentOf(old)]
    const obstacle = isLate
      ? 'move_too_late'
      : moveObstacle(seatFacts(state, seat), { ...old, payment }, state.now)
    if (obstacle) throw new Refusal(obstacle)
    Object.assign(old, { status: 'moved', cancelledAt: state.now })
    promote(state, old)
    return place(state, seat, payment, { movedFromId: old.id })
  },

  changeBike: (state, { params, body }, me) => {
    const [booking] = ownBooking(state, params.id, me)
    const { bike } = seatFacts(state, { ...booking, ...body })
    const obstacle = bikeObstacle(bike, booking.class.startsAt)
    if (obstacle) throw new Refusal(obstacle)
    return Object.assign(booking, { ...body, bikeNumber: bike.number })
  },

  listBookings: (state, _, me) => {
    const hers = state.bookings
      .filter(({ userId }) => userId === me.id)
      .sort((a, b) => a.class.startsAt.localeCompare(b.class.startsAt))
    const upcoming = hers.filter(
      (booking) => isActiveStatus(booking.status) && isBefore(state.now, endOf(booking.class)),
    )
    const past = hers.filter((booking) => !upcoming.includes(booking)).reverse()
    const rides = past.filter(({ status }) => isActiveStatus(status))
    return {
      upcoming,
      past,
      pastCursor: null,
      waitlist: state.waiting
        .filter(({ userId }) => userId === me.id)
        .map((entry) => describe(state, entry, me)),
      totals: {
        rides: rides.length,
        minutes: rides.reduce((sum, ride) => sum + ride.class.durationMin, 0),
      },
    }
  },

  joinWaitlist: (state, { params, body }, me) => {
    const hers = { userId: me.id, classId: params.id }
    const listed = classSeenBy(state, params.id, me)
    const obstacle =
      joinObstacle(entryFacts(state, hers), state.now) ?? (listed.spotsLeft > 0 && 'class_not_full')
    if (obstacle) throw new Refusal(obstacle)
    const { onlyWhileRefundable = cancelPhase(listed, state.now) === 'free' } = body
    const entry = { ...hers, id: newId(), onlyWhileRefundable, createdAt: state.now }
    if (!listed.myWaitlistPosition) state.waiting.push(entry)
    return describe(state, entry, me)
  },

  leaveWaitlist: (state, { params }, me) =>
    leaveQueue(state, { userId: me.id, classId: params.id }),
} satisfies FakeRoutes
