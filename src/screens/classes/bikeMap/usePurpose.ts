import type { TimetableClass } from '@nabda/core/contract/classes'
import type { Purpose } from '../../../components/bikeMap/purpose'
import { useListBookingsQuery } from '../../../redux/bookings/endpoints'

/** In a class where she has a bike, the map changes that bike, however she came to it. */
export function usePurpose(session: TimetableClass | undefined, moveBookingId?: string): Purpose {
  const from = useListBookingsQuery().data?.upcoming.find(({ id }) => id === moveBookingId)
  const hers = session?.myBooking
  if (hers) return { kind: 'change', bookingId: hers.id, bikeNumber: hers.bikeNumber }
  return moveBookingId ? { kind: 'move', bookingId: moveBookingId, from } : { kind: 'book' }
}
