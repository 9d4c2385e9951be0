import { z } from 'zod'
import { id, timestamp } from './fields'
import { idCursor, idPageQuery } from './paging'
import { route } from './route'

const noticeKind = z.enum([
  'waitlist_booked',
  'waitlist_skipped',
  'waitlist_ended',
  'waitlist_class_changed',
  'reminder',
  'booked_by_staff',
  'cancelled_by_staff',
  'class_cancelled',
  'class_changed',
  'bike_changed',
  'bike_lost',
  'forfeit_returned',
  'class_message',
  'order_refunded',
  'order_reinstated',
  'stray_payment',
  'price_mismatch',
  'credits_adjusted',
  'credits_expiring',
  'friend_request',
  'friend_accepted',
  'invite',
])
export type NoticeKind = z.infer<typeof noticeKind>

/** What a tap on a notice opens. */
export const noticeLink = z.discriminatedUnion('to', [
  z.object({ to: z.literal('booking'), classId: id, bookingId: id, startsAt: timestamp }),
  z.object({ to: z.literal('invite'), classId: id, friendId: id }),
  z.object({ to: z.literal('class'), classId: id }),
  z.object({ to: z.enum(['timetable', 'waitlist', 'wallet', 'friends', 'products', 'studio']) }),
])
export type NoticeLink = z.infer<typeof noticeLink>

const notice = z
  .object({
    id,
    kind: noticeKind,
    title: z.string(),
    body: z.string(),
    link: noticeLink,
    read: z.boolean(),
    createdAt: timestamp,
  })
  .meta({ id: 'Notice' })
export type Notice = z.infer<typeof notice>

const inboxPage = z.object({
  notifications: z.array(notice),
  unread: z.int().describe('In the whole inbox'),
  cursor: idCursor,
})
export type InboxPage = z.infer<typeof inboxPage>

/** The notices that she may turn off. Those about her bookings and her money always come. */
export const noticeSettings = z.object({
  reminders: z.boolean(),
  expiry: z.boolean(),
  friends: z.boolean(),
})
export type NoticeSettings = z.infer<typeof noticeSettings>

export const defaultNoticeSettings: NoticeSettings = {
  reminders: true,
  expiry: true,
  friends: true,
}

export const noticeRoutes = {
  listNotices: route({
    method: 'GET',
    path: '/notifications',
    access: 'rider',
    summary: 'A page of her inbox, newest first',
    query: idPageQuery,
    reply: inboxPage,
  }),
  markNoticesRead: route({
    method: 'POST',
    path: '/notifications/read',
    access: 'rider',
    summary: 'Mark notices as read: all of them, unless the body filters them',
    body: z.object({
      ids: z.array(id).max(100).optional().describe('Only these notices'),
      upToId: id.optional().describe('Only this notice and older ones'),
    }),
  }),
  readNoticeSettings: route({
    method: 'GET',
    path: '/notifications/settings',
    access: 'rider',
    summary: 'Which notices she wants',
    reply: noticeSettings,
  }),
  updateNoticeSettings: route({
    method: 'PATCH',
    path: '/notifications/settings',
    access: 'rider',
    summary: 'Turn kinds of notice on or off',
    body: noticeSettings.partial(),
    reply: noticeSettings,
  }),
}
