import type { DateRange, TimetableClass } from '@nabda/core/contract/classes'
import { addStudioDays, studioDateOf } from '@nabda/core/rules/time'
import { useEffect } from 'react'
import { useNow } from '../../global/hooks/useNow'
import type { Query } from '../../global/query'
import { sessionApi } from '../session/endpoints'
import { classesApi } from './endpoints'

const USUAL_DAYS = 14
const MOST_DAYS = 62

const { listClasses } = classesApi.endpoints

/** From the studio's today: two weeks, or as far as booking is open where that is further. */
function useTimetableDays(): DateRange {
  const from = studioDateOf(useNow())
  const opensDays = sessionApi.endpoints.readStudioInfo.useQueryState().data?.bookingOpensDays ?? 0
  const days = opensDays > USUAL_DAYS ? Math.min(opensDays + 1, MOST_DAYS) : USUAL_DAYS
  return { from, to: addStudioDays(from, days - 1) }
}

export type Timetable = { days: DateRange; query: Query<{ classes: TimetableClass[] }> }

/** Every day in one request, so that changing day needs none. */
export function useTimetable(): Timetable {
  const days = useTimetableDays()
  const query = listClasses.useQuery({ query: days })
  const { isFetching, originalArgs, refetch } = query
  // All ranges share one cache entry, and RTK Query drops a new argument while that entry is
  // pending, as it is when the app returns to the foreground on a later day.
  const requestedDays = originalArgs?.query ?? days
  const isRangeStale = requestedDays.from !== days.from || requestedDays.to !== days.to
  useEffect(() => {
    if (isRangeStale && !isFetching) void refetch()
  }, [isRangeStale, isFetching, refetch])
  return { days, query }
}

/** A class at once, and offline: from the cached timetable, unless its `own` reply is newer. */
export function useListedClass(
  classId: string,
  own?: Query<TimetableClass>,
): TimetableClass | undefined {
  const { data, fulfilledTimeStamp = 0 } = listClasses.useQueryState({ query: useTimetableDays() })
  const listed = data?.classes.find(({ id }) => id === classId)
  return listed && fulfilledTimeStamp > (own?.fulfilledTimeStamp ?? 0) ? listed : own?.currentData
}
