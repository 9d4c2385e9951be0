import type { Order } from '@nabda/core/contract/orders'
import {
  balanceOf,
  inSpendingOrder,
  isExpired,
  isTrialAvailable,
  purchaseExpiry,
  type TrialStanding,
} from '@nabda/core/rules/credits'
import { UNLIMITED } from '@nabda/core/rules/orders'
import { toIso } from '@nabda/core/rules/time'
import { Refusal } from '../../server/refusal'
import { readReceipt, STAND_IN } from '../billing/receipt'
import { byId, type FakeRoutes, type FakeState, newId } from './state'

export function meansOf(
  state: FakeState,
  userId: string,
): TrialStanding & { lots: FakeState['lots'] } {
  return {
    trialUsed: byId(state.users, userId).trialUsed,
    hasEverPaid: state.orders.some((order) => order.userId === userId && order.paidAt),
    lots: state.lots.filter((lot) => lot.userId === userId),
  }
}

export function addLot(
  state: FakeState,
  userId: string,
  credits: number,
  expiresAt: Date,
  order?: Order,
): void {
  const total = Math.max(0, credits)
  state.lots.push({
    id: newId(),
    userId,
    orderId: order?.id ?? null,
    reason: order ? 'purchase' : 'staff',
    product: order ?? null,
    unlimited: credits === UNLIMITED,
    total,
    remaining: total,
    lapsed: 0,
    expiresAt: toIso(expiresAt),
  })
}

export const walletRoutes = {
  listProducts: (state, _, me) => ({
    products: state.products,
    providers: [STAND_IN],
    purchaseTag: me.id,
  }),

  readWallet: (state, _, me) => {
    const means = meansOf(state, me.id)
    const lots = inSpendingOrder(means.lots).map((lot) => {
      const left = lot.unlimited || lot.remaining > 0 ? 'active' : 'used'
      return { ...lot, state: isExpired(lot, state.now) ? 'expired' : left } as const
    })
    return {
      balance: balanceOf(lots, state.now),
      trialAvailable: isTrialAvailable(means),
      membershipEndsAt:
        lots.findLast((lot) => lot.unlimited && lot.state === 'active')?.expiresAt ?? null,
      lots,
      orders: state.orders.filter((order) => order.userId === me.id).reverse(),
      ordersCursor: null,
    }
  },

  createOrder: (state, { body }, me) => {
    const paid = body.receipt ? readReceipt(body.receipt) : null
    if (paid === undefined) throw new Refusal('receipt_invalid')
    if (paid && paid.accountTag !== me.id) throw new Refusal('receipt_not_yours')
    const seen = paid && state.orders.find((order) => order.providerPaymentId === paid.id)
    if (seen) return seen
    const named = paid?.storeId ?? body.productId
    const product = state.products.find(({ id, storeId }) => named === id || named === storeId)
    if (!product) throw new Refusal('product_unknown')

    const unpaid = body.error === 'pending' ? 'pending' : 'failed'
    const terms = { ...product, unlimited: product.credits === UNLIMITED }
    const expiresAt = purchaseExpiry(terms, meansOf(state, me.id).lots, state.now)
    const pending = state.orders.find(
      (o) => o.userId === me.id && o.productId === product.id && o.status === 'pending',
    )
    const order: Order = {
      ...product,
      ...{
        id: pending?.id ?? newId(),
        number: 1001 + state.orders.length,
        userId: me.id,
        productId: product.id,
      },
      ...{
        amountQar: product.priceQar,
        charged: null,
        sandbox: false,
        createdAt: state.now,
        refundedAt: null,
      },
      provider: paid && STAND_IN,
      providerPaymentId: paid && paid.id,
      status: paid ? 'paid' : unpaid,
      failure: !paid && unpaid === 'failed' ? 'declined' : null,
      message: body.message ?? null,
      paidAt: paid && state.now,
      expiresAt: paid && toIso(expiresAt),
    }
    state.orders = [...state.orders.filter((other) => other !== pending), order]
    if (paid) addLot(state, me.id, product.credits, expiresAt, order)
    return order
  },
} satisfies FakeRoutes
