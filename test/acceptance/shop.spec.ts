import type { Page } from '@playwright/test'
import { expect, test } from '../support/app'
import {
  failRoute,
  holdRoute,
  loseReply,
  readSetting,
  returnToApp,
  setOffline,
  tap,
} from '../support/phone'
import { bike, expectBooked, openMap, shown } from '../support/rideSteps'
import { addProducts, buy } from '../support/shop'
import { openFromAccount, payFor } from '../support/shopSteps'

const heldByStore = async (page: Page) => JSON.parse(await readSetting(page, 'purchases')).length

test('acceptance check 8: a paid 5-pack is a 5-credit lot in the Wallet', async ({
  studio,
  openApp,
}) => {
  await addProducts(studio)
  const page = await openApp(await studio.addRider(), { timezoneId: 'Pacific/Auckland' })
  await openFromAccount(page, 'Wallet')
  await tap(page, 'Buy rides')
  await expect(shown(page, 'Buying anything ends your free trial')).toBeVisible()
  await expect(shown(page, '5 rides · QAR 90 a ride')).toBeVisible()
  await expect(shown(page, 'Valid 60 days, until 8 Mar 2027')).toBeVisible()
  await expect(shown(page, 'Valid only at this studio')).toBeVisible()

  await payFor(page, '5-pack')
  await expect(page.getByRole('dialog')).toContainText(/Your new balance\s*5 credits/)
  await tap(page, 'Done')
  await expect(shown(page, 'Buying anything ends your free trial')).toBeHidden()
  await tap(page, 'Back')
  await expect(shown(page, '5 of 5 left')).toBeVisible()
  await expect(shown(page, 'Expires 8 Mar 2027')).toBeVisible()
  await tap(page, /^Statement/)
  await expect(shown(page, 'Bought 5-pack')).toBeVisible()
  expect(await heldByStore(page)).toBe(0)
})

test("acceptance check 9: a declined card fails the order, with the store's message", async ({
  studio,
  openApp,
}) => {
  await addProducts(studio)
  const rider = await studio.addRider()
  const page = await openApp(rider, { settings: { payment: 'decline' } })
  await openFromAccount(page, 'Shop')
  await payFor(page, '5-pack')
  await expect(page.getByRole('dialog')).toContainText('Your card was declined.')
  await tap(page, 'Done')
  await expect(shown(page, 'You have 0 credits')).toBeVisible()

  await payFor(page, '10-pack', 'Cancel')
  await expect(page.getByRole('status')).toContainText('The purchase was cancelled.')
  expect(await rider.call('readWallet')).toMatchObject({
    balance: 0,
    trialAvailable: true,
    orders: [
      { status: 'failed', failure: 'cancelled' },
      { status: 'failed', failure: 'declined' },
    ],
  })
})

test('buying on the way from the map leads back to it, with her bike selected', async ({
  studio,
  openApp,
}) => {
  await addProducts(studio)
  const session = await studio.addClass()
  const rider = await studio.addRider({ trialUsed: true })
  const page = await openApp(rider)
  await openMap(page)
  await bike(page, 7).click()
  await tap(page, 'Confirm')
  await expect(shown(page, 'You have 0 credits')).toBeVisible()
  const { bikes } = await (await studio.addRider()).call('readBikeMap', { params: session })
  expect(bikes.find(({ number }) => number === 7)?.state).toBe('free')

  await payFor(page, '5-pack')
  await expect(page.getByRole('status')).toContainText('You have 5 credits.')
  await expect(bike(page, 7)).toHaveAccessibleName(/selected/)
  await expect(shown(page, '1 credit · 4 left after')).toBeVisible()
  await tap(page, 'Confirm')
  await expectBooked(page, 7)
  expect(await rider.balance()).toBe(4)
})

test('a pending order reads Processing, and settles by itself', async ({ studio, openApp }) => {
  await addProducts(studio)
  const rider = await studio.addRider()
  const page = await openApp(rider, { viewport: { width: 1200, height: 900 } })
  await page.route('**/dev/*', (route) => route.fulfill({ json: [] }))
  await page.goto('/')
  await tap(page, 'Stay pending')
  await openFromAccount(page, 'Shop')
  await payFor(page, '10-pack')
  await expect(page.getByRole('dialog')).toContainText('Processing')
  expect(await rider.balance()).toBe(0)

  await tap(page, 'Approve now')
  await expect(page.getByRole('dialog')).toContainText('10 credits')
  expect((await rider.call('readWallet')).orders).toMatchObject([{ status: 'paid' }])
})

