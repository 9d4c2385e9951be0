import { resolvePreset } from '@nabda/core/rules/reportPeriods'
import { studioDateOf } from '@nabda/core/rules/time'
import Download from 'lucide-react-native/icons/download'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import ButtonIcon from '../../components/common/ButtonIcon'
import Loaded from '../../components/common/Loaded'
import Screen from '../../components/common/Screen'
import ScreenBody from '../../components/common/ScreenBody'
import Sheet from '../../components/common/Sheet'
import TabStrip from '../../components/common/TabStrip'
import ButtonPeriod from '../../components/reports/ButtonPeriod'
import FormPeriod, { type PeriodSelection } from '../../components/reports/FormPeriod'
import PaneReport from '../../components/reports/PaneReport'
import { REPORT_TABS, type ReportTab } from '../../components/reports/reportTabs'
import { useReportFigures } from '../../components/reports/useReportFigures'
import { useFormat } from '../../global/hooks/useFormat'
import { useNow } from '../../global/hooks/useNow'
import { dataToShow } from '../../global/query'
import type { ScreenProps } from '../../global/routes'
import { useReadReportQuery } from '../../redux/reports/endpoints'
import { omitPreviousData } from '../studio/queries'
import SheetExports from './SheetExports'

export default function Reports({ navigation }: ScreenProps<'Reports'>): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const today = studioDateOf(useNow())
  const [tab, setTab] = useState<ReportTab>('overview')
  const [selection, setSelection] = useState<PeriodSelection>('last30Days')
  const [openSheet, setOpenSheet] = useState<'period' | 'exports' | null>(null)
  const period = typeof selection === 'string' ? resolvePreset(selection, today) : selection
  const query = omitPreviousData(useReadReportQuery({ query: period }))
  const figures = useReportFigures(dataToShow(query), tab)
  const openPeriodSheet = (): void => setOpenSheet('period')
  const closeSheet = (): void => setOpenSheet(null)

  function selectPeriod(nextSelection: PeriodSelection): void {
    setSelection(nextSelection)
    closeSheet()
  }

  return (
    <Screen
      wide
      body="fixed"
      title={t('reports.title')}
      subtitle={format.zoneNote() ?? undefined}
      query={query}
      actions={
        <ButtonIcon
          icon={Download}
          label={t('reports.exports.title')}
          onPress={() => setOpenSheet('exports')}
        />
      }
      tabs={
        <TabStrip
          tabs={REPORT_TABS.map((value) => ({ value, label: t(`reports.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      }>
      {/* The key resets the scroll offset when the tab changes. */}
      <ScreenBody
        wide
        key={tab}
        query={query}
        figures={figures}
        hero={<ButtonPeriod selection={selection} period={period} onPress={openPeriodSheet} />}>
        <Loaded query={query}>
          {(report) => (
            <PaneReport
              key={`${report.from}/${report.to}`}
              report={report}
              tab={tab}
              onChangeTab={setTab}
              onChangePeriod={openPeriodSheet}
              onOpenRider={(riderId) => navigation.navigate('RiderProfile', { riderId })}
            />
          )}
        </Loaded>
      </ScreenBody>
      <Sheet
        visible={openSheet === 'period'}
        title={t('reports.period.title')}
        onClose={closeSheet}>
        <FormPeriod selection={selection} period={period} today={today} onSelect={selectPeriod} />
      </Sheet>
      <SheetExports
        visible={openSheet === 'exports'}
        period={period}
        today={today}
        onClose={closeSheet}
      />
    </Screen>
  )
}
