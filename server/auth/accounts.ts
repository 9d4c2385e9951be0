import { randomInt } from 'node:crypto'
import type { Language } from '@nabda/core/contract/account'
import type { Context } from '../context'
import type { Unit } from '../db/transact'
import { keyedHash } from './hashes'

// No 0, O, 1, I or L, which are misread when a code is passed on.
const LETTERS = 'ABCDEFGHJKMNPQRSTUVWXYZ'
const DIGITS = '23456789'

/** It starts with a letter, so that it can never be taken for a phone number. */
export function newFriendCode(): string {
  const pick = (from: string): string => from.charAt(randomInt(from.length))
  return pick(LETTERS) + Array.from({ length: 7 }, () => pick(LETTERS + DIGITS)).join('')
}

/**
 * The id of the address's account, made if there is none, and locked. A new account inherits a used
 * trial and a deactivation from one that was deleted.
 */
export async function ensureAccount(
  ctx: Pick<Context, 'env'>,
  { db, now }: Unit,
  email: string,
  language: Language = 'en',
): Promise<string> {
  const known = db.selectFrom('users').select('id').where('email', '=', email).forNoKeyUpdate()
  const existing = await known.executeTakeFirst()
  if (existing) return existing.id

  const departed = await db
    .selectFrom('departedAddresses')
    .selectAll()
    .where('emailHash', '=', keyedHash(ctx, email))
    .executeTakeFirst()
  const made = await db
    .insertInto('users')
    .values({
      email,
      language,
      friendCode: newFriendCode(),
      trialUsed: departed?.trialUsed ?? false,
      deactivatedAt: departed?.deactivated ? now : null,
      createdAt: now,
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst()
  return (made ?? (await known.executeTakeFirstOrThrow())).id
}
