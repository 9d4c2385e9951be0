import type { walletRoutes } from '@nabda/core/contract/wallet'
import { type Area, EVERY_MINUTE, HOURLY } from '../area'
import { replayOnError } from '../db/answerOnce'
import { createOrder } from './createOrder'
import { reportDeliveries } from './deliveryReports'
import { settleHeldReceipts, timeOutPendingOrders } from './pendingOrders'
import { hearStore } from './storeNotifications'
import { fetchStoreRefunds, followStoreRefunds } from './storeRefunds'
import { listOrders, readShop, readStatement, readWallet } from './wallet'

export const walletArea: Area<typeof walletRoutes> = {
  handlers: {
    readWallet: (call) => readWallet(call, call.actor.id),
    readStatement: (call, { query }) => readStatement(call, call.actor.id, query.after),
    listProducts: (call) => readShop(call, call.actor.id),
    listOrders: (call, { query }) => listOrders(call, call.actor.id, query.after),
    createOrder: (call, input) => replayOnError(call, () => createOrder(call, input)),
  },
  jobs: {
    settleHeldReceipts: { schedule: EVERY_MINUTE, run: settleHeldReceipts },
    reportDeliveries: { schedule: EVERY_MINUTE, run: reportDeliveries },
    followStoreRefunds: { schedule: EVERY_MINUTE, run: followStoreRefunds },
    fetchStoreRefunds: { schedule: HOURLY, run: fetchStoreRefunds },
    timeOutPendingOrders: { schedule: HOURLY, run: timeOutPendingOrders },
  },
  plugin: (app, ctx) => {
    for (const [provider, check] of Object.entries(ctx.receiptChecks)) {
      if (!check.readNotification) continue
      app.post(`/stores/${provider}/notifications`, async (request, reply) => {
        await hearStore(ctx, provider, request.body)
        return reply.send()
      })
    }
  },
}
