import type { BookingLists } from '@nabda/core/contract/bookings'
import { endOf, isBefore } from '@nabda/core/rules/time'
import Bike from 'lucide-react-native/icons/bike'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import CardUpcoming from '../../components/bookings/CardUpcoming'
import List from '../../components/common/List'
import StateEmpty from '../../components/common/StateEmpty'
import { useAppNavigation, useOpenTab } from '../../global/hooks/useAppNavigation'
import { useNow } from '../../global/hooks/useNow'
import type { Query } from '../../global/query'
import BannerNotices from '../notices/BannerNotices'
import SheetCancel from './SheetCancel'
import { useScrollToBooking } from './useScrollToBooking'

type Props = {
  query: Query<BookingLists>
  bookingId?: string
  /** Called when a move or cancel starts, so that the screen does not follow `bookingId` to Past. */
  onEdit: () => void
}

export default function ListUpcoming({ query, bookingId, onEdit }: Props): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const openTab = useOpenTab()
  const now = useNow()
  // By id, so that the sheet closes by itself if the booking goes while it is open.
  const [cancellingId, setCancellingId] = useState<string>()
  // A list from the cache may hold classes that have ended since.
  const bookings = query.data?.upcoming.filter((booking) => isBefore(now, endOf(booking.class)))
  const scrolling = useScrollToBooking(bookings, bookingId)
  return (
    <>
      <List
        {...scrolling}
        query={query}
        header={<BannerNotices />}
        items={bookings}
        keyOf={({ id }) => id}
        renderItem={(booking) => (
          <CardUpcoming
            booking={booking}
            now={now}
            highlighted={booking.id === bookingId}
            onOpen={() => navigation.navigate('ClassDetail', { classId: booking.classId })}
            onChangeBike={() => navigation.navigate('BikeMap', { classId: booking.classId })}
            onMove={() => {
              onEdit()
              navigation.navigate('MoveBooking', { booking })
            }}
            onCancel={() => {
              onEdit()
              setCancellingId(booking.id)
            }}
          />
        )}
        empty={
          <StateEmpty
            icon={Bike}
            title={t('bookings.noUpcoming.title')}
            message={t('bookings.noUpcoming.message')}
            action={{ label: t('bookings.findClass'), onPress: () => openTab('Classes') }}
          />
        }
      />
      <SheetCancel
        booking={bookings?.find(({ id }) => id === cancellingId)}
        onClose={() => setCancellingId(undefined)}
      />
    </>
  )
}
