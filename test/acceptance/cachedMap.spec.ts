import type { Page } from '@playwright/test'
import { expect, test } from '../support/app'
import { addBookedRider, cancelOnlyBooking } from '../support/liveSteps'
import { holdRoute, openTab, tap } from '../support/phone'
import { bike, openMap } from '../support/rideSteps'

async function cacheMap(page: Page, buttonName: RegExp) {
  await tap(page, buttonName)
  await expect(bike(page, 7)).toBeVisible()
  await tap(page, 'Back')
  await holdRoute(page, 'readBikeMap')
}

test('a cached map shows while it is refetched', async ({ studio, openApp }) => {
  await studio.addClass()
  const page = await openApp(await studio.addRider({ credits: 1 }))
  await cacheMap(page, /^Book: Climb/)

  await openMap(page)

  await expect(bike(page, 7)).toBeVisible()
})

test('a cached map does not show a booking that was cancelled since', async ({
  studio,
  openApp,
}) => {
  const page = await openApp((await addBookedRider(studio)).rider)
  await cacheMap(page, /^Bike 7: Climb/)
  await cancelOnlyBooking(page)
  await openTab(page, 'Classes')

  await openMap(page)

  await expect(page.getByRole('heading', { name: 'Choose bike' })).toBeVisible()
  await expect(bike(page, 7)).toHaveCount(0)
})

test('a cached map does not offer a trial that was used since', async ({ studio, openApp }) => {
  await studio.addClass()
  const rider = await studio.addRider()
  const page = await openApp(rider)
  await cacheMap(page, /^Book: Climb/)
  await rider.book(await studio.addClass({ type: 'Rhythm', inHours: 50 }), 7, true)
  await expect(page.getByRole('button', { name: 'Wallet: 0 credits' })).toBeVisible()

  await openMap(page)

  await expect(page.getByRole('heading', { name: 'Choose bike' })).toBeVisible()
  await expect(page.getByRole('button', { name: 'Use free trial' })).toHaveCount(0)
})
