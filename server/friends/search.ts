import type { FriendLookup, FriendMatch, RiderName } from '@nabda/core/contract/friends'
import { DAY, HOUR } from '@nabda/core/rules/time'
import { countTry, type RateLimit } from '../auth/rateLimits'
import type { Call } from '../context'
import type { Db } from '../db/tables'
import { Refusal } from '../refusal'
import { hasBarrier, readCandidates, readFriendship } from './queries'

const SEARCHES_AN_HOUR: RateLimit = { name: 'friend-searches', times: 30, perMillis: HOUR }
const SEARCHES_A_DAY: RateLimit = { name: 'friend-searches-day', times: 80, perMillis: DAY }
// Accounts cost nothing to make, so a limit on each would not stop a sweep of all numbers.
const SEARCHES_PER_NETWORK: RateLimit = { name: 'network-searches', times: 900, perMillis: HOUR }

/** An imported client is not on show until she has set her account up herself. */
export async function findListedRider(
  db: Db,
  by: FriendLookup | { id: string },
): Promise<RiderName | null> {
  const [only, another] = await readCandidates(db, by)
  return only?.setUpAt && !only.deactivatedAt && !another ? only.rider : null
}

export async function ownName(db: Db, id: string): Promise<RiderName> {
  const rider = await findListedRider(db, { id })
  if (!rider) throw new Refusal('profile_incomplete')
  return rider
}

export async function lookUp(call: Call, lookup: FriendLookup): Promise<RiderName | null> {
  await ownName(call.db, call.actor.id)
  await countTry(call, SEARCHES_AN_HOUR, call.actor.id)
  await countTry(call, SEARCHES_A_DAY, call.actor.id)
  await countTry(call, SEARCHES_PER_NETWORK, call.networkAddress)
  return findListedRider(call.db, lookup)
}

/** Only her own block shows. The other's decline or block changes nothing here. */
async function relationTo(
  db: Db,
  userId: string,
  otherId: string,
): Promise<FriendMatch['relation']> {
  if (userId === otherId) return 'self'
  if (await hasBarrier(db, { userId, otherId }, 'blocked')) return 'blocked'
  const friendship = await readFriendship(db, [userId, otherId])
  if (friendship?.status === 'accepted') return 'friend'
  if (friendship?.requesterId === userId) return 'outgoing'
  return friendship?.status === 'pending' ? 'incoming' : 'none'
}

export async function findFriend(call: Call, lookup: FriendLookup): Promise<FriendMatch | null> {
  const rider = await lookUp(call, lookup)
  return rider && { ...rider, relation: await relationTo(call.db, call.actor.id, rider.id) }
}
