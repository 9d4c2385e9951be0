import type { Booking } from '@nabda/core/contract/bookings'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import { useServices } from '../../global/hooks/useServices'
import { useListBookingsQuery } from '../../redux/bookings/endpoints'
import { selectClockOffset } from '../../redux/connection/slice'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { useReadNoticeSettingsQuery } from '../../redux/notices/endpoints'
import { scheduleReminders } from '../../redux/notices/phoneNotices'

/** A closed app hears nothing from the server, so the phone holds a reminder for each ride. */
export function useReminders(): void {
  const { t } = useTranslation()
  const format = useFormat()
  const dispatch = useAppDispatch()
  const { crashReports } = useServices()
  const upcoming = useListBookingsQuery().data?.upcoming
  const isWanted = useReadNoticeSettingsQuery().data?.reminders
  const isAllowed = useAppSelector((state) => state.notices.isAllowed)
  const clockOffset = useAppSelector(selectClockOffset)

  useEffect(() => {
    if (!upcoming || isWanted === undefined || isAllowed === null) return
    // Android may show it late, so it gives the start and not "in 2 hours".
    const word = ({ bikeNumber, class: session }: Booking): { title: string; body: string } => ({
      title: t('notices.reminder.title', {
        type: format.pick(session, 'type'),
        time: format.zoned(format.time(session.startsAt)),
      }),
      body: t('notices.reminder.body', {
        bike: bikeNumber,
        instructor: format.pick(session.instructor, 'name'),
      }),
    })
    const rides = isWanted && isAllowed ? upcoming : []
    dispatch(scheduleReminders(rides, word, t('notices.channel'))).catch((error: unknown) =>
      crashReports.record(error),
    )
  }, [upcoming, isWanted, isAllowed, clockOffset, t, format, dispatch, crashReports])
}
