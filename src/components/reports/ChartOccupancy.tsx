import type { AttendanceTotals } from '@nabda/core/contract/studio/reportFigures'
import { calculateOccupancy } from '@nabda/core/rules/reportMetrics'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import ChartBars from './ChartBars'
import { formatPercent } from './formatting'

type Props = { groups: { key: string; label: string; totals: AttendanceTotals }[] }

export default function ChartOccupancy({ groups }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const bars = groups.map(({ key, label, totals }) => {
    const percent = calculateOccupancy(totals)
    const detail = format.join(
      t('reports.counts.classes', { count: totals.classCount }),
      t('reports.counts.rides', { count: totals.rides }),
      totals.soldOutCount > 0 && t('reports.occupancy.soldOut', { number: totals.soldOutCount }),
    )
    return { key, label, percent, valueLabel: formatPercent(percent), detail }
  })
  return <ChartBars bars={bars} />
}
