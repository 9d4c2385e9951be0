import type { ImportReport } from '@nabda/core/contract/studio/imports'
import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import { makeStyles } from '../../global/theme/makeStyles'
import Column from '../common/Column'
import Divider from '../common/Divider'
import Figures from '../common/Figures'
import TabStrip from '../common/TabStrip'
import Text from '../common/Text'
import RowImportColumn from './RowImportColumn'
import RowImportedRider from './RowImportedRider'
import RowImportProblem from './RowImportProblem'

type Tab = 'riders' | 'problems' | 'columns'
type Item = ImportReport[Tab][number]

type Props = {
  report: ImportReport
  /** Shown between the totals and the tabs. */
  children: ReactNode
}

function renderItem({ item }: { item: Item }): ReactElement {
  return (
    <Column>
      {'email' in item && <RowImportedRider rider={item} />}
      {'code' in item && <RowImportProblem problem={item} />}
      {'header' in item && <RowImportColumn column={item} />}
      <Divider />
    </Column>
  )
}

/** One virtualised list, so that the totals scroll away and 50,000 rows stay light. */
export default function ListReport({ report, children }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const styles = useStyles()
  const { totals, problems } = report
  const [selectedTab, setSelectedTab] = useState<Tab>()
  const tab = selectedTab ?? (problems.length > 0 ? 'problems' : 'riders')
  const counts = { riders: totals.created + totals.updated, ...totals }
  const figures = (['riders', 'credits', 'memberships'] as const).map((name) => ({
    value: format.number(counts[name]),
    label: t(`imports.figures.${name}`, { count: counts[name] }),
  }))
  const tabs = (['riders', 'problems', 'columns'] as const).map((value) => ({
    value,
    label: t(`imports.tabs.${value}`),
    badge: value === 'problems' ? problems.length : 0,
  }))
  return (
    <FlatList<Item>
      data={report[tab]}
      keyExtractor={(_item, index) => `${tab}-${index}`}
      renderItem={renderItem}
      ListHeaderComponent={
        <>
          <Figures figures={figures} />
          <Column>
            <View style={styles.section}>{children}</View>
            <TabStrip tabs={tabs} value={tab} onChange={setSelectedTab} />
          </Column>
        </>
      }
      ListEmptyComponent={
        <Column style={styles.section}>
          <Text variant="small" color="quiet" align="center">
            {t(tab === 'problems' ? 'imports.noProblems' : 'imports.noRiders')}
          </Text>
        </Column>
      }
      tabIndex={0}
    />
  )
}

const useStyles = makeStyles(({ margin }) => ({
  section: { gap: 16, paddingBottom: 8, paddingHorizontal: margin, paddingTop: margin },
}))
