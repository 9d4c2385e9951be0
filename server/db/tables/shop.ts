import type { Generated } from 'kysely'

export type ShopTables = {
  products: {
    id: Generated<string>
    name: string
    nameAr: Generated<string>
    kind: 'single' | 'pack' | 'membership'
    credits: number
    priceQar: string
    validityDays: number
    active: Generated<boolean>
  }
  orders: {
    id: Generated<string>
    userId: string
    productId: string
    credits: number
    validityDays: number
    amountQar: string
    provider: string
    providerPaymentId: string | null
    sandbox: Generated<boolean>
    status: 'pending' | 'paid' | 'failed' | 'refunded'
    createdAt: Date
    paidAt: Date | null
    refundedAt: Date | null
  }
}
