import { type Answer, createStandInBilling } from '../../billing/standInBilling'
import { createSetting } from '../setting'

export const payment = createSetting<Exclude<Answer, 'cancel'>>('payment', 'succeed')

/** The store id on the payment sheet, while that is open. It does not outlast a reload. */
export const paymentSheet = createSetting<string | null>('paymentSheet', null)
paymentSheet.set(null)

const purchases = createSetting<string | null>('purchases', null)

let answerPurchase: ((answer: Answer) => void) | undefined

export function closePaymentSheet(answer: Answer): void {
  paymentSheet.set(null)
  answerPurchase?.(answer)
}

export const billing = createStandInBilling({
  storage: {
    getItem: () => Promise.resolve(purchases.get()),
    setItem: (_key, json) => Promise.resolve(purchases.set(json)),
  },
  ask: (storeId) =>
    new Promise((resolve) => {
      answerPurchase = resolve
      paymentSheet.set(storeId)
    }),
})
