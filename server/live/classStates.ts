import type { ClassState } from '@nabda/core/contract/live'
import { capacityAt, isInServiceAt } from '@nabda/core/rules/room'
import type { Db } from '../db/tables'
import { readBikesOfClasses, readOccupancy } from './queries'

export async function readClassStates(db: Db, classIds: string[]): Promise<ClassState[]> {
  const [classes, allBikes] = await Promise.all([
    readOccupancy(db, classIds),
    readBikesOfClasses(db, classIds),
  ])
  return classes.map(({ id, roomId, startsAt, finalCapacity, taken, waitlistLength }) => {
    const bikes = allBikes.filter((bike) => bike.roomId === roomId)
    const capacity = finalCapacity ?? capacityAt(bikes, startsAt)
    return {
      id,
      capacity,
      spotsLeft: Math.max(0, capacity - taken.length),
      waitlistLength,
      taken,
      outOfService: bikes
        .filter((bike) => !isInServiceAt(bike, startsAt))
        .map((bike) => bike.number),
    }
  })
}
