import type { Instructor } from '@nabda/core/contract/studio/instructors'
import type { StudioRoom } from '@nabda/core/contract/studio/rooms'
import {
  type ClassFields,
  classSeries,
  type ClassType,
  fieldsOfClass,
  type ScheduledClass,
} from '@nabda/core/contract/studio/schedule'
import {
  type StudioDate,
  studioDateOf,
  studioInstant,
  studioTimeOf,
  toIso,
  weekdayOf,
} from '@nabda/core/rules/time'
import type { z } from 'zod'
import type { ZodForm } from '../../global/hooks/useZodForm'

export type ClassValues = z.output<typeof classSeries>
export type ClassForm = ZodForm<z.input<typeof classSeries>, ClassValues>

/** What a class form chooses from. */
export type ClassChoices = { rooms: StudioRoom[]; instructors: Instructor[]; types: ClassType[] }

const USUAL_MINUTES = 45

function onlyId(options: { id: string }[]): string {
  const [first, second] = options
  return first && !second ? first.id : ''
}

function once(date: StudioDate): Pick<ClassValues, 'from' | 'weekdays' | 'weeks'> {
  return { from: date, weekdays: [weekdayOf(date)], weeks: 1 }
}

export function valuesOf(session: ScheduledClass): ClassValues {
  return {
    ...once(studioDateOf(session.startsAt)),
    ...fieldsOfClass(session),
    time: studioTimeOf(session.startsAt),
  }
}

/** A new class: blank, or like another as far as its room and instructor are still to be had. */
export function newValues(
  choices: ClassChoices,
  date: StudioDate,
  like?: ScheduledClass,
): ClassValues {
  const texts = { type: '', typeAr: '', description: '', descriptionAr: '', playlistTitle: '' }
  const { rooms, instructors } = choices
  return {
    ...(like ? valuesOf(like) : { ...texts, playlistTags: [], durationMin: USUAL_MINUTES }),
    ...once(date),
    // The start time of `like` would conflict with `like` itself.
    time: '',
    roomId: rooms.find(({ id }) => id === like?.roomId)?.id ?? onlyId(rooms),
    instructorId:
      instructors.find(({ id }) => id === like?.instructorId)?.id ?? onlyId(instructors),
  }
}

type OneClass = ClassFields & { startsAt: string }

export function oneClassOf(values: ClassValues): OneClass {
  return { ...fieldsOfClass(values), startsAt: toIso(studioInstant(values.from, values.time)) }
}

/** Only what she changed, so that an instructor's new playlist is not overwritten meanwhile. */
export function changesBetween(before: ClassValues, after: ClassValues): Partial<OneClass> {
  const old = new Map(Object.entries(oneClassOf(before)))
  return Object.fromEntries(
    Object.entries(oneClassOf(after)).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(old.get(field)),
    ),
  )
}
