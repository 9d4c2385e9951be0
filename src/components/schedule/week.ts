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
