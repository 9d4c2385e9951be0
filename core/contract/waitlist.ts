import { z } from 'zod'
import { classSummary } from './classes'
import { id, timestamp } from './fields'
import { route } from './route'

export const skipReason = z.enum([
  'no_credit',
  'booking_limit',
  'booking_not_open',
  'overlapping_booking',
  'waiver_required',
  'profile_incomplete',
  'under_age',
])
export type SkipReason = z.infer<typeof skipReason>

export const waitlistEntry = z
  .object({
    id,
    classId: id,
    position: z.int(),
    onlyWhileRefundable: z.boolean(),
    cancelBy: timestamp,
    obstacle: skipReason.nullable().describe('Why she would be skipped if a bike came free now'),
    bikeIsFree: z.boolean().describe('She can book it herself'),
    createdAt: timestamp,
    class: classSummary,
  })
  .meta({ id: 'WaitlistEntry' })
export type WaitlistEntry = z.infer<typeof waitlistEntry>

export const entryErrors = [
  'profile_incomplete',
  'under_age',
  'waiver_required',
  'account_deactivated',
  'class_cancelled',
  'class_started',
  'booking_not_open',
  'already_booked',
] as const

export const waitlistRoutes = {
  joinWaitlist: route({
    method: 'POST',
    path: '/classes/:id/waitlist',
    access: 'rider',
    summary: "Join a full class's waitlist. Joining again changes her choice and keeps her place",
    body: z.object({
      onlyWhileRefundable: z
        .boolean()
        .optional()
        .describe('Left out, it is true before the free-cancel deadline and false after it'),
    }),
    reply: waitlistEntry,
    creates: true,
    errors: [...entryErrors, 'class_not_full', 'forfeit_unconfirmed'],
  }),
  leaveWaitlist: route({
    method: 'DELETE',
    path: '/classes/:id/waitlist',
    access: 'rider',
    summary: 'Leave the waitlist',
  }),
}
