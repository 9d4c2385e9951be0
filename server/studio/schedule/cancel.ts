import type { ParsedInput } from '@nabda/core/contract'
import { classSummary } from '@nabda/core/contract/classes'
import type { ScheduledClass, Tally } from '@nabda/core/contract/studio/schedule'
import { daysFrom } from '@nabda/core/rules/schedule'
import { endOf, isBefore, studioDaysBetween } from '@nabda/core/rules/time'
import { Refusal } from '../../refusal'
import { logStaffAction } from '../staffLog'
import { cancelClasses } from './cancelClasses'
import { type Change, tallyOf, timetableLocks } from './change'
import { readComingClasses, readScheduledClass } from './queries'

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
      effects.push(...(await cancelClasses(unit, [scheduled], { ...body, actorId })))
      await logStaffAction(unit, actorId, 'class_cancelled', { classId: params.id })
      return readScheduledClass(unit.db, params.id)
    },
  }
}

export function closeDates(actorId: string, { body }: ParsedInput<'closeDates'>): Change<Tally> {
  return {
    locks: timetableLocks((db, now) => readComingClasses(db, now, { days: body })),
    apply: async (unit, effects) => {
      const classes = await readComingClasses(unit.db, unit.now, { days: body })
      effects.push(...(await cancelClasses(unit, classes, { ...body, actorId })))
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
