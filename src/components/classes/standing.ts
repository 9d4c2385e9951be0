import type { TimetableClass } from '@nabda/core/contract/classes'
import { classObstacle } from '@nabda/core/rules/booking'
import { endOf, type Instant, isBefore } from '@nabda/core/rules/time'

/** Where she stands with a class, which decides what its card and its page offer. */
export type Standing =
  'cancelled' | 'ended' | 'booked' | 'started' | 'notOpen' | 'open' | 'waiting' | 'full'

export function standingWith(session: TimetableClass, now: Instant): Standing {
  const obstacle = classObstacle(session, session.opensAt, now)
  if (obstacle === 'class_cancelled') return 'cancelled'
  if (!isBefore(now, endOf(session))) return 'ended'
  if (session.myBooking) return 'booked'
  if (obstacle) return obstacle === 'class_started' ? 'started' : 'notOpen'
  if (session.spotsLeft > 0) return 'open'
  return session.myWaitlistPosition === null ? 'full' : 'waiting'
}
