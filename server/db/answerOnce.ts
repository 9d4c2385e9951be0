import type { Call } from '../context'
import type { Locks } from './locks'
import { type FindLocks, transact, type Work } from './transact'

/**
 * `transact` for a route's write, whose result is the route's reply. Under an Idempotency-Key the
 * reply is stored in the same transaction. A repeat then fails, on a rule or on that row's key, is
 * rolled back, and gets the first answer.
 */
export async function answerOnce<Reply>(
  call: Call,
  locks: Locks | FindLocks,
  work: Work<Reply>,
): Promise<Reply> {
  const { actor, requestHash } = call
  if (!requestHash) return transact(call, locks, work)
  try {
    return await transact(call, locks, async (unit) => {
      const reply = await work(unit)
      await unit.db
        .insertInto('storedReplies')
        .values({
          userId: actor.id,
          requestHash,
          reply: JSON.stringify(reply ?? null),
          createdAt: unit.now,
        })
        .execute()
      return reply
    })
  } catch (error) {
    const first = await call.db
      .selectFrom('storedReplies')
      .select('reply')
      .where('userId', '=', actor.id)
      .where('requestHash', '=', requestHash)
      .executeTakeFirst()
    if (!first) throw error
    return first.reply as Reply
  }
}
