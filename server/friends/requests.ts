import type { FriendLookup, FriendRequest, RiderName } from '@nabda/core/contract/friends'
import { shortName } from '@nabda/core/format/riderName'
import { toIso } from '@nabda/core/rules/time'
import type { Call } from '../context'
import type { Unit } from '../db/transact'
import { queueNotices } from '../notices/queue'
import { Refusal } from '../refusal'
import { changePair, keepQuietTo } from './pair'
import {
  deleteFriendship,
  type Friendship,
  hasBarrier,
  liftBarrier,
  raiseBarrier,
  setFriendshipStatus,
} from './queries'
import { findListedRider, lookUp, ownName } from './search'

function tell(
  unit: Unit,
  userId: string,
  kind: 'friend_request' | 'friend_accepted',
  about: RiderName,
): Promise<void> {
  const event = { kind, friendName: shortName(about) }
  return queueNotices(unit, [{ userId, aboutUserId: about.id, event }])
}

async function accept(unit: Unit, request: Friendship): Promise<Friendship> {
  const addressee = await ownName(unit.db, request.addresseeId)
  await setFriendshipStatus(unit.db, request.id, 'accepted')
  await tell(unit, request.requesterId, 'friend_accepted', addressee)
  return { ...request, status: 'accepted' }
}

/** A request to someone who has declined or blocked her is kept, and reaches nobody. */
async function ask(unit: Unit, requesterId: string, addresseeId: string): Promise<Friendship> {
  const requester = await ownName(unit.db, requesterId)
  const between = { userId: addresseeId, otherId: requesterId }
  const isUnwanted = await hasBarrier(unit.db, between, 'declined', 'blocked')
  const isRepeat = await hasBarrier(unit.db, between, 'withdrawn')
  if (isUnwanted) keepQuietTo(unit, addresseeId)
  else if (!isRepeat) await tell(unit, addresseeId, 'friend_request', requester)
  const status = isUnwanted ? 'declined' : 'pending'
  return unit.db
    .insertInto('friendships')
    .values({ requesterId, addresseeId, status, createdAt: unit.now })
    .returningAll()
    .executeTakeFirstOrThrow()
}

export async function requestFriend(call: Call, lookup: FriendLookup): Promise<FriendRequest> {
  const userId = call.actor.id
  const otherId = (await lookUp(call, lookup))?.id
  if (otherId === userId) throw new Refusal('own_account')

  return changePair(call, otherId ?? userId, async (unit, existing) => {
    // Asked again under the lock, since she may have deleted her account meanwhile.
    const rider = otherId && (await findListedRider(unit.db, { id: otherId }))
    if (!rider) throw new Refusal('rider_not_found')
    if (existing?.status === 'accepted') throw new Refusal('already_friends')
    if (await hasBarrier(unit.db, { userId, otherId }, 'blocked')) {
      throw new Refusal('blocked_by_her')
    }
    await liftBarrier(unit.db, { userId, otherId, kind: 'declined' })

    const { id, status, createdAt } =
      existing?.addresseeId === userId
        ? await accept(unit, existing)
        : (existing ?? (await ask(unit, userId, otherId)))
    const shown = status === 'accepted' ? status : 'pending'
    return { id, status: shown, rider, createdAt: toIso(createdAt) }
  })
}

/** A write to a request in which she has the given part. Anyone else's is not found. */
async function changeRequest(
  call: Call,
  id: string,
  herPart: 'requesterId' | 'addresseeId',
  work: (unit: Unit, request: Friendship) => Promise<unknown>,
): Promise<void> {
  const otherPart = herPart === 'requesterId' ? 'addresseeId' : 'requesterId'
  const seen = await call.db
    .selectFrom('friendships')
    .select(otherPart)
    .where('id', '=', id)
    .where(herPart, '=', call.actor.id)
    .executeTakeFirst()
  return changePair(call, seen?.[otherPart] ?? call.actor.id, async (unit, request) => {
    if (request?.id !== id) throw new Refusal('not_found')
    await work(unit, request)
  })
}

export function acceptRequest(call: Call, id: string): Promise<void> {
  return changeRequest(call, id, 'addresseeId', async (unit, request) => {
    if (request.status === 'declined') throw new Refusal('not_found')
    if (request.status === 'pending') await accept(unit, request)
  })
}

export function declineRequest(call: Call, id: string): Promise<void> {
  return changeRequest(call, id, 'addresseeId', async (unit, { status, requesterId }) => {
    if (status === 'accepted') throw new Refusal('already_friends')
    await setFriendshipStatus(unit.db, id, 'declined')
    await raiseBarrier(unit.db, { userId: call.actor.id, otherId: requesterId, kind: 'declined' })
    keepQuietTo(unit, requesterId)
  })
}

export function withdrawRequest(call: Call, id: string): Promise<void> {
  return changeRequest(call, id, 'requesterId', async (unit, request) => {
    if (request.status === 'accepted') throw new Refusal('already_friends')
    await deleteFriendship(unit.db, request)
  })
}
