import type { Booking, BookingLists } from '@nabda/core/contract/bookings'
import { cancelDeadline } from '@nabda/core/rules/cancellation'
import { toIso } from '@nabda/core/rules/time'
import { type RawBuilder, sql, type Updateable } from 'kysely'
import { classSummaryJson } from '../classes/queries'
import { isActive, isAnyOf, isoOf, rowsOf, toJsonParameter } from '../db/fragments'
import type { Db, Tables } from '../db/tables'
import type { Reader } from '../db/transact'
import { found } from '../refusal'

type BookingRow = Omit<Booking, 'source' | 'cancelBy'> & { windowHours: [number, ...number[]] }

export function toBooking({ windowHours, ...row }: BookingRow): Booking {
  return {
    ...row,
    source: row.paidWith === 'trial' ? 'trial' : 'credit',
    cancelBy: toIso(cancelDeadline(row.class.startsAt, ...windowHours)),
  }
}

/** `clauses` is what follows WHERE, over `bookings b`, with any ordering and limit. */
export async function readBookings(db: Db, clauses: RawBuilder<unknown>): Promise<Booking[]> {
  const rows = await rowsOf(
    db,
    sql<BookingRow>`
      select b.id, b.user_id, b.class_id, b.bike_id, k.number as bike_number, b.paid_with,
        b.credit_lot_id, b.status, b.cancel_reason, b.forfeit_returned, b.from_waitlist,
        b.moved_from_id, ${sql.raw(isoOf('b.created_at'))} as created_at,
        ${sql.raw(isoOf('b.cancelled_at'))} as cancelled_at, ${classSummaryJson} as class,
        json_build_array(b.cancel_window_hours, (select cancel_window_hours from settings))
          as window_hours
      from bookings b
      join classes c on c.id = b.class_id
      join instructors i on i.id = c.instructor_id
      join bikes k on k.id = b.bike_id
      where ${clauses}`,
  )
  return rows.map(toBooking)
}

export async function readBooking(db: Db, id: string): Promise<Booking> {
  return found((await readBookings(db, sql`b.id = ${id}`))[0])
}

/** The active bookings of `userId` whose class has not started, earliest first. */
export function readFutureBookings({ db, now }: Reader, userId: string): Promise<Booking[]> {
  // The `ends_at` condition is implied, and lets PostgreSQL use the `bookings_diary` index.
  return readBookings(
    db,
    sql`b.user_id = ${userId} and b.ends_at > ${now} and b.starts_at > ${now}
      and ${isActive('b')} order by b.starts_at`,
  )
}

/** A booking's class and rider never change, so they can be read before locking them. */
export async function readBookingKeys(
  db: Db,
  id: string,
): Promise<{ classId: string; userId: string }> {
  const query = db.selectFrom('bookings').select(['classId', 'userId']).where('id', '=', id)
  return found(await query.executeTakeFirst())
}

export async function updateBooking(
  db: Db,
  id: string,
  changes: Updateable<Tables['bookings']>,
): Promise<void> {
  await db.updateTable('bookings').set(changes).where('id', '=', id).execute()
}

export async function updateBookings(
  db: Db,
  bookings: Booking[],
  changes: Updateable<Tables['bookings']>,
): Promise<void> {
  if (bookings.length === 0) return
  const ids = bookings.map(({ id }) => id)
  await db.updateTable('bookings').set(changes).where(isAnyOf('id', ids)).execute()
}

/** Each `bikeId` must be free beforehand, because the unique index is checked row by row. */
export async function updateBookingBikes(
  db: Db,
  moves: { id: string; bikeId: string }[],
): Promise<void> {
  if (moves.length === 0) return
  await sql`
    update bookings b set bike_id = input."bikeId"
    from json_to_recordset(${toJsonParameter(moves)}) input(id uuid, "bikeId" uuid)
    where b.id = input.id
  `.execute(db)
}

/** Nobody is a no-show by default, so a booking that stood when its class ended is a ride. */
export async function readRideTotals(
  db: Db,
  userId: string,
  now: Date,
): Promise<BookingLists['totals']> {
  const [totals] = await rowsOf(
    db,
    sql<BookingLists['totals']>`
      select count(b.id) + u.earlier_rides as rides,
        coalesce(extract(epoch from sum(b.ends_at - b.starts_at)) / 60, 0)::integer as minutes
      from users u
      left join bookings b on b.user_id = u.id and b.ends_at <= ${now} and ${isActive('b')}
      where u.id = ${userId} group by u.id`,
  )
  return found(totals)
}
