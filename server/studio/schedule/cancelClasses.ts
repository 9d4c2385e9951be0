import type { Booking } from '@nabda/core/contract/bookings'
import type { ClassSummary } from '@nabda/core/contract/classes'
import { isActiveStatus } from '@nabda/core/rules/booking'
import { holdsForfeit } from '@nabda/core/rules/cancellation'
import { releaseBookings, returnForfeits } from '../../bookings/release'
import { isAnyOf } from '../../db/fragments'
import type { Db } from '../../db/tables'
import type { Unit } from '../../db/transact'
import type { NoticeEvent, Returned } from '../../notices/events'
import { queueNotices } from '../../notices/queue'
import { clearWaitlists } from '../../waitlist/queries'
import type { Effect, RiderEffect } from './change'
import { readClassBookings } from './queries'

type Options = { actorId: string; returnForfeits: boolean }

/** What staff see of one rider in the preview, and the notice that the rider gets. */
type RiderResult = { effect: RiderEffect; event: NoticeEvent }

/** `returned` is undefined for a booking that the cancellation did not change. */
function describeBooking(
  session: ClassSummary,
  booking: Booking,
  returned?: Returned,
): RiderResult | null {
  if (!returned) return null
  const riderId = booking.userId
  if (isActiveStatus(booking.status)) {
    return {
      effect: { riderId, outcome: 'refunded', fromBike: booking.bikeNumber },
      event: { kind: 'class_cancelled', class: session, returned, wasWaiting: false },
    }
  }
  if (returned === 'nothing') return null
  return {
    effect: { riderId, outcome: 'forfeit_returned' },
    event: { kind: 'forfeit_returned', class: session, returned },
  }
}

function describeWaitlistEntry(session: ClassSummary, riderId: string): RiderResult {
  return {
    effect: { riderId, outcome: 'waitlist_cleared' },
    event: { kind: 'class_cancelled', class: session, returned: 'nothing', wasWaiting: true },
  }
}

async function markClassesCancelled(db: Db, classIds: string[]): Promise<void> {
  await db
    .updateTable('classes')
    .set({ status: 'cancelled' })
    .where(isAnyOf('id', classIds))
    .execute()
  await db
    .updateTable('invites')
    .set({ status: 'expired' })
    .where(isAnyOf('classId', classIds))
    .where('status', '=', 'sent')
    .execute()
}

/** Cancels `classes`, then refunds and notifies their riders. All of them must be locked. */
export async function cancelClasses(
  unit: Unit,
  classes: ClassSummary[],
  options: Options,
): Promise<Effect[]> {
  const { actorId } = options
  const classIds = classes.map(({ id }) => id)
  await markClassesCancelled(unit.db, classIds)
  const waitlistEntries = await clearWaitlists(unit.db, classIds)

  const bookings = await readClassBookings(unit.db, classIds)
  const activeBookings = bookings.filter(({ status }) => isActiveStatus(status))
  const forfeitedBookings = options.returnForfeits ? bookings.filter(holdsForfeit) : []
  const returns = new Map([
    ...(await releaseBookings(unit, activeBookings, { reason: 'class_cancelled', actorId })),
    ...(await returnForfeits(unit, forfeitedBookings, actorId)),
  ])

  const resultsByClass = classes.map((scheduled) => {
    const session: ClassSummary = { ...scheduled, status: 'cancelled' }
    const booked = bookings
      .filter(({ classId }) => classId === session.id)
      .flatMap((booking) => describeBooking(session, booking, returns.get(booking.id)) ?? [])
    const waiting = waitlistEntries
      .filter(({ classId }) => classId === session.id)
      .map(({ userId }) => describeWaitlistEntry(session, userId))
    return { session, results: [...booked, ...waiting] }
  })
  const notices = resultsByClass
    .flatMap(({ results }) => results)
    .map(({ effect, event }) => ({ userId: effect.riderId, event }))
  await queueNotices(unit, notices)
  return resultsByClass.map(({ session, results }) => ({
    class: session,
    riders: results.map(({ effect }) => effect),
  }))
}
