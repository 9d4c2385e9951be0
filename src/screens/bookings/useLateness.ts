import type { Booking } from '@nabda/core/contract/bookings'
import { cancelPhase } from '@nabda/core/rules/cancellation'
import { useState } from 'react'

type Ride = Pick<Booking, 'class' | 'cancelBy'>

/** Whether free cancelling has ended. `markLate` is for when the server says so before the phone's clock does. */
export function useLateness(
  ride: Ride | null | undefined,
  now: number,
): { late: boolean; markLate: () => void } {
  const [passed, setPassed] = useState<string>()
  const late = ride
    ? ride.cancelBy === passed ||
      cancelPhase({ ...ride.class, cancelBy: ride.cancelBy }, now) !== 'free'
    : false
  return { late, markLate: () => setPassed(ride?.cancelBy) }
}
