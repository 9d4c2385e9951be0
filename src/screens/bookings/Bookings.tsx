import { isStillWaiting } from '@nabda/core/rules/waitlist'
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs'
import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import Screen from '../../components/common/Screen'
import TabStrip from '../../components/common/TabStrip'
import { useNow } from '../../global/hooks/useNow'
import type { TabParams, TabProps } from '../../global/routes'
import { useListBookingsQuery } from '../../redux/bookings/endpoints'
import ListWaitlist from '../waitlist/ListWaitlist'
import ListPast from './ListPast'
import ListUpcoming from './ListUpcoming'

const lists = ['upcoming', 'waitlist', 'past'] as const

export default function Bookings({ route }: TabProps<'Bookings'>): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation<BottomTabNavigationProp<TabParams, 'Bookings'>>()
  const query = useListBookingsQuery()
  const now = useNow()
  const bookingId = route.params?.bookingId
  const isPast = query.data?.past.some(({ id }) => id === bookingId)
  const list = route.params?.list ?? (isPast ? 'past' : 'upcoming')
  // A cached response may contain entries that have expired since.
  const waitlist = query.data?.waitlist.filter((entry) =>
    isStillWaiting(entry, { ...entry.class, cancelBy: entry.cancelBy }, now),
  )

  // From the tab bar it always opens on what is coming.
  useEffect(
    () => navigation.addListener('tabPress', () => navigation.replaceParams({})),
    [navigation],
  )

  return (
    <Screen
      title={t('bookings.title')}
      query={query}
      body="fixed"
      tabs={
        <TabStrip
          tabs={lists.map((value) => ({
            value,
            label: t(`bookings.lists.${value}`),
            badge: value === 'waitlist' ? waitlist?.length : 0,
          }))}
          value={list}
          onChange={(chosen) => navigation.replaceParams({ list: chosen })}
        />
      }>
      {list === 'upcoming' && (
        <ListUpcoming
          query={query}
          bookingId={bookingId}
          onEdit={() => navigation.replaceParams({ list })}
        />
      )}
      {list === 'waitlist' && <ListWaitlist query={query} entries={waitlist} />}
      {list === 'past' && <ListPast query={query} bookingId={bookingId} />}
    </Screen>
  )
}
