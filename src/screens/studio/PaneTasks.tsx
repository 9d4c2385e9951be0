import type { OpeningProgress } from '@nabda/core/contract/studio/schedule'
import { WEEK_DAYS } from '@nabda/core/rules/schedule'
import { DAY, isBefore, studioDateOf } from '@nabda/core/rules/time'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import MapPin from 'lucide-react-native/icons/map-pin'
import Tags from 'lucide-react-native/icons/tags'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Row from '../../components/common/Row'
import SectionTitle from '../../components/common/SectionTitle'
import { useAppNavigation } from '../../global/hooks/useAppNavigation'
import { useFormat } from '../../global/hooks/useFormat'
import { useReadStudioInfoQuery } from '../../redux/session/endpoints'

type Props = { progress: OpeningProgress; now: number }

/** Links to the setup that is missing: future classes, prices and contact details. */
export default function PaneTasks({ progress, now }: Props): ReactElement | null {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useAppNavigation()
  const { data: studio } = useReadStudioInfoQuery()
  if (!studio) return null

  const { lastClassAt, hasPrices, hasDetails } = progress
  const requiredDays = Math.max(studio.bookingOpensDays, WEEK_DAYS)
  const needsClasses = lastClassAt !== null && isBefore(lastClassAt, now + requiredDays * DAY)
  const needsPrices = lastClassAt !== null && !hasPrices
  if (!needsClasses && !needsPrices && hasDetails) return null
  return (
    <>
      <SectionTitle inset title={t('studio.tasks.title')} />
      {needsClasses && (
        <Row
          icon={CalendarClock}
          title={t('studio.tasks.timetable')}
          detail={t('studio.tasks.timetableDetail', { day: format.day(lastClassAt) })}
          onPress={() => navigation.navigate('Schedule', { date: studioDateOf(lastClassAt) })}
        />
      )}
      {needsPrices && (
        <Row
          icon={Tags}
          title={t('studio.opening.prices.action')}
          detail={t('studio.tasks.pricesDetail')}
          onPress={() => navigation.navigate('Products')}
        />
      )}
      {!hasDetails && (
        <Row
          icon={MapPin}
          title={t('studio.tasks.details')}
          detail={t('studio.tasks.detailsDetail')}
          onPress={() => navigation.navigate('StudioDetails', { studio })}
        />
      )}
    </>
  )
}
