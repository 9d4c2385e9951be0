import { type StaffLogCategory, staffLogCategory } from '@nabda/core/contract/studio/staffLog'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import Screen from '../../components/common/Screen'
import StateEmpty from '../../components/common/StateEmpty'
import TabStrip from '../../components/common/TabStrip'
import RowLogEntry from '../../components/reports/RowLogEntry'
import ListByDay from '../../components/studio/ListByDay'
import { useFormat } from '../../global/hooks/useFormat'
import type { ScreenProps } from '../../global/routes'
import { useStaffLogInfiniteQuery } from '../../redux/reports/endpoints'
import { omitPreviousData } from '../studio/queries'

const FILTERS = ['all', ...staffLogCategory.options] as const

export default function StaffLog({ navigation }: ScreenProps<'StaffLog'>): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const [filter, setFilter] = useState<StaffLogCategory | 'all'>('all')
  const query = omitPreviousData(
    useStaffLogInfiniteQuery({ query: filter === 'all' ? {} : { category: filter } }),
  )
  const entries = query.data?.pages.flatMap((page) => page.entries)

  return (
    <Screen
      body="fixed"
      title={t('reports.log.title')}
      subtitle={format.zoneNote() ?? undefined}
      query={query}
      tabs={
        <TabStrip
          tabs={FILTERS.map((value) => ({ value, label: t(`reports.log.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      }>
      <ListByDay
        key={filter}
        query={query}
        items={entries}
        keyOf={(entry) => entry.id}
        getTime={(entry) => entry.createdAt}
        renderItem={(entry) => (
          <RowLogEntry
            entry={entry}
            onOpenRider={(riderId) => navigation.navigate('RiderProfile', { riderId })}
            onOpenClass={(classId) => navigation.navigate('Roster', { classId })}
          />
        )}
        empty={
          <StateEmpty
            icon={ScrollText}
            title={t('reports.log.emptyTitle')}
            message={t('reports.log.emptyMessage')}
          />
        }
      />
    </Screen>
  )
}
