import { randomUUID } from 'node:crypto'
import type { Booking } from '@nabda/core/contract/bookings'
import type { Payment } from '@nabda/core/rules/booking'
import { toIso } from '@nabda/core/rules/time'
import { sql } from 'kysely'
import type { Unit } from '../db/transact'
import type { SeatFacts } from './factQueries'
import { toBooking } from './queries'

type Origin = { actorId: string | null; fromWaitlist?: boolean; movedFromId?: string | null }

/**
 * Writes a booking that the rules have allowed, in one round trip: the row, what it spends,
 * her place on the waitlist and her invites. A move was paid for by the booking that it replaces.
 */
export async function placeBooking(
  { db, now }: Unit,
  facts: SeatFacts,
  { paidWith, lotId }: Payment,
  { actorId, fromWaitlist = false, movedFromId = null }: Origin,
): Promise<Booking> {
  const id = randomUUID()
  const { riderId, session, bike, cancelWindowHours } = facts
  await sql`
    with booked as (
      insert into bookings (id, user_id, class_id, starts_at, ends_at, bike_id, paid_with,
        credit_lot_id, cancel_window_hours, from_waitlist, moved_from_id, created_at)
      select ${id}, ${riderId}, id, starts_at, ends_at, ${bike.id}, ${paidWith},
        ${lotId}, ${cancelWindowHours}, ${fromWaitlist}, ${movedFromId}, ${now}
      from classes where id = ${session.id}
      returning *
    ), spent as (
      insert into ledger (user_id, lot_id, kind, delta, actor_id, booking_id, created_at)
      select user_id, credit_lot_id, 'spent', -1, ${actorId}, id, created_at
      from booked where paid_with = 'credit' and moved_from_id is null
    ), trial_spent as (
      update users set trial_used = true
      from booked where users.id = booked.user_id and paid_with = 'trial'
    ), no_longer_waiting as (
      delete from waitlist_entries where user_id = ${riderId} and class_id = ${session.id}
    )
    update invites set status = 'booked'
    where to_user_id = ${riderId} and class_id = ${session.id} and status = 'sent'
  `.execute(db)
  return toBooking({
    id,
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
}
