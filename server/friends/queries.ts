import type { FriendLookup, RiderName } from '@nabda/core/contract/friends'
import { ARABIC_ARTICLE } from '@nabda/core/rules/typing'
import { type RawBuilder, type Selectable, sql } from 'kysely'
import { isAnyOf } from '../db/fragments'
import type { Db, Tables } from '../db/tables'

/** A `RiderName`, over `users u`. */
export const riderNameJson = sql.raw<RiderName>(
  `json_build_object('id', u.id, 'firstName', u.first_name,
    'lastInitial', upper(left(regexp_replace(u.last_name, '${ARABIC_ARTICLE.source}', ''), 1)))`,
)

/** Her friendships of any status as `f`, each with the other rider as `u`. */
export function friendshipsOf(userId: string): RawBuilder<unknown> {
  return sql`friendships f join users u on ${userId} in (f.requester_id, f.addressee_id)
    and u.id = case when f.requester_id = ${userId} then f.addressee_id else f.requester_id end`
}

type Candidate = { rider: RiderName; setUpAt: Date | null; deactivatedAt: Date | null }

/** Two are enough to tell that a number is ambiguous. */
export function readCandidates(db: Db, by: FriendLookup | { id: string }): Promise<Candidate[]> {
  return db
    .selectFrom('users as u')
    .select([riderNameJson.as('rider'), 'setUpAt', 'deactivatedAt'])
    .where((eb) => eb.and(by))
    .limit(2)
    .execute()
}

export type Friendship = Selectable<Tables['friendships']>

export function readFriendship(db: Db, pair: string[]): Promise<Friendship | undefined> {
  return db
    .selectFrom('friendships')
    .selectAll()
    .where(isAnyOf('requesterId', pair))
    .where(isAnyOf('addresseeId', pair))
    .executeTakeFirst()
}

export async function setFriendshipStatus(
  db: Db,
  id: string,
  status: Friendship['status'],
): Promise<void> {
  await db.updateTable('friendships').set({ status }).where('id', '=', id).execute()
}

/** Their invites stay on record, so that ending a friendship frees none of the three. */
export async function deleteFriendship(db: Db, friendship: Friendship): Promise<void> {
  const { addresseeId: userId, requesterId: otherId } = friendship
  const pair = [userId, otherId]
  if (friendship.status !== 'accepted')
    await raiseBarrier(db, { userId, otherId, kind: 'withdrawn' })
  await db.deleteFrom('friendships').where('id', '=', friendship.id).execute()
  await db
    .updateTable('invites')
    .set({ dismissed: true })
    .where(isAnyOf('fromUserId', pair))
    .where(isAnyOf('toUserId', pair))
    .execute()
}

type Barrier = Tables['friendBarriers']

export async function hasBarrier(
  db: Db,
  between: Omit<Barrier, 'kind'>,
  ...kinds: Barrier['kind'][]
): Promise<boolean> {
  const barriers = await db
    .selectFrom('friendBarriers')
    .select('kind')
    .where((eb) => eb.and(between))
    .execute()
  return barriers.some(({ kind }) => kinds.includes(kind))
}

export async function raiseBarrier(db: Db, barrier: Barrier): Promise<void> {
  await db
    .insertInto('friendBarriers')
    .values(barrier)
    .onConflict((conflict) => conflict.doNothing())
    .execute()
}

export async function liftBarrier(db: Db, barrier: Barrier): Promise<void> {
  await db
    .deleteFrom('friendBarriers')
    .where((eb) => eb.and(barrier))
    .execute()
}
