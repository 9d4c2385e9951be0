import { sql } from 'kysely'
import type { Context } from '../context'
import { updateOrder } from './orderQueries'
import { eachOnItsOwn, STORE_CALLS_PER_SWEEP } from './sweep'

/** Google Play refunds a purchase unless it hears within three days that it was delivered. */
export async function reportDeliveries(ctx: Context): Promise<void> {
  const due = await ctx.db
    .selectFrom('orders')
    .select(['id', 'provider', 'providerPaymentId'])
    .where(sql<boolean>`delivery_unreported`)
    .orderBy(sql`random()`)
    .limit(STORE_CALLS_PER_SWEEP)
    .$narrowType<{ provider: string; providerPaymentId: string }>()
    .execute()
  await eachOnItsOwn(ctx, due, async ({ id, provider, providerPaymentId }) => {
    const check = ctx.receiptChecks[provider]
    if (!check?.reportDelivery) return
    await check.reportDelivery(providerPaymentId)
    await updateOrder(ctx.db, id, { deliveryUnreported: false })
  })
}
