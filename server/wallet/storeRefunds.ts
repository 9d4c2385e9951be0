import { riderWithHerClasses } from '../bookings/release'
import type { Context } from '../context'
import { transact } from '../db/transact'
import { readOrder } from './orderQueries'
import type { RefundNews } from './receiptCheck'
import { refund } from './refund'
import { readOutOfStep, saveRefundNews } from './refundQueries'
import { reinstate } from './reinstate'
import { eachOnItsOwn } from './sweep'

/** Also a sweep, for news saved just before a crash or while its receipt was being recorded. */
export async function followStoreRefunds(ctx: Context): Promise<void> {
  for (const { id, userId } of await readOutOfStep(ctx.db)) {
    await transact(ctx, riderWithHerClasses(userId), async (unit) => {
      const stillOutOfStep = await readOutOfStep(unit.db)
      if (!stillOutOfStep.some((each) => each.id === id)) return
      const order = await readOrder(unit.db, id)
      if (order.status === 'paid') await refund(unit, order, { actorId: null })
      else await reinstate(unit, order)
    })
  }
}

export async function noteRefunds(
  ctx: Context,
  provider: string,
  news: RefundNews[],
): Promise<void> {
  await saveRefundNews(ctx.db, provider, news)
  await followStoreRefunds(ctx)
}

export function fetchStoreRefunds(ctx: Context): Promise<void> {
  return eachOnItsOwn(ctx, Object.entries(ctx.receiptChecks), async ([provider, check]) => {
    if (check.listRefunds) await noteRefunds(ctx, provider, await check.listRefunds())
  })
}
