import { ageAt } from './eligibility'
import { addMillis, type Instant, isBefore, MINUTE, type StudioDate } from './time'

const NO_SHOW_LEAD = 5 * MINUTE
const ADULT_AGE = 18

/** Before the start, when booking closes, so that her bike can go to someone who is there. */
export function noShowsOpenAt(startsAt: Instant): Date {
  return addMillis(startsAt, -NO_SHOW_LEAD)
}

export function canMarkNoShow(startsAt: Instant, now: Instant): boolean {
  return !isBefore(now, noShowsOpenAt(startsAt))
}

/** Booked from the waitlist when she could no longer cancel for free. */
export function isLatePromotion(booking: {
  fromWaitlist: boolean
  createdAt: Instant
  cancelBy: Instant
}): boolean {
  return booking.fromWaitlist && !isBefore(booking.createdAt, booking.cancelBy)
}

export function isMinor(dob: StudioDate | null, at: Instant): boolean {
  return dob !== null && ageAt(dob, at) < ADULT_AGE
}
