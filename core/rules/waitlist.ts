import { cancelPhase } from './cancellation'
import type { Instant } from './time'

/** An entry lasts until the start or, if she chose so, only while she could cancel for free. */
export function isStillWaiting(
  entry: { onlyWhileRefundable: boolean },
  ride: { cancelBy: Instant; startsAt: Instant },
  now: Instant,
): boolean {
  const phase = cancelPhase(ride, now)
  return phase === 'free' || (phase === 'late' && !entry.onlyWhileRefundable)
}
