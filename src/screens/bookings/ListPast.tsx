import type { BookingLists } from '@nabda/core/contract/bookings'
import Award from 'lucide-react-native/icons/award'
import { type ReactElement, useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import CardPast from '../../components/bookings/CardPast'
import SummaryRides from '../../components/bookings/SummaryRides'
import List from '../../components/common/List'
import StateEmpty from '../../components/common/StateEmpty'
import { useAppNavigation, useOpenTab } from '../../global/hooks/useAppNavigation'
import { useNow } from '../../global/hooks/useNow'
import type { Query } from '../../global/query'
import { usePastBookings } from '../../redux/bookings/usePastBookings'
import { useScrollToBooking } from './useScrollToBooking'

type Props = { query: Query<BookingLists>; bookingId?: string }

export default function ListPast({ query, bookingId }: Props): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const openTab = useOpenTab()
  const now = useNow()
  const past = usePastBookings(query)
  const scrolling = useScrollToBooking(past.bookings, bookingId)
  const totals = query.data?.totals
  const openClass = useCallback(
    (classId: string) => navigation.navigate('ClassDetail', { classId }),
    [navigation],
  )
  return (
    <List
      {...scrolling}
      query={past.query}
      items={past.bookings}
      keyOf={({ id }) => id}
      header={totals && totals.rides > 0 && <SummaryRides {...totals} />}
      renderItem={(booking) => (
        <CardPast
          booking={booking}
          now={now}
          highlighted={booking.id === bookingId}
          onOpen={openClass}
        />
      )}
      empty={
        <StateEmpty
          icon={Award}
          title={t('bookings.past.emptyTitle')}
          message={t('bookings.past.emptyMessage')}
          action={{ label: t('bookings.findClass'), onPress: () => openTab('Classes') }}
        />
      }
    />
  )
}
