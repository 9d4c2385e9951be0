import type { ClassSummary } from '@nabda/core/contract/classes'
import { type StudioDate, studioDateOf } from '@nabda/core/rules/time'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import Button from '../common/Button'
import StateEmpty from '../common/StateEmpty'

type Props = {
  /** What is empty: the whole timetable, the rest of today, this day, or this day once filtered. */
  cause: keyof typeof advice
  /** The first class on a later day that passes the filters. */
  next: ClassSummary | undefined
  onGoTo: (day: StudioDate) => void
  onClearFilters: () => void
}

const advice = {
  timetable: 'comeBack',
  today: 'comeBack',
  day: 'tryEarlier',
  filtered: 'tryFewer',
} as const

export default function StateNoClasses({
  cause,
  next,
  onGoTo,
  onClearFilters,
}: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const clearAction =
    cause === 'filtered'
      ? { label: t('classes.filters.clear'), onPress: onClearFilters }
      : undefined
  return (
    <StateEmpty
      icon={cause === 'filtered' ? SlidersHorizontal : CalendarDays}
      title={t(`classes.empty.${cause}`)}
      message={
        next
          ? t('classes.empty.next', {
              name: format.pick(next, 'type'),
              when: format.weekdayTime(next.startsAt),
            })
          : t(`classes.empty.${advice[cause]}`)
      }
      action={
        next
          ? {
              label: t('classes.empty.goTo', { day: format.day(next.startsAt, 'long') }),
              onPress: () => onGoTo(studioDateOf(next.startsAt)),
            }
          : clearAction
      }>
      {next && clearAction && <Button variant="plain" {...clearAction} />}
    </StateEmpty>
  )
}
