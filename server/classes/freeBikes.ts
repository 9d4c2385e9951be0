import { isInServiceAt } from '@nabda/core/rules/room'
import type { SeatedBike, Seating } from './queries'

export function freeBikesOf(seating: Seating): SeatedBike[] {
  return seating.bikes.filter(
    (bike) => !bike.riderId && isInServiceAt(bike, seating.class.startsAt),
  )
}
