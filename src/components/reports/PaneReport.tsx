import type { Report } from '@nabda/core/contract/studio/reportFigures'
import type { ReactElement } from 'react'
import LayoutColumns from './LayoutColumns'
import PaneClasses from './PaneClasses'
import PaneSales from './PaneSales'
import type { ReportTab } from './reportTabs'
import SectionComparison from './SectionComparison'
import SectionCredits from './SectionCredits'
import SectionInsights from './SectionInsights'
import SectionTrials from './SectionTrials'

type Props = {
  report: Report
  tab: ReportTab
  onChangeTab: (tab: ReportTab) => void
  onChangePeriod: () => void
  onOpenRider: (riderId: string) => void
}

export default function PaneReport(props: Props): ReactElement {
  const { report, tab, onChangeTab, onChangePeriod, onOpenRider } = props
  switch (tab) {
    case 'overview':
      return (
        <LayoutColumns>
          <SectionInsights
            report={report}
            onOpenClasses={() => onChangeTab('classes')}
            onOpenRider={onOpenRider}
          />
          <SectionComparison report={report} />
        </LayoutColumns>
      )
    case 'classes':
      return (
        <PaneClasses report={report} onChangePeriod={onChangePeriod} onOpenRider={onOpenRider} />
      )
    case 'sales':
      return <PaneSales report={report} onChangePeriod={onChangePeriod} />
    case 'riders':
      return (
        <LayoutColumns>
          <SectionTrials report={report} onOpenRider={onOpenRider} />
          <SectionCredits report={report} onOpenRider={onOpenRider} />
        </LayoutColumns>
      )
  }
}
