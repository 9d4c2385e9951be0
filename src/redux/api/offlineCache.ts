import { type RouteName, contract } from '@nabda/core/contract'
import type { Route } from '@nabda/core/contract/route'
import type { UnknownAction } from '@reduxjs/toolkit'
import { QueryStatus } from '@reduxjs/toolkit/query'
import { createTransform } from 'redux-persist'
import { api } from './api'

type Cache = ReturnType<typeof api.reducer>
type SavedQueries = Record<string, { data?: unknown }>

const PREFIX = 'offline/'
const SAVED_PER_ROUTE = 20

/** The cache key of a reply that is kept on the phone. */
export function offlineKey(name: RouteName, input: unknown): string {
  return `${PREFIX}${name}/${JSON.stringify(input ?? null)}`
}

function routeNameIn(key: string): string {
  return key.split('/')[1] ?? ''
}

/** RTK Query drops a stale reply that no screen is showing. Offline, it is all that she has. */
export function cacheReducer(state: Cache | undefined, action: UnknownAction): Cache {
  const dropsKeptReply =
    api.internalActions.removeQueryResult.match(action) &&
    action.payload.queryCacheKey.startsWith(PREFIX)
  return state && dropsKeptReply ? state : api.reducer(state, action)
}

function toSaved({ queries }: Cache): SavedQueries {
  const newestFirst = Object.entries(queries)
    .filter(([key, entry]) => key.startsWith(PREFIX) && entry?.data !== undefined)
    .sort(
      ([, first], [, second]) =>
        (second?.fulfilledTimeStamp ?? 0) - (first?.fulfilledTimeStamp ?? 0),
    )
  const counts = new Map<string, number>()
  const saved: SavedQueries = {}
  for (const [key, entry] of newestFirst) {
    const count = (counts.get(routeNameIn(key)) ?? 0) + 1
    counts.set(routeNameIn(key), count)
    const settled = { ...entry, data: entry?.data, status: QueryStatus.fulfilled, error: undefined }
    if (count <= SAVED_PER_ROUTE) saved[key] = settled
  }
  return saved
}

/** A reply saved by an older version of the app is left out if it no longer fits the contract. */
function fromSaved(saved: SavedQueries): Cache {
  const routes: Partial<Record<string, Route>> = contract
  const fitting = Object.entries(saved).filter(
    ([key, { data }]) => routes[routeNameIn(key)]?.reply?.safeParse(data).success,
  )
  return {
    ...api.reducer(undefined, { type: 'empty' }),
    queries: Object.fromEntries(fitting) as Cache['queries'],
  }
}

export const offlineCacheTransform = createTransform(toSaved, fromSaved, {
  whitelist: [api.reducerPath],
})
