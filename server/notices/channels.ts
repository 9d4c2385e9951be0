import type { NoticeKind, NoticeLink, NoticeSettings } from '@nabda/core/contract/notices'
import type { NoticeEvent } from './events'

type Channel = { byMail: boolean; setting?: keyof NoticeSettings }

/**
 * Every notice goes to the inbox, unless its setting is off. One that names another rider is never
 * mailed, since a mail could not be erased with her account.
 */
export const channels: Record<NoticeKind, Channel> = {
  waitlist_booked: { byMail: true },
  waitlist_skipped: { byMail: true },
  waitlist_ended: { byMail: false },
  waitlist_class_changed: { byMail: true },
  reminder: { byMail: false, setting: 'reminders' },
  booked_by_staff: { byMail: true },
  cancelled_by_staff: { byMail: true },
  class_cancelled: { byMail: true },
  class_changed: { byMail: true },
  bike_changed: { byMail: true },
  bike_lost: { byMail: true },
  forfeit_returned: { byMail: false },
  class_message: { byMail: true },
  order_refunded: { byMail: true },
  order_reinstated: { byMail: true },
  stray_payment: { byMail: true },
  price_mismatch: { byMail: true },
  credits_adjusted: { byMail: false },
  credits_expiring: { byMail: true, setting: 'expiry' },
  friend_request: { byMail: false, setting: 'friends' },
  friend_accepted: { byMail: false, setting: 'friends' },
  invite: { byMail: false, setting: 'friends' },
}

export function getNoticeLink(event: NoticeEvent): NoticeLink {
  switch (event.kind) {
    case 'waitlist_booked':
    case 'reminder':
    case 'booked_by_staff':
    case 'class_changed':
    case 'bike_changed':
      return {
        to: 'booking',
        classId: event.class.id,
        bookingId: event.bookingId,
        startsAt: event.class.startsAt,
      }
    case 'invite':
      return { to: 'invite', classId: event.class.id, friendId: event.friendId }
    case 'waitlist_ended':
    case 'class_message':
      return { to: 'class', classId: event.class.id }
    case 'waitlist_skipped':
    case 'waitlist_class_changed':
    case 'bike_lost':
      return { to: 'waitlist' }
    case 'cancelled_by_staff':
    case 'class_cancelled':
      return { to: 'timetable' }
    case 'forfeit_returned':
    case 'order_refunded':
    case 'order_reinstated':
    case 'credits_adjusted':
    case 'credits_expiring':
      return { to: 'wallet' }
    case 'friend_request':
    case 'friend_accepted':
      return { to: 'friends' }
    case 'stray_payment':
      return { to: 'studio' }
    case 'price_mismatch':
      return { to: 'products' }
  }
}
