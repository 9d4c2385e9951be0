import type { TimetableClass } from '@nabda/core/contract/classes'
import Clock from 'lucide-react-native/icons/clock'
import Hourglass from 'lucide-react-native/icons/hourglass'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import DiscNumber from '../bookings/DiscNumber'
import Note from '../common/Note'
import Row from '../common/Row'
import type { Standing } from './standing'

type Props = {
  session: TimetableClass & { waitlistLength?: number }
  standing: Standing
  isMoving: boolean
  /** Under her booking, if she has one. */
  bookingAction: ReactNode
  onOpenBooking: () => void
}

/** Where she stands with a class, unless it is simply open. */
export default function NoteStanding({
  session,
  standing,
  isMoving,
  bookingAction,
  onOpenBooking,
}: Props): ReactElement | null {
  const { t } = useTranslation()
  const format = useFormat()
  const { myWaitlistPosition: position, opensAt, waitlistLength: count } = session
  const number = session.myBooking?.bikeNumber ?? 0
  switch (standing) {
    case 'open':
      return null
    case 'booked':
      return (
        <View>
          <Row
            bare
            leading={<DiscNumber look="accent" caption={t('bookings.bike')} number={number} />}
            title={t('classes.detail.yours', { number })}
            detail={t('classes.detail.manage')}
            onPress={onOpenBooking}
          />
          {bookingAction}
        </View>
      )
    case 'waiting':
      return (
        <Note tone="accent" icon={Hourglass} text={t('bookings.waitlist.position', { position })} />
      )
    case 'full':
      if (isMoving) return <Note text={t('classes.map.full')} />
      if (count === undefined) return null
      return (
        <Note
          icon={Hourglass}
          text={count > 0 ? t('classes.detail.waiting', { count }) : t('classes.detail.full')}
        />
      )
    case 'notOpen':
      return (
        <Note
          icon={Clock}
          text={t('classes.detail.opens', { when: format.zoned(format.dayTime(opensAt)) })}
        />
      )
    case 'started':
      return <Note icon={Clock} text={t('bookings.errors.class_started')} />
    case 'ended':
      return <Note icon={Clock} text={t('classes.detail.ended')} />
    case 'cancelled':
      return <Note tone="danger" text={t('bookings.errors.class_cancelled')} />
  }
}
