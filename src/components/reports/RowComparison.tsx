import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Icon from '../common/Icon'
import Inline from '../common/Inline'
import Text from '../common/Text'
import { formatPercent } from './formatting'
import RowTotal from './RowTotal'

type Props = {
  label: string
  value: string
  previousValue: string
  /** Null if the previous period has nothing to compare with. */
  change: number | null
  unit: 'percent' | 'points'
  isLowerBetter?: boolean
}

export default function RowComparison(props: Props): ReactElement {
  const { label, value, previousValue, change, unit, isLowerBetter = false } = props
  const { t } = useTranslation()
  const isIncrease = (change ?? 0) > 0
  const color = isIncrease === isLowerBetter ? 'danger' : 'success'
  const count = Math.abs(change ?? 0)
  const amount = unit === 'percent' ? formatPercent(count) : t('reports.counts.points', { count })
  const detail =
    change === null
      ? t('reports.comparison.unavailable')
      : t('reports.comparison.previous', { value: previousValue })
  return (
    <RowTotal label={label} value={value} detail={detail}>
      {count > 0 && (
        <Inline gap={4}>
          <Icon icon={isIncrease ? ArrowUp : ArrowDown} size={14} color={color} />
          <Text variant="caption" weight="medium" color={color}>
            {t(isIncrease ? 'reports.comparison.up' : 'reports.comparison.down', { amount })}
          </Text>
        </Inline>
      )}
    </RowTotal>
  )
}
