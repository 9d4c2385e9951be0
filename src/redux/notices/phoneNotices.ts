import type { Booking } from '@nabda/core/contract/bookings'
import type { Notice, NoticeLink } from '@nabda/core/contract/notices'
import { REMINDER_LEAD } from '@nabda/core/rules/reminders'
import { addMillis, isBefore } from '@nabda/core/rules/time'
import { selectClockOffset } from '../connection/slice'
import type { AppThunk } from '../types'
import { runSerially } from './runSerially'

// Notifee allows 50 triggers. Later bookings get theirs as the earlier ones pass.
const MAX_REMINDER_COUNT = 40
// Notifee throws if a trigger's timestamp has passed by the time it is created.
const MIN_TRIGGER_DELAY_MS = 1000

type BookingLink = Extract<NoticeLink, { to: 'booking' }>
type FormatReminder = (booking: Booking) => { title: string; body: string }

function getBookingLink({ id, classId, class: { startsAt } }: Booking): BookingLink {
  return { to: 'booking', classId, bookingId: id, startsAt }
}

/** Includes `startsAt`, so that a rescheduled class has a different reminder. */
function getReminderId({ bookingId, startsAt }: BookingLink): string {
  return `${bookingId} ${startsAt}`
}

/** Replaces the device's scheduled reminders with those of `bookings`. */
export function scheduleReminders(
  bookings: Booking[],
  formatReminder: FormatReminder,
  channelName: string,
): AppThunk<Promise<void>> {
  return (_, getState, { services: { localNotices } }) =>
    runSerially(localNotices, async () => {
      const rides = bookings
        .filter(({ status }) => status === 'booked')
        .slice(0, MAX_REMINDER_COUNT)
      const expectedIds = rides.map(getBookingLink).map(getReminderId)
      for (const id of await localNotices.scheduledIds()) {
        if (!expectedIds.includes(id)) await localNotices.cancel(id)
      }
      for (const ride of rides) {
        const data = getBookingLink(ride)
        const dueAt = addMillis(data.startsAt, -REMINDER_LEAD - selectClockOffset(getState()))
        if (isBefore(dueAt, Date.now() + MIN_TRIGGER_DELAY_MS)) continue
        const reminder = { id: getReminderId(data), ...formatReminder(ride), data }
        await localNotices.schedule(reminder, dueAt, channelName)
      }
    })
}

/** A server reminder is shown only as a replacement for a local reminder that has not fired yet. */
export function showNotice(notice: Notice, channelName: string): AppThunk<Promise<void>> {
  const { id, kind, title, body, link } = notice
  return (_, getState, { services: { localNotices } }) =>
    runSerially(localNotices, async () => {
      if (!getState().notices.isAllowed) return
      if (kind === 'reminder' && link.to === 'booking') {
        const reminderId = getReminderId(link)
        if (!(await localNotices.scheduledIds()).includes(reminderId)) return
        await localNotices.cancel(reminderId)
      }
      await localNotices.show({ id, title, body, data: { ...link, noticeId: id } }, channelName)
    })
}