test('killed between paying and posting, the app gets the credits at its next launch', async ({
  studio,
  openApp,
}) => {
  await addProducts(studio)
  const rider = await studio.addRider()
  const page = await openApp(rider)
  await openFromAccount(page, 'Shop')
  await page.route('**/api/orders', () => {}, { times: 1 })
  await Promise.all([page.waitForRequest('**/api/orders'), payFor(page, '5-pack')])
  expect([await rider.balance(), await heldByStore(page)]).toEqual([0, 1])

  await page.reload()
  await expect(page.getByRole('status')).toContainText('5-pack is in your wallet.')
  expect([await rider.balance(), await heldByStore(page)]).toEqual([5, 0])
})

test('a payment that the server fails to record is sent again on her return', async ({
  studio,
  openApp,
}) => {
  await addProducts(studio)
  const page = await openApp(await studio.addRider())
  await openFromAccount(page, 'Shop')
  const mend = await failRoute(page, 'createOrder')
  await payFor(page, '5-pack')
  await expect(page.getByRole('dialog')).toContainText('Your payment is safe.')
  expect(await heldByStore(page)).toBe(1)
  mend()
  await returnToApp(page)
  await expect(page.getByRole('dialog')).toContainText('5 credits')
})

test('a payment whose answer is lost counts once', async ({ studio, openApp }) => {
  await addProducts(studio)
  const rider = await studio.addRider()
  const page = await openApp(rider)
  await openFromAccount(page, 'Shop')
  await loseReply(page, 'createOrder')
  await payFor(page, '5-pack')
  await expect(page.getByRole('dialog')).toContainText('5 credits', { timeout: 25_000 })
  expect(await rider.call('readWallet')).toMatchObject({ balance: 5, orders: [{}] })
})

for (const screen of ['Wallet', 'Shop'] as const) {
  test(`the ${screen} links a rider with the trial to the timetable`, async ({
    studio,
    openApp,
  }) => {
    await addProducts(studio)
    const page = await openApp(await studio.addRider())
    await openFromAccount(page, screen)
    await tap(page, 'Find a class')
    await expect(page.getByRole('tab', { name: /^Classes/, selected: true })).toBeVisible()
  })
}

test('the statement says why a spent credit did not return', async ({ studio, openApp }) => {
  const rider = await studio.addRider({ credits: 2 })
  await rider.cancel(await rider.book(await studio.addClass({ inHours: 2 })), true)
  const booking = await rider.book(await studio.addClass({ inHours: 24 }))
  await rider.call('moveBooking', { params: booking, body: (await studio.addClass()).seat(1) })
  const page = await openApp(rider)
  await openFromAccount(page, 'Wallet')
  await tap(page, /^Statement/)
  await expect(page.getByText(/Thu, 7\sJan.*Cancelled late/)).toBeVisible()
  await expect(page.getByText(/Fri, 8\sJan.*Moved to another class/)).toBeVisible()
})

test('nothing else can be bought while a purchase is in hand', async ({ studio, openApp }) => {
  await addProducts(studio)
  const page = await openApp(await studio.addRider())
  await openFromAccount(page, 'Shop')
  const release = await holdRoute(page, 'createOrder')
  await payFor(page, 'Monthly membership')
  await expect(page.getByRole('button', { name: /^Buy /, disabled: true })).toHaveCount(4)
  await release()
  await expect(page.getByRole('dialog')).toContainText('Unlimited rides')
})

test('offline, the Wallet is still there and nothing can be bought', async ({
  studio,
  openApp,
}) => {
  const rider = await studio.addRider()
  await buy(rider, (await addProducts(studio)).five)
  const page = await openApp(rider)
  await openFromAccount(page, 'Shop')
  await expect(shown(page, 'You have 5 credits')).toBeVisible()
  await expect(page.getByRole('button', { name: /^Buy 5-pack/ })).toBeEnabled()
  await setOffline(page, true)
  await expect(page.getByRole('button', { name: /^Buy /, disabled: true })).toHaveCount(4)
  await expect(shown(page, "You're offline")).toBeVisible()
  await tap(page, 'Back')
  await openFromAccount(page, 'Wallet')
  await expect(shown(page, '5 of 5 left')).toBeVisible()
})

test.describe('with no store set up', () => {
  test.use({ studioOptions: { adapters: { receiptChecks: {} } } })

  test('the Shop shows its prices and sends her to the desk', async ({ studio, openApp }) => {
    await addProducts(studio)
    const page = await openApp(await studio.addRider())
    await openFromAccount(page, 'Shop')
    await expect(shown(page, 'Rides are sold at the desk')).toBeVisible()
    await expect(shown(page, 'QAR 450')).toBeVisible()
    await expect(page.getByRole('button', { name: /^Buy / })).toHaveCount(0)
  })
})
