import { expect, test } from '../support/app'
import { queueFor, sampleEvent } from '../support/notices'
import { holdRoute, loseReply, tap } from '../support/phone'
import { bike, expectBooked, openMap, shown } from '../support/rideSteps'

test('a retry after a lost reply books once', async ({ studio, openApp }) => {
  await studio.addClass()
  const rider = await studio.addRider({ credits: 2 })
  const page = await openApp(rider)
  await openMap(page)
  await bike(page, 7).click()
  await holdRoute(page, 'readBikeMap')
  await loseReply(page, 'createBooking')
  await tap(page, 'Confirm')

  await expect(shown(page, "We didn't hear back")).toBeVisible()
  expect(await rider.balance()).toBe(1)
  await tap(page, 'Try again')
  await expectBooked(page, 7)
  expect(await rider.balance()).toBe(1)
  expect((await rider.call('listBookings')).upcoming).toHaveLength(1)
})

test('a lost reply needs no retry once the map shows her bike', async ({ studio, openApp }) => {
  await studio.addClass()
  const rider = await studio.addRider({ credits: 1, trialUsed: true })
  const page = await openApp(rider)
  await openMap(page)
  await bike(page, 7).click()
  await loseReply(page, 'createBooking')
  await tap(page, 'Confirm')
  await expectBooked(page, 7)
  expect(await rider.balance()).toBe(0)
})

test('with nothing to pay, Confirm leads to the Shop and back', async ({ studio, openApp }) => {
  const session = await studio.addClass()
  const rider = await studio.addRider({ trialUsed: true })
  const page = await openApp(rider)
  const shop = page.getByRole('heading', { name: 'Shop', exact: true })
  await openMap(page)
  await bike(page, 7).click()
  await tap(page, 'Confirm')
  await expect(shop).toBeVisible()
  await (await studio.addRider({ credits: 1 })).book(session, 7)
  await tap(page, 'Back')
  await expect(page.getByRole('alert')).toHaveText('Bike just taken – pick another')

  await bike(page, 8).click()
  await tap(page, 'Confirm')
  await expect(shop).toBeVisible()
  await studio.addCredits(rider, 5)
  await tap(page, 'Back')
  await expect(shown(page, '1 credit · 4 left after')).toBeVisible()
  await tap(page, 'Confirm')
  await expectBooked(page, 8)
})

test('a new waiver is accepted on the way, and her bike stays chosen', async ({
  studio,
  openApp,
}) => {
  await studio.addClass()
  const rider = await studio.addRider({ credits: 1 })
  await studio.ctx.pool.query(
    `insert into waivers (version, text, text_ar) values (2, 'Ride within your limits.', '')`,
  )
  const page = await openApp(rider)
  await openMap(page)
  await bike(page, 7).click()
  await tap(page, 'Read the waiver')
  await tap(page, /accept/i)
  await tap(page, 'Confirm')
  await expectBooked(page, 7)
})

test('a gap in her profile is filled on the way, and her bike stays chosen', async ({
  studio,
  openApp,
}) => {
  await studio.addClass()
  const page = await openApp(await studio.addRider({ credits: 1 }))
  await openMap(page)
  await bike(page, 7).click()
  await studio.db.updateTable('users').set({ emergencyContact: null }).execute()
  await tap(page, 'Confirm')
  await page.getByLabel('Emergency contact').fill('Mona, 5500 0001')
  await tap(page, 'Continue')
  await tap(page, 'Confirm')
  await expectBooked(page, 7)
})

test('she hears of a clash before she picks a bike or pays', async ({ studio, openApp }) => {
  const rider = await studio.addRider({ credits: 1, trialUsed: true })
  await rider.book(await studio.addClass({ type: 'Rhythm', inHours: 48.5 }))
  await studio.addClass()
  const page = await openApp(rider)
  await openMap(page)
  await expect(page.getByRole('alert')).toContainText('You have another class at this time')
  await expect(page.getByRole('button', { name: 'Confirm' })).toHaveCount(0)
})

test('the map is usable after a booking completed under another screen', async ({
  studio,
  openApp,
}) => {
  await studio.addClass()
  const rider = await studio.addRider({ credits: 1, trialUsed: true })
  const page = await openApp(rider, { settings: { noticePermission: 'allowed' } })
  await openMap(page)
  await bike(page, 7).click()
  await queueFor(studio, rider, [sampleEvent('credits_adjusted')])
  await studio.runQueuedJobs()
  await page.getByTestId('phone-notice').waitFor()
  const release = await holdRoute(page, 'createBooking')
  await tap(page, 'Confirm')
  await page.getByTestId('phone-notice').click()
  await release()
  await expect(page.getByRole('status')).toHaveText("You're now on bike 7")

  await tap(page, 'Back')

  await expect(bike(page, 8)).toBeEnabled()
})
