import { type RawBuilder, sql } from 'kysely'

/** True while the booking is active, has not started, and still starts at `startsAt`. */
export function isReminderCurrent(
  bookingId: RawBuilder<string>,
  startsAt: RawBuilder<string>,
  now: Date,
): RawBuilder<boolean> {
  return sql`exists (
    select from bookings reminded
    where reminded.id = (${bookingId})::uuid and reminded.status = 'booked'
      and reminded.starts_at = (${startsAt})::timestamptz and reminded.starts_at > ${now})`
}

/** For a row of `notifications`. An outdated reminder counts as read, so the app never presents it. */
export function isNoticeUnread(now: Date): RawBuilder<boolean> {
  const isCurrent = isReminderCurrent(sql`link ->> 'bookingId'`, sql`link ->> 'startsAt'`, now)
  return sql`(read_at is null and (kind <> 'reminder' or ${isCurrent}))`
}
