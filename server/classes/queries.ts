import type { ClassSummary, RoomPlan } from '@nabda/core/contract/classes'
import type { BikeFeature } from '@nabda/core/rules/room'
import { type RawBuilder, sql } from 'kysely'
import { isActive, isoOf, rowsOf } from '../db/fragments'
import type { Db } from '../db/tables'
import { found } from '../refusal'

/** A `ClassSummary`, over `classes c join instructors i`. */
export const classSummaryJson = sql.raw<ClassSummary>(`json_build_object(
  'id', c.id, 'roomId', c.room_id, 'instructorId', c.instructor_id, 'type', c.type,
  'typeAr', c.type_ar, 'startsAt', ${isoOf('c.starts_at')}, 'durationMin', c.duration_min,
  'status', c.status,
  'instructor', json_build_object('name', i.name, 'nameAr', i.name_ar, 'photoUrl', i.photo_url))`)

export type SeatedBike = {
  id: string
  number: number
  x: number
  y: number
  feature: BikeFeature
  inService: boolean
  outUntil: string | null
  /** Who holds it. This must never reach another rider. */
  riderId: string | null
}

export type Seating = {
  class: ClassSummary
  room: RoomPlan
  bikes: SeatedBike[]
  cancelWindowHours: number
}

/** The room and the rider on each bike, for each of `classes c` that matches `condition`. */
export function readSeatings(db: Db, condition: RawBuilder<unknown>): Promise<Seating[]> {
  return rowsOf(
    db,
    sql<Seating>`
      select ${classSummaryJson} as class, s.cancel_window_hours,
        json_build_object('id', r.id, 'name', r.name, 'cols', r.cols, 'rows', r.rows,
          'markers', r.markers) as room,
        (select coalesce(json_agg(json_build_object(
            'id', k.id, 'number', k.number, 'x', k.x, 'y', k.y, 'feature', k.feature,
            'inService', k.in_service, 'outUntil', ${sql.raw(isoOf('k.out_until'))},
            'riderId', b.user_id) order by k.number), '[]')
          from bikes k
          left join bookings b on b.class_id = c.id and b.bike_id = k.id and ${isActive('b')}
          where k.room_id = c.room_id and k.retired_at is null) as bikes
      from classes c
      join instructors i on i.id = c.instructor_id
      join rooms r on r.id = c.room_id
      cross join settings s
      where ${condition} order by c.starts_at, c.id`,
  )
}

export async function readSeating(db: Db, classId: string): Promise<Seating> {
  const [seating] = await readSeatings(db, sql`c.id = ${classId}`)
  return found(seating)
}

export function readEndedClasses(db: Db, now: Date): Promise<{ id: string }[]> {
  return db
    .selectFrom('classes')
    .select('id')
    .where('status', '=', 'scheduled')
    .where('endsAt', '<=', now)
    .execute()
}
