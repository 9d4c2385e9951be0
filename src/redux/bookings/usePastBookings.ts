import type { Booking, BookingLists } from '@nabda/core/contract/bookings'
import { skipToken } from '@reduxjs/toolkit/query'
import { useState } from 'react'
import type { Query } from '../../global/query'
import { useListPastInfiniteQuery } from './endpoints'

/** The first page comes with her lists, so it is there offline. The rest comes as she scrolls. */
export function usePastBookings(lists: Query<BookingLists>): { query: Query; bookings: Booking[] } {
  const [wantsMore, setWantsMore] = useState(false)
  const after = lists.data?.pastCursor
  const older = useListPastInfiniteQuery(wantsMore && after ? { query: { after } } : skipToken, {
    refetchOnFocus: false,
    refetchOnReconnect: false,
  })
  const pages = older.currentData?.pages
  return {
    bookings: [lists.data, ...(pages ?? [])].flatMap((page) => page?.past ?? []),
    query: {
      ...lists,
      error: lists.error ?? older.error,
      isFetching: lists.isFetching || older.isFetching,
      isFetchingNextPage: older.isFetching,
      hasNextPage: pages ? older.hasNextPage : Boolean(after),
      fetchNextPage: () => {
        if (older.isUninitialized) return setWantsMore(true)
        return pages ? older.fetchNextPage() : older.refetch()
      },
    },
  }
}
