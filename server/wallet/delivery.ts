import type { Order } from '@nabda/core/contract/orders'
import { expiryOfTerms, UNLIMITED } from '@nabda/core/rules/orders'
import { grantLot } from '../credits/grantLot'
import { appendToLedger, readMeans } from '../credits/queries'
import type { Unit } from '../db/transact'
import { queueMail } from '../mail/queue'
import { closureOf, productOf, tellStaff } from './orderNotices'
import { readOrder, updateOrder } from './orderQueries'
import { receiptLetter } from './receiptLetter'

/** The store is not told of a delivery, so one that refunds undelivered purchases refunds this. */
async function writeOff(unit: Unit, order: Order, lotId: string): Promise<Order> {
  const { id: orderId, userId, credits } = order
  const delta = credits === UNLIMITED ? 0 : -credits
  await appendToLedger(unit, [{ userId, lotId, orderId, kind: 'written_off', delta }])
  await unit.db
    .updateTable('creditLots')
    .set({ voidedAt: unit.now })
    .where('id', '=', lotId)
    .execute()
  return updateOrder(unit.db, orderId, { deliveryUnreported: false })
}

/** Gives a paid order its lot and sends the receipt. Its rider must be locked. */
export async function deliver(unit: Unit, order: Order, actorId: string | null): Promise<Order> {
  const { id: orderId, number: orderNumber, userId, credits } = order
  const { lots } = await readMeans(unit.db, userId, unit.now)
  const expiresAt = expiryOfTerms(order, lots, unit.now)
  const lotId = await grantLot(unit, {
    userId,
    orderId,
    credits: credits === UNLIMITED ? 'unlimited' : credits,
    expiresAt,
    reason: 'purchase',
    actorId,
  })

  const product = productOf(order)
  const account = await closureOf(unit, userId)
  if (account) await tellStaff(unit, { kind: 'stray_payment', product, orderNumber, account })
  if (account === 'deleted') return writeOff(unit, order, lotId)

  await queueMail(unit, userId, (language) => receiptLetter(order, expiresAt, language))
  return readOrder(unit.db, orderId)
}
