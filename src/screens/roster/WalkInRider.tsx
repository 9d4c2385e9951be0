import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Screen from '../../components/common/Screen'
import Tag from '../../components/common/Tag'
import ListWaitlistSuggestions from '../../components/roster/ListWaitlistSuggestions'
import { ridingIn, takesWalkIns } from '../../components/roster/seats'
import StateNoWalkIns from '../../components/roster/StateNoWalkIns'
import { useClassLine } from '../../components/roster/useClassLine'
import { useNow } from '../../global/hooks/useNow'
import type { ScreenProps } from '../../global/routes'
import { useReadRosterQuery } from '../../redux/roster/endpoints'
import SearchRiders from '../riders/SearchRiders'

export default function WalkInRider({
  navigation,
  route,
}: ScreenProps<'WalkInRider'>): ReactElement {
  const { t } = useTranslation()
  const now = useNow()
  const { data: roster } = useReadRosterQuery({ params: { id: route.params.classId } })

  function selectRider(riderId: string): void {
    navigation.navigate('WalkInBike', { ...route.params, riderId })
  }

  function renderBookedTag(riderId: string): ReactElement | null {
    const entry = roster && ridingIn(roster).find(({ userId }) => userId === riderId)
    if (!entry) return null
    return (
      <Tag tone="warning" label={t('roster.walkIn.alreadyBooked', { number: entry.bikeNumber })} />
    )
  }

  return (
    <Screen
      body="fixed"
      title={t('roster.walkIn.title')}
      subtitle={useClassLine(roster?.class, now)}>
      {roster && !takesWalkIns(roster, now) ? (
        <StateNoWalkIns session={roster.class} now={now} onBack={() => navigation.goBack()} />
      ) : (
        <SearchRiders
          autoFocus
          renderTag={renderBookedTag}
          suggestions={
            <ListWaitlistSuggestions waitlist={roster?.waitlist ?? []} onSelect={selectRider} />
          }
          onPick={selectRider}
        />
      )}
    </Screen>
  )
}
