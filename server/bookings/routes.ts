import type { bookingRoutes } from '@nabda/core/contract/bookings'
import type { Area } from '../area'
import { book } from './book'
import { cancel } from './cancel'
import { listBookings, listPast } from './lists'
import { move } from './move'
import { changeBike } from './reseat'

export const bookingArea: Area<typeof bookingRoutes> = {
  handlers: {
    createBooking: book,
    listBookings: (call) => listBookings(call, call.actor.id),
    listPastBookings: (call, { query }) => listPast(call, call.actor.id, query.after),
    cancelBooking: cancel,
    moveBooking: move,
    changeBike,
  },
  constraints: { bookings_one_per_bike: 'bike_taken', bookings_one_per_rider: 'already_booked' },
}
