import type { Query } from '../../global/query'

/** RTK Query's `data` holds the result for the previous arguments while new ones are loading. */
export function omitPreviousData<Data>(query: Query<Data>): Query<Data> {
  return { ...query, data: query.currentData }
}

/** `primary`, with a `refetch` that also refetches `secondary`. */
export function combineRefetch<Data>(primary: Query<Data>, secondary: Query): Query<Data> {
  return { ...primary, refetch: () => Promise.all([primary.refetch(), secondary.refetch()]) }
}
