import { overlaps } from './booking'
import { addStudioDays, endOf, type Instant, type StudioDate, weekdayOf } from './time'

export const WEEK_DAYS = 7

/** The Sunday that opens the date's week. */
export function weekStartOf(date: StudioDate): StudioDate {
  return addStudioDays(date, -weekdayOf(date))
}

export function daysFrom(first: StudioDate, count: number): StudioDate[] {
  return Array.from({ length: count }, (_, index) => addStudioDays(first, index))
}

/** Each chosen weekday comes up `weeks` times, from the first date on. */
export function seriesDates(series: {
  from: StudioDate
  weekdays: number[]
  weeks: number
}): StudioDate[] {
  return daysFrom(series.from, series.weeks * WEEK_DAYS).filter((date) =>
    series.weekdays.includes(weekdayOf(date)),
  )
}

type Slot = {
  id: string
  roomId: string
  instructorId: string
  startsAt: Instant
  durationMin: number
}

export type Clash<Other> = { reason: 'room_busy' | 'instructor_busy'; other: Other }

/** Two classes in one room, or with one instructor, cannot overlap. */
export function clashOf<Other extends Slot>(slot: Slot, timetable: Other[]): Clash<Other> | null {
  const span = { startsAt: slot.startsAt, endsAt: endOf(slot) }
  const other = timetable.find(
    (candidate) =>
      candidate.id !== slot.id &&
      (candidate.roomId === slot.roomId || candidate.instructorId === slot.instructorId) &&
      overlaps(span, { startsAt: candidate.startsAt, endsAt: endOf(candidate) }),
  )
  if (!other) return null
  return { reason: other.roomId === slot.roomId ? 'room_busy' : 'instructor_busy', other }
}
