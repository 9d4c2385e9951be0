import type { Booking, Seat } from '@nabda/core/contract/bookings'
import { useTranslation } from 'react-i18next'
import type { Purpose } from '../../../components/bikeMap/purpose'
import { useAppNavigation } from '../../../global/hooks/useAppNavigation'
import { useToast } from '../../../global/hooks/useToast'
import {
  useChangeBikeMutation,
  useCreateBookingMutation,
  useMoveBookingMutation,
} from '../../../redux/bookings/endpoints'

export type Attempt = { purpose: Purpose; seat: Seat; useTrial: boolean }

/** Sends the booking, move or bike change, then closes the map if it is still focused. */
export function useSendAttempt(): (attempt: Attempt) => Promise<{ didCloseMap: boolean }> {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const toast = useToast()
  const [createBooking] = useCreateBookingMutation()
  const [moveBooking] = useMoveBookingMutation()
  const [changeBike] = useChangeBikeMutation()

  function send({ purpose, seat, useTrial }: Attempt): Promise<Booking> {
    if (purpose.kind === 'book') return createBooking({ body: { ...seat, useTrial } }).unwrap()
    const params = { id: purpose.bookingId }
    if (purpose.kind === 'move') return moveBooking({ params, body: seat }).unwrap()
    return changeBike({ params, body: { bikeId: seat.bikeId } }).unwrap()
  }

  return async (attempt) => {
    const booking = await send(attempt)
    const isFocused = navigation.isFocused()
    if (attempt.purpose.kind === 'change' || !isFocused) {
      toast.show(t('classes.map.changed', { number: booking.bikeNumber }))
      if (isFocused) navigation.goBack()
      return { didCloseMap: isFocused }
    }
    navigation.popToTop()
    navigation.navigate('BookingConfirmed', { booking })
    return { didCloseMap: true }
  }
}
