import {
  getPaymentKind,
  isExpired,
  isTrialAvailable,
  type Lot,
  payingLot,
  type TrialStanding,
} from './credits'
import { type RiderObstacle, riderObstacle, type RiderStanding } from './eligibility'
import { type BikeService, isInServiceAt } from './room'
import { addMillis, DAY, type Instant, isBefore } from './time'

type Span = { startsAt: Instant; endsAt: Instant }
type Session = { startsAt: Instant; status: 'scheduled' | 'cancelled' | 'completed' }

export type ClassObstacle = 'class_cancelled' | 'class_started' | 'booking_not_open'
export type BikeObstacle = 'bike_taken' | 'bike_out_of_service'
type DiaryObstacle = 'already_booked' | 'overlapping_booking' | 'booking_limit'
export type BookingObstacle = RiderObstacle | ClassObstacle | DiaryObstacle | BikeObstacle
export type PaymentObstacle = 'no_credit' | 'trial_unavailable'

export type BookingFacts = {
  settings: { bookingOpensDays: number; maxUpcomingBookings: number }
  session: Session & Span & { id: string }
  bike: BikeService & { taken: boolean }
  rider: RiderStanding & TrialStanding
  lots: Lot[]
  /** Her active bookings that have not ended. A move leaves out the one that it replaces. */
  diary: (Span & { classId: string })[]
}

export type Payment =
  { paidWith: 'credit' | 'membership'; lotId: string } | { paidWith: 'trial'; lotId: null }

export function bookingOpensAt(startsAt: Instant, bookingOpensDays: number): Date {
  return addMillis(startsAt, -bookingOpensDays * DAY)
}

/** Back-to-back classes do not overlap. */
export function overlaps(a: Span, b: Span): boolean {
  return isBefore(a.startsAt, b.endsAt) && isBefore(b.startsAt, a.endsAt)
}

export function classObstacle(
  session: Session,
  opensAt: Instant,
  now: Instant,
): ClassObstacle | null {
  if (session.status === 'cancelled') return 'class_cancelled'
  if (!isBefore(now, session.startsAt)) return 'class_started'
  return isBefore(now, opensAt) ? 'booking_not_open' : null
}

export function bikeObstacle(bike: BookingFacts['bike'], startsAt: Instant): BikeObstacle | null {
  if (bike.taken) return 'bike_taken'
  return isInServiceAt(bike, startsAt) ? null : 'bike_out_of_service'
}

function diaryObstacle(facts: Omit<BookingFacts, 'bike'>, now: Instant): DiaryObstacle | null {
  const { diary, session, settings } = facts
  if (diary.some((ride) => ride.classId === session.id)) return 'already_booked'
  if (diary.some((ride) => overlaps(ride, session))) return 'overlapping_booking'
  const upcoming = diary.filter((ride) => isBefore(now, ride.startsAt))
  return upcoming.length >= settings.maxUpcomingBookings ? 'booking_limit' : null
}

/** What keeps her out of this class, whichever bike she picks. */
export function entryObstacle(
  facts: Omit<BookingFacts, 'bike'>,
  now: Instant,
): Exclude<BookingObstacle, BikeObstacle> | null {
  const opensAt = bookingOpensAt(facts.session.startsAt, facts.settings.bookingOpensDays)
  return (
    riderObstacle(facts.rider, now) ??
    classObstacle(facts.session, opensAt, now) ??
    diaryObstacle(facts, now)
  )
}

function bookingObstacle(facts: BookingFacts, now: Instant): BookingObstacle | null {
  return entryObstacle(facts, now) ?? bikeObstacle(facts.bike, facts.session.startsAt)
}

/** What pays for this booking, or why it cannot be made. The trial pays only when she asks. */
export function decideBooking(
  facts: BookingFacts,
  useTrial: boolean,
  now: Instant,
): Payment | BookingObstacle | PaymentObstacle {
  const obstacle = bookingObstacle(facts, now)
  if (obstacle) return obstacle
  if (useTrial) {
    return isTrialAvailable(facts.rider) ? { paidWith: 'trial', lotId: null } : 'trial_unavailable'
  }
  const lot = payingLot(facts.lots, facts.session.startsAt, now)
  return lot ? { paidWith: getPaymentKind(lot), lotId: lot.id } : 'no_credit'
}

/** A move keeps its payment, and is neutral to the booking limit even if she is over it. */
export function moveObstacle(
  facts: BookingFacts,
  from: { classId: string; payment: Payment },
  now: Instant,
): BookingObstacle | 'membership_ends_first' | null {
  const diary = facts.diary.filter((ride) => ride.classId !== from.classId)
  const settings = { ...facts.settings, maxUpcomingBookings: Infinity }
  const obstacle = bookingObstacle({ ...facts, diary, settings }, now)
  if (obstacle || from.payment.paidWith !== 'membership') return obstacle
  const membership = facts.lots.find((lot) => lot.id === from.payment.lotId)
  return membership && !isExpired(membership, facts.session.startsAt)
    ? null
    : 'membership_ends_first'
}

/** An active booking holds its bike. */
export function isActiveStatus(status: string): boolean {
  return status === 'booked' || status === 'attended'
}

export function paymentOf(booking: {
  paidWith: Payment['paidWith']
  creditLotId: string | null
}): Payment {
  const { paidWith, creditLotId: lotId } = booking
  return lotId && paidWith !== 'trial' ? { paidWith, lotId } : { paidWith: 'trial', lotId: null }
}
