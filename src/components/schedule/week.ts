import type { DateRange } from '@nabda/core/contract/classes'
import type { ScheduledClass } from '@nabda/core/contract/studio/schedule'
import { WEEK_DAYS, weekStartOf } from '@nabda/core/rules/schedule'
import { addStudioDays, type StudioDate, studioDateOf } from '@nabda/core/rules/time'

/** 0 is Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6]

type ScheduleDay = { date: StudioDate; closed: boolean; classes: ScheduledClass[] }

export type WeekProps = {
  days: ScheduleDay[]
  today: StudioDate
  showRoom: boolean
  onOpen: (session: ScheduledClass) => void
  onAdd: (date: StudioDate) => void
  onReopen: (date: StudioDate) => Promise<void>
}

export function weekOf(date: StudioDate): DateRange {
  const from = weekStartOf(date)
  return { from, to: addStudioDays(from, WEEK_DAYS - 1) }
}

export function classesOn(date: StudioDate, classes: ScheduledClass[]): ScheduledClass[] {
  return classes.filter((session) => studioDateOf(session.startsAt) === date)
}

export function isStanding(session: ScheduledClass): boolean {
  return session.status !== 'cancelled'
}

export function spansRooms(classes: ScheduledClass[]): boolean {
  return new Set(classes.map((session) => session.roomId)).size > 1
}

export function sumOf(
  classes: ScheduledClass[],
  figure: 'booked' | 'capacity' | 'checkedIn',
): number {
  return classes.reduce((sum, session) => sum + session[figure], 0)
}

function countClassesInWeek(weekStart: StudioDate, classes: ScheduledClass[]): number {
  return classes.filter(({ startsAt }) => weekStartOf(studioDateOf(startsAt)) === weekStart).length
}

/**
 * The first week after `source` that has not ended and has under half as many classes. The
 * threshold keeps a single advance class from counting as a published week.
 */
export function findUnpublishedWeek(
  source: StudioDate,
  today: StudioDate,
  classes: ScheduledClass[],
): StudioDate {
  const sourceWeek = weekStartOf(source)
  const minPublishedCount = Math.max(1, countClassesInWeek(sourceWeek, classes) / 2)
  const followingWeek = addStudioDays(sourceWeek, WEEK_DAYS)
  let week = followingWeek > today ? followingWeek : weekStartOf(today)
  while (countClassesInWeek(week, classes) >= minPublishedCount) {
    week = addStudioDays(week, WEEK_DAYS)
  }
  return week
}
