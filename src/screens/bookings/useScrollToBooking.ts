import type { Booking } from '@nabda/core/contract/bookings'
import { type RefObject, useEffect, useRef, useState } from 'react'
import type { FlatList, FlatListProps } from 'react-native'

type ListProps = Pick<FlatListProps<Booking>, 'onScrollToIndexFailed'> & {
  ref: RefObject<FlatList<Booking> | null>
}

const MEASURING_MS = 100
const MOST_TRIES = 20

/** Props for a list, which bring the booking with that id into sight. */
export function useScrollToBooking(bookings: Booking[] | undefined, bookingId?: string): ListProps {
  const ref = useRef<FlatList<Booking>>(null)
  const [tries, setTries] = useState(0)
  const index = bookings?.findIndex(({ id }) => id === bookingId) ?? -1
  useEffect(() => {
    if (index < 0) return undefined
    const timer = setTimeout(
      () => ref.current?.scrollToIndex({ index, animated: false, viewPosition: 0.5 }),
      MEASURING_MS,
    )
    return () => clearTimeout(timer)
  }, [index, tries])
  return {
    ref,
    // A row can be reached only once it has been measured, so go near it and try again.
    onScrollToIndexFailed: ({ averageItemLength }) => {
      ref.current?.scrollToOffset({ offset: averageItemLength * index, animated: false })
      setTries((before) => Math.min(before + 1, MOST_TRIES))
    },
  }
}
