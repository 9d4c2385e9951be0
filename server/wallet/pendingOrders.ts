import type { OrderFailure } from '@nabda/core/contract/orders'
import { PENDING_DAYS } from '@nabda/core/rules/orders'
import { addMillis, DAY } from '@nabda/core/rules/time'
import { sql } from 'kysely'
import type { Context } from '../context'
import { transact } from '../db/transact'
import { Refusal } from '../refusal'
import { checkReceipt } from './receipts'
import { eachOnItsOwn, STORE_CALLS_PER_SWEEP } from './sweep'
import { failIfPending } from './unpaidOrders'

type Pending = { id: string; userId: string }
type Held = Pending & { productId: string; receipt: string }

const IS_PENDING = sql<boolean>`status = 'pending'`

async function fail(ctx: Context, { id, userId }: Pending, failure: OrderFailure): Promise<void> {
  await transact(ctx, { riderIds: [userId] }, (unit) => failIfPending(unit, id, failure))
}

async function askAgain(ctx: Context, held: Held): Promise<void> {
  try {
    const record = await checkReceipt(ctx, held)
    await transact(ctx, { riderIds: [held.userId] }, async (unit) => {
      const order = await record(unit)
      if (order.status === 'pending') unit.changes.riderIds.clear()
      // The payment had already reached us another way.
      if (order.id !== held.id) {
        await unit.db.deleteFrom('orders').where('id', '=', held.id).where(IS_PENDING).execute()
      }
    })
  } catch (error) {
    // Staff can still give a product the missing store id.
    if (!(error instanceof Refusal) || error.code === 'product_unknown') throw error
    await fail(ctx, held, 'refused')
  }
}

/** Picked at random, so that receipts which never settle cannot crowd out the rest. */
export async function settleHeldReceipts(ctx: Context): Promise<void> {
  const held = await ctx.db
    .selectFrom('orders')
    .select(['id', 'userId', 'productId', 'heldReceipt as receipt'])
    .where(IS_PENDING)
    .where('heldReceipt', 'is not', null)
    .orderBy(sql`random()`)
    .limit(STORE_CALLS_PER_SWEEP)
    .$narrowType<{ receipt: string }>()
    .execute()
  await eachOnItsOwn(ctx, held, (order) => askAgain(ctx, order))
}

export async function timeOutPendingOrders(ctx: Context): Promise<void> {
  const overdue = await ctx.db
    .selectFrom('orders')
    .select(['id', 'userId'])
    .where(IS_PENDING)
    .where('createdAt', '<', addMillis(ctx.clock.now(), -PENDING_DAYS * DAY))
    .execute()
  for (const order of overdue) await fail(ctx, order, 'timed_out')
}
