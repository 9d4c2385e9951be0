import type { Order, OrderFailure } from '@nabda/core/contract/orders'
import type { ProductKind } from '@nabda/core/contract/products'
import type { Terms } from '@nabda/core/rules/orders'
import type { Generated, GeneratedAlways } from 'kysely'

export type ShopTables = {
  products: Terms & {
    id: Generated<string>
    name: string
    nameAr: Generated<string>
    kind: ProductKind
    active: Generated<boolean>
    storeId: string | null
  }
  formerTerms: Terms & {
    id: GeneratedAlways<number>
    productId: string
    storeId: string
    name: string
    nameAr: string
    endedAt: Date
  }
  orders: {
    id: Generated<string>
    number: GeneratedAlways<number>
    userId: string
    productId: string
    productName: string
    productNameAr: Generated<string>
    credits: number
    validityDays: number
    amountQar: string
    chargedAmount: string | null
    chargedCurrency: string | null
    provider: string | null
    providerPaymentId: string | null
    sandbox: Generated<boolean>
    status: Order['status']
    failure: OrderFailure | null
    message: string | null
    receiptHash: Buffer | null
    heldReceipt: string | null
    deliveryUnreported: Generated<boolean>
    createdAt: Date
    paidAt: Date | null
    refundedAt: Date | null
    refundedBy: string | null
  }
  storeRefunds: { provider: string; paymentId: string; refunded: boolean; asOf: Date }
}
