import type { Booking } from '@nabda/core/contract/bookings'
import type { ClassSummary, DateRange } from '@nabda/core/contract/classes'
import type {
  ClassType,
  OpeningProgress,
  ScheduledClass,
} from '@nabda/core/contract/studio/schedule'
import { capacityAt } from '@nabda/core/rules/room'
import { endOfStudioDay, type StudioDate, studioInstant } from '@nabda/core/rules/time'
import { type RawBuilder, sql } from 'kysely'
import { readBookings } from '../../bookings/queries'
import { classSummaryJson } from '../../classes/queries'
import { isActive, isAnyOf, isoOf, rowsOf } from '../../db/fragments'
import type { Db } from '../../db/tables'
import { found } from '../../refusal'

const CLASSES_SEARCHED_FOR_TYPES = 1000

export function startsWithin({ from, to }: DateRange): RawBuilder<boolean> {
  return sql`c.starts_at between ${studioInstant(from)} and ${endOfStudioDay(to)}`
}

type ScheduledRow = Omit<ScheduledClass, keyof ClassSummary | 'capacity'> & {
  summary: ClassSummary
  finalCapacity: number | null
}

async function readScheduled(db: Db, chosen: RawBuilder<unknown>): Promise<ScheduledClass[]> {
  const rows = await rowsOf(
    db,
    sql<ScheduledRow>`
      select ${classSummaryJson} as summary, c.description, c.description_ar, c.playlist_title,
        c.playlist_tags, c.final_capacity, r.name as room_name, seats.booked, seats.checked_in,
        (select count(*) from waitlist_entries where class_id = c.id) as waiting
      from classes c
      join instructors i on i.id = c.instructor_id
      join rooms r on r.id = c.room_id,
      lateral (select count(*) as booked, count(*) filter (where b.status = 'attended') as checked_in
        from bookings b where b.class_id = c.id and ${isActive('b')}) seats
      where ${chosen} order by c.starts_at, r.name, c.id`,
  )
  const bikes = await db
    .selectFrom('bikes')
    .select(['roomId', 'inService', 'outUntil'])
    .where('retiredAt', 'is', null)
    .execute()
  return rows.map(({ summary, finalCapacity, ...rest }) => {
    const inRoom = bikes.filter((bike) => bike.roomId === summary.roomId)
    return { ...summary, ...rest, capacity: finalCapacity ?? capacityAt(inRoom, summary.startsAt) }
  })
}

export function readScheduledClasses(db: Db, days: DateRange): Promise<ScheduledClass[]> {
  return readScheduled(db, startsWithin(days))
}

export async function readScheduledClass(db: Db, id: string): Promise<ScheduledClass> {
  return found((await readScheduled(db, sql`c.id = ${id}`))[0])
}

async function readSummaries(db: Db, chosen: RawBuilder<unknown>): Promise<ClassSummary[]> {
  const rows = await rowsOf(
    db,
    sql<{ summary: ClassSummary }>`
      select ${classSummaryJson} as summary
      from classes c join instructors i on i.id = c.instructor_id
      where ${chosen} order by c.starts_at, c.id`,
  )
  return rows.map((row) => row.summary)
}

/** The classes of those days that are not cancelled. */
export function readStandingClasses(db: Db, days: DateRange): Promise<ClassSummary[]> {
  return readSummaries(db, sql`${startsWithin(days)} and c.status <> 'cancelled'`)
}

type Scope = { days?: DateRange; roomId?: string; instructorId?: string }

/** The classes that have yet to start. */
export function readComingClasses(db: Db, now: Date, scope: Scope): Promise<ClassSummary[]> {
  const conditions = [sql`c.status = 'scheduled' and c.starts_at > ${now}`]
  if (scope.days) conditions.push(startsWithin(scope.days))
  if (scope.roomId) conditions.push(sql`c.room_id = ${scope.roomId}`)
  if (scope.instructorId) conditions.push(sql`c.instructor_id = ${scope.instructorId}`)
  return readSummaries(db, sql.join(conditions, sql` and `))
}

export async function readClosedDays(db: Db, { from, to }: DateRange): Promise<StudioDate[]> {
  const closed = db
    .selectFrom('closedDays')
    .select('date')
    .where((eb) => eb.between('date', from, to))
  return (await closed.orderBy('date').execute()).map(({ date }) => date)
}

/** Of every status, in the order they were made. */
export function readClassBookings(db: Db, classIds: string[]): Promise<Booking[]> {
  return readBookings(db, sql`${isAnyOf('b.classId', classIds)} order by b.created_at, k.number`)
}

/** The riders of a class who hold a bike in another that overlaps it. */
export async function readDoubleBooked(db: Db, classId: string): Promise<string[]> {
  const riders = await rowsOf(
    db,
    sql<{ userId: string }>`
      select b.user_id from bookings b
      join bookings other on other.user_id = b.user_id and other.id <> b.id
        and other.ends_at > b.starts_at and other.starts_at < b.ends_at and ${isActive('other')}
      where b.class_id = ${classId} and ${isActive('b')}`,
  )
  return riders.map((rider) => rider.userId)
}

export async function readRiderNames(db: Db, ids: string[]): Promise<Map<string, string>> {
  const riders = await rowsOf(
    db,
    sql<{ id: string; name: string }>`
      select id, concat_ws(' ', first_name, last_name) as name from users where ${isAnyOf('id', ids)}`,
  )
  return new Map(riders.map(({ id, name }) => [id, name]))
}

/** Each type as its latest class has it. */
export function readClassTypes(db: Db): Promise<ClassType[]> {
  return rowsOf(
    db,
    sql<ClassType>`
      select type, type_ar, description, description_ar, duration_min from (
        select distinct on (lower(type)) *, count(*) over (partition by lower(type)) as uses
        from (select * from classes where status <> 'cancelled'
          order by starts_at desc limit ${CLASSES_SEARCHED_FOR_TYPES}) latest
        order by lower(type), starts_at desc) types
      order by uses desc, type`,
  )
}

export async function readOpeningProgress(db: Db): Promise<OpeningProgress> {
  const [progress] = await rowsOf(
    db,
    sql<OpeningProgress>`
      select exists (select from rooms where retired_at is null) as has_room,
        exists (select from instructors where retired_at is null) as has_instructor,
        exists (select from products where active) as has_prices,
        address <> '' and phone <> '' as has_details,
        (select ${sql.raw(isoOf('max(starts_at)'))} from classes where status <> 'cancelled')
          as last_class_at
      from settings`,
  )
  return found(progress)
}
