import type { Lot, TrialStanding } from '@nabda/core/rules/credits'
import { type Insertable, type RawBuilder, sql } from 'kysely'
import { isoOf, rowsOf } from '../db/fragments'
import type { Db, Tables } from '../db/tables'
import type { Unit } from '../db/transact'
import { found } from '../refusal'

/** Over `users u`. Refunded orders count, and so does history from the studio's earlier system. */
export const HAS_EVER_PAID = `(u.has_imported_history
  or exists (select from orders where user_id = u.id and paid_at is not null))`

export type SpendableLot = Lot & { expiresAt: string }

/** Over `users u`: the lots that could pay for something now. */
export function spendableLots(now: Date): RawBuilder<SpendableLot[]> {
  return sql`(
    select coalesce(json_agg(json_build_object(
      'id', id, 'unlimited', unlimited, 'remaining', remaining,
      'expiresAt', ${sql.raw(isoOf('expires_at'))}) order by created_at, id), '[]')
    from credit_lots
    where user_id = u.id and expires_at >= ${now} and voided_at is null
      and (unlimited or remaining > 0))`
}

export type Means = TrialStanding & { lots: SpendableLot[] }

/** What she could pay with. */
export async function readMeans(db: Db, userId: string, now: Date): Promise<Means> {
  const [means] = await rowsOf(
    db,
    sql<Means>`
      select u.trial_used, ${sql.raw(HAS_EVER_PAID)} as has_ever_paid, ${spendableLots(now)} as lots
      from users u where u.id = ${userId}`,
  )
  return found(means)
}

export type LedgerRow = Omit<Insertable<Tables['ledger']>, 'id' | 'createdAt'>

/** The database applies each row to its lot. The lot's owner must be locked. */
export async function appendToLedger(unit: Unit, rows: LedgerRow[]): Promise<void> {
  if (rows.length === 0) return
  await unit.db
    .insertInto('ledger')
    .values(rows.map((row) => ({ ...row, createdAt: unit.now })))
    .execute()
}
