import type { ClassState, LiveMessage, StaleTopic } from '@nabda/core/contract/live'
import { createAction } from '@reduxjs/toolkit'
import { api, type TagType } from '../api/api'
import { bookingsApi } from '../bookings/endpoints'
import { classesApi } from '../classes/endpoints'
import type { Listen } from '../types'
import { patchClasses } from './patch'
import { listenForBookingWrites } from './patchBookings'

export const liveMessageHeard = createAction<LiveMessage>('live/heard')

const REFETCH_PAUSE_MS = 1000

const mine: TagType[] = ['Me', 'Bookings', 'Wallet', 'Passkeys']
const friends: TagType[] = ['Classes', 'BikeMap', 'Friends', 'Invites']
const desk: TagType[] = ['Roster', 'Schedule', 'Riders']
const studio: TagType[] = ['Studio', 'Products', 'Rooms', 'Instructors', 'Setup']

const staleTags: Record<StaleTopic, TagType[]> = {
  mine: [...mine, ...friends],
  inbox: ['Notices'],
  friends,
  desk,
  everything: [...mine, ...friends, ...desk, ...studio, 'Notices'],
}

/** Refetches at once, and then at most once a second however fast the changes come. */
function refetchStale(listen: Listen): void {
  const waiting = new Set<StaleTopic>()
  const resting = new Set<StaleTopic>()
  listen({
    actionCreator: liveMessageHeard,
    effect: async ({ payload }, { dispatch, delay }) => {
      async function refetch(topic: StaleTopic): Promise<void> {
        waiting.add(topic)
        if (resting.has(topic)) return
        resting.add(topic)
        while (waiting.delete(topic)) {
          dispatch(api.util.invalidateTags(staleTags[topic]))
          await delay(REFETCH_PAUSE_MS)
        }
        resting.delete(topic)
      }
      // Anything may have changed before this connection was ready.
      if (payload.type === 'ready') await refetch('everything')
      if (payload.type === 'stale') await Promise.all(payload.topics.map(refetch))
    },
  })
}

/** A reply can be older than a state that overtook it, so such states are applied again after it. */
function followClasses(listen: Listen): void {
  const heardDuring = new Map<string, ClassState[]>()
  listen({
    actionCreator: liveMessageHeard,
    effect: ({ payload }, { dispatch }) => {
      if (payload.type !== 'classes') return
      heardDuring.forEach((states) => states.push(...payload.classes))
      dispatch(patchClasses(payload.classes))
    },
  })

  const { listClasses, readClass, readBikeMap } = classesApi.endpoints
  for (const { matchPending, matchFulfilled, matchRejected } of [
    listClasses,
    readClass,
    readBikeMap,
  ]) {
    listen({
      predicate: (action) =>
        matchPending(action) || matchFulfilled(action) || matchRejected(action),
      effect: (action, { dispatch }) => {
        const { requestId } = action.meta as { requestId: string }
        const states = heardDuring.get(requestId) ?? []
        heardDuring.delete(requestId)
        if (matchPending(action)) heardDuring.set(requestId, [])
        if (states.length > 0) dispatch(patchClasses(states))
      },
    })
  }
}

/** Another rider's booking can change an entry's `position` and `bikeIsFree` without a `mine` topic. */
function listenForWaitlistChanges(listen: Listen): void {
  listen({
    actionCreator: liveMessageHeard,
    effect: ({ payload }, { dispatch, getState }) => {
      if (payload.type !== 'classes') return
      const changedIds = payload.classes.map(({ id }) => id)
      const entries = bookingsApi.endpoints.listBookings.select()(getState()).data?.waitlist
      if (entries?.some(({ classId }) => changedIds.includes(classId))) {
        dispatch(api.util.invalidateTags(['Bookings']))
      }
    },
  })
}

export function listenForLive(listen: Listen): void {
  refetchStale(listen)
  followClasses(listen)
  listenForWaitlistChanges(listen)
  listenForBookingWrites(listen)
}
