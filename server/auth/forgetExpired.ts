import { addMillis, DAY } from '@nabda/core/rules/time'
import type { Context } from '../context'

const STORED_REPLY_LIFETIME = DAY

export async function forgetExpired({ db, clock }: Context): Promise<void> {
  const now = clock.now()
  await db.deleteFrom('oneTimeCodes').where('expiresAt', '<', now).execute()
  await db.deleteFrom('sessions').where('expiresAt', '<', now).execute()
  await db
    .deleteFrom('storedReplies')
    .where('createdAt', '<', addMillis(now, -STORED_REPLY_LIFETIME))
    .execute()
  // The rate limiter keeps the system's time.
  await db.deleteFrom('rateLimits').where('expire', '<', Date.now()).execute()
}
