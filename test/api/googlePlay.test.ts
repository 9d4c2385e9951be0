import { afterAll, afterEach, beforeAll, expect, test } from 'vitest'
import { createGooglePlayCheck } from '../../server/adapters/stores/googlePlay'
import { startPlayServer } from '../support/playServer'
import { sharedStudio } from '../support/sharedStudio'
import {
  addProducts,
  refund,
  refusalOf,
  report,
  send,
  tagOf,
  type TestProducts,
} from '../support/shop'

const play = await startPlayServer()
const studio = sharedStudio({
  env: { STORE_SANDBOX_ACCOUNTS: 'tester@example.com' },
  adapters: { receiptChecks: { google_play: createGooglePlayCheck(play.settings) } },
})
let shop: TestProducts
beforeAll(async () => void (shop = await addProducts(studio)))
afterAll(() => play.stop())

const recover = () => void Object.assign(play.state, { failWith: 0, signInFailsWith: 0 })
afterEach(recover)

async function sell(fields = {}, riderFields = {}) {
  const rider = await studio.addRider(riderFields)
  const sale = play.sell({
    productId: 'pack_5',
    purchaseTimeMillis: String(studio.clock.now().getTime()),
    obfuscatedExternalAccountId: await tagOf(rider),
    ...fields,
  })
  return { rider, ...sale }
}

test('a token sent ten times at once makes one lot, on one sign-in, and is then consumed', async () => {
  const { rider, token, purchase } = await sell()
  await Promise.all(Array.from({ length: 10 }, () => send(rider, shop.five, token)))
  expect(await rider.call('readWallet')).toMatchObject({
    balance: 5,
    orders: [{ status: 'paid', provider: 'google_play', amountQar: '450.00', charged: null }],
  })
  await studio.runQueuedJobs()
  expect([purchase.consumptionState, play.state.signIns]).toEqual([1, 1])
})

test('Google names the product and the quantity', async () => {
  const { rider, token } = await sell({ productId: 'single_ride', quantity: 3 })
  const order = { productId: shop.single.id, credits: 3, amountQar: '300.00' }
  expect(await send(rider, shop.ten, token)).toMatchObject(order)
})

test.each([
  [{ obfuscatedExternalAccountId: 'someone else' }, '403 receipt_not_yours'],
  [{ obfuscatedExternalAccountId: undefined }, '403 receipt_not_yours'],
  [{ purchaseType: 0 }, '403 receipt_sandbox'],
])('a purchase with %o gives nothing, and is not consumed', async (fields, refusal) => {
  const { rider, token, purchase } = await sell(fields)
  expect(await refusalOf(rider, shop.five, token)).toBe(refusal)
  expect(await refusalOf(rider, shop.five, `${token}x`)).toBe('400 receipt_invalid')
  await studio.runJob('reportDeliveries')
  expect([await rider.balance(), purchase.consumptionState]).toEqual([0, 0])
})

test("a promo code and a listed tester's purchase give credits and bring in nothing", async () => {
  const promo = await sell({ purchaseType: 1 })
  const tester = await sell({ purchaseType: 0 }, { email: 'tester@example.com' })
  const free = { status: 'paid', amountQar: '0.00' }
  expect(await send(promo.rider, shop.five, promo.token)).toMatchObject({ ...free, sandbox: false })
  expect(await send(tester.rider, shop.five, tester.token)).toMatchObject({
    ...free,
    sandbox: true,
  })
})

test.each([
  { failWith: 503 },
  { failWith: 403 },
  { failWith: 429 },
  { accessToken: 'revoked', signInFailsWith: 400 },
])('with the store unreachable (%o) the order waits, then settles', async (fault) => {
  const { rider, token } = await sell()
  Object.assign(play.state, fault)
  const waiting = await send(rider, shop.five, token)
  expect(await send(rider, shop.five, token)).toEqual(waiting)
  await studio.runJob('settleHeldReceipts')
  const { id } = waiting
  const wallet = () => rider.call('readWallet')
  expect(await wallet()).toMatchObject({ balance: 0, orders: [{ id, status: 'pending' }] })

  recover()
  await studio.runJob('settleHeldReceipts')
  expect(await wallet()).toMatchObject({ balance: 5, orders: [{ id, status: 'paid' }] })
  Object.assign(play.state, { failWith: 503 })
  expect(await send(rider, shop.five, token)).toMatchObject({ id, status: 'paid' })
  expect(studio.logs.join()).not.toContain(token)
})

