import {
  type StaffLogCategory,
  staffLogCategory,
  type StaffLogEntry,
} from '@nabda/core/contract/studio/staffLog'
import { studioDateOf } from '@nabda/core/rules/time'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import List from '../../components/common/List'
import Screen from '../../components/common/Screen'
import SectionTitle from '../../components/common/SectionTitle'
import StateEmpty from '../../components/common/StateEmpty'
import TabStrip from '../../components/common/TabStrip'
import RowLogEntry from '../../components/reports/RowLogEntry'
import { useFormat } from '../../global/hooks/useFormat'
import { useNow } from '../../global/hooks/useNow'
import type { ScreenProps } from '../../global/routes'
import { useStaffLogInfiniteQuery } from '../../redux/reports/endpoints'

const FILTERS = ['all', ...staffLogCategory.options] as const

export default function StaffLog({ navigation }: ScreenProps<'StaffLog'>): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const now = useNow()
  const [filter, setFilter] = useState<StaffLogCategory | 'all'>('all')
  const result = useStaffLogInfiniteQuery({ query: filter === 'all' ? {} : { category: filter } })
  // `result.data` would show the previous filter's entries while loading.
  const query = { ...result, data: result.currentData }
  const entries = query.data?.pages.flatMap((page) => page.entries)

  function renderEntry(entry: StaffLogEntry, index: number): ReactElement {
    const previous = entries?.[index - 1]
    const isFirstOfDay =
      !previous || studioDateOf(previous.createdAt) !== studioDateOf(entry.createdAt)
    return (
      <>
        {isFirstOfDay && <SectionTitle inset title={format.relativeDay(entry.createdAt, now)} />}
        <RowLogEntry
          entry={entry}
          onOpenRider={(riderId) => navigation.navigate('RiderProfile', { riderId })}
          onOpenClass={(classId) => navigation.navigate('Roster', { classId })}
        />
      </>
    )
  }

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
      <List
        key={filter}
        query={query}
        items={entries}
        keyOf={(entry) => entry.id}
        renderItem={renderEntry}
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
