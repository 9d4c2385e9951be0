import { z } from 'zod'
import { booking } from './bookings'
import { ledgerKind, lotReason } from './credits'
import { id, timestamp } from './fields'
import { order, orderPage, purchaseReport } from './orders'
import { idPageQuery, serialCursor, serialPageQuery } from './paging'
import { product } from './products'
import { route } from './route'

const lotSource = z.object({
  reason: lotReason,
  unlimited: z.boolean(),
  product: product.pick({ name: true, nameAr: true }).nullable(),
})
export type LotSource = z.infer<typeof lotSource>

const creditLot = lotSource
  .extend({
    id,
    orderId: id.nullable(),
    total: z.int(),
    remaining: z.int(),
    lapsed: z.int().describe('Credits that expired unused'),
    expiresAt: timestamp,
    state: z.enum(['active', 'used', 'expired', 'refunded']),
  })
  .meta({ id: 'CreditLot' })
export type CreditLot = z.infer<typeof creditLot>

export const wallet = orderPage
  .extend({
    balance: z.int(),
    trialAvailable: z.boolean(),
    membershipEndsAt: timestamp.nullable(),
    lots: z.array(creditLot).describe('Active lots in spending order, then the latest of the rest'),
  })
  .meta({ id: 'Wallet' })
export type Wallet = z.infer<typeof wallet>

const statementEntry = lotSource
  .extend({
    id: z.string(),
    kind: ledgerKind,
    delta: z.int(),
    balanceAfter: z.int(),
    createdAt: timestamp,
    note: z.string().nullable().describe('The reason that staff gave'),
    booking: booking
      .pick({ status: true, cancelReason: true })
      .extend({ type: z.string(), typeAr: z.string(), startsAt: timestamp })
      .nullable(),
  })
  .meta({ id: 'StatementEntry' })
export type StatementEntry = z.infer<typeof statementEntry>

export const statementPage = z.object({
  entries: z.array(statementEntry).describe('Newest first'),
  cursor: serialCursor,
})
export type StatementPage = z.infer<typeof statementPage>

const shop = z.object({
  products: z.array(product),
  providers: z.array(z.string()).describe('The stores whose receipts this server can check'),
  purchaseTag: id.describe('Goes with each purchase, to tie its receipt to her account'),
})
export type Shop = z.infer<typeof shop>

export const walletRoutes = {
  readWallet: route({
    method: 'GET',
    path: '/wallet',
    access: 'rider',
    summary: 'Her balance, her lots and the first page of her orders',
    reply: wallet,
  }),
  readStatement: route({
    method: 'GET',
    path: '/wallet/statement',
    access: 'rider',
    summary: 'A page of every change to her credits',
    query: serialPageQuery,
    reply: statementPage,
  }),
  listProducts: route({
    method: 'GET',
    path: '/products',
    access: 'rider',
    summary: 'What is on sale, and how she can pay',
    reply: shop,
  }),
  listOrders: route({
    method: 'GET',
    path: '/orders',
    access: 'rider',
    summary: 'A page of her orders',
    query: idPageQuery,
    reply: orderPage,
  }),
  createOrder: route({
    method: 'POST',
    path: '/orders',
    access: 'rider',
    summary:
      'Report what the store answered. One payment makes one order, however often it is sent',
    body: purchaseReport,
    reply: order,
    creates: true,
    errors: ['receipt_invalid', 'receipt_not_yours', 'receipt_sandbox', 'product_unknown'],
  }),
}
