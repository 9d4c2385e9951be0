import { errorCode } from './apiError'

/** What a query hook returns, as far as the shared components care. */
export type Query<Data = unknown> = {
  data?: Data
  currentData?: Data
  error?: unknown
  isFetching: boolean
  isUninitialized: boolean
  fulfilledTimeStamp?: number
  refetch: () => unknown
  hasNextPage?: boolean
  isFetchingNextPage?: boolean
  fetchNextPage?: () => unknown
}

/** A failed refresh leaves the last data on show, unless it is gone or no longer hers to see. */
export function dataToShow<Data>({ data, currentData, error }: Query<Data>): Data | undefined {
  const code = errorCode(error)
  if (code === 'not_found' || code === 'forbidden') return undefined
  return error ? currentData : data
}
