import { readSeatings } from '../../classes/queries'
import { isAnyOf } from '../../db/fragments'
import type { Unit } from '../../db/transact'
import { found } from '../../refusal'
import type { Effect } from '../schedule/change'
import { readClassesConcerned } from './queries'
import { offerGainedBikes, reseatDisplaced } from './resettle'

type BikeChange = {
  actorId: string
  roomId: string
  /** The bikes that may go out of use or get another number. */
  bikeIds: string[]
  write: () => Promise<unknown>
}

/** Writes a change to a room's bikes, then settles each coming class. They must all be locked. */
export async function changeBikes(unit: Unit, change: BikeChange): Promise<Effect[]> {
  const classIds = await readClassesConcerned(unit, change.roomId, change.bikeIds)
  const seatingsBefore = await readSeatings(unit.db, isAnyOf('c.id', classIds))
  await change.write()
  const seatingsAfter = await readSeatings(unit.db, isAnyOf('c.id', classIds))
  const changes = seatingsBefore.map((before, index) => ({
    before,
    after: found(seatingsAfter[index]),
  }))

  const reseatedByIndex = await reseatDisplaced(unit, changes, change.actorId)
  const effects: Effect[] = []
  for (const [index, seatingChange] of changes.entries()) {
    const reseated = reseatedByIndex[index] ?? []
    const riders = [...reseated, ...(await offerGainedBikes(unit, seatingChange, reseated))]
    if (riders.length > 0) effects.push({ class: seatingChange.after.class, riders })
  }
  return effects
}
