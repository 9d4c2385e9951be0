import { z } from 'zod'
import { classSummary } from './classes'
import { id, timestamp } from './fields'
import { idCursor, idPageQuery } from './paging'
import { route } from './route'
import { entryErrors, waitlistEntry } from './waitlist'

export const bookingStatus = z.enum([
  'booked',
  'cancelled',
  'late_cancelled',
  'moved',
  'attended',
  'no_show',
])
export type BookingStatus = z.infer<typeof bookingStatus>

const cancelReason = z.enum([
  'rider',
  'staff',
  'class_cancelled',
  'bike_unavailable',
  'order_refunded',
  'deactivated',
  'account_deleted',
])
export type CancelReason = z.infer<typeof cancelReason>

export const booking = z
  .object({
    id,
    userId: id,
    classId: id,
    bikeId: id,
    bikeNumber: z.int(),
    source: z.enum(['credit', 'trial']),
    creditLotId: id.nullable(),
    paidWith: z.enum(['credit', 'membership', 'trial']),
    status: bookingStatus,
    cancelBy: timestamp.describe('Cancelling and moving are free strictly before this'),
    cancelReason: cancelReason.nullable(),
    forfeitReturned: z.boolean(),
    fromWaitlist: z.boolean(),
    movedFromId: id.nullable(),
    createdAt: timestamp,
    cancelledAt: timestamp.nullable(),
    class: classSummary,
  })
  .meta({ id: 'Booking' })
export type Booking = z.infer<typeof booking>

export const pastPage = z.object({
  past: z.array(booking).describe('Ended, cancelled and moved bookings, latest class first'),
  pastCursor: idCursor,
})
export type PastPage = z.infer<typeof pastPage>

export const bookingLists = pastPage.extend({
  upcoming: z.array(booking).describe('Active bookings whose class has not ended'),
  waitlist: z.array(waitlistEntry),
  totals: z.object({ rides: z.int(), minutes: z.int() }),
})
export type BookingLists = z.infer<typeof bookingLists>

const seat = z.object({ classId: id, bikeId: id })
export type Seat = z.infer<typeof seat>

const bikeErrors = ['bike_taken', 'bike_out_of_service'] as const
const seatErrors = [...entryErrors, ...bikeErrors, 'overlapping_booking'] as const
export const newBookingErrors = [
  ...seatErrors,
  'booking_limit',
  'no_credit',
  'trial_unavailable',
] as const

export const bookingRoutes = {
  createBooking: route({
    method: 'POST',
    path: '/bookings',
    access: 'rider',
    summary: 'Book a bike',
    body: seat.extend({ useTrial: z.boolean().default(false) }),
    reply: booking,
    creates: true,
    errors: newBookingErrors,
  }),
  listBookings: route({
    method: 'GET',
    path: '/bookings',
    access: 'rider',
    summary: 'Her upcoming bookings, her waitlists and the first page of her past',
    reply: bookingLists,
  }),
  listPastBookings: route({
    method: 'GET',
    path: '/bookings/past',
    access: 'rider',
    summary: 'A page of her past bookings',
    query: idPageQuery,
    reply: pastPage,
  }),
  cancelBooking: route({
    method: 'POST',
    path: '/bookings/:id/cancel',
    access: 'rider',
    summary: 'Cancel. After the deadline it takes her consent to the forfeit',
    body: z.object({ acceptForfeit: z.boolean().default(false) }),
    reply: booking,
    errors: ['booking_not_active', 'class_started', 'forfeit_unconfirmed'],
  }),
  moveBooking: route({
    method: 'POST',
    path: '/bookings/:id/move',
    access: 'rider',
    summary: 'Move to another class on the same payment. Within one class it changes the bike',
    body: seat,
    reply: booking,
    errors: [...seatErrors, 'booking_not_active', 'move_too_late', 'membership_ends_first'],
  }),
  changeBike: route({
    method: 'POST',
    path: '/bookings/:id/bike',
    access: 'rider',
    summary: 'Take another bike in the same class, free until the start',
    body: z.object({ bikeId: id }),
    reply: booking,
    errors: [...bikeErrors, 'booking_not_active', 'class_started'],
  }),
}