test("someone else's token, held through an outage, fails and does not block its owner", async () => {
  const { rider, token } = await sell({ productId: 'single_ride' })
  const other = await studio.addRider()
  play.state.failWith = 503
  await send(other, shop.ten, token)
  await send(rider, shop.ten, token)
  recover()
  await studio.runJob('settleHeldReceipts')
  const refused = { balance: 0, orders: [{ status: 'failed', failure: 'refused' }] }
  expect(await other.call('readWallet')).toMatchObject(refused)
  const honest = { balance: 1, orders: [{ productId: shop.single.id, amountQar: '100.00' }] }
  expect(await rider.call('readWallet')).toMatchObject(honest)
})

test.each([
  [0, { balance: 5, orders: [{ status: 'paid' }] }],
  [1, { balance: 0, orders: [{ status: 'failed', failure: 'cancelled' }] }],
])('a pending purchase follows the store to state %i', async (purchaseState, wallet) => {
  const { rider, token, purchase } = await sell({ purchaseState: 2 })
  await report(rider, shop.five, 'pending')
  expect((await send(rider, shop.five, token)).status).toBe('pending')
  purchase.purchaseState = purchaseState
  await studio.runJob('settleHeldReceipts')
  expect(await rider.call('readWallet')).toMatchObject(wallet)
})

test('consuming is retried until it has worked, even if its answer was lost', async () => {
  const [failed, unheard] = [await sell(), await sell()]
  for (const { rider, token } of [failed, unheard]) await send(rider, shop.five, token)
  play.state.failWith = 500
  await studio.runQueuedJobs()
  expect(failed.purchase.consumptionState).toBe(0)
  unheard.purchase.consumptionState = 1

  recover()
  await studio.runJob('reportDeliveries')
  expect(failed.purchase.consumptionState).toBe(1)
  const due = studio.db.selectFrom('orders').select('id').where('deliveryUnreported', '=', true)
  expect(await due.execute()).toEqual([])
})

test('a purchase refunded by staff is still consumed, so Google does not refund it again', async () => {
  const { rider, token, purchase } = await sell()
  const order = await send(rider, shop.five, token)
  await refund(await studio.addRider({ role: 'staff' }), order)
  await studio.runJob('reportDeliveries')
  expect(purchase.consumptionState).toBe(1)
})

test('a pending report with its token settles with no further request from the app', async () => {
  const { rider, token, purchase } = await sell({ purchaseState: 2 })
  const body = { productId: shop.five.id, error: 'pending', message: '', receipt: token }
  const { id } = await rider.call('createOrder', { body })
  purchase.purchaseState = 0
  await studio.runJob('settleHeldReceipts')
  expect(await rider.call('readWallet')).toMatchObject({
    balance: 5,
    orders: [{ id, status: 'paid' }],
  })
})

test('the sweep follows every page of refunds, also of tokens never seen', async () => {
  const [first, second, unseen] = [await sell(), await sell(), await sell()]
  for (const { rider, token } of [first, second]) await send(rider, shop.five, token)
  for (const { token } of [first, second, unseen]) play.refund(token)
  await studio.runJob('fetchStoreRefunds')
  await studio.runJob('fetchStoreRefunds')
  await send(unseen.rider, shop.five, unseen.token)
  for (const { rider } of [first, second, unseen]) {
    const refunded = { balance: 0, orders: [{ status: 'refunded' }] }
    expect(await rider.call('readWallet')).toMatchObject(refunded)
  }
})
