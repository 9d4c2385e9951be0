import type { SalesTotals } from '@nabda/core/contract/studio/reportFigures'
import { calculatePercent } from '@nabda/core/rules/reportMetrics'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import ChartBars from './ChartBars'

type Props = { groups: { key: string; label: string; totals: SalesTotals }[] }

/** Amounts become floats only to size the bars. Labels use the exact decimal strings. */
export default function ChartSales({ groups }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const maxNet = Math.max(...groups.map(({ totals }) => Number(totals.netQar)))
  const bars = groups.map(({ key, label, totals }) => ({
    key,
    label,
    percent: calculatePercent(Number(totals.netQar), maxNet),
    valueLabel: format.money(totals.netQar),
    detail: format.join(
      t('reports.counts.orders', { count: totals.orderCount }),
      totals.refundCount > 0 &&
        t('reports.sales.refundedAmount', { amount: format.money(totals.refundedQar) }),
    ),
  }))
  return <ChartBars bars={bars} />
}
