import type { Booking } from '@nabda/core/contract/bookings'
import type { RiderRecord } from '@nabda/core/contract/studio/riders'
import type { WaitlistEntry } from '@nabda/core/contract/waitlist'
import Bike from 'lucide-react-native/icons/bike'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import List from '../../components/common/List'
import Loaded from '../../components/common/Loaded'
import SectionTitle from '../../components/common/SectionTitle'
import StateEmpty from '../../components/common/StateEmpty'
import RowRiderBooking from '../../components/riders/RowRiderBooking'
import { useAppNavigation } from '../../global/hooks/useAppNavigation'
import { useFormat } from '../../global/hooks/useFormat'
import { useNow } from '../../global/hooks/useNow'
import {
  useListRiderBookingsQuery,
  useListRiderPastInfiniteQuery,
} from '../../redux/riders/endpoints'
import { useReturnForfeit } from '../roster/useReturnForfeit'
import { combineRefetch } from '../studio/queries'

type Props = { rider: RiderRecord }

export default function PaneBookings({ rider }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useAppNavigation()
  const now = useNow()
  const returnForfeit = useReturnForfeit()
  const params = { id: rider.id }
  const lists = useListRiderBookingsQuery({ params })
  const pages = useListRiderPastInfiniteQuery({ params, query: {} })
  const past = pages.data?.pages.flatMap((page) => page.past) ?? []

  const rowFor = (place: Booking | WaitlistEntry): ReactElement => (
    <RowRiderBooking
      key={place.id}
      place={place}
      now={now}
      onPress={() => navigation.push('Roster', { classId: place.classId })}
      onReturn={() => returnForfeit(place)}
    />
  )
  return (
    <Loaded query={lists}>
      {({ upcoming, waitlist }) => {
        const coming = [...upcoming, ...waitlist]
        return (
          <List
            query={combineRefetch(pages, lists)}
            items={past}
            keyOf={({ id }) => id}
            renderItem={rowFor}
            header={
              <>
                {coming.length > 0 && (
                  <SectionTitle inset title={format.zoned(t('riders.bookings.upcoming'))} />
                )}
                {coming.map(rowFor)}
                {past.length > 0 && <SectionTitle inset title={t('riders.bookings.past')} />}
              </>
            }
            empty={
              coming.length > 0 ? null : (
                <StateEmpty
                  icon={Bike}
                  title={t('riders.bookings.none')}
                  message={t('riders.bookings.noneDetail')}
                />
              )
            }
          />
        )
      }}
    </Loaded>
  )
}
