import type { Lot, TrialStanding } from '@nabda/core/rules/credits'
import { type Insertable, type RawBuilder, sql } from 'kysely'
import { isAnyOf, isoOf, rowsOf, toJsonParameter } from '../db/fragments'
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
  await sql`
    insert into ledger
      (user_id, lot_id, kind, delta, actor_id, booking_id, order_id, note, created_at)
    select *, ${unit.now}::timestamptz
    from json_to_recordset(${toJsonParameter(rows)}) input("userId" uuid, "lotId" uuid, kind text,
      delta int, "actorId" uuid, "bookingId" uuid, "orderId" uuid, note text)
  `.execute(unit.db)
}

export type OwnedLot = Lot & {
  userId: string
  expiresAt: Date
  voidedAt: Date | null
  ownerDeletedAt: Date | null
}

export async function readLotsById(db: Db, lotIds: string[]): Promise<OwnedLot[]> {
  if (lotIds.length === 0) return []
  return db
    .selectFrom('creditLots as l')
    .innerJoin('users as u', 'u.id', 'l.userId')
    .select(['l.id', 'l.userId', 'l.unlimited', 'l.remaining', 'l.expiresAt', 'l.voidedAt'])
    .select('u.deletedAt as ownerDeletedAt')
    .where(isAnyOf('l.id', lotIds))
    .execute()
}

export async function updateLotExpiries(
  db: Db,
  lots: { id: string; expiresAt: Date }[],
): Promise<void> {
  if (lots.length === 0) return
  await sql`
    update credit_lots l set expires_at = input."expiresAt"
    from json_to_recordset(${toJsonParameter(lots)}) input(id uuid, "expiresAt" timestamptz)
    where l.id = input.id
  `.execute(db)
}
