import { shortName } from '@nabda/core/format/riderName'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import EyeOff from 'lucide-react-native/icons/eye-off'
import UserX from 'lucide-react-native/icons/user-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import List from '../../components/common/List'
import Loaded from '../../components/common/Loaded'
import Screen from '../../components/common/Screen'
import SectionTitle from '../../components/common/SectionTitle'
import StateEmpty from '../../components/common/StateEmpty'
import RowJoinClass from '../../components/friends/RowJoinClass'
import { useOpenTab } from '../../global/hooks/useAppNavigation'
import { useFormat } from '../../global/hooks/useFormat'
import type { ScreenProps } from '../../global/routes'
import PaneParting from './PaneParting'
import { useCircle } from './useCircle'

export default function FriendRides({
  navigation,
  route,
}: ScreenProps<'FriendRides'>): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const openTab = useOpenTab()
  const { query, circle } = useCircle()
  const { friendId } = route.params
  const friend = circle?.friends.find(({ id }) => id === friendId)

  if (!friend) {
    return (
      <Screen title={t('common.tabs.Friends')} query={query}>
        <Loaded query={query}>
          {() => <StateEmpty icon={UserX} title={t('friends.rides.gone')} />}
        </Loaded>
      </Screen>
    )
  }

  const name = friend.firstName
  const why = friend.sharesBookings ? 'nothingBooked' : 'private'
  return (
    <Screen title={format.join(shortName(friend))} query={query} body="fixed">
      <List
        query={query}
        items={friend.upcoming}
        keyOf={(ride) => ride.class.id}
        renderItem={({ class: session, bikeNumber, myBikeNumber }) => (
          <RowJoinClass
            session={session}
            reason={t('friends.rides.onBike', { name, number: bikeNumber })}
            myBikeNumber={myBikeNumber}
            onOpenClass={() => navigation.navigate('ClassDetail', { classId: session.id })}
            onOpenMap={() =>
              navigation.navigate('BikeMap', { classId: session.id, nearFriendId: friendId })
            }
          />
        )}
        header={
          friend.upcoming.length > 0 && <SectionTitle inset title={t('friends.rides.title')} />
        }
        footer={<PaneParting friend={friend} />}
        empty={
          <StateEmpty
            icon={friend.sharesBookings ? CalendarDays : EyeOff}
            title={t(`friends.${why}`)}
            message={t('friends.rides.inviteHer', { name })}
            action={{ label: t('bookings.findClass'), onPress: () => openTab('Classes') }}
          />
        }
      />
    </Screen>
  )
}
