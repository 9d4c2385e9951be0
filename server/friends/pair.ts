import { readUser } from '../account/queries'
import type { Call } from '../context'
import { answerOnce } from '../db/answerOnce'
import type { Unit } from '../db/transact'
import { type Friendship, readFriendship } from './queries'

/** A write between her and one other rider, with both locked. */
export function changePair<Reply>(
  call: Call,
  otherId: string,
  work: (unit: Unit, friendship: Friendship | undefined) => Promise<Reply>,
): Promise<Reply> {
  const riderIds = [call.actor.id, otherId]
  return answerOnce(call, { riderIds }, async (unit) => {
    // She may have deleted her account while this waited for the lock.
    await readUser(unit.db, call.actor.id)
    return work(unit, await readFriendship(unit.db, riderIds))
  })
}

/** A live message with nothing new behind it would give a decline or a block away. */
export function keepQuietTo(unit: Unit, riderId: string): void {
  unit.changes.riderIds.delete(riderId)
}
