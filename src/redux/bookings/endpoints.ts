import { api } from '../api/api'
import { read, readPages, write } from '../api/endpoints'

const changesSeat = { tags: ['Bookings', 'Classes', 'BikeMap', 'Wallet', 'Invites'] } as const
const changesQueue = { tags: ['Bookings', 'Classes', 'BikeMap'] } as const

export const bookingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listBookings: read(build, 'listBookings', { tags: ['Bookings'], offline: true }),
    // A refetch requests every loaded page in turn. So older pages have no tags, and are dropped
    // when the list unmounts.
    listPast: {
      ...readPages(build, 'listPastBookings', {
        next: ({ pastCursor }) => (pastCursor ? { after: pastCursor } : null),
      }),
      keepUnusedDataFor: 0,
    },
    createBooking: write(build, 'createBooking', changesSeat),
    cancelBooking: write(build, 'cancelBooking', changesSeat),
    moveBooking: write(build, 'moveBooking', changesSeat),
    changeBike: write(build, 'changeBike', changesSeat),
    joinWaitlist: write(build, 'joinWaitlist', changesQueue),
    leaveWaitlist: write(build, 'leaveWaitlist', changesQueue),
  }),
})

export const {
  useListBookingsQuery,
  useListPastInfiniteQuery,
  useCreateBookingMutation,
  useCancelBookingMutation,
  useMoveBookingMutation,
  useChangeBikeMutation,
  useJoinWaitlistMutation,
  useLeaveWaitlistMutation,
} = bookingsApi
