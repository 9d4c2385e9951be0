import type { Report } from '@nabda/core/contract/studio/reportFigures'
import { calculatePercent } from '@nabda/core/rules/reportMetrics'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import Note from '../common/Note'
import ChartBars from './ChartBars'
import RowFollowUp from './RowFollowUp'
import RowTotal from './RowTotal'
import Section from './Section'
import { useFollowUps } from './useFollowUps'

type Props = { report: Report; onOpenRider: (riderId: string) => void }

const EXPIRY_BUCKETS = ['expiringInWeek', 'expiringInMonth', 'expiringLater'] as const

export default function SectionCredits({ report, onOpenRider }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const followUp = useFollowUps(report).credits
  const { credits } = report
  const bars = EXPIRY_BUCKETS.map((bucket) => ({
    key: bucket,
    label: t(`reports.credits.${bucket}`),
    valueLabel: format.number(credits[bucket]),
    percent: calculatePercent(credits[bucket], credits.outstanding),
  }))
  const caption = format.join(
    t('reports.credits.asOfToday'),
    credits.riderCount > 0 && t('reports.credits.heldBy', { count: credits.riderCount }),
  )
  return (
    <Section title={t('reports.credits.title')} caption={caption}>
      {credits.outstanding > 0 ? (
        <ChartBars bars={bars} />
      ) : (
        <Note text={t('reports.credits.empty')} />
      )}
      <View>
        <RowTotal
          label={t('reports.credits.prepaid')}
          value={format.money(credits.prepaidQar)}
          detail={t('reports.credits.sources', {
            purchased: format.number(credits.purchased),
            other: format.number(credits.outstanding - credits.purchased),
          })}
        />
        <RowTotal
          label={t('reports.credits.members')}
          value={format.number(credits.memberCount)}
          detail={t('reports.credits.membersEnding', {
            number: format.number(credits.membersEndingInWeek),
          })}
        />
        <RowFollowUp followUp={followUp} onOpenRider={onOpenRider} />
      </View>
    </Section>
  )
}
