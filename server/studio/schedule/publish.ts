import { randomUUID } from 'node:crypto'
import type { ParsedInput } from '@nabda/core/contract'
import { classSummary } from '@nabda/core/contract/classes'
import {
  type ClassFields,
  type ScheduledClass,
  type Tally,
} from '@nabda/core/contract/studio/schedule'
import { clashOf, seriesDates, WEEK_DAYS, weekStartOf } from '@nabda/core/rules/schedule'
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
import { badField, found, Refusal } from '../../refusal'
import { logStaffAction } from '../staffLog'
import { type Change, type Effect, tallyOf, timetableLocks } from './change'
import { readScheduledClass, readScheduledClasses } from './queries'
import { readSurroundings } from './surroundings'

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
      instructor: found(around.instructorFor(draft)),
    })
    const skipped = isBefore(unit.now, draft.startsAt)
      ? clashOf(summary, around.classes)
      : { reason: 'in_the_past' as const }
    effects.push({ class: summary, riders: [], skipped: skipped ?? undefined })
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
      if (skipped?.reason === 'in_the_past') throw badField('startsAt', 'in_the_past')
      if (skipped) throw new Refusal(skipped.reason)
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

function copyOf(original: ScheduledClass, daysLater: number): Draft {
  return {
    roomId: original.roomId,
    instructorId: original.instructorId,
    type: original.type,
    typeAr: original.typeAr,
    description: original.description,
    descriptionAr: original.descriptionAr,
    durationMin: original.durationMin,
    playlistTitle: original.playlistTitle,
    playlistTags: original.playlistTags,
    startsAt: addMillis(original.startsAt, daysLater * DAY),
  }
}

/** Cancelled classes are not copied, nor those of a room or instructor since retired. */
export function copyWeek(actorId: string, { body }: ParsedInput<'copyWeek'>): Change<Tally> {
  const from = weekStartOf(body.source)
  const firstShift = studioDaysBetween(from, weekStartOf(body.target))
  const shifts = Array.from({ length: body.weeks }, (_, week) => firstShift + week * WEEK_DAYS)
  return publishMany(actorId, async ({ db }) => {
    const week = await readScheduledClasses(db, { from, to: addStudioDays(from, WEEK_DAYS - 1) })
    const { instructorFor } = await readSurroundings(db, [])
    const originals = week.filter((each) => each.status !== 'cancelled' && instructorFor(each))
    return shifts.flatMap((days) => originals.map((original) => copyOf(original, days)))
  })
}
