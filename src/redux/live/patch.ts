import type { MapBike, TimetableClass } from '@nabda/core/contract/classes'
import type { ClassState } from '@nabda/core/contract/live'
import { QueryStatus } from '@reduxjs/toolkit/query'
import { bookingsApi } from '../bookings/endpoints'
import { classesApi } from '../classes/endpoints'
import type { RootState } from '../rootReducer'
import type { AppThunk } from '../types'

const { createBooking, moveBooking, changeBike } = bookingsApi.endpoints
const seatWrites = [createBooking, moveBooking, changeBike].map(({ name }) => name)

function setFigures(listed: TimetableClass, state: ClassState): void {
  listed.capacity = state.capacity
  listed.spotsLeft = state.spotsLeft
}

/** Whose a bike is comes only from a fetch, which follows whenever hers or a friend's changes. */
function stateOf(bike: MapBike, { taken, outOfService }: ClassState): MapBike['state'] {
  if (bike.state === 'yours') return 'yours'
  if (taken.includes(bike.number)) return bike.state === 'friend' ? 'friend' : 'taken'
  return outOfService.includes(bike.number) ? 'out_of_service' : 'free'
}

/** The bike that she is booking would read as taken by someone else until her map is back. */
function isMapOnItsWay(root: RootState, id: string): boolean {
  const writes = Object.values(root.api.mutations).filter((write) =>
    seatWrites.includes(write?.endpointName ?? ''),
  )
  const map = classesApi.endpoints.readBikeMap.select({ params: { id } })(root)
  return [map, ...writes].some((request) => request?.status === QueryStatus.pending)
}

/** Writes the states into the cached timetable, classes and maps. What is the same is not redrawn. */
export function patchClasses(states: ClassState[]): AppThunk {
  return (dispatch, getState) => {
    const { updateQueryData } = classesApi.util
    const latest = new Map(states.map((state) => [state.id, state]))

    for (const days of classesApi.util.selectCachedArgsForQuery(getState(), 'listClasses')) {
      dispatch(
        updateQueryData('listClasses', days, ({ classes }) => {
          for (const listed of classes) {
            const state = latest.get(listed.id)
            if (state) setFigures(listed, state)
          }
        }),
      )
    }
    for (const [id, state] of latest) {
      dispatch(
        updateQueryData('readClass', { params: { id } }, (detail) => {
          setFigures(detail, state)
          detail.waitlistLength = state.waitlistLength
        }),
      )
      if (isMapOnItsWay(getState(), id)) continue
      dispatch(
        updateQueryData('readBikeMap', { params: { id } }, (map) => {
          setFigures(map.class, state)
          for (const bike of map.bikes) {
            bike.state = stateOf(bike, state)
            if (bike.state !== 'friend') delete bike.initials
          }
        }),
      )
    }
  }
}
