import { randomUUID } from 'node:crypto'
import { type Product, starterProducts } from '@nabda/core/contract/products'
import { writeReceipt } from '../../dev/billing/receipt'
import { transact } from '../../server/db/transact'
import { addProduct } from '../../server/studio/sales/products'
import type { TestRider } from './builders'
import { inboxOf } from './notices'
import type { Studio } from './studio'

const PRICES = ['100.00', '450.00', '850.00', '1200.00']

export type TestProducts = Awaited<ReturnType<typeof addProducts>>

/** The four starter products, priced. */
export async function addProducts(studio: Studio) {
  const products: Product[] = []
  await transact(studio.ctx, {}, async (unit) => {
    for (const [index, starter] of starterProducts.entries()) {
      products.push(await addProduct(unit, { ...starter, priceQar: PRICES[index] }, null))
    }
  })
  const [single, five, ten, monthly] = products
  return { single, five, ten, monthly }
}

export async function tagOf(rider: TestRider) {
  return (await rider.call('listProducts')).purchaseTag
}

/** What the billing stand-in gives her for a payment. */
export async function receiptFor(rider: TestRider, product: Product) {
  const storeId = product.storeId ?? ''
  return writeReceipt({ id: randomUUID(), storeId, accountTag: await tagOf(rider) })
}

export function send(rider: TestRider, product: Product, receipt: string) {
  return rider.call('createOrder', { body: { productId: product.id, receipt } })
}

export function refusalOf(rider: TestRider, product: Product, receipt: string) {
  return rider.refusal('createOrder', { body: { productId: product.id, receipt } })
}

export async function buy(rider: TestRider, product: Product) {
  return send(rider, product, await receiptFor(rider, product))
}

export function report(rider: TestRider, product: Product, error: string, message = '') {
  return rider.call('createOrder', { body: { productId: product.id, error, message } })
}

export function refund(staff: TestRider, order: { id: string }, reason = '') {
  return staff.call('refundOrder', { params: { id: order.id }, body: { reason } })
}

/** Her inbox, as text. */
export async function noticesOf(studio: Studio, rider: TestRider) {
  await studio.runQueuedJobs()
  return (await inboxOf(rider)).map(({ title, body }) => `${title}: ${body}`)
}
