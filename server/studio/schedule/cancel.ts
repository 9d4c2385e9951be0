import type { ParsedInput } from '@nabda/core/contract'
import { type ClassSummary, classSummary } from '@nabda/core/contract/classes'
import type { ScheduledClass, Tally } from '@nabda/core/contract/studio/schedule'
import { isActiveStatus } from '@nabda/core/rules/booking'
import { holdsForfeit } from '@nabda/core/rules/cancellation'
import { daysFrom } from '@nabda/core/rules/schedule'
import { endOf, isBefore, studioDaysBetween } from '@nabda/core/rules/time'
import { releaseBooking, returnForfeit } from '../../bookings/release'
import type { Unit } from '../../db/transact'
import { type QueuedNotice, queueNotices } from '../../notices/queue'
import { Refusal } from '../../refusal'
import { removeFromQueue } from '../../waitlist/queries'
import { logStaffAction } from '../staffLog'
import { type Change, type Effect, type RiderEffect, tallyOf, timetableLocks } from './change'
import { readClassBookings, readComingClasses, readScheduledClass } from './queries'

type Terms = { actorId: string; returnForfeits: boolean }

async function callOff(unit: Unit, scheduled: ClassSummary, terms: Terms): Promise<Effect> {
  const { db } = unit
  const { actorId } = terms
  const classId = scheduled.id
  const cancelled = { ...scheduled, status: 'cancelled' as const }
  await db.updateTable('classes').set({ status: 'cancelled' }).where('id', '=', classId).execute()
  await db
    .updateTable('invites')
    .set({ status: 'expired' })
    .where('classId', '=', classId)
    .where('status', '=', 'sent')
    .execute()

  const riders: RiderEffect[] = []
  const notices: QueuedNotice[] = []
  const news = { kind: 'class_cancelled', class: cancelled } as const
  for (const booking of await readClassBookings(db, classId)) {
    const { userId } = booking
    if (isActiveStatus(booking.status)) {
      const returned = await releaseBooking(unit, booking, { reason: 'class_cancelled', actorId })
      notices.push({ userId, event: { ...news, returned, wasWaiting: false } })
      riders.push({ riderId: userId, outcome: 'refunded', fromBike: booking.bikeNumber })
    } else if (terms.returnForfeits && holdsForfeit(booking)) {
      const returned = await returnForfeit(unit, booking, actorId)
      if (returned === 'nothing') continue
      notices.push({ userId, event: { kind: 'forfeit_returned', class: cancelled, returned } })
      riders.push({ riderId: userId, outcome: 'forfeit_returned' })
    }
  }
  for (const userId of await removeFromQueue(unit, { classId })) {
    notices.push({ userId, event: { ...news, returned: 'nothing', wasWaiting: true } })
    riders.push({ riderId: userId, outcome: 'waitlist_cleared' })
  }
  await queueNotices(unit, notices)
  return { class: cancelled, riders }
}

/** A class can be called off until it ends, as when the power fails ten minutes in. */
export function cancelClass(
  actorId: string,
  { params, body }: ParsedInput<'cancelClass'>,
): Change<ScheduledClass> {
  return {
    locks: timetableLocks(() => [params]),
    apply: async (unit, effects) => {
      const scheduled = classSummary.parse(await readScheduledClass(unit.db, params.id))
      if (scheduled.status === 'cancelled') throw new Refusal('class_cancelled')
      if (scheduled.status === 'completed' || !isBefore(unit.now, endOf(scheduled))) {
        throw new Refusal('class_is_over')
      }
      effects.push(await callOff(unit, scheduled, { ...body, actorId }))
      await logStaffAction(unit, actorId, 'class_cancelled', { classId: params.id })
      return readScheduledClass(unit.db, params.id)
    },
  }
}

export function closeDates(actorId: string, { body }: ParsedInput<'closeDates'>): Change<Tally> {
  return {
    locks: timetableLocks((db, now) => readComingClasses(db, now, { days: body })),
    apply: async (unit, effects) => {
      for (const scheduled of await readComingClasses(unit.db, unit.now, { days: body })) {
        effects.push(await callOff(unit, scheduled, { ...body, actorId }))
      }
      const dates = daysFrom(body.from, studioDaysBetween(body.from, body.to) + 1)
      await unit.db
        .insertInto('closedDays')
        .values(dates.map((date) => ({ date })))
        .onConflict((conflict) => conflict.doNothing())
        .execute()
      await logStaffAction(unit, actorId, 'dates_closed', { amount: effects.length })
      return tallyOf(effects)
    },
  }
}

export function reopenDates(actorId: string, { body }: ParsedInput<'reopenDates'>): Change<void> {
  return {
    locks: timetableLocks(),
    apply: async (unit) => {
      const reopened = await unit.db
        .deleteFrom('closedDays')
        .where((eb) => eb.between('date', body.from, body.to))
        .returning('date')
        .execute()
      await logStaffAction(unit, actorId, 'dates_reopened', { amount: reopened.length })
    },
  }
}
