import type { Booking, BookingStatus, CancelReason } from '@nabda/core/contract/bookings'
import { isActiveStatus } from '@nabda/core/rules/booking'
import { holdsForfeit } from '@nabda/core/rules/cancellation'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import CardRide from './CardRide'
import DiscNumber from './DiscNumber'

type Props = {
  booking: Booking
  now: number
  highlighted: boolean
  onOpen: (classId: string) => void
}

type Outcome = Exclude<BookingStatus, 'booked' | 'cancelled'> | CancelReason | 'ridden'

function outcomeOf({ status, cancelReason }: Booking): Outcome {
  if (status === 'booked') return 'ridden'
  return status === 'cancelled' ? (cancelReason ?? 'rider') : status
}

/** What became of the payment, where she did not ride on it. */
function fateOf(booking: Booking): 'lost' | 'returned' | null {
  if (holdsForfeit(booking)) return 'lost'
  const refunded = booking.status === 'cancelled' && booking.cancelReason !== 'order_refunded'
  return refunded || booking.forfeitReturned ? 'returned' : null
}

export default memo(function CardPast({ booking, onOpen, ...card }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { bikeNumber: number, paidWith } = booking
  const fate = fateOf(booking)
  return (
    <CardRide
      {...card}
      session={booking.class}
      onOpen={() => onOpen(booking.classId)}
      disc={
        <DiscNumber
          look={isActiveStatus(booking.status) ? 'outlined' : 'dashed'}
          caption={t('bookings.bike')}
          number={number}
          label={t('common.bike', { number })}
        />
      }
      status={format.join(
        t(`bookings.past.outcome.${outcomeOf(booking)}`),
        fate && paidWith !== 'membership' && t(`bookings.past.${fate}.${paidWith}`),
      )}
    />
  )
})
