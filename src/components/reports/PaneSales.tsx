import type { Report } from '@nabda/core/contract/studio/reportFigures'
import { providerName } from '@nabda/core/format/providers'
import Banknote from 'lucide-react-native/icons/banknote'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import { useLanguage } from '../../global/hooks/useLanguage'
import StateEmpty from '../common/StateEmpty'
import ChartSales from './ChartSales'
import ChartSeries from './ChartSeries'
import LayoutColumns from './LayoutColumns'
import RowTotal from './RowTotal'
import Section from './Section'

type Props = { report: Report; onChangePeriod: () => void }

export default function PaneSales({ report, onChangePeriod }: Props): ReactElement {
  const { t } = useTranslation()
  const { language } = useLanguage()
  const format = useFormat()
  const { totals, series, byProduct, byProvider } = report.sales
  if (totals.orderCount + totals.refundCount === 0) {
    return (
      <StateEmpty
        icon={Banknote}
        title={t('reports.sales.emptyTitle')}
        message={t('reports.sales.emptyMessage')}
        action={{ label: t('reports.period.change'), onPress: onChangePeriod }}
      />
    )
  }
  const points = series.map(({ from, to, netQar }) => ({
    from,
    to,
    value: Number(netQar),
    valueLabel: format.money(netQar),
  }))
  const productGroups = byProduct.map((product) => ({
    key: product.id,
    label: format.pick(product, 'name'),
    totals: product,
  }))
  const providerGroups = byProvider.map((group) => ({
    key: group.provider,
    label: providerName(group.provider, language),
    totals: group,
  }))
  return (
    <LayoutColumns>
      <Section
        title={t(`reports.sales.seriesTitle.${report.interval}`)}
        caption={t('reports.sales.caption')}>
        <ChartSeries points={points} interval={report.interval} />
        <View>
          <RowTotal
            label={t('reports.sales.gross')}
            value={format.money(totals.grossQar)}
            detail={t('reports.counts.orders', { count: totals.orderCount })}
          />
          <RowTotal
            label={t('reports.sales.refunds')}
            value={format.money(totals.refundedQar)}
            detail={t('reports.counts.orders', { count: totals.refundCount })}
          />
        </View>
      </Section>
      <>
        <Section title={t('reports.sales.byProduct')}>
          <ChartSales groups={productGroups} />
        </Section>
        <Section title={t('reports.sales.byProvider')}>
          <ChartSales groups={providerGroups} />
        </Section>
      </>
    </LayoutColumns>
  )
}
