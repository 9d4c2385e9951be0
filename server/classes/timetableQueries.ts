import type { ClassDetail, ClassSummary } from '@nabda/core/contract/classes'
import type { BikeService } from '@nabda/core/rules/room'
import { type RawBuilder, sql } from 'kysely'
import { isActive, rowsOf } from '../db/fragments'
import type { Db } from '../db/tables'
import { found } from '../refusal'
import { WAITLIST_RANK } from '../waitlist/queries'
import { classSummaryJson } from './queries'

/** The ids of her accepted friends who share their bookings: the only riders she may see. */
export function sharingFriendsOf(userId: string): RawBuilder<string[]> {
  return sql`array(
    select friend.id from friendships f
    join users friend
      on friend.id = case when f.requester_id = ${userId} then f.addressee_id else f.requester_id end
    where ${userId} in (f.requester_id, f.addressee_id) and f.status = 'accepted'
      and friend.share_bookings)`
}

export type TimetableFacts = {
  cancelWindowHours: number
  bookingOpensDays: number
  classes: {
    summary: ClassSummary
    playlistTitle: string
    playlistTags: string[]
    finalCapacity: number | null
    taken: number
  }[]
  bikes: (BikeService & { roomId: string })[]
  /** Hers, and those of friends who share. */
  seats: {
    id: string
    classId: string
    userId: string
    firstName: string
    lastName: string
    bikeNumber: number
  }[]
  positions: Record<string, number>
}

type Selection = { from: Date; to: Date } | { classId: string }

export async function readTimetableFacts(
  db: Db,
  userId: string,
  selection: Selection,
): Promise<TimetableFacts> {
  const chosen =
    'classId' in selection
      ? sql`id = ${selection.classId}`
      : sql`starts_at between ${selection.from} and ${selection.to} and status <> 'cancelled'`
  const [facts] = await rowsOf(
    db,
    sql<TimetableFacts>`
      with c as (select * from classes where ${chosen})
      select cancel_window_hours, booking_opens_days,
        (select coalesce(json_agg(json_build_object(
            'summary', ${classSummaryJson}, 'playlistTitle', c.playlist_title,
            'playlistTags', c.playlist_tags, 'finalCapacity', c.final_capacity,
            'taken', (select count(*) from bookings b where b.class_id = c.id and ${isActive('b')})
          ) order by c.starts_at, c.id), '[]')
          from c join instructors i on i.id = c.instructor_id) as classes,
        (select coalesce(json_agg(json_build_object(
            'roomId', room_id, 'inService', in_service, 'outUntil', out_until)), '[]')
          from bikes where retired_at is null) as bikes,
        (select coalesce(json_agg(json_build_object(
            'id', b.id, 'classId', b.class_id, 'userId', b.user_id, 'firstName', u.first_name,
            'lastName', u.last_name, 'bikeNumber', k.number) order by k.number), '[]')
          from bookings b join users u on u.id = b.user_id join bikes k on k.id = b.bike_id
          where b.user_id = any(${sharingFriendsOf(userId)} || ${userId}::uuid) and ${isActive('b')}
            and b.ends_at between (select min(ends_at) from c) and (select max(ends_at) from c)
        ) as seats,
        (select coalesce(json_object_agg(w.class_id, ${sql.raw(WAITLIST_RANK)}), '{}')
          from waitlist_entries w where w.user_id = ${userId}) as positions
      from settings`,
  )
  return found(facts)
}

type ClassTexts = Pick<
  ClassDetail,
  'description' | 'descriptionAr' | 'instructorBio' | 'instructorBioAr' | 'waitlistLength'
>

export async function readClassTexts(db: Db, classId: string): Promise<ClassTexts> {
  const [texts] = await rowsOf(
    db,
    sql<ClassTexts>`
      select c.description, c.description_ar, i.bio as instructor_bio, i.bio_ar as instructor_bio_ar,
        (select count(*) from waitlist_entries where class_id = c.id) as waitlist_length
      from classes c join instructors i on i.id = c.instructor_id where c.id = ${classId}`,
  )
  return found(texts)
}
