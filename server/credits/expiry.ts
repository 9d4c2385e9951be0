import type { Context } from '../context'
import { isAnyOf } from '../db/fragments'
import { transact, type Unit } from '../db/transact'
import { appendToLedger } from './queries'

const RIDERS_AT_A_TIME = 200

/** Empties the expired lots of riders who are locked. */
export async function lapseExpiredLots(unit: Unit, riderIds: string[]): Promise<void> {
  const lots = await unit.db
    .selectFrom('creditLots')
    .select(['id', 'userId', 'remaining'])
    .where(isAnyOf('userId', riderIds))
    .where('expiresAt', '<', unit.now)
    .where('remaining', '>', 0)
    .execute()
  await appendToLedger(
    unit,
    lots.map(({ id, userId, remaining }) => ({
      userId,
      lotId: id,
      kind: 'expired',
      delta: -remaining,
    })),
  )
}

export async function expireLots(ctx: Context): Promise<void> {
  const owners = await ctx.db
    .selectFrom('creditLots')
    .select('userId')
    .where('expiresAt', '<', ctx.clock.now())
    .where('remaining', '>', 0)
    .limit(RIDERS_AT_A_TIME)
    .execute()
  if (owners.length === 0) return
  const riderIds = owners.map((owner) => owner.userId)
  await transact(ctx, { riderIds }, (unit) => lapseExpiredLots(unit, riderIds))
  if (owners.length === RIDERS_AT_A_TIME) await expireLots(ctx)
}
