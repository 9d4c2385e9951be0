import type { Report } from '@nabda/core/contract/studio/reportFigures'
import { formatNumber } from '@nabda/core/format/money'
import { calculateOccupancy, calculatePercent } from '@nabda/core/rules/reportMetrics'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import type { Figure } from '../common/Figures'
import { formatPercent } from './formatting'
import type { ReportTab } from './reportTabs'

/** The headline figure cards of `tab`. */
export function useReportFigures(report: Report | undefined, tab: ReportTab): Figure[] | undefined {
  const { t } = useTranslation()
  const format = useFormat()
  if (!report) return undefined
  const { attendance, sales, trials, credits } = report
  const values = {
    occupancy: formatPercent(calculateOccupancy(attendance.totals)),
    classes: format.number(attendance.totals.classCount),
    soldOut: format.number(attendance.totals.soldOutCount),
    netSales: formatNumber(sales.totals.netQar.replace(/\.00$/, '')),
    orders: format.number(sales.totals.orderCount),
    conversion: formatPercent(calculatePercent(trials.converted, trials.attended)),
    credits: format.number(credits.outstanding),
  }
  const namesByTab: Record<ReportTab, (keyof typeof values)[]> = {
    overview: ['netSales', 'occupancy'],
    classes: ['occupancy', 'classes', 'soldOut'],
    sales: ['netSales', 'orders'],
    riders: ['conversion', 'credits'],
  }
  return namesByTab[tab].map((name) => ({
    value: values[name],
    label: t(`reports.figures.${name}`),
  }))
}
