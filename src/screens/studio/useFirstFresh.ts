import { useState } from 'react'
import type { Query } from '../../global/query'

/** What an editor starts from: the first answer that is not from the cache, and never a later one. */
export function useFirstFresh<Data>(query: Query<Data>): Data | undefined {
  const [cachedAt] = useState(query.fulfilledTimeStamp)
  const [first, setFirst] = useState<Data>()
  if (!first && query.currentData && query.fulfilledTimeStamp !== cachedAt)
    setFirst(query.currentData)
  return first
}
