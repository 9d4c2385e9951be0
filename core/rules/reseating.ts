import { type Cell, distanceBetween, nearestBike } from './room'

/**
 * Finds bikes for riders who have lost theirs, given in the order they booked. When there are too
 * few, the last to book go without. A bike standing where hers stood is kept for her, so that one
 * rider's move does not push the others along.
 */
export function findNewBikes<Rider extends { place: Cell }, Bike extends Cell & { number: number }>(
  displaced: Rider[],
  free: Bike[],
): Map<Rider, Bike> {
  const keepsPlace = (rider: Rider): number =>
    Number(free.some((bike) => distanceBetween(bike, rider.place) === 0))
  const seated = displaced.slice(0, free.length).sort((a, b) => keepsPlace(b) - keepsPlace(a))

  const left = new Set(free)
  const moves = new Map<Rider, Bike>()
  for (const rider of seated) {
    const bike = nearestBike(rider.place, [...left])
    if (!bike) break
    left.delete(bike)
    moves.set(rider, bike)
  }
  return moves
}
