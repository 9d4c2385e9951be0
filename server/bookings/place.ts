import { randomUUID } from 'node:crypto'
import type { Booking } from '@nabda/core/contract/bookings'
import type { Payment } from '@nabda/core/rules/booking'
import { toIso } from '@nabda/core/rules/time'
import { sql } from 'kysely'
import { toJsonParameter } from '../db/fragments'
import type { Unit } from '../db/transact'
import type { SeatFacts } from './factQueries'
import { toBooking } from './queries'

type Origin = { actorId: string | null; fromWaitlist?: boolean; movedFromId?: string | null }

export type BookingInsert = { booking: Booking; cancelWindowHours: number; actorId: string | null }

export function buildBookingInsert(
  facts: SeatFacts,
  { paidWith, lotId }: Payment,
  { actorId, fromWaitlist = false, movedFromId = null }: Origin,
  now: Date,
): BookingInsert {
  const { riderId, session, bike, cancelWindowHours } = facts
  const booking = toBooking({
    id: randomUUID(),
    userId: riderId,
    classId: session.id,
    bikeId: bike.id,
    bikeNumber: bike.number,
    paidWith,
    creditLotId: lotId,
    status: 'booked',
    cancelReason: null,
    forfeitReturned: false,
    fromWaitlist,
    movedFromId,
    createdAt: toIso(now),
    cancelledAt: null,
    class: facts.class,
    windowHours: [cancelWindowHours],
  })
  return { booking, cancelWindowHours, actorId }
}

/**
 * Inserts bookings that the rules have allowed. The same statement spends each credit or trial,
 * deletes the waitlist entry and marks invites as booked. A move spends no new credit.
 */
export async function insertBookings({ db, now }: Unit, inserts: BookingInsert[]): Promise<void> {
  if (inserts.length === 0) return
  const inputs = inserts.map(({ booking, cancelWindowHours, actorId }) => ({
    id: booking.id,
    user_id: booking.userId,
    class_id: booking.classId,
    bike_id: booking.bikeId,
    paid_with: booking.paidWith,
    lot_id: booking.creditLotId,
    window_hours: cancelWindowHours,
    from_waitlist: booking.fromWaitlist,
    moved_from_id: booking.movedFromId,
    actor_id: actorId,
  }))
  await sql`
    with input as (
      select * from json_to_recordset(${toJsonParameter(inputs)}) input(id uuid, user_id uuid,
        class_id uuid, bike_id uuid, paid_with text, lot_id uuid, window_hours int,
        from_waitlist boolean, moved_from_id uuid, actor_id uuid)
    ), inserted as (
      insert into bookings (id, user_id, class_id, starts_at, ends_at, bike_id, paid_with,
        credit_lot_id, cancel_window_hours, from_waitlist, moved_from_id, created_at)
      select id, user_id, class_id, starts_at, ends_at, bike_id, paid_with,
        lot_id, window_hours, from_waitlist, moved_from_id, ${now}
      from input, lateral (select starts_at, ends_at from classes where id = class_id limit 1) c
    ), credits_spent as (
      insert into ledger (user_id, lot_id, kind, delta, actor_id, booking_id, created_at)
      select user_id, lot_id, 'spent', -1, actor_id, id, ${now}
      from input where paid_with = 'credit' and moved_from_id is null
    ), trials_spent as (
      update users set trial_used = true
      from input where users.id = input.user_id and paid_with = 'trial'
    ), entries_deleted as (
      delete from waitlist_entries w
      using input where (w.user_id, w.class_id) = (input.user_id, input.class_id)
    )
    update invites i set status = 'booked'
    from input where (i.to_user_id, i.class_id, i.status) = (input.user_id, input.class_id, 'sent')
  `.execute(db)
}

export async function placeBooking(
  unit: Unit,
  facts: SeatFacts,
  payment: Payment,
  origin: Origin,
): Promise<Booking> {
  const insert = buildBookingInsert(facts, payment, origin, unit.now)
  await insertBookings(unit, [insert])
  return insert.booking
}
