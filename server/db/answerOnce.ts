import type { Call } from '../context'
import type { Locks } from './locks'
import { readStoredReplies, type ReplyKey, storeReplies } from './storedReplies'
import { type FindLocks, transact, type Work } from './transact'

export function getReplyKey({ actor, requestHash }: Call): ReplyKey {
  return { userId: actor.id, requestHash }
}

export async function findStoredReply<Reply>(call: Call): Promise<{ reply: Reply } | undefined> {
  const [stored] = await readStoredReplies<Reply>(call.db, [getReplyKey(call)])
  return stored
}

/**
 * Returns the stored reply of `call` if `write` fails. A handler needs it around any check that
 * precedes its `answerOnce` and can refuse a repeat, such as a rate limit.
 */
export async function replayOnError<Reply>(
  call: Call,
  write: () => Promise<Reply>,
): Promise<Reply> {
  try {
    return await write()
  } catch (error) {
    const stored = await findStoredReply<Reply>(call)
    if (!stored) throw error
    return stored.reply
  }
}

/**
 * `transact` for a route's write, whose result is the route's reply. Under an Idempotency-Key the
 * reply is stored in the same transaction. A repeat then fails, on a rule or on that row's key, is
 * rolled back, and gets the first answer.
 */
export function answerOnce<Reply>(
  call: Call,
  locks: Locks | FindLocks,
  work: Work<Reply>,
): Promise<Reply> {
  return replayOnError(call, () =>
    transact(call, locks, async (unit) => {
      const reply = await work(unit)
      await storeReplies(unit, [{ ...getReplyKey(call), reply }])
      return reply
    }),
  )
}
