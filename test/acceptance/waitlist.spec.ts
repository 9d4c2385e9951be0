import { expect, test } from '../support/app'
import { openTab, returnToApp, tap } from '../support/phone'
import { addFullClass } from '../support/rideScenes'
import { bike, classCard, expectBooked, shown } from '../support/rideSteps'
import { addProducts } from '../support/shop'
import { payFor } from '../support/shopSteps'

test('she joins a waitlist, chooses to stay on longer, and leaves', async ({ studio, openApp }) => {
  const { id } = await addFullClass(studio)
  await (await studio.addRider({ credits: 1 })).call('joinWaitlist', { params: { id }, body: {} })
  const rider = await studio.addRider({ credits: 1 })
  const entries = async () => (await rider.call('listBookings')).waitlist
  const page = await openApp(rider)

  await tap(page, /^Waitlist: Climb/)
  await expect(page.getByRole('radio', { name: 'Only while I can cancel for free' })).toBeChecked()
  await tap(page, 'Join waitlist')
  await tap(page, /^#2 in line/)
  await expect(shown(page, 'Waiting until tomorrow at 9:00 PM')).toBeVisible()
  expect(await entries()).toMatchObject([{ position: 2, onlyWhileRefundable: true }])

  await tap(page, 'Edit')
  await page.getByRole('radio', { name: 'Until the class starts' }).click()
  await tap(page, 'Save')
  await expect(shown(page, 'Waiting until the class starts')).toBeVisible()
  expect(await entries()).toMatchObject([{ position: 2, onlyWhileRefundable: false }])

  await tap(page, 'Leave')
  await tap(page, 'Leave waitlist')
  await expect(shown(page, "You're not on a waitlist")).toBeVisible()
  expect(await entries()).toEqual([])
})

test('joining after the deadline says what she risks', async ({ studio, openApp }) => {
  await addFullClass(studio, { inHours: 3 })
  const page = await openApp(await studio.addRider({ credits: 'unlimited' }))
  await classCard(page).click()
  await tap(page, 'Join waitlist')
  const sheet = page.getByRole('dialog')
  await expect(sheet).toContainText('cancelling then forfeits the ride')
  await expect(sheet).not.toContainText('no credit')
  await expect(sheet.getByRole('radio')).toHaveCount(0)
  await tap(sheet, 'Join waitlist')
  await tap(page, 'View waitlist')
  await expect(shown(page, 'Waiting until the class starts')).toBeVisible()
})

test('with no credit she is warned, skipped, and books the bike herself', async ({
  studio,
  openApp,
}) => {
  const session = await addFullClass(studio)
  const page = await openApp(await studio.addRider())
  await tap(page, /^Waitlist: Climb/)
  await expect(page.getByRole('dialog')).toContainText('You have no credit for this class')
  await tap(page, 'Join waitlist')
  await openTab(page, 'Bookings')
  await openTab(page, 'Waitlist')
  await expect(shown(page, 'You would be skipped, because you have no credit')).toBeVisible()

  await session.freeABike()
  await returnToApp(page)
  await tap(page, 'Book a bike')
  await bike(page, 2).click()
  await tap(page, 'Use free trial')
  await expectBooked(page, 2)
})

test('joining a waitlist that overlaps a booking warns that she would be skipped', async ({
  studio,
  openApp,
}) => {
  const rider = await studio.addRider({ credits: 2 })
  await rider.book(await studio.addClass({ type: 'Rhythm' }))
  await addFullClass(studio)
  const page = await openApp(rider)
  await tap(page, /^Waitlist: Climb/)
  await tap(page, 'Join waitlist')
  await expect(shown(page, 'you have another class at this time')).toBeVisible()
})

test('a purchase started from the waitlist sheet returns to the sheet', async ({
  studio,
  openApp,
}) => {
  await Promise.all([addFullClass(studio), addProducts(studio)])
  const page = await openApp(await studio.addRider({ trialUsed: true }))
  await tap(page, /^Waitlist: Climb/)
  await tap(page, 'Buy rides')

  await payFor(page, '5-pack')

  await expect(page.getByRole('dialog', { name: 'Waitlist' })).not.toContainText('no credit')
  await expect(page.getByRole('button', { name: 'Join waitlist' })).toBeEnabled()
})
