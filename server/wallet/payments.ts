import { id as uuid } from '@nabda/core/contract/fields'
import type { Order } from '@nabda/core/contract/orders'
import { isShopPrice, termsFor } from '@nabda/core/rules/orders'
import type { Context } from '../context'
import type { Unit } from '../db/transact'
import { enqueueJob } from '../jobs/enqueue'
import { Refusal } from '../refusal'
import { deliver } from './delivery'
import { productOf, tellStaff } from './orderNotices'
import {
  findAwaitingReceipt,
  findByPayment,
  findByReceipt,
  insertOrder,
  type OrderRow,
  snapshotTerms,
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

/**
 * A pending order keeps its terms across a product edit. A store does not report a refused pending
 * payment, so a payment charged at the edited price is a new purchase and gets the edited terms.
 */
function selectTerms(
  listedTerms: ProductTerms,
  pendingOrder: Order | undefined,
  { charged, paidAt }: { charged: Payment['charged']; paidAt: Date },
): ProductTerms {
  if (pendingOrder?.productId !== listedTerms.productId) return listedTerms
  if (new Date(pendingOrder.createdAt) > paidAt) return listedTerms
  const isChargedEditedPrice =
    charged &&
    isShopPrice(charged, listedTerms.priceQar) &&
    !isShopPrice(charged, pendingOrder.amountQar)
  return isChargedEditedPrice ? listedTerms : { ...pendingOrder, priceQar: pendingOrder.amountQar }
}

/** The order that this payment settles, if any, and the terms for the payment's whole quantity. */
async function readSale(
  { db, now }: Unit,
  { userId, payment, receiptHash }: Claim,
): Promise<{ pendingOrder?: Order; terms: ProductTerms }> {
  const paidAt = payment.paidAt ?? now
  const listedTerms = await findTermsWhenPaid(db, payment.storeId, paidAt)
  if (!listedTerms) throw new Refusal('product_unknown')
  const pendingOrder =
    (receiptHash && (await findByReceipt(db, userId, receiptHash))) ??
    (await findAwaitingReceipt(db, userId, listedTerms.productId))
  const unitTerms = selectTerms(listedTerms, pendingOrder, { charged: payment.charged, paidAt })
  return { pendingOrder, terms: { ...unitTerms, ...termsFor(unitTerms, payment.quantity) } }
}

/** Makes one order and one lot of a payment, however often it is reported. Lock its rider first. */
export async function recordPayment(unit: Unit, claim: Claim): Promise<Order> {
  const { userId, provider, payment, receiptHash } = claim
  const recorded = await findByPayment(unit.db, provider, payment.id)
  if (recorded) return recorded

  const { pendingOrder, terms } = await readSale(unit, claim)
  const refunded = await isRefundedByStore(unit.db, provider, payment.id)
  const { charged, sandbox } = payment
  const row: OrderRow = {
    ...snapshotTerms(terms),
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
  const order = pendingOrder
    ? await updateOrder(unit.db, pendingOrder.id, { ...row, heldReceipt: null, failure: null })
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
