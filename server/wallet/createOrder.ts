import type { Order, PurchaseReport } from '@nabda/core/contract/orders'
import { HOUR } from '@nabda/core/rules/time'
import { countTry, type RateLimit } from '../auth/rateLimits'
import type { Call } from '../context'
import { answerOnce } from '../db/answerOnce'
import { checkReceipt } from './receipts'
import { openPendingOrder, recordFailure } from './unpaidOrders'

// Counted apart, so that a run of declines never keeps out the payment that follows it.
const UNPAID_ORDERS: RateLimit = { name: 'unpaid_orders', times: 30, perMillis: HOUR }
const UNPAID_RECEIPTS: RateLimit = { name: 'unpaid_receipts', times: 60, perMillis: HOUR }

export async function createOrder(call: Call, { body }: { body: PurchaseReport }): Promise<Order> {
  const userId = call.actor.id
  const locks = { riderIds: [userId] }
  const { productId, receipt } = body
  if (!receipt) {
    await countTry(call, UNPAID_ORDERS, userId)
    const record = body.error === 'pending' ? openPendingOrder : recordFailure
    return answerOnce(call, locks, (unit) => record(unit, { ...body, userId }))
  }

  const takeBack = await countTry(call, UNPAID_RECEIPTS, userId)
  const record = await checkReceipt(call, { userId, productId, receipt })
  const order = await answerOnce(call, locks, record)
  if (order.status === 'paid') await takeBack()
  return order
}
