import { type Order, type PurchaseReport, STORE_MESSAGE_LENGTH } from '@nabda/core/contract/orders'
import { walletRoutes } from '@nabda/core/contract/wallet'
import { type ApiError, errorCode } from '../../global/apiError'
import type { PurchaseResult, UnfinishedPurchase } from '../../global/services/billing'
import type { AppThunk } from '../types'
import { walletApi } from './endpoints'
import { type Outcome, paymentArrived, purchaseEnded, purchaseStarted } from './slice'

function report(body: PurchaseReport): AppThunk<Promise<Order>> {
  return (dispatch) =>
    dispatch(walletApi.endpoints.createOrder.initiate({ body }, { track: false })).unwrap()
}

/** The store keeps a purchase until it is finished, so that comes only once it is recorded. */
function sendReceipt(purchase: UnfinishedPurchase): AppThunk<Promise<Order>> {
  return async (dispatch, _getState, { services: { billing, crashReports } }) => {
    const order = await dispatch(report(purchase))
    if (order.paidAt) {
      await billing.finish(purchase.receipt).catch((error) => crashReports.record(error))
    }
    return order
  }
}

export function outcomeOf(order: Order): Outcome {
  const { id: orderId, productId, failure, message } = order
  switch (order.status) {
    case 'paid':
      return { kind: 'paid', order }
    case 'pending':
      return { kind: 'processing', waitingFor: 'store', productId, orderId }
    case 'failed':
      return { kind: 'failed', failure: failure ?? 'declined', message }
    case 'refunded':
      return { kind: 'refused' }
  }
}

function isReceiptRefusal(error: unknown): error is ApiError {
  return walletRoutes.createOrder.errors.some((code) => code === errorCode(error))
}

/** What the store said stands even if the server cannot be told. */
function settle(productId: string, result: PurchaseResult): AppThunk<Promise<Outcome>> {
  return async (dispatch) => {
    try {
      if ('receipt' in result)
        return outcomeOf(await dispatch(sendReceipt({ ...result, productId })))
      const message = result.message.slice(0, STORE_MESSAGE_LENGTH)
      const { error, pendingReceipt: receipt } = result
      return outcomeOf(await dispatch(report({ productId, error, message, receipt })))
    } catch (error) {
      if (isReceiptRefusal(error)) return { kind: 'refused', error }
      if ('receipt' in result) return { kind: 'processing', waitingFor: 'studio', productId }
      if (result.error === 'pending') return { kind: 'processing', waitingFor: 'store', productId }
      return { kind: 'failed', failure: result.error, message: result.message }
    }
  }
}

export function buyProduct(productId: string, storeId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { billing, crashReports } }) => {
    dispatch(purchaseStarted(productId))
    const result = await billing.purchase(storeId).catch((error): PurchaseResult => {
      crashReports.record(error)
      return { error: 'unavailable', message: '' }
    })
    dispatch(purchaseEnded(await dispatch(settle(productId, result))))
  }
}

/** Sends every payment that the store still holds. It is `done` once none is worth another try soon. */
export function sendUnfinished(): AppThunk<Promise<{ paid: Order[]; done: boolean }>> {
  return async (dispatch, _getState, { services: { billing } }) => {
    // A phone with no store, or none within reach, is asked again when she next opens the app.
    const purchases = await billing.unfinished().catch(() => [])
    const paid: Order[] = []
    let done = true
    for (const purchase of purchases) {
      try {
        const order = await dispatch(sendReceipt(purchase))
        if (order.status === 'paid') paid.push(order)
      } catch (error) {
        done &&= isReceiptRefusal(error)
      }
    }
    for (const order of paid) dispatch(paymentArrived(order))
    return { paid, done }
  }
}
