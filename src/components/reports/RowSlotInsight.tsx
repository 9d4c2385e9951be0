import type { TimeSlot } from '@nabda/core/contract/studio/reportFigures'
import { calculateOccupancy } from '@nabda/core/rules/reportMetrics'
import CalendarMinus from 'lucide-react-native/icons/calendar-minus'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import Divider from '../common/Divider'
import Row from '../common/Row'
import { formatPercent, formatSlot } from './formatting'

type Props = { kind: 'fullest' | 'emptiest'; slot: TimeSlot; onPress: () => void }

export default function RowSlotInsight({ kind, slot, onPress }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const values = {
    slot: formatSlot(slot, format),
    percent: formatPercent(calculateOccupancy(slot)),
  }
  return (
    <>
      <Divider />
      <Row
        bare
        icon={kind === 'fullest' ? CalendarPlus : CalendarMinus}
        title={t(`reports.insights.${kind}.title`, values)}
        detail={t(`reports.insights.${kind}.advice`)}
        onPress={onPress}
      />
    </>
  )
}
