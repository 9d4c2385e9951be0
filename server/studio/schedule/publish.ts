import { randomUUID } from 'node:crypto'
import type { ParsedInput } from '@nabda/core/contract'
import { classSummary } from '@nabda/core/contract/classes'
import {
  type ClassFields,
  fieldsOfClass,
  type ScheduledClass,
  type Tally,
} from '@nabda/core/contract/studio/schedule'
import { seriesDates, WEEK_DAYS, weekStartOf } from '@nabda/core/rules/schedule'
import {
  addMillis,
  addStudioDays,
  DAY,
  endOf,
  isBefore,
  studioDaysBetween,
  studioInstant,
  toIso,
} from '@nabda/core/rules/time'
import type { Unit } from '../../db/transact'
import { found, Refusal } from '../../refusal'
import { logStaffAction } from '../staffLog'
import { type Change, type Effect, tallyOf, timetableLocks } from './change'
import { readScheduledClass, readScheduledClasses } from './queries'
import { obstacleTo, readSurroundings, refusalOf } from './surroundings'

// PostgreSQL takes 65,535 parameters in a statement.
const MAX_CLASSES_AT_ONCE = 2000

type Draft = ClassFields & { startsAt: Date }

/** Publishes each draft that is in the future and clashes with nothing. */
async function publish(unit: Unit, drafts: Draft[]): Promise<Effect[]> {
  if (drafts.length > MAX_CLASSES_AT_ONCE) throw new Refusal('too_large')
  const around = await readSurroundings(unit.db, drafts)
  const rows = []
  const effects: Effect[] = []
  for (const draft of drafts) {
    const row = { ...draft, id: randomUUID(), endsAt: endOf(draft) }
    const summary = classSummary.parse({
      typeAr: '',
      ...row,
      startsAt: toIso(row.startsAt),
      status: 'scheduled',
      instructor: around.instructorOf(draft),
    })
    const skipped = isBefore(unit.now, draft.startsAt)
      ? obstacleTo(summary, around)
      : { reason: 'in_the_past' as const }
    effects.push({ class: summary, riders: [], skipped })
    if (skipped) continue
    around.classes.push(summary)
    rows.push(row)
  }
  if (rows.length > 0) await unit.db.insertInto('classes').values(rows).execute()
  return effects
}

function publishMany(
  actorId: string,
  draft: (unit: Unit) => Draft[] | Promise<Draft[]>,
): Change<Tally> {
  return {
    locks: timetableLocks(),
    apply: async (unit, effects) => {
      effects.push(...(await publish(unit, await draft(unit))))
      const tally = tallyOf(effects)
      if (tally.done > 0) {
        await logStaffAction(unit, actorId, 'classes_published', { amount: tally.done })
      }
      return tally
    },
  }
}

export function createClass(
  actorId: string,
  { body }: ParsedInput<'createClass'>,
): Change<ScheduledClass> {
  return {
    locks: timetableLocks(),
    apply: async (unit) => {
      const [effect] = await publish(unit, [{ ...body, startsAt: new Date(body.startsAt) }])
      const { class: made, skipped } = found(effect)
      if (skipped) throw refusalOf(skipped)
      await logStaffAction(unit, actorId, 'class_created', { classId: made.id })
      return readScheduledClass(unit.db, made.id)
    },
  }
}

export function publishSeries(
  actorId: string,
  { body }: ParsedInput<'publishSeries'>,
): Change<Tally> {
  const { from, time, weekdays, weeks, ...fields } = body
  const dates = seriesDates({ from, weekdays, weeks })
  return publishMany(actorId, () =>
    dates.map((date) => ({ ...fields, startsAt: studioInstant(date, time) })),
  )
}

/** Cancelled classes are not copied. */
export function copyWeek(actorId: string, { body }: ParsedInput<'copyWeek'>): Change<Tally> {
  const from = weekStartOf(body.source)
  const firstShift = studioDaysBetween(from, weekStartOf(body.target))
  const shifts = Array.from({ length: body.weeks }, (_, week) => firstShift + week * WEEK_DAYS)
  return publishMany(actorId, async ({ db }) => {
    const week = await readScheduledClasses(db, { from, to: addStudioDays(from, WEEK_DAYS - 1) })
    const originals = week.filter(({ status }) => status !== 'cancelled')
    return shifts.flatMap((days) =>
      originals.map((original) => ({
        ...fieldsOfClass(original),
        startsAt: addMillis(original.startsAt, days * DAY),
      })),
    )
  })
}
