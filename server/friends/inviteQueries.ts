import type { ClassSummary } from '@nabda/core/contract/classes'
import type { Invite } from '@nabda/core/contract/friends'
import { sql } from 'kysely'
import { classSummaryJson } from '../classes/queries'
import { sharingFriendsOf } from '../classes/timetableQueries'
import { isActive, rowsOf } from '../db/fragments'
import type { Db } from '../db/tables'

export type InviteFacts = {
  class: ClassSummary
  /** The stored status is left out, because it would tell of a booking that is not shared. */
  invites: (Omit<Invite, 'status'> & { isSeenRiding: boolean })[]
}

export async function readInviteFacts(
  db: Db,
  senderId: string,
  classId: string,
): Promise<InviteFacts | undefined> {
  const [facts] = await rowsOf(
    db,
    sql<InviteFacts>`
      select ${classSummaryJson} as class,
        (select coalesce(json_agg(json_build_object(
            'id', v.id, 'fromUserId', v.from_user_id, 'toUserId', v.to_user_id, 'classId', c.id,
            'isSeenRiding', v.to_user_id = any(${sharingFriendsOf(senderId)}) and exists (
              select from bookings b
              where b.class_id = c.id and b.user_id = v.to_user_id and ${isActive('b')})
          ) order by v.created_at, v.id), '[]')
          from invites v where v.from_user_id = ${senderId} and v.class_id = c.id) as invites
      from classes c join instructors i on i.id = c.instructor_id where c.id = ${classId}`,
  )
  return facts
}

export async function insertInvite(
  db: Db,
  invite: Omit<Invite, 'id' | 'status'>,
  createdAt: Date,
): Promise<void> {
  const status = sql<Invite['status']>`case when exists (
    select from bookings b
    where b.class_id = ${invite.classId} and b.user_id = ${invite.toUserId} and ${isActive('b')}
  ) then 'booked' else 'sent' end`
  await db
    .insertInto('invites')
    .values({ ...invite, status, createdAt })
    .execute()
}

/** It takes no class's lock, so it passes over rows in use. The next sweep gets them. */
export async function expireStartedInvites(db: Db, now: Date): Promise<void> {
  await sql`
    update invites set status = 'expired' where id in (
      select v.id from invites v join classes c on c.id = v.class_id
      where v.status = 'sent' and c.starts_at <= ${now} for no key update of v skip locked)
  `.execute(db)
}
