import {
  type Order,
  orderFailure,
  type OrderFailure,
  type PurchaseReport,
} from '@nabda/core/contract/orders'
import type { Unit } from '../db/transact'
import { found } from '../refusal'
import {
  findAwaitingReceipt,
  insertOrder,
  readOrder,
  snapshotTerms,
  updateOrder,
} from './orderQueries'
import { findTerms } from './productQueries'

type Attempt = PurchaseReport & { userId: string }

/** A store keeps one pending payment for each product, so a second report joins the first. */
export async function openPendingOrder(unit: Unit, { userId, productId }: Attempt): Promise<Order> {
  const terms = found(await findTerms(unit.db, productId))
  const open = await findAwaitingReceipt(unit.db, userId, terms.productId)
  return open ?? insertOrder(unit, { ...snapshotTerms(terms), userId, status: 'pending' })
}

export async function recordFailure(unit: Unit, attempt: Attempt): Promise<Order> {
  return insertOrder(unit, {
    ...snapshotTerms(found(await findTerms(unit.db, attempt.productId))),
    userId: attempt.userId,
    status: 'failed',
    failure: orderFailure.catch('declined').parse(attempt.error),
    message: attempt.message || null,
  })
}

export async function failIfPending(unit: Unit, id: string, failure: OrderFailure): Promise<Order> {
  const order = await readOrder(unit.db, id)
  if (order.status !== 'pending') return order
  return updateOrder(unit.db, id, { status: 'failed', failure, heldReceipt: null })
}
