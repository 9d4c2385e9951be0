import { DAY } from '@nabda/core/rules/time'
import { beforeAll, describe, expect, test } from 'vitest'
import { createClient } from '../support/client'
import { mailsTo } from '../support/notices'
import { sharedStudio } from '../support/sharedStudio'
import {
  addProducts,
  buy,
  receiptFor,
  refusalOf,
  report,
  send,
  type TestProducts,
} from '../support/shop'

const studio = sharedStudio()
let shop: TestProducts
beforeAll(async () => void (shop = await addProducts(studio)))

async function receiptsOf(rider: { email: string }) {
  await studio.runQueuedJobs()
  return mailsTo(studio, rider)
}

describe('a paid order', () => {
  test('makes a lot that ends with the studio day, and mails a receipt', async () => {
    const rider = await studio.addRider()
    const order = await buy(rider, shop.five)
    const expiresAt = '2027-03-08T20:59:59.999Z'
    expect(order).toMatchObject({ status: 'paid', amountQar: '450.00', credits: 5, expiresAt })
    expect(await rider.call('readWallet')).toMatchObject({
      balance: 5,
      lots: [{ total: 5, remaining: 5, expiresAt, state: 'active', orderId: order.id }],
      orders: [order],
    })
    const [mail] = await receiptsOf(rider)
    expect(mail.subject).toBe(`Your receipt for 5-pack (no. ${order.number})`)
    expect(mail.text).toMatch(/5 credits.*7 Jan 2027.*QAR 450.*8 Mar 2027.*only at this studio/s)
  })

  test('has its receipt in her language', async () => {
    const rider = await studio.addRider({ language: 'ar' })
    await buy(rider, shop.five)
    expect((await receiptsOf(rider))[0].text).toMatch(/5 أرصدة.*باقة 5 جولات.*450 ر\.ق/s)
  })

  test('is one order, lot and mail when its receipt reaches two servers ten times at once', async () => {
    const rider = await studio.addRider()
    const clients = [rider, createClient((await studio.addServer()).url, rider.token)]
    const body = { productId: shop.five.id, receipt: await receiptFor(rider, shop.five) }
    const orders = await Promise.all(
      Array.from({ length: 10 }, (_, turn) => clients[turn % 2].call('createOrder', { body })),
    )
    expect(new Set(orders.map((order) => order.id)).size).toBe(1)
    expect(await rider.call('readWallet')).toMatchObject({ balance: 5, lots: [{}], orders: [{}] })
    expect(await receiptsOf(rider)).toHaveLength(1)
  })

  test('is for the product on the receipt, whatever the request names', async () => {
    const rider = await studio.addRider()
    const order = await send(rider, shop.ten, await receiptFor(rider, shop.single))
    expect(order).toMatchObject({ productId: shop.single.id, amountQar: '100.00' })
    expect(await rider.balance()).toBe(1)
  })

  test("never comes of another account's receipt, before or after its owner has sent it", async () => {
    const [owner, other] = [await studio.addRider(), await studio.addRider()]
    const receipt = await receiptFor(owner, shop.five)
    expect(await refusalOf(other, shop.five, receipt)).toBe('403 receipt_not_yours')
    await send(owner, shop.five, receipt)
    expect(await refusalOf(other, shop.five, receipt)).toBe('403 receipt_not_yours')
    expect([await owner.balance(), await other.balance()]).toEqual([5, 0])
  })
})

describe('an unpaid order', () => {
  test.each([
    ['declined', 'declined'],
    ['cancelled', 'cancelled'],
    ['E_CARD_EXPIRED', 'declined'],
  ])("fails on %s, with the store's message and no credits", async (error, failure) => {
    const rider = await studio.addRider()
    const order = await report(rider, shop.five, error, 'Your card was declined.')
    expect(order).toMatchObject({ status: 'failed', failure, message: 'Your card was declined.' })
    expect(await rider.call('readWallet')).toMatchObject({ balance: 0, lots: [], orders: [order] })
  })

  test('that is pending is settled by her next receipt for that product only', async () => {
    const rider = await studio.addRider()
    const pending = await report(rider, shop.five, 'pending')
    expect(await report(rider, shop.five, 'pending')).toEqual(pending)
    expect([pending.status, await rider.balance()]).toEqual(['pending', 0])
    expect((await buy(rider, shop.single)).id).not.toBe(pending.id)
    expect(await buy(rider, shop.five)).toMatchObject({ id: pending.id, status: 'paid' })
    expect(await rider.balance()).toBe(6)
  })

  test('stops processing after three days, and a later receipt still counts', async () => {
    const rider = await studio.addRider()
    await report(rider, shop.five, 'pending')
    const after = async (millis: number) => {
      studio.clock.advance(millis)
      await studio.runJob('timeOutPendingOrders')
      return (await rider.call('readWallet')).orders
    }
    expect(await after(3 * DAY)).toMatchObject([{ status: 'pending' }])
    expect(await after(1)).toMatchObject([{ status: 'failed', failure: 'timed_out' }])
    expect((await buy(rider, shop.five)).expiresAt).toBe('2027-03-11T20:59:59.999Z')
    expect(await rider.balance()).toBe(5)
  })

  test('is rate-limited, without keeping out the payment that follows', async () => {
    const rider = await studio.addRider()
    for (let turn = 0; turn < 30; turn++) await report(rider, shop.five, 'declined')
    const body = { productId: shop.five.id, error: 'pending' }
    expect(await rider.refusal('createOrder', { body })).toBe('429 too_often')
    expect((await buy(rider, shop.five)).status).toBe('paid')

    const { orders, ordersCursor } = await rider.call('readWallet')
    const rest = await rider.call('listOrders', { query: { after: ordersCursor ?? '' } })
    expect([orders.length, rest.orders.length, rest.ordersCursor]).toEqual([30, 1, null])
    expect(new Set([...orders, ...rest.orders].map((order) => order.id)).size).toBe(31)
  })
})

test('receipts that are no good are rate-limited', async () => {
  const rider = await studio.addRider()
  for (let turn = 0; turn < 60; turn++) {
    expect(await refusalOf(rider, shop.five, 'made up')).toBe('400 receipt_invalid')
  }
  expect(await refusalOf(rider, shop.five, 'made up')).toBe('429 too_often')
})

test('a report needs an outcome and a known product', async () => {
  const rider = await studio.addRider()
  const empty = await rider.attempt('createOrder', { body: { productId: shop.five.id } })
  expect(empty.body).toMatchObject({ code: 'bad_input', field: 'receipt' })
  const body = { productId: 'no_such', error: 'declined' }
  expect(await rider.refusal('createOrder', { body })).toBe('404 not_found')
})
