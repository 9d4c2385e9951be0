import type { TimetableClass } from '@nabda/core/contract/classes'
import { type BookingObstacle, classObstacle, entryObstacle } from '@nabda/core/rules/booking'
import { cancelPhase } from '@nabda/core/rules/cancellation'
import { endOf } from '@nabda/core/rules/time'
import type { Purpose } from '../../../components/bikeMap/purpose'
import { useNow } from '../../../global/hooks/useNow'
import { bookingsApi } from '../../../redux/bookings/endpoints'
import { sessionApi } from '../../../redux/session/endpoints'
import { useUser } from '../../../redux/session/useUser'

export type Obstacle = BookingObstacle | 'move_too_late'

/** What the server would refuse, so that she hears it before picking a bike or buying a credit. */
export function useObstacle(session: TimetableClass, purpose: Purpose): Obstacle | null {
  const now = useNow()
  const user = useUser()
  const studio = sessionApi.endpoints.readStudioInfo.useQueryState().data
  const upcoming = bookingsApi.endpoints.listBookings.useQueryState().data?.upcoming ?? []

  const closed = classObstacle(session, purpose.kind === 'change' ? now : session.opensAt, now)
  if (closed || purpose.kind === 'change' || !studio) return closed
  const from = purpose.kind === 'move' ? purpose.from : undefined
  if (from && cancelPhase({ ...from.class, cancelBy: from.cancelBy }, now) !== 'free')
    return 'move_too_late'

  const others = upcoming.filter(
    (booking) => booking.id !== from?.id && booking.classId !== session.id,
  )
  return entryObstacle(
    {
      settings: from ? { ...studio, maxUpcomingBookings: Infinity } : studio,
      session: { ...session, endsAt: endOf(session) },
      rider: { ...user, deactivated: false, hasEverPaid: false },
      lots: [],
      diary: others.map(({ classId, class: other }) => ({
        classId,
        startsAt: other.startsAt,
        endsAt: endOf(other),
      })),
    },
    now,
  )
}
