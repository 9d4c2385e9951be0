import type { FriendCircle } from '@nabda/core/contract/friends'
import { type RawBuilder, sql } from 'kysely'
import { classSummaryJson } from '../classes/queries'
import { isActive, isoOf, rowsOf } from '../db/fragments'
import type { Db } from '../db/tables'
import { friendshipsOf, riderNameJson } from './queries'

/** Over `classes c`. */
function bikeNumberOf(userId: string): RawBuilder<number | null> {
  return sql`(select bikes.number from bookings hers join bikes on bikes.id = hers.bike_id
    where hers.class_id = c.id and hers.user_id = ${userId} and ${isActive('hers')})`
}

function friends(userId: string, now: Date): RawBuilder<FriendCircle['friends']> {
  return sql`(
    select coalesce(json_agg(${riderNameJson}::jsonb || jsonb_build_object(
      'sharesBookings', u.share_bookings,
      'upcoming', (
        select coalesce(json_agg(json_build_object('class', ${classSummaryJson},
          'bikeNumber', k.number, 'myBikeNumber', ${bikeNumberOf(userId)}) order by c.starts_at), '[]')
        from bookings b
        join classes c on c.id = b.class_id
        join instructors i on i.id = c.instructor_id
        join bikes k on k.id = b.bike_id
        where u.share_bookings and b.user_id = u.id and ${isActive('b')}
          and b.ends_at > ${now} and b.starts_at > ${now})
    ) order by lower(u.first_name), u.id), '[]')
    from ${friendshipsOf(userId)} where f.status = 'accepted')`
}

function requests(
  userId: string,
  which: RawBuilder<unknown>,
): RawBuilder<FriendCircle['incoming']> {
  return sql`(
    select coalesce(json_agg(json_build_object('id', f.id, 'status', 'pending',
      'rider', ${riderNameJson}, 'createdAt', ${sql.raw(isoOf('f.created_at'))}
    ) order by f.created_at desc, f.id), '[]')
    from ${friendshipsOf(userId)} where ${which})`
}

/** One that she took up and then cancelled does not come back to ask her again. */
function invites(userId: string, now: Date): RawBuilder<FriendCircle['invites']> {
  return sql`(
    select coalesce(json_agg(json_build_object('id', v.id, 'from', ${riderNameJson},
      'class', ${classSummaryJson}, 'myBikeNumber', ${bikeNumberOf(userId)}
    ) order by c.starts_at, v.created_at, v.id), '[]')
    from invites v
    join users u on u.id = v.from_user_id
    join classes c on c.id = v.class_id
    join instructors i on i.id = c.instructor_id
    where v.to_user_id = ${userId} and not v.dismissed
      and c.status = 'scheduled' and c.starts_at > ${now}
      and (v.status = 'sent' or ${bikeNumberOf(userId)} is not null))`
}

function blocked(userId: string): RawBuilder<FriendCircle['blocked']> {
  return sql`(
    select coalesce(json_agg(${riderNameJson} order by lower(u.first_name), u.id), '[]')
    from friend_barriers x join users u on u.id = x.other_id
    where x.user_id = ${userId} and x.kind = 'blocked')`
}

function offerSharing(userId: string): RawBuilder<boolean> {
  return sql`(
    select not (her.sharing_decided or her.share_bookings)
      and exists (select from ${friendshipsOf(userId)} where f.status = 'accepted')
    from users her where her.id = ${userId})`
}

export function readCircle(db: Db, userId: string, now: Date): Promise<FriendCircle> {
  const toHer = sql`f.addressee_id = ${userId} and f.status = 'pending' and u.deactivated_at is null`
  const fromHer = sql`f.requester_id = ${userId} and f.status <> 'accepted'`
  return db
    .selectNoFrom([
      friends(userId, now).as('friends'),
      requests(userId, toHer).as('incoming'),
      requests(userId, fromHer).as('outgoing'),
      invites(userId, now).as('invites'),
      blocked(userId).as('blocked'),
      offerSharing(userId).as('offerSharing'),
    ])
    .executeTakeFirstOrThrow()
}

export async function readCircleIds(db: Db, userId: string): Promise<string[]> {
  const rows = await rowsOf(db, sql<{ id: string }>`select u.id from ${friendshipsOf(userId)}`)
  return rows.map((row) => row.id)
}
