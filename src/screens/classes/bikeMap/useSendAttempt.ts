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

/** Books, moves or changes her bike, and then leaves the map. */
export function useSendAttempt(): (attempt: Attempt) => Promise<void> {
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
    // She may have left while waiting, and is then told without being pulled back.
    const stillHere = navigation.isFocused()
    if (attempt.purpose.kind === 'change' || !stillHere) {
      toast.show(t('classes.map.changed', { number: booking.bikeNumber }))
      if (stillHere) navigation.goBack()
      return
    }
    navigation.popToTop()
    navigation.navigate('BookingConfirmed', { booking })
  }
}
