import type { OpeningProgress } from '@nabda/core/contract/studio/schedule'
import { WEEK_DAYS } from '@nabda/core/rules/schedule'
import { DAY, isBefore, type StudioDate, studioDateOf } from '@nabda/core/rules/time'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import MapPin from 'lucide-react-native/icons/map-pin'
import Tags from 'lucide-react-native/icons/tags'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import Row from '../common/Row'
import SectionTitle from '../common/SectionTitle'

type Props = {
  progress: OpeningProgress
  now: number
  onOpen: (screen: 'Products' | 'StudioSettings') => void
  onExtend: (lastDate: StudioDate) => void
}

/** What riders would soon miss. */
export default function ListNudges({
  progress,
  now,
  onOpen,
  onExtend,
}: Props): ReactElement | null {
  const { t } = useTranslation()
  const format = useFormat()
  const { lastClassAt, hasPrices, hasDetails } = progress
  const runsOut = lastClassAt !== null && isBefore(lastClassAt, now + WEEK_DAYS * DAY)
  const lacksPrices = lastClassAt !== null && !hasPrices
  if (!runsOut && !lacksPrices && hasDetails) return null
  return (
    <>
      <SectionTitle inset title={t('studio.nudges.title')} />
      {runsOut && (
        <Row
          icon={CalendarClock}
          title={t('studio.nudges.timetable')}
          detail={t('studio.nudges.timetableDetail', { day: format.day(lastClassAt) })}
          onPress={() => onExtend(studioDateOf(lastClassAt))}
        />
      )}
      {lacksPrices && (
        <Row
          icon={Tags}
          title={t('studio.opening.prices.action')}
          detail={t('studio.nudges.pricesDetail')}
          onPress={() => onOpen('Products')}
        />
      )}
      {!hasDetails && (
        <Row
          icon={MapPin}
          title={t('studio.nudges.details')}
          detail={t('studio.nudges.detailsDetail')}
          onPress={() => onOpen('StudioSettings')}
        />
      )}
    </>
  )
}
