import type { Context } from '../context'
import { transact } from '../db/transact'
import { Refusal } from '../refusal'
import { claimPayment, recordPayment } from './payments'
import type { Payment } from './receiptCheck'
import { noteRefunds } from './storeRefunds'

async function creditOwner(ctx: Context, provider: string, payment: Payment): Promise<void> {
  try {
    const claim = await claimPayment(ctx, provider, payment)
    await transact(ctx, { riderIds: [claim.userId] }, (unit) => recordPayment(unit, claim))
  } catch (error) {
    if (!(error instanceof Refusal)) throw error
    ctx.log.warn({ provider, code: error.code }, 'a payment that a store reported was refused')
    // A 5xx makes the store try again, by when staff may have added the product.
    if (error.code === 'product_unknown') throw new Refusal('unavailable')
  }
}

/** A store's own word of a payment or a refund, which arrives even if her phone never does. */
export async function hearStore(ctx: Context, provider: string, body: unknown): Promise<void> {
  const news = await ctx.receiptChecks[provider]?.readNotification?.(body)
  if (!news) throw new Refusal('bad_input', 'body: is not signed by the store', 'body')
  if (news.refund) await noteRefunds(ctx, provider, [news.refund])
  if (news.payment) await creditOwner(ctx, provider, news.payment)
}
