import {
  DAY,
  type Instant,
  studioDateOf,
  studioDaysBetween,
  toMillis,
} from '@nabda/core/rules/time'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'

/** Words a deadline as a day and a time. A weekday alone serves only within the week. */
export function useDeadline(now: number): (at: Instant) => string {
  const { t } = useTranslation()
  const format = useFormat()
  return (at) => {
    const time = format.time(at)
    const daysAhead = studioDaysBetween(studioDateOf(now), studioDateOf(at))
    if (daysAhead === 0) return format.zoned(t('bookings.deadline.today', { time }))
    if (daysAhead === 1) return format.zoned(t('bookings.deadline.tomorrow', { time }))
    const thisWeek = Math.abs(toMillis(at) - now) < 6 * DAY
    return format.zoned(thisWeek ? format.weekdayTime(at) : format.list([format.day(at), time]))
  }
}
