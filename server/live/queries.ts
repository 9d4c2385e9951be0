import type { Role } from '@nabda/core/contract/account'
import type { BikeService } from '@nabda/core/rules/room'
import { sql } from 'kysely'
import { isActive, rowsOf } from '../db/fragments'
import type { Db } from '../db/tables'
import { isNoticeUnread } from '../notices/fragments'

export type Occupancy = {
  id: string
  roomId: string
  startsAt: Date
  finalCapacity: number | null
  taken: number[]
  waitlistLength: number
}

export function readOccupancy(db: Db, classIds: string[]): Promise<Occupancy[]> {
  return rowsOf(
    db,
    sql<Occupancy>`
      select c.id, c.room_id, c.starts_at, c.final_capacity,
        to_json(array(
          select (select number from bikes where id = b.bike_id) from bookings b
          where b.class_id = c.id and ${isActive('b')} order by 1)) as taken,
        (select count(*) from waitlist_entries where class_id = c.id) as waitlist_length
      from classes c where c.id = any(${classIds}::uuid[])`,
  )
}

export type RoomBike = BikeService & { roomId: string; number: number }

export function readBikesOfClasses(db: Db, classIds: string[]): Promise<RoomBike[]> {
  return rowsOf(
    db,
    sql<RoomBike>`
      select room_id, number, in_service, out_until from bikes
      where retired_at is null
        and room_id in (select room_id from classes where id = any(${classIds}::uuid[]))
      order by number`,
  )
}

/** What one session may see, reduced to marks that change when it does. */
export type SessionView = {
  sessionId: string
  role: Role
  /** Over the names and coming rides of her friends who share, and nothing of any other. */
  friendsMark: string | null
  /** Null unless the session has registered for notices. */
  inboxMark: string | null
}

/** Of the given sessions, those still valid that belong to a changed rider or to a friend of one. */
export function readSessionViews(
  db: Db,
  { sessionIds, riderIds, now }: { sessionIds: string[]; riderIds: string[]; now: Date },
): Promise<SessionView[]> {
  return rowsOf(
    db,
    sql<SessionView>`
      with friends as not materialized (
        select requester_id as rider_id, addressee_id as friend_id
        from friendships where status = 'accepted'
        union all
        select addressee_id, requester_id from friendships where status = 'accepted'
      ),
      changed as (select unnest(${riderIds}::uuid[]) as id)
      select s.id as session_id, u.role,
        (select md5(string_agg(concat_ws(' ', friend.id, friend.first_name, left(friend.last_name, 1),
            array(select (b.class_id, b.bike_id) from bookings b
              where b.user_id = friend.id and b.ends_at > ${now} and ${isActive('b')} order by 1)
          ), ' ' order by friend.id))
          from friends f join users friend on friend.id = f.friend_id
          where f.rider_id = u.id and friend.share_bookings) as friends_mark,
        case when s.push_token is not null then (
          select count(*) || ' ' || count(*) filter (where ${isNoticeUnread(now)})
          from notifications where user_id = u.id
        ) end as inbox_mark
      from sessions s join users u on u.id = s.user_id
      where s.id = any(${sessionIds}::uuid[]) and s.expires_at > ${now}
        and u.deactivated_at is null and u.deleted_at is null
        and s.user_id in (
          select id from changed
          union all
          select friend_id from friends where rider_id = any(array(select id from changed)))`,
  )
}
