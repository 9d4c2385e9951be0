import type { ClassSummary } from '@nabda/core/contract/classes'
import { type Clash, clashOf } from '@nabda/core/rules/schedule'
import { studioInstant } from '@nabda/core/rules/time'
import { useWatch } from 'react-hook-form'
import type { ClassForm } from '../../components/schedule/classForm'
import { isStanding, weekOf } from '../../components/schedule/week'
import { useReadScheduleQuery } from '../../redux/schedule/endpoints'

/** The class in the way of the form's, as she picks. The server checks again on saving. */
export function useClash({ control }: ClassForm, classId = ''): Clash<ClassSummary> | null {
  const [date, time, minutes, roomId, instructorId] = useWatch({
    control,
    name: ['from', 'time', 'durationMin', 'roomId', 'instructorId'],
  })
  const { currentData } = useReadScheduleQuery({ query: weekOf(date) })
  if (!time || !currentData) return null
  const startsAt = studioInstant(date, time)
  const slot = { id: classId, roomId, instructorId, startsAt, durationMin: Number(minutes) }
  return clashOf(slot, currentData.classes.filter(isStanding))
}
