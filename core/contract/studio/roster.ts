import { z } from 'zod'
import { user } from '../account'
import { booking, newBookingErrors } from '../bookings'
import { classSummary } from '../classes'
import { id, problem, prose } from '../fields'
import { route } from '../route'
import { skipReason } from '../waitlist'
import { classFloor, riderName, teachingRoutes } from './teaching'

const attendance = z.enum(['booked', 'attended', 'no_show'])
export type Attendance = z.infer<typeof attendance>

export const rosterRider = user.pick({
  firstName: true,
  lastName: true,
  phone: true,
  emergencyContact: true,
  ownShoes: true,
  shoeSize: true,
  saddleHeight: true,
  saddleDistance: true,
  handlebarHeight: true,
})

const rosterEntry = booking
  .omit({ class: true })
  .extend({
    rider: rosterRider,
    rideNumber: z.int().describe('1 is her first ride'),
    underEighteen: z.boolean(),
    latePromotion: z.boolean().describe('Booked from the waitlist past the free-cancel deadline'),
  })
  .meta({ id: 'RosterEntry' })
export type RosterEntry = z.infer<typeof rosterEntry>

const waitingRider = riderName.extend({
  userId: id,
  position: z.int(),
  skippedFor: skipReason.nullable(),
})
export type WaitingRider = z.infer<typeof waitingRider>

const roster = classFloor.extend({
  class: classSummary,
  entries: z.array(rosterEntry).describe('Active bookings, no-shows and late cancels'),
  waitlist: z.array(waitingRider),
})
export type Roster = z.infer<typeof roster>

/** A booking rule that stands in a rider's way, whichever bike she takes. */
export const deskObstacle = z.enum(newBookingErrors).exclude(['bike_taken', 'bike_out_of_service'])

const walkInCheck = z.object({
  rider: user.pick({ firstName: true, lastName: true, email: true, phone: true }),
  obstacle: deskObstacle.nullable(),
  paidWith: z.enum(['credit', 'membership']).nullable(),
  balance: z.int(),
  trialAvailable: z.boolean(),
})
export type WalkInCheck = z.infer<typeof walkInCheck>

const returned = z.enum(['credit', 'trial', 'complimentary', 'nothing'])
const settled = z.object({ booking, returned })
export type Settled = z.infer<typeof settled>

export const classMessage = z.object({
  text: prose(500).min(1, problem('required')),
  includeWaitlist: z.boolean().default(false),
})

const bikeErrors = ['booking_not_active', 'bike_taken', 'bike_out_of_service'] as const

export const rosterRoutes = {
  ...teachingRoutes,
  readRoster: route({
    method: 'GET',
    path: '/staff/classes/:id/roster',
    access: 'staff',
    summary: 'Who is on which bike, who is waiting, and who forfeited',
    reply: roster,
  }),
  markAttendance: route({
    method: 'PUT',
    path: '/staff/bookings/:id/attendance',
    access: 'staff',
    summary: 'Check her in, mark a no-show, or undo either with `booked`',
    body: z.object({
      status: attendance,
      bikeId: id.optional().describe('For a no-show whose own bike has been given away'),
    }),
    reply: booking,
    errors: [
      ...bikeErrors,
      'no_show_too_early',
      'already_checked_in',
      'forfeit_already_returned',
      'already_booked',
      'overlapping_booking',
      'account_deactivated',
      'class_cancelled',
    ],
  }),
  checkWalkIn: route({
    method: 'GET',
    path: '/staff/classes/:id/walk-ins/:riderId',
    access: 'staff',
    summary: 'What keeps her out of this class, and what would pay for it',
    reply: walkInCheck,
  }),
  bookWalkIn: route({
    method: 'POST',
    path: '/staff/classes/:id/walk-ins',
    access: 'staff',
    summary: 'Book for a rider, on the rules that she would book on',
    body: z.object({
      riderId: id,
      bikeId: id,
      useTrial: z.boolean().default(false),
      checkIn: z.boolean().default(false),
    }),
    reply: booking,
    creates: true,
    errors: newBookingErrors,
  }),
  reseatRider: route({
    method: 'POST',
    path: '/staff/bookings/:id/bike',
    access: 'staff',
    summary: 'Put her on another bike',
    body: z.object({
      bikeId: id,
      swapWith: id.optional().describe('The booking on that bike, which takes hers'),
    }),
    reply: booking,
    errors: [...bikeErrors, 'class_is_over'],
  }),
  cancelForRider: route({
    method: 'POST',
    path: '/staff/bookings/:id/cancel',
    access: 'staff',
    summary: 'Cancel her booking, with a refund unless it is late and staff keep the forfeit',
    body: z.object({ keepForfeit: z.boolean().default(false) }),
    reply: settled,
    errors: ['booking_not_active', 'class_is_over'],
  }),
  returnForfeit: route({
    method: 'POST',
    path: '/staff/bookings/:id/return',
    access: 'staff',
    summary: 'Give back what a late cancel or a no-show cost her',
    reply: settled,
    errors: ['no_forfeit', 'forfeit_already_returned'],
  }),
  messageClass: route({
    method: 'POST',
    path: '/staff/classes/:id/message',
    access: 'staff',
    summary: 'Send a notice to everyone booked',
    body: classMessage,
    reply: z.object({ sentTo: z.int() }),
  }),
}
