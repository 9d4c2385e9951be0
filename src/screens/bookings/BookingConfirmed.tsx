import { cancelPhase } from '@nabda/core/rules/cancellation'
import Clock from 'lucide-react-native/icons/clock'
import MapPin from 'lucide-react-native/icons/map-pin'
import Ticket from 'lucide-react-native/icons/ticket'
import UserPlus from 'lucide-react-native/icons/user-plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Fact from '../../components/bookings/Fact'
import HeroConfirmed from '../../components/bookings/HeroConfirmed'
import { useDeadline } from '../../components/bookings/useDeadline'
import Button from '../../components/common/Button'
import ButtonGroup from '../../components/common/ButtonGroup'
import Prose from '../../components/common/Prose'
import Screen from '../../components/common/Screen'
import SectionTitle from '../../components/common/SectionTitle'
import { useAnnouncement } from '../../global/hooks/useAnnouncement'
import { useFormat } from '../../global/hooks/useFormat'
import { useNow } from '../../global/hooks/useNow'
import type { ScreenProps } from '../../global/routes'
import { useListBookingsQuery } from '../../redux/bookings/endpoints'
import { useReadStudioInfoQuery } from '../../redux/session/endpoints'
import ButtonCalendar from './ButtonCalendar'

export default function BookingConfirmed({
  navigation,
  route,
}: ScreenProps<'BookingConfirmed'>): ReactElement {
  const { booking } = route.params
  const { cancelBy, classId, movedFromId, paidWith } = booking
  const { t } = useTranslation()
  const format = useFormat()
  const now = useNow()
  const deadline = useDeadline(now)
  const studio = useReadStudioInfoQuery().data
  const isFirstRide = useListBookingsQuery().data?.totals.rides === 0
  const address = studio && format.pick(studio, 'address')
  const firstVisitNotes = isFirstRide && studio && format.pick(studio, 'firstVisitNotes')
  const phase = cancelPhase({ ...booking.class, cancelBy }, now)
  const title = t(`bookings.confirmed.${movedFromId ? 'moved' : 'booked'}`)
  useAnnouncement(title)
  return (
    <Screen
      title={title}
      onBack={null}
      hero={<HeroConfirmed booking={booking} />}
      footer={<Button label={t('common.done')} onPress={() => navigation.popToTop()} />}>
      <ButtonGroup>
        <ButtonCalendar booking={booking} />
        <Button
          small
          variant="outlined"
          icon={UserPlus}
          label={t('classes.detail.invite')}
          onPress={() => navigation.navigate('InviteFriends', { classId })}
        />
      </ButtonGroup>
      <Fact icon={Ticket} text={t(`bookings.confirmed.paid.${movedFromId ? 'moved' : paidWith}`)} />
      <Fact icon={Clock} text={t(`bookings.deadline.${phase}`, { when: deadline(cancelBy) })} />
      {address ? <Fact icon={MapPin} text={format.join(address)} /> : null}
      {firstVisitNotes ? (
        <>
          <SectionTitle title={t('bookings.confirmed.firstVisit')} />
          <Prose text={firstVisitNotes} />
        </>
      ) : null}
    </Screen>
  )
}
