import type { ParsedInput } from '@nabda/core/contract'
import type { StudioBike } from '@nabda/core/contract/studio/rooms'
import { isBefore } from '@nabda/core/rules/time'
import type { Db } from '../../db/tables'
import { badField, found } from '../../refusal'
import { type Change, timetableLocks } from '../schedule/change'
import { readComingClasses } from '../schedule/queries'
import { logStaffAction } from '../staffLog'
import { changeBikes } from './changeBikes'
import { readRoom } from './queries'

async function roomOfBike(db: Db, bikeId: string): Promise<{ roomId: string }> {
  const bike = db.selectFrom('bikes').select('roomId').where('id', '=', bikeId)
  return found(await bike.where('retiredAt', 'is', null).executeTakeFirst())
}

export function setBikeService(
  actorId: string,
  { params: { id }, body }: ParsedInput<'setBikeService'>,
): Change<StudioBike> {
  const { inService } = body
  const outUntil = body.outUntil && !inService ? new Date(body.outUntil) : null
  return {
    locks: timetableLocks(async (db, now) => readComingClasses(db, now, await roomOfBike(db, id))),
    apply: async (unit, effects) => {
      const { db, now } = unit
      if (outUntil && !isBefore(now, outUntil)) throw badField('outUntil', 'in_the_past')
      const { roomId } = await roomOfBike(db, id)
      const write = (): Promise<unknown> =>
        db.updateTable('bikes').set({ inService, outUntil }).where('id', '=', id).execute()
      effects.push(...(await changeBikes(unit, { actorId, roomId, bikeIds: [id], write })))

      const room = await readRoom(unit, roomId)
      const bike = found(room.bikes.find((each) => each.id === id))
      const action = inService ? 'bike_put_back' : 'bike_taken_out'
      await logStaffAction(unit, actorId, action, { subject: room.name, amount: bike.number })
      return bike
    },
  }
}
