import type { AffectedClass } from '@nabda/core/contract/studio/impact'
import { clashOf } from '@nabda/core/rules/schedule'
import { studioInstant } from '@nabda/core/rules/time'
import { useWatch } from 'react-hook-form'
import type { ClassForm } from '../../components/schedule/classForm'
import { isStanding, weekOf } from '../../components/schedule/week'
import { useReadScheduleQuery } from '../../redux/schedule/endpoints'

/**
 * Checks the form's current values for an overlapping class or a closed day. `classId` is the class
 * being edited, which is excluded. The server rejects an overlap, but allows a closed day.
 */
export function useScheduleConflict(
  { control }: ClassForm,
  classId = '',
): AffectedClass['skipped'] {
  const [date, time, minutes, roomId, instructorId] = useWatch({
    control,
    name: ['from', 'time', 'durationMin', 'roomId', 'instructorId'],
  })
  const { currentData: week } = useReadScheduleQuery({ query: weekOf(date) })
  if (!week) return undefined
  if (time) {
    const startsAt = studioInstant(date, time)
    const slot = { id: classId, roomId, instructorId, startsAt, durationMin: Number(minutes) }
    const overlap = clashOf(slot, week.classes.filter(isStanding))
    if (overlap) return overlap
  }
  return week.closedDays.includes(date) ? { reason: 'closed' } : undefined
}
