import type { Booking } from '@nabda/core/contract/bookings'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import SheetConfirm from '../../components/common/SheetConfirm'
import { errorCode } from '../../global/apiError'
import { useFormat } from '../../global/hooks/useFormat'
import { useNow } from '../../global/hooks/useNow'
import { useToast } from '../../global/hooks/useToast'
import { useCancelBookingMutation } from '../../redux/bookings/endpoints'
import { useLateness } from './useLateness'

type Props = { booking: Booking | undefined; onClose: () => void }

/** When it turns late its buttons swap places, so a tap already on its way keeps the bike. */
export default function SheetCancel({ booking, onClose }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const toast = useToast()
  const [cancelBooking] = useCancelBookingMutation()
  const { late, markLate } = useLateness(booking, useNow())
  const paidWith = booking?.paidWith ?? 'credit'

  async function cancel(id: string): Promise<void> {
    try {
      const { status } = await cancelBooking({
        params: { id },
        body: { acceptForfeit: late },
      }).unwrap()
      onClose()
      toast.show(
        t(`bookings.cancel.${status === 'cancelled' ? 'refunded' : 'forfeited'}.${paidWith}`),
      )
    } catch (error) {
      if (errorCode(error) === 'forfeit_unconfirmed') markLate()
      throw error
    }
  }

  return (
    <SheetConfirm
      danger={late}
      visible={booking !== undefined}
      title={t('bookings.cancel.title')}
      message={
        booking &&
        t(`bookings.cancel.${late ? 'late' : 'free'}.${paidWith}`, {
          name: format.pick(booking.class, 'type'),
          number: booking.bikeNumber,
          when: format.zoned(format.dayTime(booking.class.startsAt)),
        })
      }
      confirmLabel={t(late ? `bookings.cancel.forfeit.${paidWith}` : 'bookings.cancel.confirm')}
      cancelLabel={t('bookings.cancel.keep')}
      onConfirm={() => booking && cancel(booking.id)}
      onClose={onClose}
    />
  )
}
