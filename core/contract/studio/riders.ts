import { z } from 'zod'
import { bikeFitFields, profileFields, role, user } from '../account'
import { bookingLists, pastPage } from '../bookings'
import { id, line, optionalLine, problem, studioDate, timestamp, wholeNumber } from '../fields'
import { idPageQuery, serialPageQuery } from '../paging'
import { route } from '../route'
import { statementPage, wallet } from '../wallet'

export const riderGroup = z.enum(['all', 'team', 'deactivated'])
export type RiderGroup = z.infer<typeof riderGroup>

const foundRider = user
  .pick({ id: true, role: true, email: true, firstName: true, lastName: true, phone: true })
  .extend({ deactivated: z.boolean(), balance: z.int(), member: z.boolean() })
  .meta({ id: 'FoundRider' })
export type FoundRider = z.infer<typeof foundRider>

const riderPage = z.object({ riders: z.array(foundRider), nextPage: z.int().nullable() })
export type RiderPage = z.infer<typeof riderPage>

// Her friends and her sharing are no business of the desk's.
export const riderRecord = user
  .omit({ friendCode: true, shareBookings: true, favouriteBikeIds: true })
  .extend({ deactivatedAt: timestamp.nullable(), deactivationReason: z.string().nullable() })
  .meta({ id: 'RiderRecord' })
export type RiderRecord = z.infer<typeof riderRecord>

// That she is a woman, like the waiver, is for her alone to confirm.
export const riderCorrections = profileFields
  .omit({ womanConfirmed: true })
  .extend(bikeFitFields.shape)
  .partial()

export const MAX_ADJUSTMENT = 500
export const staffReason = z.object({ reason: line(200) })

const creditAdjustment = staffReason.extend({
  amount: wholeNumber(-MAX_ADJUSTMENT, MAX_ADJUSTMENT).refine(
    (amount) => amount !== 0,
    problem('out_of_range'),
  ),
  expiresOn: studioDate.optional().describe('Of an addition. Left out, it lasts 30 days'),
  lotId: id.optional().describe('Of a deduction. Left out, the earliest expiry goes first'),
})
export type CreditAdjustment = z.output<typeof creditAdjustment>

export const MAX_SEARCH_LENGTH = 100

export const riderRoutes = {
  searchRiders: route({
    method: 'GET',
    path: '/staff/riders',
    access: 'staff',
    summary: 'Find riders by parts of a name, an e-mail address or a phone number',
    query: z.object({
      q: optionalLine(MAX_SEARCH_LENGTH).default(''),
      group: riderGroup.default('all'),
      page: wholeNumber(0, 10_000).default(0),
    }),
    reply: riderPage,
  }),
  readRider: route({
    method: 'GET',
    path: '/staff/riders/:id',
    access: 'staff',
    summary: 'Her profile and standing',
    reply: riderRecord,
  }),
  correctRider: route({
    method: 'PATCH',
    path: '/staff/riders/:id',
    access: 'staff',
    summary: 'Correct her profile, date of birth or bike settings',
    body: riderCorrections,
    reply: riderRecord,
  }),
  listRiderBookings: route({
    method: 'GET',
    path: '/staff/riders/:id/bookings',
    access: 'staff',
    summary: 'Her upcoming bookings, her waitlists and the first page of her past',
    reply: bookingLists,
  }),
  listRiderPast: route({
    method: 'GET',
    path: '/staff/riders/:id/bookings/past',
    access: 'staff',
    summary: 'A page of her past bookings',
    query: idPageQuery,
    reply: pastPage,
  }),
  readRiderWallet: route({
    method: 'GET',
    path: '/staff/riders/:id/wallet',
    access: 'staff',
    summary: 'Her balance and lots',
    reply: wallet,
  }),
  readRiderStatement: route({
    method: 'GET',
    path: '/staff/riders/:id/statement',
    access: 'staff',
    summary: 'A page of her ledger',
    query: serialPageQuery,
    reply: statementPage,
  }),
  adjustCredits: route({
    method: 'POST',
    path: '/staff/riders/:id/credits',
    access: 'staff',
    summary: 'Add a lot of credits, or deduct from those she has',
    body: creditAdjustment,
    reply: z.object({ balance: z.int() }),
    errors: ['not_enough_credits'],
  }),
  deactivateRider: route({
    method: 'POST',
    path: '/staff/riders/:id/deactivate',
    access: 'staff',
    summary: 'End her sign-ins, refund her future bookings and clear her waitlists',
    body: staffReason,
    reply: riderRecord,
    errors: ['last_staff'],
  }),
  reactivateRider: route({
    method: 'POST',
    path: '/staff/riders/:id/reactivate',
    access: 'staff',
    summary: 'Let her sign in and book again',
    reply: riderRecord,
  }),
  setRole: route({
    method: 'PUT',
    path: '/staff/riders/:id/role',
    access: 'staff',
    summary: 'Make her a rider, an instructor or staff',
    body: z.object({ role }),
    reply: riderRecord,
    errors: ['last_staff'],
  }),
}
