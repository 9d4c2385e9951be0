import type { Report } from '@nabda/core/contract/studio/reportFigures'
import { calculatePercent, countHeldBookings } from '@nabda/core/rules/reportMetrics'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import ChartSeries from './ChartSeries'
import { formatPercent } from './formatting'
import RowFollowUp from './RowFollowUp'
import RowTotal from './RowTotal'
import Section from './Section'
import { useFollowUps } from './useFollowUps'

type Props = { report: Report; onOpenRider: (riderId: string) => void }

export default function SectionMissed({ report, onOpenRider }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { absentees } = useFollowUps(report)
  const { totals, series } = report.attendance
  const points = series.map(({ from, to, noShows, lateCancels }) => ({
    from,
    to,
    value: noShows + lateCancels,
    valueLabel: format.join(
      t('reports.counts.noShows', { count: noShows }),
      t('reports.counts.lateCancels', { count: lateCancels }),
    ),
  }))
  return (
    <Section title={t('reports.missed.title')}>
      <ChartSeries points={points} interval={report.interval} />
      <View>
        {(['noShows', 'lateCancels'] as const).map((field) => (
          <RowTotal
            key={field}
            label={t(`reports.missed.${field}`)}
            value={format.number(totals[field])}
            detail={t('reports.missed.share', {
              percent: formatPercent(
                calculatePercent(totals[field], countHeldBookings(totals)) ?? 0,
              ),
            })}
          />
        ))}
        <RowFollowUp followUp={absentees} onOpenRider={onOpenRider} />
      </View>
    </Section>
  )
}
