import { bookingOpensAt, classObstacle } from '@nabda/core/rules/booking'
import { addStudioDays, studioDateOf } from '@nabda/core/rules/time'
import { skipToken } from '@reduxjs/toolkit/query'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Loaded from '../../components/common/Loaded'
import Screen from '../../components/common/Screen'
import StateEmpty from '../../components/common/StateEmpty'
import RowScheduled from '../../components/schedule/RowScheduled'
import { spansRooms } from '../../components/schedule/week'
import ListByDay from '../../components/studio/ListByDay'
import { useFormat } from '../../global/hooks/useFormat'
import { useNow } from '../../global/hooks/useNow'
import type { ScreenProps } from '../../global/routes'
import { useReadScheduleQuery } from '../../redux/schedule/endpoints'
import { useReadStudioInfoQuery } from '../../redux/session/endpoints'

/** Lists the classes that are open for booking, for a rider who is already selected. */
export default function WalkInClass({
  navigation,
  route,
}: ScreenProps<'WalkInClass'>): ReactElement {
  const { riderId, riderName } = route.params
  const { t } = useTranslation()
  const format = useFormat()
  const now = useNow()
  const studioQuery = useReadStudioInfoQuery()
  const opensDays = studioQuery.data?.bookingOpensDays ?? 0
  const today = studioDateOf(now)
  const query = useReadScheduleQuery(
    studioQuery.data ? { query: { from: today, to: addStudioDays(today, opensDays) } } : skipToken,
  )
  const classes = (query.data?.classes ?? []).filter(
    (session) => !classObstacle(session, bookingOpensAt(session.startsAt, opensDays), now),
  )
  const showRoom = spansRooms(classes)
  return (
    <Screen
      body="fixed"
      title={t('riders.book')}
      subtitle={format.join(riderName, format.zoneNote())}
      query={query}>
      <Loaded query={studioQuery}>
        {() => (
          <ListByDay
            dividers={false}
            query={query}
            items={classes}
            keyOf={({ id }) => id}
            getTime={({ startsAt }) => startsAt}
            renderItem={(session) => (
              <RowScheduled
                session={session}
                showRoom={showRoom}
                onPress={() =>
                  navigation.navigate('WalkInBike', {
                    classId: session.id,
                    riderId,
                    fromProfile: true,
                  })
                }
              />
            )}
            empty={
              <StateEmpty
                icon={CalendarDays}
                title={t('roster.walkIn.noClasses')}
                action={{
                  label: t('roster.walkIn.openSchedule'),
                  onPress: () => navigation.navigate('Schedule'),
                }}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  )
}
