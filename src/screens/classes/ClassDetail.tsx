import { payingLot } from '@nabda/core/rules/credits'
import { isBefore } from '@nabda/core/rules/time'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import AboutClass from '../../components/classes/AboutClass'
import FooterClass from '../../components/classes/FooterClass'
import NoteStanding from '../../components/classes/NoteStanding'
import { standingWith } from '../../components/classes/standing'
import TitleClass from '../../components/classes/TitleClass'
import { useClassFigures } from '../../components/classes/useClassFigures'
import Loaded from '../../components/common/Loaded'
import Screen from '../../components/common/Screen'
import Text from '../../components/common/Text'
import { errorCode } from '../../global/apiError'
import { useOpenTab } from '../../global/hooks/useAppNavigation'
import { useFormat } from '../../global/hooks/useFormat'
import { useNow } from '../../global/hooks/useNow'
import type { ScreenProps } from '../../global/routes'
import { useListBookingsQuery } from '../../redux/bookings/endpoints'
import { useReadClassQuery } from '../../redux/classes/endpoints'
import { useListedClass } from '../../redux/classes/useTimetable'
import { walletApi } from '../../redux/wallet/endpoints'
import ButtonCalendar from '../bookings/ButtonCalendar'
import SheetJoinWaitlist from '../waitlist/SheetJoinWaitlist'
import { useClassAction } from './useClassAction'

export default function ClassDetail({
  navigation,
  route,
}: ScreenProps<'ClassDetail'>): ReactElement {
  const { classId, moveBookingId } = route.params
  const { t } = useTranslation()
  const format = useFormat()
  const now = useNow()
  const openTab = useOpenTab()
  const { act, joinSheet } = useClassAction(moveBookingId)
  const query = useReadClassQuery({ params: { id: classId } })
  const session = useListedClass(classId, query)
  const booking = useListBookingsQuery().data?.upcoming.find((item) => item.classId === classId)
  const wallet = walletApi.endpoints.readWallet.useQueryState().data
  const lots = wallet?.lots.filter(({ state }) => state === 'active') ?? []
  const isMoving = moveBookingId !== undefined
  const isCoveredByMembership = booking
    ? booking.paidWith === 'membership'
    : Boolean(session && payingLot(lots, session.startsAt, now)?.unlimited)
  const figures = useClassFigures(session, { isMoving, isCoveredByMembership })
  if (!session || errorCode(query.error) === 'not_found') {
    return (
      <Screen query={query}>
        <Loaded query={query}>{() => null}</Loaded>
      </Screen>
    )
  }

  const { myBooking, startsAt } = session
  const standing = standingWith(session, now)
  const isUpcoming = standing !== 'cancelled' && isBefore(now, startsAt)
  return (
    <Screen
      query={query}
      hero={
        <>
          <Text variant="label" color="accent">
            {format.zoned(format.join(format.day(startsAt, 'long'), format.time(startsAt)))}
          </Text>
          <TitleClass name={format.pick(session, 'type')} />
          {!isUpcoming && (
            <Text color="quiet">{t('common.minutes', { count: session.durationMin })}</Text>
          )}
        </>
      }
      figures={isUpcoming ? figures : undefined}
      footer={
        isUpcoming && (
          <FooterClass
            standing={standing}
            isMoving={isMoving}
            onInvite={() => navigation.navigate('InviteFriends', { classId })}
            onPress={() => act(session, standing)}
          />
        )
      }>
      <NoteStanding
        session={{ ...query.data, ...session }}
        standing={standing}
        isMoving={isMoving}
        bookingAction={booking && <ButtonCalendar booking={booking} />}
        onOpenBooking={() => openTab('Bookings', { bookingId: myBooking?.id })}
      />
      <AboutClass session={session} detail={query.data} />
      <SheetJoinWaitlist {...joinSheet} />
    </Screen>
  )
}
