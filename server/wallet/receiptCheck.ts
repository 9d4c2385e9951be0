import type { Money } from '@nabda/core/rules/money'

/** A refund, or with `refunded: false` its reversal. Of two about one payment, the later stands. */
export type RefundNews = { paymentId: string; refunded: boolean; asOf: Date }

/** What a provider vouches for. Null is what it does not say. */
export type Payment = {
  /** The same however often the payment is reported. */
  id: string
  storeId: string
  quantity: number
  accountTag: string | null
  paidAt: Date | null
  /** For the whole quantity. */
  charged: Money | null
  sandbox: boolean
}

export type Verdict =
  | { outcome: 'paid'; payment: Payment; refund?: RefundNews }
  | { outcome: 'pending' | 'cancelled' | 'invalid' }

/** One way of paying in the app. A method rejects only when the provider could not be asked. */
export interface ReceiptCheck {
  /** By its form alone, since an order does not name its provider. */
  recognises(receipt: string): boolean
  verify(receipt: string): Promise<Verdict>
  /** For a provider that must hear that the credits arrived. It is repeated until it resolves. */
  reportDelivery?(paymentId: string): Promise<void>
  /** For a provider that must be asked about refunds. */
  listRefunds?(): Promise<RefundNews[]>
  /** For a provider that calls us. Null if the body is not provably its own. */
  readNotification?(body: unknown): Promise<{ payment?: Payment; refund?: RefundNews } | null>
}

/** By the provider's name. A store that is not here is off. */
export type ReceiptChecks = Record<string, ReceiptCheck>
