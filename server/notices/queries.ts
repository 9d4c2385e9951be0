import type { Language } from '@nabda/core/contract/account'
import type { Notice, NoticeSettings } from '@nabda/core/contract/notices'
import { sql } from 'kysely'
import { isoOf, rowsOf } from '../db/fragments'
import type { Db } from '../db/tables'
import type { NoticeEvent } from './events'
import { isNoticeUnread, isReminderCurrent } from './fragments'
import type { QueuedNotice } from './queue'

/** One parameter however many there are: every imported rider's credits may end on one day. */
export async function addToOutbox(db: Db, notices: QueuedNotice[], now: Date): Promise<void> {
  await sql`
    insert into notice_outbox (user_id, about_user_id, event, created_at)
    select *, ${now}::timestamptz from jsonb_to_recordset(${JSON.stringify(notices)}::jsonb)
      as given ("userId" uuid, "aboutUserId" uuid, event jsonb)`.execute(db)
}

export type WaitingNotice = {
  id: string
  serial: number
  userId: string
  aboutUserId: string | null
  event: NoticeEvent
  createdAt: Date
  language: Language
  settings: NoticeSettings | null
  /** A reminder whose booking was cancelled, moved, rescheduled or started while it was queued. */
  isOutdated: boolean
}

/** Takes the oldest notices for half a minute. If this process dies, another then takes them. */
export function takeWaitingNotices(db: Db, now: Date, limit: number): Promise<WaitingNotice[]> {
  const isCurrent = isReminderCurrent(
    sql`event ->> 'bookingId'`,
    sql`event -> 'class' ->> 'startsAt'`,
    now,
  )
  return rowsOf(
    db,
    sql<WaitingNotice>`
      with taken as (
        update notice_outbox set taken_until = ${now}::timestamptz + interval '30 seconds'
        where id = any(array(
          select id from notice_outbox where taken_until is null or taken_until <= ${now}
          order by serial limit ${limit} for update skip locked))
        returning id, serial, user_id, about_user_id, event, created_at
      )
      select taken.*, u.language, to_jsonb(s) as settings,
        event ->> 'kind' = 'reminder' and not ${isCurrent} as is_outdated
      from taken
      join users u on u.id = taken.user_id
      left join notice_settings s on s.user_id = u.id
      order by serial`,
  )
}

export function readNotices(
  db: Db,
  userId: string,
  { after, limit, now }: { after?: string; limit?: number; now: Date },
): Promise<Notice[]> {
  const beyondCursor = after
    ? sql`and serial < (select serial from notifications where id = ${after} and user_id = ${userId})`
    : sql``
  return rowsOf(
    db,
    sql<Notice>`
      select id, kind, title, body, link, not ${isNoticeUnread(now)} as read,
        ${sql.raw(isoOf('created_at'))} as created_at
      from notifications,
        jsonb_to_record(texts -> (select language from users where id = ${userId}))
          as words (title text, body text)
      where user_id = ${userId} ${beyondCursor}
      order by serial desc limit ${limit ?? null}`,
  )
}

export async function countUnreadNotices(db: Db, userId: string, now: Date): Promise<number> {
  const { unread } = await db
    .selectFrom('notifications')
    .select(db.fn.countAll<number>().as('unread'))
    .where('userId', '=', userId)
    .where(isNoticeUnread(now))
    .executeTakeFirstOrThrow()
  return unread
}
