import { z } from 'zod'
import { id, line, problem, prose, timestamp } from './fields'
import { idCursor } from './paging'
import { decimal } from './products'

export const orderFailure = z.enum(['declined', 'cancelled', 'unavailable', 'refused', 'timed_out'])
export type OrderFailure = z.infer<typeof orderFailure>

export const order = z
  .object({
    id,
    number: z.int().describe('The number on her receipt'),
    userId: id,
    productId: id,
    name: z.string(),
    nameAr: z.string(),
    credits: z.int().describe('-1 is unlimited'),
    validityDays: z.int(),
    amountQar: decimal.describe("What was charged if that is known in QAR, else the Shop's price"),
    charged: z
      .object({ amount: decimal, currency: z.string() })
      .nullable()
      .describe("The price on the store's receipt, where it has one"),
    provider: z.string().nullable(),
    providerPaymentId: z.string().nullable(),
    sandbox: z.boolean(),
    status: z.enum(['pending', 'paid', 'failed', 'refunded']),
    failure: orderFailure.nullable(),
    message: z.string().nullable().describe("The store's own words on a failure"),
    createdAt: timestamp,
    paidAt: timestamp.nullable(),
    refundedAt: timestamp.nullable(),
    expiresAt: timestamp.nullable().describe('Of its lot'),
  })
  .meta({ id: 'Order' })
export type Order = z.infer<typeof order>

export const orderPage = z.object({
  orders: z.array(order).describe('Newest first'),
  ordersCursor: idCursor,
})
export type OrderPage = z.infer<typeof orderPage>

export const STORE_MESSAGE_LENGTH = 1000

export const purchaseReport = z
  .object({
    productId: line(150).describe('Its id or its store id. A verified receipt overrules it'),
    receipt: prose(20_000).min(1, problem('required')).optional(),
    error: line(100).optional(),
    message: prose(STORE_MESSAGE_LENGTH).optional(),
  })
  .refine((report) => report.receipt ?? report.error, {
    path: ['receipt'],
    ...problem('required'),
  })
export type PurchaseReport = z.output<typeof purchaseReport>
