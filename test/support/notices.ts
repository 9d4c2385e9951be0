import type { ClassSummary } from '@nabda/core/contract/classes'
import type { NoticeKind } from '@nabda/core/contract/notices'
import { addMillis, endOf, HOUR, type Instant, toIso } from '@nabda/core/rules/time'
import { transact } from '../../server/db/transact'
import type { NoticeEvent } from '../../server/notices/events'
import { queueNotices } from '../../server/notices/queue'
import type { TestClass, TestRider } from './builders'
import type { Studio } from './studio'

export async function inboxOf(rider: TestRider) {
  return (await rider.call('listNotices', { query: {} })).notifications
}

export function mailsTo(studio: Studio, rider: { email: string }) {
  return studio.mail.mails.filter((mail) => mail.to === rider.email)
}

/** Queues notices. They go out when the jobs run. */
export function queueFor(
  studio: Studio,
  rider: { id: string },
  events: NoticeEvent[],
  aboutUserId?: string,
) {
  const notices = events.map((event) => ({ userId: rider.id, event, aboutUserId }))
  return transact(studio.ctx, {}, (unit) => queueNotices(unit, notices))
}

export function retime(studio: Studio, session: TestClass, startsAt: Instant) {
  return transact(studio.ctx, { classIds: [session.id], including: 'everyone' }, ({ db }) =>
    db
      .updateTable('classes')
      .set({ startsAt: new Date(startsAt), endsAt: endOf({ ...session, startsAt }) })
      .where('id', '=', session.id)
      .execute(),
  )
}

const ID = '11111111-1111-4111-8111-111111111111'
const OTHER_ID = '22222222-2222-4222-8222-222222222222'

const climb: ClassSummary = {
  id: ID,
  roomId: ID,
  instructorId: ID,
  type: 'Climb',
  typeAr: 'صعود',
  startsAt: '2027-01-08T15:00:00.000Z',
  durationMin: 45,
  status: 'scheduled',
  instructor: { name: 'Maya', nameAr: 'مايا', photoUrl: null },
}
const before = {
  ...climb,
  startsAt: toIso(addMillis(climb.startsAt, -HOUR)),
  instructorId: OTHER_ID,
  instructor: { name: 'Dana', nameAr: 'دانة', photoUrl: null },
}
const seated = { class: climb, bookingId: ID, bikeNumber: 7 }
const product = { name: '5-pack', nameAr: 'باقة 5 جولات' }
const expiresAt = '2027-03-08T20:59:59.999Z'

const details: { [Kind in NoticeKind]: Omit<NoticeEvent & { kind: Kind }, 'kind'> } = {
  waitlist_booked: { ...seated, cancelBy: '2027-01-08T03:00:00.000Z', paidWith: 'credit' },
  waitlist_skipped: { class: climb, reason: 'no_credit', bikeIsFree: true },
  waitlist_ended: { class: climb },
  waitlist_class_changed: { class: climb, before },
  reminder: seated,
  booked_by_staff: seated,
  cancelled_by_staff: { class: climb, returned: 'trial' },
  class_cancelled: { class: climb, returned: 'credit', wasWaiting: false },
  class_changed: { ...seated, before },
  bike_changed: { ...seated, previousBikeNumber: 8 },
  bike_lost: { class: climb, bikeNumber: 7, returned: 'complimentary' },
  forfeit_returned: { class: climb, returned: 'credit' },
  class_message: { class: climb, text: 'The car park is closed tonight. Use the side street.' },
  order_refunded: { product, creditsVoided: 4, classes: [climb] },
  order_reinstated: { product, expiresAt },
  stray_payment: { product, orderNumber: 1042, account: 'deleted' },
  price_mismatch: { product, priceQar: '450.00', charged: '449.99', currency: 'QAR' },
  credits_adjusted: { amount: 2, expiresAt },
  credits_expiring: { credits: 3, unlimited: false, expiresAt: '2027-01-10T20:59:59.999Z' },
  friend_request: { friendName: 'Noor K.' },
  friend_accepted: { friendName: 'Noor K.' },
  invite: { class: climb, friendId: OTHER_ID, friendName: 'Noor K.' },
}

export const noticeKinds = Object.keys(details) as NoticeKind[]

/** An event of that kind, about Climb at 15:00 UTC on Friday 8 January 2027. */
export function sampleEvent(kind: NoticeKind, changes: object = {}) {
  return { kind, ...details[kind], ...changes } as NoticeEvent
}
