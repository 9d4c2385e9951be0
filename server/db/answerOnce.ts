import type { Call } from '../context'
import type { Locks } from './locks'
import { readStoredReplies, storeReplies } from './storedReplies'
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
  const key = { userId: call.actor.id, requestHash: call.requestHash }
  try {
    return await transact(call, locks, async (unit) => {
      const reply = await work(unit)
      await storeReplies(unit, [{ ...key, reply }])
      return reply
    })
  } catch (error) {
    const [stored] = key.requestHash ? await readStoredReplies<Reply>(call.db, [key]) : []
    if (!stored) throw error
    return stored.reply
  }
}
