import type { Report } from '@nabda/core/contract/studio/reportFigures'
import { calculatePercent } from '@nabda/core/rules/reportMetrics'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import Note from '../common/Note'
import ChartBars from './ChartBars'
import { formatPercent } from './formatting'
import RowFollowUp from './RowFollowUp'
import Section from './Section'
import { useFollowUps } from './useFollowUps'

type Props = { report: Report; onOpenRider: (riderId: string) => void }

const FUNNEL_STAGES = ['booked', 'attended', 'converted'] as const

export default function SectionTrials({ report, onOpenRider }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const followUp = useFollowUps(report).trials
  const { trials } = report
  const conversion = calculatePercent(trials.converted, trials.attended)
  const caption =
    conversion === null
      ? undefined
      : t('reports.trials.caption', { percent: formatPercent(conversion) })
  const bars = FUNNEL_STAGES.map((stage) => ({
    key: stage,
    label: t(`reports.trials.${stage}`),
    valueLabel: format.number(trials[stage]),
    percent: calculatePercent(trials[stage], trials.booked),
  }))
  return (
    <Section title={t('reports.trials.title')} caption={caption}>
      {trials.booked > 0 ? <ChartBars bars={bars} /> : <Note text={t('reports.trials.empty')} />}
      <RowFollowUp followUp={followUp} onOpenRider={onOpenRider} />
    </Section>
  )
}
