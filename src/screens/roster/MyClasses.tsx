import { addStudioDays, studioDateOf } from '@nabda/core/rules/time'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Screen from '../../components/common/Screen'
import StateEmpty from '../../components/common/StateEmpty'
import RowTaughtClass from '../../components/roster/RowTaughtClass'
import ListByDay from '../../components/studio/ListByDay'
import { useAppNavigation } from '../../global/hooks/useAppNavigation'
import { useFormat } from '../../global/hooks/useFormat'
import { useNow } from '../../global/hooks/useNow'
import { useListTaughtClassesQuery } from '../../redux/roster/endpoints'

const DAYS_AHEAD = 60

export default function MyClasses(): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useAppNavigation()
  const from = studioDateOf(useNow())
  const query = useListTaughtClassesQuery({ query: { from, to: addStudioDays(from, DAYS_AHEAD) } })
  const why = query.data?.linked ? 'empty' : 'unlinked'
  return (
    <Screen
      body="fixed"
      title={t('common.tabs.MyClasses')}
      subtitle={format.zoneNote() ?? undefined}
      query={query}>
      <ListByDay
        query={query}
        items={query.data?.classes}
        keyOf={({ id }) => id}
        getTime={({ startsAt }) => startsAt}
        renderItem={(session) => (
          <RowTaughtClass
            session={session}

            onPress={() => navigation.navigate('TaughtRoster', { classId: session.id })}
          />
        )}
        empty={
          <StateEmpty
            icon={CalendarDays}
            title={t(`roster.teaching.${why}.title`)}
            message={t(`roster.teaching.${why}.message`)}
          />
        }
      />
    </Screen>
  )
}
