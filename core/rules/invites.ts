import { type Instant, isBefore } from './time'

export const INVITES_PER_CLASS = 3

type Session = { startsAt: Instant; status: 'scheduled' | 'cancelled' | 'completed' }

/** A class that is full or not yet open can still be suggested, since an invite holds no bike. */
export function inviteObstacle(
  session: Session,
  now: Instant,
): 'class_cancelled' | 'class_started' | null {
  if (session.status === 'cancelled') return 'class_cancelled'
  return isBefore(now, session.startsAt) ? null : 'class_started'
}
