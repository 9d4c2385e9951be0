import { randomInt } from 'node:crypto'
import { DAY, HOUR } from '@nabda/core/rules/time'
import fc from 'fast-check'
import { beforeAll, describe, expect, test } from 'vitest'
import { createAppStoreCheck } from '../../server/adapters/stores/appStore'
import { createChain } from '../support/appleChain'
import type { TestRider } from '../support/builders'
import { sharedStudio } from '../support/sharedStudio'
import * as shop from '../support/shop'

const bundleId = 'qa.nabda.app'
const apple = await createChain()
const studio = sharedStudio({
  env: { STORE_SANDBOX_ACCOUNTS: 'tester@example.com, Review@Example.com' },
  adapters: { receiptChecks: { app_store: createAppStoreCheck({ bundleId, ...apple }) } },
})
let products: shop.TestProducts
beforeAll(async () => void (products = await shop.addProducts(studio)))

async function sell(fields = {}, riderFields = {}) {
  const rider = await studio.addRider(riderFields)
  const now = studio.clock.now().getTime()
  const sold = {
    transactionId: String(randomInt(2 ** 47)),
    bundleId,
    productId: 'pack_5',
    quantity: 1,
    appAccountToken: (await shop.tagOf(rider)).toUpperCase(),
    environment: 'Production',
    purchaseDate: now,
    signedDate: now,
    currency: 'QAR',
    price: 450_000,
    ...fields,
  }
  return { rider, sold }
}

const send = async (rider: TestRider, sold: object) =>
  shop.send(rider, products.five, await apple.sign(sold))
const refusalOf = (rider: TestRider, receipt: string) =>
  shop.refusalOf(rider, products.five, receipt)

async function notify(notificationType: string, sold: object, hoursLater = 1, signer = apple) {
  const signedPayload = await signer.sign({
    notificationType,
    signedDate: studio.clock.now().getTime() + hoursLater * HOUR,
    data: { bundleId, signedTransactionInfo: await apple.sign(sold) },
  })
  const response = await fetch(`${studio.url}/stores/app_store/notifications`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ signedPayload }),
  })
  return response.status
}

