import { addMillis, HOUR, type Instant, isBefore } from './time'

/** When free cancelling ends. Given the window she booked under and today's, the shorter applies. */
export function cancelDeadline(startsAt: Instant, ...windowHours: [number, ...number[]]): Date {
  return addMillis(startsAt, -Math.min(...windowHours) * HOUR)
}

export type CancelPhase = 'free' | 'late' | 'started'

/** The deadline itself is already late. Only `free` allows a move; `started` allows nothing. */
export function cancelPhase(
  ride: { cancelBy: Instant; startsAt: Instant },
  now: Instant,
): CancelPhase {
  if (!isBefore(now, ride.startsAt)) return 'started'
  return isBefore(now, ride.cancelBy) ? 'free' : 'late'
}

/** A late cancel or a no-show whose cost has not been given back. */
export function holdsForfeit(booking: { status: string; forfeitReturned: boolean }): boolean {
  return ['late_cancelled', 'no_show'].includes(booking.status) && !booking.forfeitReturned
}

/** The terms of a booking made now. */
export function termsOf(facts: { class: { startsAt: Instant }; cancelWindowHours: number }): {
  startsAt: Instant
  cancelBy: Date
} {
  const { startsAt } = facts.class
  return { startsAt, cancelBy: cancelDeadline(startsAt, facts.cancelWindowHours) }
}
