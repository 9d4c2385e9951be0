import type { ClassSummary } from '@nabda/core/contract/classes'
import { sql } from 'kysely'
import { classSummaryJson } from '../classes/queries'
import { isoOf, rowsOf } from '../db/fragments'
import type { Db } from '../db/tables'

// Each statement marks what it returns and returns only what it marked, so two processes that sweep
// at once share the rows out. They mark in one order, which keeps them from deadlocking.

type DueRide = { userId: string; bookingId: string; bikeNumber: number; class: ClassSummary }

export function claimRidesStarting(db: Db, now: Date, until: Date): Promise<DueRide[]> {
  return rowsOf(
    db,
    sql<DueRide>`
      with marked as (
        insert into notice_marks (subject_id, due_at)
        select b.id, b.starts_at from classes c join bookings b on b.class_id = c.id
        where c.starts_at > ${now} and c.starts_at <= ${until} and b.status = 'booked'
        order by b.id
        on conflict do nothing returning subject_id
      )
      select b.user_id, b.id as booking_id, k.number as bike_number, ${classSummaryJson} as class
      from marked
      join bookings b on b.id = marked.subject_id
      join bikes k on k.id = b.bike_id
      join classes c on c.id = b.class_id
      join instructors i on i.id = c.instructor_id`,
  )
}

type DueLots = { userId: string; credits: number; unlimited: boolean; expiresAt: string }

/**
 * Excludes lots created in the last 24 hours, renewed memberships, and accounts with no `set_up_at`,
 * whose imported e-mail address may be unverified.
 */
export function claimLotsExpiring(db: Db, now: Date, until: Date): Promise<DueLots[]> {
  return rowsOf(
    db,
    sql<DueLots>`
      with marked as (
        insert into notice_marks (subject_id, due_at)
        select l.id, l.expires_at from credit_lots l join users u on u.id = l.user_id
        where l.expires_at > ${now} and l.expires_at <= ${until} and l.voided_at is null
          and l.created_at <= ${now}::timestamptz - interval '24 hours'
          and u.set_up_at is not null and u.deleted_at is null and u.deactivated_at is null
          and (l.remaining > 0 or l.unlimited and not exists (
            select from credit_lots later
            where later.user_id = l.user_id and later.expires_at > l.expires_at
              and later.unlimited and later.voided_at is null))
        order by l.id
        on conflict do nothing returning subject_id
      )
      select l.user_id, l.unlimited, sum(l.remaining) as credits,
        ${sql.raw(isoOf('l.expires_at'))} as expires_at
      from marked join credit_lots l on l.id = marked.subject_id
      group by l.user_id, l.unlimited, l.expires_at`,
  )
}
