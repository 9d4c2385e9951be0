import type { User } from '@nabda/core/contract/account'
import type { FriendCircle } from '@nabda/core/contract/friends'
import { readUser } from '../account/queries'
import { newFriendCode } from '../auth/accounts'
import type { Call } from '../context'
import { answerOnce } from '../db/answerOnce'
import { Refusal } from '../refusal'
import { readCircle } from './circleQueries'
import { changePair, keepQuietTo } from './pair'
import {
  deleteFriendship,
  hasBarrier,
  liftBarrier,
  raiseBarrier,
  readCandidates,
  setFriendshipStatus,
} from './queries'

export function listFriends({ db, actor, clock }: Call): Promise<FriendCircle> {
  return readCircle(db, actor.id, clock.now())
}

export function removeFriend(call: Call, friendId: string): Promise<void> {
  return changePair(call, friendId, async ({ db }, friendship) => {
    if (friendship?.status !== 'accepted') throw new Refusal('not_found')
    await deleteFriendship(db, friendship)
  })
}

/** To the other rider it looks like a removal, a withdrawal or a request still unanswered. */
export function blockRider(call: Call, otherId: string): Promise<void> {
  const userId = call.actor.id
  return changePair(call, otherId, async (unit, friendship) => {
    if (otherId === userId) throw new Refusal('own_account')
    const [other] = await readCandidates(unit.db, { id: otherId })
    if (!other?.setUpAt) throw new Refusal('not_found')
    await raiseBarrier(unit.db, { userId, otherId, kind: 'blocked' })

    if (friendship?.status === 'accepted' || friendship?.requesterId === userId) {
      await deleteFriendship(unit.db, friendship)
      return
    }
    if (friendship) await setFriendshipStatus(unit.db, friendship.id, 'declined')
    keepQuietTo(unit, otherId)
  })
}

/** A request that only the block held back now reaches her. */
export function unblockRider(call: Call, otherId: string): Promise<void> {
  const userId = call.actor.id
  return changePair(call, otherId, async (unit, friendship) => {
    const [other] = await readCandidates(unit.db, { id: otherId })
    if (!other) throw new Refusal('not_found')
    await liftBarrier(unit.db, { userId, otherId, kind: 'blocked' })
    const wasHeldBack = friendship?.status === 'declined' && friendship.addresseeId === userId
    if (wasHeldBack && !(await hasBarrier(unit.db, { userId, otherId }, 'declined'))) {
      await setFriendshipStatus(unit.db, friendship.id, 'pending')
    }
    keepQuietTo(unit, otherId)
  })
}

export function renewFriendCode(call: Call): Promise<User> {
  const { id } = call.actor
  return answerOnce(call, { riderIds: [id] }, async ({ db }) => {
    const user = await readUser(db, id)
    const friendCode = newFriendCode()
    await db.updateTable('users').set({ friendCode }).where('id', '=', id).execute()
    return { ...user, friendCode }
  })
}
