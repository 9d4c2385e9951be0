import type { Report } from '@nabda/core/contract/studio/reportFigures'
import { findNotableSlots } from '@nabda/core/rules/reportMetrics'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Note from '../common/Note'
import RowFollowUp from './RowFollowUp'
import RowSlotInsight from './RowSlotInsight'
import Section from './Section'
import { useFollowUps } from './useFollowUps'

type Props = { report: Report; onOpenClasses: () => void; onOpenRider: (riderId: string) => void }

export default function SectionInsights({
  report,
  onOpenClasses,
  onOpenRider,
}: Props): ReactElement {
  const { t } = useTranslation()
  const { fullest, emptiest } = findNotableSlots(report.attendance.byTime)
  const followUps = Object.entries(useFollowUps(report)).filter(
    ([, { riders }]) => riders.length > 0,
  )
  const isEmpty = !fullest && !emptiest && followUps.length === 0
  const hasClasses = report.attendance.totals.classCount > 0
  return (
    <Section title={t('reports.insights.title')}>
      <View>
        {isEmpty && (
          <Note text={t(hasClasses ? 'reports.insights.none' : 'reports.insights.noData')} />
        )}
        {fullest && <RowSlotInsight kind="fullest" slot={fullest} onPress={onOpenClasses} />}
        {emptiest && <RowSlotInsight kind="emptiest" slot={emptiest} onPress={onOpenClasses} />}
        {followUps.map(([kind, followUp]) => (
          <RowFollowUp key={kind} followUp={followUp} onOpenRider={onOpenRider} />
        ))}
      </View>
    </Section>
  )
}
