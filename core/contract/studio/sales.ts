import { z } from 'zod'
import { classSummary } from '../classes'
import { id, optionalLine, timestamp } from '../fields'
import { order, orderPage } from '../orders'
import { idPageQuery } from '../paging'
import { newProduct, price, product, productFields } from '../products'
import { route } from '../route'
import { wallet } from '../wallet'

export const deskMethod = z.enum(['cash', 'card_terminal', 'transfer'])

export const deskSale = z.object({
  productId: id,
  method: deskMethod,
  amountQar: price.optional().describe("What she paid, if not the product's price"),
})

const products = z.object({ products: z.array(product) })

const buyer = wallet
  .pick({ balance: true, trialAvailable: true, membershipEndsAt: true })
  .extend({ name: z.string() })
export type Buyer = z.infer<typeof buyer>

const refundPreview = z.object({
  creditsVoided: z.int().describe('Unspent credits that she loses'),
  ridesTaken: z.int().describe('Rides already used, which stay as they are'),
  classes: z.array(classSummary).describe('Her bookings that are cancelled'),
  membershipEndsAt: timestamp.nullable().describe('The new end of a later membership, if it moves'),
})
export type RefundPreview = z.infer<typeof refundPreview>

export const saleRoutes = {
  listAllProducts: route({
    method: 'GET',
    path: '/staff/products',
    access: 'staff',
    summary: 'Every product, retired ones too, and the stores that are set up',
    reply: products.extend({ providers: z.array(z.string()) }),
  }),
  createProduct: route({
    method: 'POST',
    path: '/staff/products',
    access: 'staff',
    summary: 'Add a product',
    body: newProduct,
    reply: product,
    creates: true,
    errors: ['store_id_taken'],
  }),
  createProducts: route({
    method: 'POST',
    path: '/staff/products/batch',
    access: 'staff',
    summary: 'Add several products, all or none',
    body: z.object({ products: z.array(newProduct).min(1).max(20) }),
    reply: products,
    creates: true,
    errors: ['store_id_taken'],
  }),
  updateProduct: route({
    method: 'PATCH',
    path: '/staff/products/:id',
    access: 'staff',
    summary: 'Edit, retire or bring back a product. Orders keep the terms they were sold with',
    body: productFields.extend({ active: z.boolean() }).partial(),
    reply: product,
    errors: ['store_id_taken'],
  }),
  listRiderOrders: route({
    method: 'GET',
    path: '/staff/riders/:id/orders',
    access: 'staff',
    summary: "A page of a rider's orders",
    query: idPageQuery,
    reply: orderPage.extend({ buyer }),
  }),
  sellAtDesk: route({
    method: 'POST',
    path: '/staff/riders/:id/orders',
    access: 'staff',
    summary: 'Record a sale that was paid for at the desk',
    body: deskSale,
    reply: order,
    creates: true,
    errors: ['product_retired', 'buyer_deactivated'],
  }),
  previewRefund: route({
    method: 'GET',
    path: '/staff/orders/:id/refund',
    access: 'staff',
    summary: 'What a refund would void and cancel',
    reply: refundPreview,
    errors: ['order_not_paid'],
  }),
  refundOrder: route({
    method: 'POST',
    path: '/staff/orders/:id/refund',
    access: 'staff',
    summary: 'Void what is left of an order and cancel its future bookings. It moves no money',
    body: z.object({ reason: optionalLine(200).default('') }),
    reply: order,
    errors: ['order_not_paid'],
  }),
}
