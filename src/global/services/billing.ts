export type PurchaseResult =
  | { receipt: string }
  | {
      error: 'pending' | 'cancelled' | 'declined' | 'unavailable'
      message: string
      /** Of a pending payment, if the store issues one. The server polls it while the app is closed. */
      pendingReceipt?: string
    }

export type UnfinishedPurchase = { productId: string; receipt: string }

/** A `productId` here is the store's id for the product. */
export interface Billing {
  /** The name by which the server knows this way of paying, such as `app_store`. */
  readonly provider: string
  /** Ties later purchases to her account, so that a receipt is worthless to anyone else. */
  setAccountTag(tag: string): void
  purchase(productId: string): Promise<PurchaseResult>
  /** Paid for, and not yet finished. */
  unfinished(): Promise<UnfinishedPurchase[]>
  /** Only once the server has recorded the receipt. */
  finish(receipt: string): Promise<void>
  /** Fires when a purchase completes outside `purchase`. Returns the way to stop listening. */
  onPurchasesChanged(listener: () => void): () => void
}
