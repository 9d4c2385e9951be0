import type { AttendanceTotals, TimeSlot } from '../contract/studio/reportFigures'

export const LOW_OCCUPANCY_PERCENT = 50
export const HIGH_OCCUPANCY_PERCENT = 85

const MIN_CLASSES_FOR_INSIGHT = 2

/** Rounded to a whole number. Null if `total` is not positive. */
export function calculatePercent(part: number, total: number): number | null {
  return total > 0 ? Math.round((part * 100) / total) : null
}

export function calculateOccupancy({ rides, capacity }: AttendanceTotals): number | null {
  return calculatePercent(rides, capacity)
}

/** Bookings that were not cancelled for free or moved. */
export function countHeldBookings({ rides, noShows, lateCancels }: AttendanceTotals): number {
  return rides + noShows + lateCancels
}

export function calculateMissedPercent(totals: AttendanceTotals): number | null {
  return calculatePercent(totals.noShows + totals.lateCancels, countHeldBookings(totals))
}

/** The fullest and the emptiest recurring slot, each only if it passes its occupancy threshold. */
export function findNotableSlots(slots: TimeSlot[]): { fullest?: TimeSlot; emptiest?: TimeSlot } {
  const ascending = slots
    .filter((slot) => slot.classCount >= MIN_CLASSES_FOR_INSIGHT && slot.capacity > 0)
    .sort((a, b) => a.rides / a.capacity - b.rides / b.capacity)
  const getOccupancy = (slot: TimeSlot): number => calculateOccupancy(slot) ?? 0
  return {
    fullest: ascending.filter((slot) => getOccupancy(slot) >= HIGH_OCCUPANCY_PERCENT).at(-1),
    emptiest: ascending.find((slot) => getOccupancy(slot) < LOW_OCCUPANCY_PERCENT),
  }
}
