import type { Report } from '@nabda/core/contract/studio/reportFigures'
import Bike from 'lucide-react-native/icons/bike'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import { useLayout } from '../../global/hooks/useLayout'
import StateEmpty from '../common/StateEmpty'
import ChartOccupancy from './ChartOccupancy'
import { formatSlot } from './formatting'
import Heatmap from './Heatmap'
import LayoutColumns from './LayoutColumns'
import Section from './Section'
import SectionMissed from './SectionMissed'

type Props = { report: Report; onChangePeriod: () => void; onOpenRider: (riderId: string) => void }

export default function PaneClasses({ report, onChangePeriod, onOpenRider }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { cramped } = useLayout()
  const { totals, byTime, byInstructor } = report.attendance
  if (totals.classCount === 0) {
    return (
      <StateEmpty
        icon={Bike}
        title={t('reports.occupancy.emptyTitle')}
        message={t('reports.occupancy.emptyMessage')}
        action={{ label: t('reports.period.change'), onPress: onChangePeriod }}
      />
    )
  }
  const slotGroups = byTime.map((slot) => ({
    key: `${slot.weekday}-${slot.time}`,
    label: formatSlot(slot, format),
    totals: slot,
  }))
  const instructorGroups = byInstructor.map((instructor) => ({
    key: instructor.id,
    label: format.pick(instructor, 'name'),
    totals: instructor,
  }))
  return (
    <LayoutColumns>
      <>
        <Section title={t('reports.occupancy.byTime')} caption={t('reports.occupancy.caption')}>
          {cramped ? <ChartOccupancy groups={slotGroups} /> : <Heatmap slots={byTime} />}
        </Section>
        <Section title={t('reports.occupancy.byInstructor')}>
          <ChartOccupancy groups={instructorGroups} />
        </Section>
      </>
      <SectionMissed report={report} onOpenRider={onOpenRider} />
    </LayoutColumns>
  )
}
