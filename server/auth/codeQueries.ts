import type { Db } from '../db/tables'
import type { CodePurpose } from '../db/tables/accounts'

type CodeKey = { emailHash: Buffer; purpose: CodePurpose }

/** A new code replaces the last. */
export async function saveCode(
  db: Db,
  key: CodeKey,
  codeHash: Buffer,
  expiresAt: Date,
): Promise<void> {
  const fresh = { codeHash, expiresAt, tries: 0 }
  await db
    .insertInto('oneTimeCodes')
    .values({ ...key, ...fresh })
    .onConflict((conflict) => conflict.columns(['emailHash', 'purpose']).doUpdateSet(fresh))
    .execute()
}

export async function takeCodeTry(db: Db, key: CodeKey, most: number, now: Date): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('oneTimeCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where((eb) => eb.and(key))
    .where('tries', '<', most)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow()
  return numUpdatedRows > 0
}

export async function deleteCode(db: Db, key: CodeKey, codeHash: Buffer): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('oneTimeCodes')
    .where((eb) => eb.and({ ...key, codeHash }))
    .executeTakeFirstOrThrow()
  return numDeletedRows > 0
}
