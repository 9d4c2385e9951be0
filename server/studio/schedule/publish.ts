import { randomUUID } from 'node:crypto'
import type { ParsedInput } from '@nabda/core/contract'
import { type ClassSummary, classSummary } from '@nabda/core/contract/classes'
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
  studioDateOf,
  studioDaysBetween,
  studioInstant,
  toIso,
} from '@nabda/core/rules/time'
import type { Unit } from '../../db/transact'
import { badField } from '../../refusal'
import { logStaffAction } from '../staffLog'
import { type Change, type Effect, tallyOf, timetableLocks } from './change'
import { readScheduledClass, readScheduledClasses } from './queries'
import { obstacleTo, readSurroundings, refusalOf, type Surroundings } from './surroundings'

// PostgreSQL takes 65,535 parameters in a statement.
const MAX_CLASSES_AT_ONCE = 2000

type Draft = ClassFields & { startsAt: Date }

function summaryOf(draft: Draft, around: Surroundings): ClassSummary {
  return classSummary.parse({
    ...draft,
    id: randomUUID(),
    typeAr: draft.typeAr ?? '',
    startsAt: toIso(draft.startsAt),
    status: 'scheduled',
    instructor: around.instructorOf(draft),
  })
}

async function insertClasses({ db }: Unit, drafts: (Draft & { id: string })[]): Promise<void> {
  const rows = drafts.map((draft) => ({ ...draft, endsAt: endOf(draft) }))
  await db.insertInto('classes').values(rows).execute()
}

/** One class may go on a closed day, since that is plainly meant. */
export function createClass(
  actorId: string,
  { body }: ParsedInput<'createClass'>,
): Change<ScheduledClass> {
  const draft = { ...body, startsAt: new Date(body.startsAt) }
  return {
    locks: timetableLocks(),
    apply: async (unit) => {
      if (!isBefore(unit.now, draft.startsAt)) throw badField('startsAt', 'in_the_past')
      const around = await readSurroundings(unit.db, [draft])
      const wanted = summaryOf(draft, around)
      const obstacle = obstacleTo(wanted, around)
      if (obstacle) throw refusalOf(obstacle)
      await insertClasses(unit, [{ ...draft, id: wanted.id }])
      await logStaffAction(unit, actorId, 'class_created', { classId: wanted.id })
      return readScheduledClass(unit.db, wanted.id)
    },
  }
}

function whySkip(wanted: ClassSummary, around: Surroundings, now: Date): Effect['skipped'] {
  if (!isBefore(now, wanted.startsAt)) return { reason: 'in_the_past' }
  if (around.closedDays.includes(studioDateOf(wanted.startsAt))) return { reason: 'closed' }
  return obstacleTo(wanted, around)
}

/** Publishes each draft that can be. Of two that clash, the earlier in the list wins. */
function publishMany(
  actorId: string,
  draftAll: (unit: Unit) => Draft[] | Promise<Draft[]>,
): Change<Tally> {
  return {
    locks: timetableLocks(),
    apply: async (unit, effects) => {
      const drafts = await draftAll(unit)
      if (drafts.length > MAX_CLASSES_AT_ONCE) throw badField('weeks', 'out_of_range')
      const around = await readSurroundings(unit.db, drafts)
      const accepted = []
      for (const draft of drafts) {
        const wanted = summaryOf(draft, around)
        const skipped = whySkip(wanted, around, unit.now)
        effects.push({ class: wanted, riders: [], skipped })
        if (skipped) continue
        around.classes.push(wanted)
        accepted.push({ ...draft, id: wanted.id })
      }
      if (accepted.length > 0) {
        await insertClasses(unit, accepted)
        await logStaffAction(unit, actorId, 'classes_published', { amount: accepted.length })
      }
      return tallyOf(effects)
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

export function copyWeek(actorId: string, { body }: ParsedInput<'copyWeek'>): Change<Tally> {
  const from = weekStartOf(body.source)
  const firstShift = studioDaysBetween(from, weekStartOf(body.target))
  const shifts = Array.from({ length: body.weeks }, (_, week) => firstShift + week * WEEK_DAYS)
  return publishMany(actorId, async ({ db }) => {
    const week = await readScheduledClasses(db, { from, to: addStudioDays(from, WEEK_DAYS - 1) })
    const cancelled = week.filter(({ status }) => status === 'cancelled')
    const originals = week.filter((each) => !cancelled.includes(each))
    if (body.includeCancelled) originals.push(...cancelled)
    return shifts.flatMap((days) =>
      originals.map((original) => ({
        ...fieldsOfClass(original),
        startsAt: addMillis(original.startsAt, days * DAY),
      })),
    )
  })
}
