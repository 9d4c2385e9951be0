import type { ClassSummary } from '@nabda/core/contract/classes'
import { studioTimeOf } from '@nabda/core/rules/time'

export const timesOfDay = ['morning', 'afternoon', 'evening'] as const
type TimeOfDay = (typeof timesOfDay)[number]

export const AFTERNOON_FROM = '12:00'
export const EVENING_FROM = '17:00'

/** An empty list lets everything through. */
export type Filters = { instructorIds: string[]; times: TimeOfDay[] }

export const noFilters: Filters = { instructorIds: [], times: [] }

export function countOf({ instructorIds, times }: Filters): number {
  return instructorIds.length + times.length
}

function timeOfDay({ startsAt }: ClassSummary): TimeOfDay {
  const time = studioTimeOf(startsAt)
  if (time < AFTERNOON_FROM) return 'morning'
  return time < EVENING_FROM ? 'afternoon' : 'evening'
}

export function passes(session: ClassSummary, { instructorIds, times }: Filters): boolean {
  return (
    (instructorIds.length === 0 || instructorIds.includes(session.instructorId)) &&
    (times.length === 0 || times.includes(timeOfDay(session)))
  )
}
