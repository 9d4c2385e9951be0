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
