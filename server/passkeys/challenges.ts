import { hash } from 'node:crypto'
import { addMillis, MINUTE } from '@nabda/core/rules/time'
import type { Context } from '../context'
import type { Unit } from '../db/transact'
import { Refusal } from '../refusal'

export const CHALLENGE_LIFETIME = 5 * MINUTE

/** `userId` is null for a sign-in. A rider's new challenge replaces her last. */
export async function saveChallenge(
  { db, clock }: Context,
  challenge: string,
  userId: string | null,
): Promise<void> {
  const fresh = {
    challengeHash: hash('sha256', challenge, 'buffer'),
    expiresAt: addMillis(clock.now(), CHALLENGE_LIFETIME),
  }
  await db
    .insertInto('passkeyChallenges')
    .values({ ...fresh, userId })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(fresh))
    .execute()
}

type Verify<Result> = (expectedChallenge: (challenge: string) => boolean) => Promise<Result>

/**
 * Runs one of the library's checks, which throw whatever is wrong, then uses up the challenge that
 * was signed. That step is outside the library's call, so that a database fault is not a refusal.
 */
export async function verifyOnce<Result extends { verified: boolean }>(
  { db, now }: Unit,
  userId: string | null,
  verify: Verify<Result>,
): Promise<Result> {
  let signed = ''
  const result = await verify((challenge) => {
    signed = String(challenge)
    return true
  }).catch(() => null)
  if (!result?.verified) throw new Refusal('passkey_rejected')

  const used = await db
    .deleteFrom('passkeyChallenges')
    .where('challengeHash', '=', hash('sha256', signed, 'buffer'))
    .where('expiresAt', '>', now)
    .returning('userId')
    .executeTakeFirst()
  if (used?.userId !== userId) throw new Refusal('passkey_rejected')
  return result
}

export async function forgetChallenges({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('passkeyChallenges').where('expiresAt', '<', clock.now()).execute()
}
