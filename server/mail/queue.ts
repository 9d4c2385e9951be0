import type { Language } from '@nabda/core/contract/account'
import type { Unit } from '../db/transact'
import { enqueueJob } from '../jobs/enqueue'
import type { Letter } from './letter'

/**
 * Written in her language, kept with the transaction, and sent after it commits, however long the
 * mail server is away. A deleted account gets nothing.
 */
export async function queueMail(
  { db, now }: Pick<Unit, 'db' | 'now'>,
  userId: string,
  write: (language: Language) => Letter,
): Promise<void> {
  const rider = await db
    .selectFrom('users')
    .select('language')
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst()
  if (!rider) return
  const letter = JSON.stringify(write(rider.language))
  await db
    .insertInto('mailOutbox')
    .values({ userId, language: rider.language, letter, createdAt: now, nextTryAt: now })
    .execute()
  await enqueueJob(db, 'sendMail')
}
