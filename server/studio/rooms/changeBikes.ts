import { readSeating } from '../../classes/queries'
import type { Unit } from '../../db/transact'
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
  const seatings = []
  for (const classId of await readClassesConcerned(unit, change.roomId, change.bikeIds)) {
    seatings.push(await readSeating(unit.db, classId))
  }
  await change.write()

  const effects: Effect[] = []
  for (const before of seatings) {
    const after = await readSeating(unit.db, before.class.id)
    const reseated = await reseatDisplaced(unit, { before, after }, change.actorId)
    const riders = [...reseated, ...(await offerGainedBikes(unit, before))]
    if (riders.length > 0) effects.push({ class: after.class, riders })
  }
  return effects
}
