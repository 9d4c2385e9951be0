import type { Page } from '@playwright/test'
import { expect, test } from '../support/app'
import { addBookedRider } from '../support/liveSteps'
import { holdRoute, openTab, savedOnPhone, setOffline, tap } from '../support/phone'
import { bike, expectBooked, openMap, shown } from '../support/rideSteps'

// The app's request timeout is 12 seconds.
const AFTER_REQUEST_TIMEOUT = { timeout: 30_000 }

async function openBookingsAfterOfflineRestart(page: Page) {
  await expect.poll(() => savedOnPhone(page)).toContain('paidWith')
  await setOffline(page, true)
  await page.reload()
  await openTab(page, 'Bookings')
}

test('an offline cold start shows cached bookings with their update time', async ({
  studio,
  openApp,
}) => {
  const { rider } = await addBookedRider(studio)
  const page = await openApp(rider)
  await openBookingsAfterOfflineRestart(page)
  await expect(page.getByTestId('ride')).toContainText(/Bike\s*7/i)
  await expect(shown(page, /You're offline · last updated 9:0\d\sAM/)).toBeVisible()
})

test('booking actions are disabled until the network returns', async ({ studio, openApp }) => {
  const { rider } = await addBookedRider(studio)
  const page = await openApp(rider)
  const name = /^(Change bike|Move|Cancel)/
  await openBookingsAfterOfflineRestart(page)
  await expect(page.getByRole('button', { name, disabled: true })).toHaveCount(3)
  await setOffline(page, false)
  await expect(page.getByRole('button', { name, disabled: false })).toHaveCount(3)
})

test('a booking confirmed just before the network drops is cached', async ({ studio, openApp }) => {
  await studio.addClass()
  const page = await openApp(await studio.addRider({ credits: 1 }))
  await openMap(page)
  await bike(page, 7).click()
  await holdRoute(page, 'listBookings')
  await tap(page, 'Confirm')
  await expectBooked(page, 7)

  await openBookingsAfterOfflineRestart(page)

  await expect(page.getByTestId('ride')).toContainText(/Bike\s*7/i)
})

test('requests that time out put the app offline without signing out', async ({
  studio,
  openApp,
}) => {
  const { rider } = await addBookedRider(studio)
  const page = await openApp(rider)
  await expect.poll(() => savedOnPhone(page)).toContain('paidWith')

  await page.route('**/api/**', () => {})
  await page.reload()
  await openTab(page, 'Bookings')

  await expect(shown(page, /You're offline · last updated/)).toBeVisible(AFTER_REQUEST_TIMEOUT)
  await expect(page.getByTestId('ride')).toContainText('Climb')
  expect(await savedOnPhone(page)).toContain(rider.token)
})
