import { useIsFocused } from '@react-navigation/native'
import { useEffect, useEffectEvent, useRef } from 'react'
import type { Query } from '../query'

/** Tabs and covered screens stay mounted, so coming back to one would otherwise show old data. */
export function useRefreshOnReturn(query: Query | undefined): void {
  const focused = useIsFocused()
  const wasFocused = useRef(focused)
  const refresh = useEffectEvent(() => {
    if (query && !query.isUninitialized && !query.isFetching) query.refetch()
  })
  useEffect(() => {
    if (focused && !wasFocused.current) refresh()
    wasFocused.current = focused
  }, [focused])
}
