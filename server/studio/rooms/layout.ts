import type { ParsedInput, Reply } from '@nabda/core/contract'
import type { StudioRoom } from '@nabda/core/contract/studio/rooms'
import type { Call } from '../../context'
import { isAnyOf } from '../../db/fragments'
import type { Unit } from '../../db/transact'
import { Refusal } from '../../refusal'
import { type Change, timetableLocks } from '../schedule/change'
import { readComingClasses } from '../schedule/queries'
import { logStaffAction } from '../staffLog'
import { changeBikes } from './changeBikes'
import { readRoom, readRooms, writeBikes } from './queries'

export async function listRooms({ db, clock }: Call): Promise<Reply<'listRooms'>> {
  return { rooms: await readRooms({ db, now: clock.now() }) }
}

export function createRoom(
  actorId: string,
  { body }: ParsedInput<'createRoom'>,
): Change<StudioRoom> {
  const { name, cols, rows, markers } = body
  return {
    locks: timetableLocks(),
    apply: async (unit) => {
      const { id } = await unit.db
        .insertInto('rooms')
        .values({ name, cols, rows, markers: JSON.stringify(markers) })
        .returning('id')
        .executeTakeFirstOrThrow()
      await writeBikes(unit.db, id, body)
      await logStaffAction(unit, actorId, 'room_saved', { subject: name })
      return readRoom(unit, id)
    },
  }
}

type Edited = ParsedInput<'saveRoom'>['body']

/** Bookings name their bikes for good, so a bike that leaves the layout is only retired. */
async function writeLayout({ db, now }: Unit, room: StudioRoom, edited: Edited): Promise<void> {
  const { name, cols, rows, markers, bikes } = edited
  const goneIds = room.bikes
    .map(({ id }) => id)
    .filter((id) => !bikes.some((bike) => bike.id === id))
  await db.updateTable('bikes').set({ retiredAt: now }).where(isAnyOf('id', goneIds)).execute()
  await writeBikes(db, room.id, edited)
  await db
    .updateTable('rooms')
    .set({ name, cols, rows, markers: JSON.stringify(markers), revision: room.revision + 1 })
    .where('id', '=', room.id)
    .execute()
}

export function saveRoom(
  actorId: string,
  { params: { id: roomId }, body }: ParsedInput<'saveRoom'>,
): Change<StudioRoom> {
  return {
    locks: timetableLocks((db, now) => readComingClasses(db, now, { roomId })),
    apply: async (unit, effects) => {
      const room = await readRoom(unit, roomId)
      if (room.revision !== body.revision) throw new Refusal('room_changed')
      if (body.bikes.some(({ id }) => id && !room.bikes.some((bike) => bike.id === id))) {
        throw new Refusal('not_found')
      }
      const numbers = new Map(body.bikes.map((bike) => [bike.id, bike.number]))
      const bikeIds = room.bikes
        .filter((bike) => numbers.get(bike.id) !== bike.number)
        .map((bike) => bike.id)
      const write = (): Promise<void> => writeLayout(unit, room, body)
      effects.push(...(await changeBikes(unit, { actorId, roomId, bikeIds, write })))
      await logStaffAction(unit, actorId, 'room_saved', { subject: body.name })
      return readRoom(unit, roomId)
    },
  }
}

export function retireRoom(actorId: string, { params }: ParsedInput<'retireRoom'>): Change<void> {
  return {
    locks: timetableLocks(),
    apply: async (unit) => {
      const { db, now } = unit
      const room = await readRoom(unit, params.id)
      const coming = await readComingClasses(db, now, { roomId: room.id })
      if (coming.length > 0) throw new Refusal('room_has_classes')
      await db.updateTable('rooms').set({ retiredAt: now }).where('id', '=', room.id).execute()
      await logStaffAction(unit, actorId, 'room_removed', { subject: room.name })
    },
  }
}
