import type { Booking, BookingLists } from '@nabda/core/contract/bookings'
import { isAnyOf } from '@reduxjs/toolkit'
import { bookingsApi } from '../bookings/endpoints'
import type { Listen } from '../types'

const { createBooking, cancelBooking, moveBooking, changeBike } = bookingsApi.endpoints
const isBookingWritten = isAnyOf(
  createBooking.matchFulfilled,
  cancelBooking.matchFulfilled,
  moveBooking.matchFulfilled,
  changeBike.matchFulfilled,
)

function compareStartTimes(first: Booking, second: Booking): number {
  return Date.parse(first.class.startsAt) - Date.parse(second.class.startsAt)
}

function upsertBooking(lists: BookingLists, booking: Booking): void {
  lists.upcoming = lists.upcoming.filter(({ id }) => id !== booking.id)
  lists.past = lists.past.filter(({ id }) => id !== booking.id)
  if (booking.cancelledAt) lists.past.unshift(booking)
  else lists.upcoming = [...lists.upcoming, booking].sort(compareStartTimes)
}

/**
 * Applies the reply of a booking mutation to the cached lists. Reminders, calendar entries and the
 * offline cache derive from those lists, and the refetch that follows the mutation can fail.
 */
export function listenForBookingWrites(listen: Listen): void {
  listen({
    predicate: isBookingWritten,
    effect: (action, { dispatch }) => {
      if (!isBookingWritten(action)) return
      const booking = action.payload
      dispatch(
        bookingsApi.util.updateQueryData('listBookings', undefined, (lists) => {
          const origin = lists.upcoming.find(({ id }) => id === booking.movedFromId)
          if (origin) {
            upsertBooking(lists, { ...origin, status: 'moved', cancelledAt: booking.createdAt })
          }
          upsertBooking(lists, booking)
        }),
      )
    },
  })
}
