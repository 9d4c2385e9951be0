import type { ParsedInput } from '@nabda/core/contract'
import type { SignedIn } from '@nabda/core/contract/auth'
import { readUser } from '../account/queries'
import type { Context, PublicCall } from '../context'
import { transact } from '../db/transact'
import { Refusal } from '../refusal'
import { ensureAccount } from './accounts'
import { redeemCode } from './codes'
import { openSession } from './sessions'

/** For a rider who has proved who she is. */
export function signIn(ctx: Context, userId: string): Promise<SignedIn> {
  return transact(ctx, { riderIds: [userId] }, async (unit) => {
    const { deactivatedAt } = await unit.db
      .selectFrom('users')
      .select('deactivatedAt')
      .where('id', '=', userId)
      .executeTakeFirstOrThrow()
    if (deactivatedAt) throw new Refusal('account_deactivated')
    return { user: await readUser(unit.db, userId), token: await openSession(unit, userId) }
  })
}

export async function signInWithCode(
  call: PublicCall,
  { body }: ParsedInput<'verifyCode'>,
): Promise<SignedIn> {
  await redeemCode(call, 'sign_in', body)
  // Committed even if she is then turned away, so that staff have an account to reactivate.
  const userId = await transact(call, {}, (unit) =>
    ensureAccount(call, unit, body.email, body.language),
  )
  return signIn(call, userId)
}
