import type { Order, OrderFailure } from '@nabda/core/contract/orders'
import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { ApiError } from '../../global/apiError'

/** How her latest purchase ended. */
export type Outcome =
  | { kind: 'paid'; order: Order }
  /** `orderId` is missing until the server has heard of it. */
  | { kind: 'processing'; waitingFor: 'store' | 'studio'; productId: string; orderId?: string }
  | { kind: 'failed'; failure: OrderFailure; message: string | null }
  /** With no `error`, the store had already refunded it. */
  | { kind: 'refused'; error?: ApiError }

type WalletState = { buyingId: string | null; outcome: Outcome | null }

const initialState: WalletState = { buyingId: null, outcome: null }

export const walletSlice = createSlice({
  name: 'wallet',
  initialState,
  reducers: {
    purchaseStarted(state, { payload: productId }: PayloadAction<string>) {
      state.buyingId = productId
      state.outcome = null
    },
    purchaseEnded(state, { payload: outcome }: PayloadAction<Outcome>) {
      state.buyingId = null
      state.outcome = outcome
    },
    paymentArrived(state, { payload: order }: PayloadAction<Order>) {
      if (state.outcome?.kind === 'processing' && state.outcome.productId === order.productId) {
        state.outcome = { kind: 'paid', order }
      }
    },
    outcomeSeen(state) {
      state.outcome = null
    },
  },
  selectors: {
    selectBuyingId: (state) => state.buyingId,
    selectOutcome: (state) => state.outcome,
  },
})

export const { outcomeSeen, paymentArrived, purchaseEnded, purchaseStarted } = walletSlice.actions
export const { selectBuyingId, selectOutcome } = walletSlice.selectors
