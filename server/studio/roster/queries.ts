import type { Booking } from '@nabda/core/contract/bookings'
import {
  type RosterEntry,
  rosterRider,
  type WaitingRider,
} from '@nabda/core/contract/studio/roster'
import { endOf } from '@nabda/core/rules/time'
import { sql } from 'kysely'
import { readBookings } from '../../bookings/queries'
import { isActive, isAnyOf } from '../../db/fragments'
import type { Db } from '../../db/tables'
import { WAITLIST_RANK } from '../../waitlist/queries'

/** Which ride of hers a booking is, over `bookings b join users u`. */
export const rideNumber = sql<number>`(u.earlier_rides + 1 + (
  select count(*) from bookings ridden
  where ridden.user_id = b.user_id and ridden.ends_at < b.ends_at and ${isActive('ridden')}))`

/** Active bookings, no-shows and late cancels, by bike. */
export function readRosterBookings(db: Db, classId: string): Promise<Booking[]> {
  return readBookings(
    db,
    sql`b.class_id = ${classId} and b.status not in ('cancelled', 'moved')
      order by k.number, b.created_at, b.id`,
  )
}

export type BookedRider = RosterEntry['rider'] & {
  bookingId: string
  dob: string | null
  rideNumber: number
}

export function readBookedRiders(db: Db, bookingIds: string[]): Promise<BookedRider[]> {
  return db
    .selectFrom('bookings as b')
    .innerJoin('users as u', 'u.id', 'b.userId')
    .select(rosterRider.keyof().options)
    .select(['b.id as bookingId', 'dob', rideNumber.as('rideNumber')])
    .where(isAnyOf('b.id', bookingIds))
    .execute()
}

export function readWaitingRiders(db: Db, classId: string): Promise<WaitingRider[]> {
  return db
    .selectFrom('waitlistEntries as w')
    .innerJoin('users as u', 'u.id', 'w.userId')
    .select(['userId', 'firstName', 'lastName', 'skippedFor'])
    .select(sql.raw<number>(WAITLIST_RANK).as('position'))
    .where('classId', '=', classId)
    .orderBy('w.position')
    .execute()
}

/** Her active bookings at the same time as this one. */
export function readClashingBookings(db: Db, booking: Booking): Promise<Booking[]> {
  return readBookings(
    db,
    sql`b.user_id = ${booking.userId} and ${isActive('b')}
      and b.ends_at > ${booking.class.startsAt} and b.starts_at < ${endOf(booking.class)}`,
  )
}

type Backing = { deactivatedAt: Date | null; deletedAt: Date | null; voidedAt: Date | null }

/** What has become of the account and the lot behind a booking. */
export function readBacking(db: Db, bookingId: string): Promise<Backing> {
  return db
    .selectFrom('bookings as b')
    .innerJoin('users as u', 'u.id', 'b.userId')
    .leftJoin('creditLots as l', 'l.id', 'b.creditLotId')
    .select(['u.deactivatedAt', 'u.deletedAt', 'l.voidedAt'])
    .where('b.id', '=', bookingId)
    .executeTakeFirstOrThrow()
}
