import type { Booking, CancelReason } from '@nabda/core/contract/bookings'
import {
  type BookingFacts,
  decideBooking,
  isActiveStatus,
  type Payment,
} from '@nabda/core/rules/booking'
import { termsOf } from '@nabda/core/rules/cancellation'
import { expiryAfterReturn } from '@nabda/core/rules/credits'
import { endOf, toIso } from '@nabda/core/rules/time'
import { isStillWaiting } from '@nabda/core/rules/waitlist'
import { activeIn } from './classes'
import { byId, type FakeState, newId, settings } from './state'
import { meansOf } from './wallet'

type Entry = { userId: string; classId: string }
type Seat = Entry & { bikeId: string }

export function entryFacts(
  state: FakeState,
  { userId, classId }: Entry,
): Omit<BookingFacts, 'bike'> {
  const { lots, ...trial } = meansOf(state, userId)
  const session = byId(state.classes, classId)
  return {
    settings,
    session: { ...session, endsAt: endOf(session) },
    rider: { ...byId(state.users, userId), ...trial, deactivated: false },
    lots,
    diary: state.bookings
      .filter((booking) => booking.userId === userId && isActiveStatus(booking.status))
      .map((booking) => ({
        ...booking,
        startsAt: booking.class.startsAt,
        endsAt: endOf(booking.class),
      })),
  }
}

export function seatFacts(
  state: FakeState,
  seat: Seat,
): BookingFacts & { bike: { number: number } } {
  const { bikes } = byId(state.rooms, byId(state.classes, seat.classId).roomId)
  const taken = activeIn(state, seat.classId).some((booking) => booking.bikeId === seat.bikeId)
  return { ...entryFacts(state, seat), bike: { ...byId(bikes, seat.bikeId), taken } }
}

export function leaveQueue(state: FakeState, { userId, classId }: Entry): void {
  state.waiting = state.waiting.filter(
    (entry) => entry.userId !== userId || entry.classId !== classId,
  )
}

export function place(
  state: FakeState,
  seat: Seat,
  { paidWith, lotId }: Payment,
  origin: Partial<Booking> = {},
): Booking {
  const session = byId(state.classes, seat.classId)
  const booking: Booking = {
    ...seat,
    ...{
      id: newId(),
      status: 'booked',
      paidWith,
      creditLotId: lotId,
      class: session,
      createdAt: state.now,
    },
    ...{
      cancelReason: null,
      cancelledAt: null,
      forfeitReturned: false,
      fromWaitlist: false,
      movedFromId: null,
    },
    bikeNumber: seatFacts(state, seat).bike.number,
    source: lotId ? 'credit' : 'trial',
    cancelBy: toIso(termsOf({ ...settings, class: session }).cancelBy),
    ...origin,
  }
  if (paidWith === 'trial') byId(state.users, seat.userId).trialUsed = true
  if (paidWith === 'credit' && !booking.movedFromId) byId(state.lots, lotId).remaining -= 1
  leaveQueue(state, seat)
  state.bookings.push(booking)
  return booking
}

export function refund(state: FakeState, booking: Booking, cancelReason: CancelReason): void {
  Object.assign(booking, { status: 'cancelled', cancelledAt: state.now, cancelReason })
  const lot = state.lots.find(({ id }) => id === booking.creditLotId)
  if (!lot) byId(state.users, booking.userId).trialUsed = false
  if (!lot || lot.unlimited) return
  lot.expiresAt = toIso(
    expiryAfterReturn(lot, cancelReason === 'rider' ? 'rider' : 'studio', state.now),
  )
  lot.remaining += 1
}

export function promote(state: FakeState, freed: Booking): void {
  for (const entry of state.waiting.filter(({ classId }) => classId === freed.classId)) {
    const seat = { ...entry, bikeId: freed.bikeId }
    const decision = decideBooking(seatFacts(state, seat), false, state.now)
    const isWaiting = isStillWaiting(entry, termsOf({ ...settings, class: freed.class }), state.now)
    if (isWaiting && typeof decision !== 'string')
      place(state, seat, decision, { fromWaitlist: true })
  }
}