describe('a receipt', () => {
  test('makes one lot however often it is signed, sent and notified', async () => {
    const { rider, sold } = await sell()
    const sends = Array.from({ length: 10 }, () => send(rider, sold))
    await Promise.all([...sends, notify('ONE_TIME_CHARGE', sold)])
    expect(await rider.call('readWallet')).toMatchObject({
      balance: 5,
      orders: [{ provider: 'app_store', providerPaymentId: sold.transactionId, sandbox: false }],
    })
  })

  test('is refused if altered, or not signed by the store under the pinned root', async () => {
    const { rider, sold } = await sell()
    const { root, middle, leaf } = apple
    const stranger = await createChain()
    const [header, payload, signature] = (await apple.sign(sold)).split('.')
    const [, dearer] = (await apple.sign({ ...sold, productId: 'pack_10' })).split('.')
    const spoiled = async (traits: object) => (await createChain({ root, ...traits })).sign(sold)
    const forgeries = {
      altered: `${header}.${dearer}.${signature}`,
      unsigned: `${header}.${payload}.`,
      'another root': await stranger.sign(sold),
      'a copied chain': await stranger.sign(sold, [leaf, middle, root]),
      'a copied root': await stranger.sign(sold, [stranger.leaf, stranger.middle, root]),
      'a copied intermediate': await stranger.sign(sold, [stranger.leaf, middle, root]),
      'a short chain': await apple.sign(sold, [leaf, middle]),
      'an unmarked leaf': await spoiled({ leaf: { mark: '' } }),
      'an unmarked intermediate': await spoiled({ middle: { mark: '' } }),
      'an intermediate that is no CA': await spoiled({ middle: { ca: false } }),
      'an expired leaf': await spoiled({ leaf: { notAfter: '2026' } }),
    }
    for (const [name, receipt] of Object.entries(forgeries)) {
      expect(await refusalOf(rider, receipt), name).toBe('400 receipt_invalid')
    }
    expect(await rider.balance()).toBe(0)
    expect((await shop.send(rider, products.five, await spoiled({}))).status).toBe('paid')
  })

  test.each([
    [{ bundleId: 'qa.other.app' }, '400 receipt_invalid'],
    [{ environment: 'Xcode' }, '400 receipt_invalid'],
    [{ environment: 'Sandbox' }, '403 receipt_sandbox'],
    [{ appAccountToken: undefined }, '403 receipt_not_yours'],
    [{ appAccountToken: '7c9e6679-7425-40de-944b-e07fc1f90ae7' }, '403 receipt_not_yours'],
  ])('with %o gives nothing', async (fields, refusal) => {
    const { rider, sold } = await sell(fields)
    expect(await refusalOf(rider, await apple.sign(sold))).toBe(refusal)
    await notify('ONE_TIME_CHARGE', sold)
    expect(await rider.balance()).toBe(0)
  })

  test('from the sandbox works for a listed account, and is marked as no sale', async () => {
    const { rider, sold } = await sell({ environment: 'Sandbox' }, { email: 'review@example.com' })
    expect(await send(rider, sold)).toMatchObject({ status: 'paid', sandbox: true })
  })

  test.each([
    [{}, { amountQar: '450.00' }, []],
    [{ quantity: 2, price: 900_000 }, { amountQar: '900.00', credits: 10 }, []],
    [{ price: 449_990 }, { amountQar: '449.99' }, ['QAR 449.99']],
    [
      { price: 37_995, currency: 'KWD' },
      { amountQar: '450.00', charged: { amount: '37.995', currency: 'KWD' } },
      ['KWD 37.995'],
    ],
  ])('with %o records the charge, and tells staff if it differs', async (fields, order, told) => {
    const staff = await studio.addRider({ role: 'staff' })
    const { rider, sold } = await sell(fields)
    expect(await send(rider, sold)).toMatchObject(order)
    const notices = await shop.noticesOf(studio, staff)
    expect(notices).toEqual(told.map((amount) => expect.stringContaining(amount)))
  })

  test.each([
    { storeId: 'old_price', price: 450_000, expectedCredits: 5 },
    { storeId: 'new_price', price: 540_000, expectedCredits: 6 },
  ])(
    'for a pending order of an edited product, charged the $storeId, gives $expectedCredits credits',
    async ({ storeId, price, expectedCredits }) => {
      const staff = await studio.addRider({ role: 'staff' })
      const product = await staff.call('createProduct', { body: { ...products.five, storeId } })
      const { rider, sold } = await sell({ productId: storeId, price })
      await shop.report(rider, product, 'pending')
      await staff.call('updateProduct', { params: product, body: { credits: 6, priceQar: '540' } })
      expect((await send(rider, sold)).credits).toBe(expectedCredits)
    },
  )

  test('that arrives after the product has changed gets the terms of when she paid', async () => {
    const { rider, sold } = await sell({ productId: 'pack_10', price: 850_000 })
    studio.clock.advance(HOUR)
    const staff = await studio.addRider({ role: 'staff' })
    await staff.call('updateProduct', { params: products.ten, body: { credits: 8, priceQar: '9' } })
    expect(await send(rider, sold)).toMatchObject({ credits: 10, amountQar: '850.00' })
    expect(await shop.noticesOf(studio, staff)).toEqual([])
  })
})

