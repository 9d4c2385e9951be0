import type { ClassDetail, ClassSummary } from '@nabda/core/contract/classes'
import type { BikeService } from '@nabda/core/rules/room'
import { type RawBuilder, sql } from 'kysely'
import { isActive, rowsOf, toJsonParameter } from '../db/fragments'
import type { Db } from '../db/tables'
import type { Reader } from '../db/transact'
import { found } from '../refusal'
import { WAITLIST_RANK } from '../waitlist/queries'
import { classSummaryJson } from './queries'

/** The ids of her accepted friends who share their bookings: the only riders she may see. */
export function sharingFriendsOf(userId: string | RawBuilder<string>): RawBuilder<string[]> {
  return sql`array(
    select friend.id from friendships f
    join users friend
      on friend.id = case when f.requester_id = ${userId} then f.addressee_id else f.requester_id end
    where ${userId} in (f.requester_id, f.addressee_id) and f.status = 'accepted'
      and friend.share_bookings)`
}

export type Selection = { from: Date; to: Date } | { classId: string }

/** What staff published, which is the same for every rider and seldom changes. */
export type Programme = {
  cancelWindowHours: number
  bookingOpensDays: number
  classes: {
    summary: ClassSummary
    playlistTitle: string
    playlistTags: string[]
    finalCapacity: number | null
  }[]
  bikes: (BikeService & { roomId: string })[]
}

export type KnownSeat = {
  id: string
  userId: string
  firstName: string
  lastName: string
  bikeNumber: number
}

export type RiderFacts = {
  /** By class id: her own seat and, until the class ends, those of friends who share theirs. */
  seats: Record<string, KnownSeat[]>
  /** By class id: her waitlist position. */
  positions: Record<string, number>
}

type TimetableFacts = {
  /** Differs whenever a row behind the programme does. */
  version: string
  /** Null if it is still the version that the caller knows. */
  programme: Programme | null
  /** Bikes taken, in the order of the programme's classes. */
  taken: number[]
  /** By user id. */
  riders: Record<string, RiderFacts>
}

export async function readTimetableFacts(
  { db, now }: Reader,
  userIds: string[],
  selection: Selection,
  knownVersion = '',
): Promise<TimetableFacts> {
  const chosen =
    'classId' in selection
      ? sql`id = ${selection.classId}`
      : sql`starts_at between ${selection.from} and ${selection.to} and status <> 'cancelled'`
  const viewers = userIds.map((id) => ({ id }))
  // xmin is the transaction that last wrote a row, so no write has to remember to mark a change.
  const [facts] = await rowsOf(
    db,
    sql<TimetableFacts>`
      with c as (select xmin, * from classes where ${chosen}),
      k as (
        select xmin, room_id, in_service, out_until from bikes
        where room_id = any(array(select distinct room_id from c)) and retired_at is null
      ), stamp as materialized (
        select md5(concat(
          array(select xmin from c order by starts_at, id), array(select xmin from k),
          array(select xmin from instructors), (select xmin from settings))) as version
      )
      select version,
        case when version <> ${knownVersion} then (
          select json_build_object(
            'cancelWindowHours', cancel_window_hours, 'bookingOpensDays', booking_opens_days,
            'classes', array(
              select json_build_object('summary', ${classSummaryJson},
                'playlistTitle', c.playlist_title, 'playlistTags', c.playlist_tags,
                'finalCapacity', c.final_capacity)
              from c join instructors i on i.id = c.instructor_id order by c.starts_at, c.id),
            'bikes', array(
              select json_build_object('roomId', room_id, 'inService', in_service,
                'outUntil', out_until) from k))
          from settings) end as programme,
        to_json(array(
          select (select count(*) from bookings b where b.class_id = c.id and ${isActive('b')})
          from c order by starts_at, id)) as taken,
        (select json_object_agg(viewer.id, json_build_object(
          'seats', (select coalesce(json_object_agg(class_id, seats), '{}') from (
            select b.class_id, json_agg(json_build_object('id', b.id, 'userId', u.id,
              'firstName', u.first_name, 'lastName', u.last_name,
              'bikeNumber', (select number from bikes where id = b.bike_id))
              order by u.first_name, u.id) as seats
            from users u join bookings b on b.user_id = u.id and ${isActive('b')}
            where u.id = any(${sharingFriendsOf(sql.ref<string>('viewer.id'))} || viewer.id)
              and (u.id = viewer.id or b.ends_at > ${now})
              and b.ends_at between (select min(ends_at) from c) and (select max(ends_at) from c)
            group by b.class_id) known),
          'positions', (select coalesce(json_object_agg(w.class_id, ${sql.raw(WAITLIST_RANK)}), '{}')
            from waitlist_entries w where w.user_id = viewer.id)))
          from json_to_recordset(${toJsonParameter(viewers)}) viewer(id uuid)) as riders
      from stamp`,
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
