import { type RawBuilder, sql } from 'kysely'
import { rowsOf } from '../db/fragments'
import type { Db } from '../db/tables'

function statementsFor(id: string): Record<string, RawBuilder<object>> {
  return {
    bookings: sql`
      select c.type as class, b.starts_at, i.name as instructor, k.number as bike, b.status,
        b.paid_with, b.created_at, b.cancelled_at
      from bookings b
      join classes c on c.id = b.class_id
      join instructors i on i.id = c.instructor_id
      join bikes k on k.id = b.bike_id
      where b.user_id = ${id} order by b.ends_at, b.created_at`,
    waitlists: sql`
      select c.type as class, c.starts_at, w.only_while_refundable, w.created_at
      from waitlist_entries w join classes c on c.id = w.class_id
      where w.user_id = ${id} order by c.starts_at`,
    orders: sql`
      select number, product_name as product, amount_qar, charged_amount, charged_currency, status,
        provider, created_at, paid_at, refunded_at
      from orders where user_id = ${id} order by number`,
    creditLots: sql`
      select id, reason, unlimited, total, remaining, created_at, expires_at, voided_at
      from credit_lots where user_id = ${id} order by created_at`,
    ledger: sql`
      select lot_id, kind, delta, note, created_at from ledger where user_id = ${id} order by id`,
    // With no status, which would tell of a booking that a friend does not share.
    invites: sql`
      select v.from_user_id = ${id} as sent_by_me, u.first_name as friend, c.type as class,
        c.starts_at, v.created_at
      from invites v
      join classes c on c.id = v.class_id
      join users u on u.id in (v.from_user_id, v.to_user_id) and u.id <> ${id}
      where ${id} in (v.from_user_id, v.to_user_id) order by v.created_at`,
    signIns: sql`
      select created_at, expires_at from sessions where user_id = ${id} order by created_at`,
    passkeys: sql`
      select created_at, last_used_at from passkeys where user_id = ${id} order by created_at`,
    staffRecords: sql`
      select action, subject, amount, note, created_at
      from staff_log where rider_id = ${id} order by id`,
    instructorProfile: sql`select name, name_ar, bio, bio_ar from instructors where user_id = ${id}`,
  }
}

export async function readRecords(db: Db, userId: string): Promise<Record<string, object[]>> {
  const records: Record<string, object[]> = {}
  for (const [name, statement] of Object.entries(statementsFor(userId))) {
    records[name] = await rowsOf(db, statement)
  }
  return records
}
