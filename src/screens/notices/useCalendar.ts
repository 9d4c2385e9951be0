import type { Booking } from '@nabda/core/contract/bookings'
import { endOf, toIso } from '@nabda/core/rules/time'
import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import { useServices } from '../../global/hooks/useServices'
import { useToast } from '../../global/hooks/useToast'
import { useListBookingsQuery } from '../../redux/bookings/endpoints'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { addToCalendar, type EntryWriter, followBookings } from '../../redux/notices/calendar'
import { useReadStudioInfoQuery } from '../../redux/session/endpoints'

function useEntryWriter(): EntryWriter {
  const { t } = useTranslation()
  const format = useFormat()
  const { data: studio } = useReadStudioInfoQuery(undefined, { refetchOnMountOrArgChange: false })
  return ({ bikeNumber: bike, class: session }) => ({
    title: t('notices.calendar.title', { type: format.pick(session, 'type'), bike }),
    notes: t('notices.calendar.notes', {
      instructor: format.pick(session.instructor, 'name'),
      time: format.time(session.startsAt),
    }),
    location: studio ? format.pick(studio, 'address') || format.pick(studio, 'name') : '',
    startsAt: session.startsAt,
    endsAt: toIso(endOf(session)),
  })
}

type CalendarActions = {
  /** Says in the toast how it went. */
  add: (booking: Booking) => Promise<void>
  has: (booking: Booking) => boolean
}

export function useCalendar(): CalendarActions {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const toast = useToast()
  const { crashReports } = useServices()
  const write = useEntryWriter()
  const links = useAppSelector((state) => state.notices.calendarLinks)
  return {
    add: async (booking) => {
      try {
        if (await dispatch(addToCalendar(booking, write))) toast.show(t('notices.calendar.added'))
        else toast.warn(t('notices.calendar.denied'))
      } catch (error) {
        crashReports.record(error)
        toast.warn(t('notices.calendar.failed'))
      }
    },
    has: (booking) => links.some((link) => link.bookingId === booking.id),
  }
}

export function useCalendarUpkeep(): void {
  const dispatch = useAppDispatch()
  const { crashReports } = useServices()
  const write = useEntryWriter()
  const { data: lists } = useListBookingsQuery()
  const follow = useEffectEvent(() => lists && dispatch(followBookings(lists, write)))
  useEffect(() => {
    follow()?.catch((error: unknown) => crashReports.record(error))
  }, [lists, crashReports])
}
