import type { ParsedInput } from '@nabda/core/contract'
import type { ClassInvites, Invite } from '@nabda/core/contract/friends'
import { shortName } from '@nabda/core/format/riderName'
import { inviteObstacle, INVITES_PER_CLASS } from '@nabda/core/rules/invites'
import type { Call, Context } from '../context'
import { answerOnce } from '../db/answerOnce'
import type { Reader } from '../db/transact'
import { queueNotices } from '../notices/queue'
import { found, Refusal } from '../refusal'
import { expireStartedInvites, insertInvite, readInviteFacts } from './inviteQueries'
import { readFriendship } from './queries'
import { ownName } from './search'

async function asSeenBySender(
  { db, now }: Reader,
  senderId: string,
  classId: string,
): Promise<ClassInvites> {
  const facts = found(await readInviteFacts(db, senderId, classId))
  const unanswered = inviteObstacle(facts.class, now) ? 'expired' : 'sent'
  return {
    class: facts.class,
    invites: facts.invites.map(({ isSeenRiding, ...invite }) => ({
      ...invite,
      status: isSeenRiding ? 'booked' : unanswered,
    })),
    invitesLeft: INVITES_PER_CLASS - facts.invites.length,
  }
}

export function listSentInvites(call: Call, classId: string): Promise<ClassInvites> {
  return asSeenBySender({ db: call.db, now: call.clock.now() }, call.actor.id, classId)
}

export function sendInvite(call: Call, input: ParsedInput<'sendInvite'>): Promise<Invite> {
  const fromUserId = call.actor.id
  const { toUserId } = input.body
  const classId = input.params.id
  const riderIds = [fromUserId, toUserId]

  return answerOnce(call, { classIds: [classId], riderIds }, async (unit) => {
    const before = await asSeenBySender(unit, fromUserId, classId)
    const friendship = await readFriendship(unit.db, riderIds)
    if (friendship?.status !== 'accepted') throw new Refusal('not_found')
    const obstacle = inviteObstacle(before.class, unit.now)
    if (obstacle) throw new Refusal(obstacle)
    const isHers = (invite: Invite): boolean => invite.toUserId === toUserId
    if (before.invites.some(isHers)) throw new Refusal('already_invited')
    if (before.invitesLeft <= 0) throw new Refusal('invite_limit')

    await insertInvite(unit.db, { fromUserId, toUserId, classId }, unit.now)
    const friendName = shortName(await ownName(unit.db, fromUserId))
    await queueNotices(unit, [
      {
        userId: toUserId,
        aboutUserId: fromUserId,
        event: { kind: 'invite', class: before.class, friendId: fromUserId, friendName },
      },
    ])
    // The class was locked only to hold off its cancellation. Nothing about it changed.
    unit.changes.classIds.clear()
    return found((await asSeenBySender(unit, fromUserId, classId)).invites.find(isHers))
  })
}

export function dismissInvite(call: Call, id: string): Promise<void> {
  return answerOnce(call, { riderIds: [call.actor.id] }, async ({ db }) => {
    const hers = db
      .updateTable('invites')
      .set({ dismissed: true })
      .where('id', '=', id)
      .where('toUserId', '=', call.actor.id)
    found(await hers.returning('id').executeTakeFirst())
  })
}

export function expireInvites({ db, clock }: Context): Promise<void> {
  return expireStartedInvites(db, clock.now())
}
