import type { Booking } from '@nabda/core/contract/bookings'
import type { Notice, NoticeLink } from '@nabda/core/contract/notices'
import { REMINDER_LEAD } from '@nabda/core/rules/reminders'
import { addMillis, isBefore } from '@nabda/core/rules/time'
import { selectClockOffset } from '../connection/slice'
import type { AppThunk } from '../types'
import { inTurn } from './inTurn'

// A phone holds 50 scheduled notices. Later rides get theirs as the earlier ones pass.
const MOST_REMINDERS = 40
// Scheduling for a moment that has passed by the time the phone hears of it throws.
const SOONEST_MS = 1000

type Wording = (booking: Booking) => { title: string; body: string }

/** A new start time makes a new id, so the old reminder goes even if the new one is already due. */
function reminderId(booking: Booking): string {
  return `${booking.id} ${booking.class.startsAt}`
}

/** Makes the phone's scheduled reminders those of these bookings, and no others. */
export function scheduleReminders(
  bookings: Booking[],
  word: Wording,
  channelName: string,
): AppThunk<Promise<void>> {
  return (_, getState, { services: { localNotices } }) =>
    inTurn(localNotices, async () => {
      const rides = bookings.filter(({ status }) => status === 'booked').slice(0, MOST_REMINDERS)
      const wanted = rides.map(reminderId)
      for (const id of await localNotices.scheduledIds()) {
        if (!wanted.includes(id)) await localNotices.cancel(id)
      }
      for (const ride of rides) {
        const at = addMillis(ride.class.startsAt, -REMINDER_LEAD - selectClockOffset(getState()))
        if (isBefore(at, Date.now() + SOONEST_MS)) continue
        const data: NoticeLink = { to: 'booking', classId: ride.classId, bookingId: ride.id }
        await localNotices.schedule({ id: reminderId(ride), ...word(ride), data }, at, channelName)
      }
    })
}

/** The server's reminder shows only in place of the phone's own, when that has yet to go off. */
export function showNotice(notice: Notice, channelName: string): AppThunk<Promise<void>> {
  const { id, kind, title, body, link } = notice
  return (_, getState, { services: { localNotices } }) =>
    inTurn(localNotices, async () => {
      if (!getState().notices.isAllowed) return
      if (kind === 'reminder' && link.to === 'booking') {
        const scheduled = await localNotices.scheduledIds()
        const late = scheduled.find((scheduledId) => scheduledId.startsWith(link.bookingId))
        if (!late) return
        await localNotices.cancel(late)
      }
      await localNotices.show({ id, title, body, data: { ...link, noticeId: id } }, channelName)
    })
}
