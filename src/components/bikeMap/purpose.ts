import type { Booking } from '@nabda/core/contract/bookings'

/** Why she has the map open. */
export type Purpose =
  | { kind: 'book' }
  | { kind: 'move'; bookingId: string; from: Booking | undefined }
  | { kind: 'change'; bookingId: string; bikeNumber: number }
