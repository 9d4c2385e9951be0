import type { Booking } from '@nabda/core/contract/bookings'
import type { Screens } from '../../global/routes'
import BookingConfirmed from '../../screens/bookings/BookingConfirmed'
import MoveBooking from '../../screens/bookings/MoveBooking'

export type BookingsParams = {
  BookingConfirmed: { booking: Booking }
  MoveBooking: { booking: Booking }
}

export const bookingsScreens: Screens<BookingsParams> = { BookingConfirmed, MoveBooking }
