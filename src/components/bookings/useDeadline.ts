import { DAY, type Instant, studioDateOf, toMillis } from '@nabda/core/rules/time'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'

/** Words a deadline as a day and a time. A weekday alone serves only within the week. */
export function useDeadline(now: number): (at: Instant) => string {
  const { t } = useTranslation()
  const format = useFormat()
  return (at) => {
    const time = format.time(at)
    if (studioDateOf(at) === studioDateOf(now))
      return format.zoned(t('bookings.deadline.today', { time }))
    const thisWeek = Math.abs(toMillis(at) - now) < 6 * DAY
    return format.zoned(thisWeek ? format.weekdayTime(at) : format.list([format.day(at), time]))
  }
}
