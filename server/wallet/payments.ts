import { id as uuid } from '@nabda/core/contract/fields'
import type { Order } from '@nabda/core/contract/orders'
import { isShopPrice, termsFor } from '@nabda/core/rules/orders'
import type { Context } from '../context'
import type { Unit } from '../db/transact'
import { enqueueJob } from '../jobs/enqueue'
import { Refusal } from '../refusal'
import { deliver, soldWith } from './delivery'
import { productOf, tellStaff } from './orderNotices'
import {
  findAwaitingReceipt,
  findByPayment,
  findByReceipt,
  insertOrder,
  type OrderRow,
  updateOrder,
} from './orderQueries'
import { findTermsWhenPaid, type ProductTerms } from './productQueries'
import type { Payment } from './receiptCheck'
import { isRefundedByStore } from './refundQueries'

/** A verified payment, and the account that it was made for. */
type Claim = {
  userId: string
  provider: string
  payment: Payment
  reportsDelivery: boolean
  receiptHash?: Buffer
}

/** Finds whose payment it is. `senderId` is the rider who says that it is hers. */
export async function claimPayment(
  ctx: Context,
  provider: string,
  payment: Payment,
  senderId?: string,
): Promise<Claim> {
  const owner = await ctx.db
    .selectFrom('users')
    .select(['id', 'email'])
    .where('purchaseTag', '=', uuid.safeParse(payment.accountTag).data ?? null)
    .executeTakeFirst()
  if (!owner || (senderId && owner.id !== senderId)) throw new Refusal('receipt_not_yours')
  // Sandbox purchases are free, and reviewers and testers make them against the live server.
  if (payment.sandbox && !ctx.env.STORE_SANDBOX_ACCOUNTS.includes(owner.email ?? '')) {
    throw new Refusal('receipt_sandbox')
  }
  const reportsDelivery = ctx.receiptChecks[provider]?.reportDelivery !== undefined
  return { userId: owner.id, provider, payment, reportsDelivery }
}

/** The order that was waiting for this payment, if any, and the terms that she was sold. */
async function readSale(
  { db, now }: Unit,
  { userId, payment, receiptHash }: Claim,
): Promise<{ waiting?: Order; terms: ProductTerms }> {
  const paidAt = payment.paidAt ?? now
  const listed = await findTermsWhenPaid(db, payment.storeId, paidAt)
  if (!listed) throw new Refusal('product_unknown')
  const { productId } = listed
  const waiting =
    (receiptHash && (await findByReceipt(db, userId, receiptHash))) ??
    (await findAwaitingReceipt(db, userId, productId))
  const orderedFirst = waiting?.productId === productId && new Date(waiting.createdAt) <= paidAt
  const each = orderedFirst ? { ...waiting, priceQar: waiting.amountQar } : listed
  return { waiting, terms: { productId, ...termsFor(each, payment.quantity) } }
}

/** Makes one order and one lot of a payment, however often it is reported. Lock its rider first. */
export async function recordPayment(unit: Unit, claim: Claim): Promise<Order> {
  const { userId, provider, payment, receiptHash } = claim
  const recorded = await findByPayment(unit.db, provider, payment.id)
  if (recorded) return recorded

  const { waiting, terms } = await readSale(unit, claim)
  const refunded = await isRefundedByStore(unit.db, provider, payment.id)
  const { charged, sandbox } = payment
  const row: OrderRow = {
    ...soldWith(terms),
    ...(charged?.currency === 'QAR' && { amountQar: charged.amount }),
    chargedAmount: charged?.amount,
    chargedCurrency: charged?.currency,
    userId,
    provider,
    providerPaymentId: payment.id,
    receiptHash,
    sandbox,
    status: refunded ? 'refunded' : 'paid',
    deliveryUnreported: claim.reportsDelivery && !refunded,
    paidAt: unit.now,
    refundedAt: refunded ? unit.now : null,
  }
  const order = waiting
    ? await updateOrder(unit.db, waiting.id, { ...row, heldReceipt: null, failure: null })
    : await insertOrder(unit, row)
  if (refunded) return order

  if (charged && !sandbox && !isShopPrice(charged, terms.priceQar)) {
    await tellStaff(unit, {
      kind: 'price_mismatch',
      product: productOf(order),
      priceQar: terms.priceQar,
      charged: charged.amount,
      currency: charged.currency,
    })
  }
  if (claim.reportsDelivery) await enqueueJob(unit.db, 'reportDeliveries')
  return deliver(unit, order, userId)
}
