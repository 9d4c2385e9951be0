import type { Booking } from '@nabda/core/contract/bookings'
import type { StudioBike, StudioRoom } from '@nabda/core/contract/studio/rooms'
import type { Layout } from '@nabda/core/rules/layout'
import { featureOf, isInServiceAt } from '@nabda/core/rules/room'
import { toIso } from '@nabda/core/rules/time'
import { type Selectable, sql } from 'kysely'
import { readBookings } from '../../bookings/queries'
import { isActive, isAnyOf, rowsOf } from '../../db/fragments'
import type { Db, Tables } from '../../db/tables'
import type { Reader } from '../../db/transact'
import { found } from '../../refusal'

/** An outage that has reached its end is over, though its row still says so. */
function toStudioBike(row: Selectable<Tables['bikes']>, now: Date): StudioBike {
  const { id, roomId, number, x, y, feature } = row
  const inService = isInServiceAt(row, now)
  const outUntil = row.outUntil && !inService ? toIso(row.outUntil) : null
  return { id, roomId, number, x, y, feature, inService, outUntil }
}

export async function readRooms({ db, now }: Reader): Promise<StudioRoom[]> {
  const rooms = await db
    .selectFrom('rooms')
    .select(['id', 'name', 'cols', 'rows', 'markers', 'revision'])
    .where('retiredAt', 'is', null)
    .orderBy('name')
    .execute()
  const bikes = await db
    .selectFrom('bikes')
    .selectAll()
    .where('retiredAt', 'is', null)
    .orderBy('number')
    .execute()
  return rooms.map((room) => ({
    ...room,
    bikes: bikes.filter((bike) => bike.roomId === room.id).map((bike) => toStudioBike(bike, now)),
  }))
}

export async function readRoom(reader: Reader, id: string): Promise<StudioRoom> {
  return found((await readRooms(reader)).find((room) => room.id === id))
}

/** Adds the layout's new bikes, and moves and numbers those that it already had. */
export async function writeBikes(db: Db, roomId: string, layout: Layout): Promise<void> {
  const { bikes, markers } = layout
  await db
    .insertInto('bikes')
    .values(bikes.map((bike) => ({ ...bike, roomId, feature: featureOf(bike, bikes, markers) })))
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((eb) => ({
        number: eb.ref('excluded.number'),
        x: eb.ref('excluded.x'),
        y: eb.ref('excluded.y'),
        feature: eb.ref('excluded.feature'),
      })),
    )
    .execute()
}

/** The room's coming classes that have a waitlist, or a rider on one of these bikes. */
export async function readClassesConcerned(
  { db, now }: Reader,
  roomId: string,
  bikeIds: string[],
): Promise<string[]> {
  const classes = await rowsOf(
    db,
    sql<{ id: string }>`
      select c.id from classes c
      where c.room_id = ${roomId} and c.status = 'scheduled' and c.starts_at > ${now}
        and (exists (select from waitlist_entries where class_id = c.id)
          or (select count(*) from bookings b
            where b.class_id = c.id and ${isAnyOf('b.bikeId', bikeIds)} and ${isActive('b')}) > 0)
      order by c.starts_at`,
  )
  return classes.map(({ id }) => id)
}

/** The active bookings of `classIds` that hold one of `bikeIds`, in the order they were made. */
export function readBookingsOnBikes(
  db: Db,
  classIds: string[],
  bikeIds: string[],
): Promise<Booking[]> {
  return readBookings(
    db,
    sql`${isAnyOf('b.classId', classIds)} and ${isAnyOf('b.bikeId', bikeIds)} and ${isActive('b')}
      order by b.created_at, k.number`,
  )
}