describe('a notification', () => {
  test('settles a pending order though her phone never reports back', async () => {
    const { rider, sold } = await sell()
    const { id } = await shop.report(rider, products.five, 'pending')
    expect(await notify('ONE_TIME_CHARGE', sold)).toBe(200)
    const settled = { balance: 5, orders: [{ id, status: 'paid' }] }
    expect(await rider.call('readWallet')).toMatchObject(settled)
  })

  test('is refused if forged, passed over if of no concern, and retried if too early', async () => {
    const { rider, sold } = await sell()
    await send(rider, sold)
    expect(await notify('REFUND', sold, 1, await createChain())).toBe(400)
    expect(await notify('CONSUMPTION_REQUEST', sold)).toBe(200)
    const unlisted = { ...sold, transactionId: '1', productId: 'new' }
    expect(await notify('ONE_TIME_CHARGE', unlisted)).toBe(503)
    expect(await rider.balance()).toBe(5)
  })

  test('of a payment for a deleted account is kept for the books, and staff are told', async () => {
    const staff = await studio.addRider({ role: 'staff' })
    const { rider, sold } = await sell()
    await rider.call('deleteMe')
    expect(await notify('ONE_TIME_CHARGE', sold)).toBe(200)
    expect(await shop.noticesOf(studio, staff)).toEqual([expect.stringMatching(/deleted/)])
    expect([await notify('REFUND', sold), await notify('REFUND_REVERSED', sold, 2)]).toEqual([
      200, 200,
    ])
    const lots = studio.db.selectFrom('creditLots').where('userId', '=', rider.id)
    expect(await lots.selectAll().execute()).toMatchObject([{ total: 5, remaining: 0 }])
  })

  test('of a payment for a deactivated account keeps her credits, and staff are told', async () => {
    const staff = await studio.addRider({ role: 'staff' })
    const { rider, sold } = await sell()
    const account = studio.db.updateTable('users').where('id', '=', rider.id)
    await account.set({ deactivatedAt: studio.clock.now() }).execute()
    await notify('ONE_TIME_CHARGE', sold)
    expect(await shop.noticesOf(studio, staff)).toEqual([expect.stringMatching(/deactivated/)])
    await account.set({ deactivatedAt: null }).execute()
    expect(await rider.balance()).toBe(5)
  })
})

describe('a refund', () => {
  test('voids the lot, and its reversal gives back the credits and the days', async () => {
    const { rider, sold } = await sell()
    await send(rider, sold)
    await rider.book(await studio.addClass())
    await notify('REFUND', sold)
    expect((await send(rider, sold)).status).toBe('refunded')
    expect([await rider.balance(), (await rider.call('listBookings')).upcoming]).toEqual([0, []])

    studio.clock.advance(10 * DAY)
    await Promise.all([notify('REFUND_REVERSED', sold), notify('REFUND_REVERSED', sold)])
    await notify('REFUND', sold, -48)
    await send(rider, { ...sold, revocationDate: sold.signedDate })
    expect(await rider.call('readWallet')).toMatchObject({
      balance: 5,
      orders: [{ status: 'paid', refundedAt: null, expiresAt: '2027-03-18T20:59:59.999Z' }],
    })
  })

  test('is remembered for a payment never seen, and so is its reversal', async () => {
    const { rider, sold } = await sell()
    await notify('REFUND', sold)
    expect([(await send(rider, sold)).status, await rider.balance()]).toEqual(['refunded', 0])
    await notify('REFUND_REVERSED', sold, 2)
    expect(await rider.balance()).toBe(5)
  })

  test('is read from the receipt too, and then an older copy gives nothing', async () => {
    const { rider, sold } = await sell()
    await send(rider, { ...sold, revocationDate: sold.signedDate })
    expect([(await send(rider, sold)).status, await rider.balance()]).toEqual(['refunded', 0])
  })

  test('follows the latest notification, whatever the order, repetition or concurrency', async () => {
    // Index 0 is the purchase. Odd indexes are refunds, and even ones their reversals.
    const notificationTypes = [
      'ONE_TIME_CHARGE',
      'REFUND',
      'REFUND_REVERSED',
      'REFUND',
      'REFUND_REVERSED',
    ]
    const batch = fc.array(fc.nat(notificationTypes.length - 1), { minLength: 1, maxLength: 3 })
    const property = fc.asyncProperty(
      fc.array(batch, { minLength: 1, maxLength: 4 }),
      async (batches) => {
        const { rider, sold } = await sell()
        for (const indexes of batches) {
          await Promise.all(indexes.map((index) => notify(notificationTypes[index], sold, index)))
        }
        await send(rider, sold)
        await studio.runJob('followStoreRefunds')
        const isRefunded = Math.max(...batches.flat()) % 2 === 1
        expect(await rider.call('readWallet')).toMatchObject({
          balance: isRefunded ? 0 : 5,
          orders: [{ status: isRefunded ? 'refunded' : 'paid' }],
        })
      },
    )
    await fc.assert(property, { seed: 1, numRuns: 20 })
  })

  test("made by staff is not the store's to reverse", async () => {
    const { rider, sold } = await sell()
    await shop.refund(await studio.addRider({ role: 'staff' }), await send(rider, sold))
    await notify('REFUND_REVERSED', sold)
    expect(await rider.balance()).toBe(0)
  })
})
