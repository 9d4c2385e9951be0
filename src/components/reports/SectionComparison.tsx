import type { Report } from '@nabda/core/contract/studio/reportFigures'
import {
  calculateMissedPercent,
  calculateOccupancy,
  calculatePercent,
} from '@nabda/core/rules/reportMetrics'
import { countDays } from '@nabda/core/rules/reportPeriods'
import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import { formatPercent } from './formatting'
import RowComparison from './RowComparison'
import Section from './Section'

type Props = { report: Report }

type Comparison = Omit<ComponentProps<typeof RowComparison>, 'label'>

function compareRates(current: number | null, previous: number | null): Comparison {
  return {
    value: formatPercent(current),
    previousValue: formatPercent(previous),
    change: current === null || previous === null ? null : current - previous,
    unit: 'points',
  }
}

function compareTotals<Value extends number | string>(
  current: Value,
  previous: Value,
  formatValue: (value: Value) => string,
): Comparison {
  return {
    value: formatValue(current),
    previousValue: formatValue(previous),
    change: calculatePercent(Number(current) - Number(previous), Number(previous)),
    unit: 'percent',
  }
}

export default function SectionComparison({ report }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { attendance, sales, previous } = report
  return (
    <Section title={t('reports.comparison.title', { count: countDays(report) })}>
      <View>
        <RowComparison
          label={t('reports.sales.net')}
          {...compareTotals(sales.totals.netQar, previous.sales.netQar, format.money)}
        />
        <RowComparison
          label={t('reports.comparison.occupancy')}
          {...compareRates(
            calculateOccupancy(attendance.totals),
            calculateOccupancy(previous.attendance),
          )}
        />
        <RowComparison
          label={t('reports.comparison.rides')}
          {...compareTotals(attendance.totals.rides, previous.attendance.rides, format.number)}
        />
        <RowComparison
          isLowerBetter
          label={t('reports.missed.title')}
          {...compareRates(
            calculateMissedPercent(attendance.totals),
            calculateMissedPercent(previous.attendance),
          )}
        />
      </View>
    </Section>
  )
}
