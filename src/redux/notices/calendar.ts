import type { Booking, BookingLists } from '@nabda/core/contract/bookings'
import { isBefore } from '@nabda/core/rules/time'
import type { CalendarEntry } from '../../global/services/phone'
import { selectClockOffset } from '../connection/slice'
import { selectUser } from '../session/slice'
import type { AppThunk } from '../types'
import { runSerially } from './runSerially'
import { type CalendarLink, calendarLinked, calendarUnlinked } from './slice'

export type EntryWriter = (booking: Booking) => CalendarEntry

function markOf({ id, bikeNumber, class: session }: Booking): string {
  const { type, instructorId, startsAt, durationMin } = session
  return JSON.stringify([id, bikeNumber, type, instructorId, startsAt, durationMin])
}

/** Where a booking has ended up, after any number of moves. */
function followMoves(bookings: Booking[], id: string): Booking | undefined {
  const next = bookings.find((booking) => booking.movedFromId === id)
  return next ? followMoves(bookings, next.id) : bookings.find((booking) => booking.id === id)
}

function saveEntry(
  booking: Booking,
  write: EntryWriter,
  old?: CalendarLink,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const entryId = await services.calendar.save(write(booking), old?.entryId)
    // She may have signed out while the phone was writing.
    if (selectUser(getState())?.id !== booking.userId) return
    if (old) dispatch(calendarUnlinked(old))
    const { startsAt } = booking.class
    dispatch(calendarLinked({ entryId, bookingId: booking.id, startsAt, mark: markOf(booking) }))
  }
}

/** Adding a booking again rewrites its entry. Resolves to false if she does not allow it. */
export function addToCalendar(booking: Booking, write: EntryWriter): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { services: { calendar } }) =>
    runSerially(calendar, async () => {
      if (!(await calendar.requestPermission())) return false
      const old = getState().notices.calendarLinks.find(({ bookingId }) =>
        [booking.id, booking.movedFromId].includes(bookingId),
      )
      await dispatch(saveEntry(booking, write, old))
      return true
    })
}

/** Brings the entries that she added into line with her bookings, wherever those were changed. */
export function followBookings(lists: BookingLists, write: EntryWriter): AppThunk<Promise<void>> {
  return (dispatch, getState, { services: { calendar } }) =>
    runSerially(calendar, async () => {
      const now = Date.now() + selectClockOffset(getState())
      for (const link of getState().notices.calendarLinks) {
        const booking = followMoves([...lists.upcoming, ...lists.past], link.bookingId)
        if (booking?.cancelledAt) {
          if (!(await calendar.requestPermission())) return
          await calendar.remove(link.entryId)
          dispatch(calendarUnlinked(link))
        } else if (booking && lists.upcoming.includes(booking)) {
          const isStale = markOf(booking) !== link.mark
          if (isStale && (await calendar.requestPermission())) {
            await dispatch(saveEntry(booking, write, link))
          }
        } else if (isBefore(link.startsAt, now)) {
          // A ride that is over stays in her calendar.
          dispatch(calendarUnlinked(link))
        }
      }
    })
}

/** For account deletion, which cancels every future booking and leaves no session to refetch with. */
export function removeFutureEntries(): AppThunk<Promise<void>> {
  return (_, getState, { services: { calendar } }) => {
    // Read synchronously, because the sign-out that follows resets `calendarLinks`.
    const now = Date.now() + selectClockOffset(getState())
    const links = getState().notices.calendarLinks.filter(({ startsAt }) => isBefore(now, startsAt))
    return runSerially(calendar, async () => {
      if (links.length === 0 || !(await calendar.requestPermission())) return
      for (const { entryId } of links) await calendar.remove(entryId)
    })
  }
}
