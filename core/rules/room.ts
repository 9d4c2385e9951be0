import { type Instant, isBefore } from './time'

export type Cell = { x: number; y: number }
/** A marker covers `width` cells, from its own rightwards. */
export type Marker = Cell & { kind: 'podium' | 'fan' | 'door'; width: number }
export type BikeFeature = 'none' | 'fan' | 'door' | 'front'
export type BikeService = { inService: boolean; outUntil: Instant | null }

/** An outage with an end does not touch the classes from that end on. */
export function isInServiceAt(bike: BikeService, startsAt: Instant): boolean {
  return bike.inService || (bike.outUntil !== null && !isBefore(startsAt, bike.outUntil))
}

export function distanceBetween(a: Cell, b: Cell): number {
  return Math.hypot(a.x - b.x, a.y - b.y)
}

/** On a tie, the same row wins, then the lower number. */
export function nearestBike<B extends Cell & { number: number }>(
  to: Cell,
  bikes: B[],
): B | undefined {
  return [...bikes].sort(
    (a, b) =>
      distanceBetween(a, to) - distanceBetween(b, to) ||
      Math.abs(a.y - to.y) - Math.abs(b.y - to.y) ||
      a.number - b.number,
  )[0]
}

/** Rows of bikes count from 1, outwards from the podium, or from the top of a room without one. */
export function rowOf(bike: Cell, bikes: Cell[], markers: Marker[]): number {
  const front = markers.find((marker) => marker.kind === 'podium')?.y ?? -1
  const depth = (cell: Cell): number => Math.abs(cell.y - front)
  return new Set(bikes.map(depth).filter((other) => other < depth(bike))).size + 1
}

export function featureOf(bike: Cell, bikes: Cell[], markers: Marker[]): BikeFeature {
  const touches = (kind: Marker['kind']): boolean =>
    markers.some(
      (marker) =>
        marker.kind === kind &&
        Math.abs(bike.y - marker.y) <= 1 &&
        bike.x >= marker.x - 1 &&
        bike.x <= marker.x + marker.width,
    )
  if (touches('fan')) return 'fan'
  if (touches('door')) return 'door'
  return rowOf(bike, bikes, markers) === 1 ? 'front' : 'none'
}

export function capacityAt(bikes: BikeService[], startsAt: Instant): number {
  return bikes.filter((bike) => isInServiceAt(bike, startsAt)).length
}
