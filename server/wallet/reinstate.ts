import type { Order } from '@nabda/core/contract/orders'
import { expiryAfterReversal } from '@nabda/core/rules/orders'
import { toIso } from '@nabda/core/rules/time'
import { appendToLedger } from '../credits/queries'
import type { Unit } from '../db/transact'
import { deliver } from './delivery'
import { closureOf, productOf, tellBuyer } from './orderNotices'
import { updateOrder } from './orderQueries'
import { countVoidedCredits, readLotsAround } from './refundQueries'

/** Undoes a refund that its store reversed. Bookings stay cancelled, but their credits come back. */
export async function reinstate(unit: Unit, { id: orderId, userId }: Order): Promise<void> {
  const { db, now } = unit
  const order = await updateOrder(db, orderId, { status: 'paid', refundedAt: null })
  const lots = await readLotsAround(db, order, now)
  const lot = lots.find((each) => each.orderId === orderId)
  // It was refunded before its receipt first came.
  if (!lot) return void (await deliver(unit, order, null))
  if (!lot.voidedAt || (await closureOf(unit, userId)) === 'deleted') return

  const credits = await countVoidedCredits(db, userId, lot.id)
  const expiresAt = expiryAfterReversal(
    { ...lot, remaining: credits, validityDays: order.validityDays, voidedAt: lot.voidedAt },
    lots.filter((each) => each !== lot),
    now,
  )
  await db
    .updateTable('creditLots')
    .set({ voidedAt: null, expiresAt })
    .where('id', '=', lot.id)
    .execute()
  await appendToLedger(unit, [
    { userId, orderId, lotId: lot.id, kind: 'reinstated', delta: credits },
  ])
  if (expiresAt < now || (!lot.unlimited && credits === 0)) return
  await tellBuyer(unit, order, {
    kind: 'order_reinstated',
    product: productOf(order),
    expiresAt: toIso(expiresAt),
  })
}
