import { HOUR } from '@nabda/core/rules/time'
import type { Page } from '@playwright/test'
import { expect, test } from '../support/app'
import { holdRoute, openTab, returnToApp, savedOnPhone, setOffline, tap } from '../support/phone'
import { addFullClass, addHistory } from '../support/rideScenes'
import { bike, classCard, expectBooked, openDay, shown } from '../support/rideSteps'

async function scrollToOldestRide(page: Page) {
  const lastRide = page.getByTestId('ride').last()
  await expect(async () => {
    await lastRide.scrollIntoViewIfNeeded()
    await expect(lastRide).toContainText(/Ride 1\D/, { timeout: 300 })
  }).toPass({ timeout: 30_000 })
}

test('acceptance check 4: a cancel 13 hours before is refunded', async ({ studio, openApp }) => {
  const rider = await studio.addRider({ credits: 1 })
  await rider.book(await studio.addClass({ inHours: 13 }), 7)
  const page = await openApp(rider)
  await openTab(page, 'Bookings')
  await expect(shown(page, 'Cancel or move free until today at 10:00 AM')).toBeVisible()
  await tap(page, 'Cancel')
  await expect(page.getByRole('dialog')).toContainText('your credit comes back')
  await tap(page, 'Cancel ride')

  await openTab(page, 'Past')
  await expect(shown(page, 'Cancelled · credit returned')).toBeVisible()
  expect((await rider.call('listBookings')).past).toMatchObject([{ status: 'cancelled' }])
  expect(await rider.balance()).toBe(1)
})

test('acceptance check 5: a cancel 11 hours before warns, and forfeits', async ({
  studio,
  openApp,
}) => {
  const rider = await studio.addRider({ credits: 1 })
  await rider.book(await studio.addClass({ inHours: 13 }), 7)
  studio.clock.advance(2 * HOUR)
  const page = await openApp(rider)
  await openTab(page, 'Bookings')
  await expect(page.getByRole('button', { name: 'Move', exact: true })).toBeDisabled()
  await tap(page, 'Cancel')
  await expect(page.getByRole('dialog')).toContainText('your credit is forfeited')
  await tap(page, 'Cancel and lose 1 credit')

  await openTab(page, 'Past')
  await expect(shown(page, 'Cancelled late · credit forfeited')).toBeVisible()
  expect((await rider.call('listBookings')).past).toMatchObject([{ status: 'late_cancelled' }])
  expect(await rider.balance()).toBe(0)
})

test('acceptance check 6: she moves to bike 3 in another class', async ({ studio, openApp }) => {
  const rider = await studio.addRider({ credits: 2 })
  await rider.book(await studio.addClass(), 7)
  const rhythm = await studio.addClass({ type: 'Rhythm', inHours: 72 })
  const page = await openApp(rider)
  await openTab(page, 'Bookings')
  await tap(page, 'Move')
  await openDay(page, 'Sunday, 10 Jan')
  await tap(page, /^Move here: Rhythm/)
  await bike(page, 3).click()
  await expect(shown(page, 'No extra charge')).toBeVisible()
  await tap(page, 'Confirm')
  await expectBooked(page, 3, 'Booking moved')
  await tap(page, 'Done')

  await expect(page.getByTestId('ride')).toContainText('Rhythm')
  await openTab(page, 'Past')
  await expect(shown(page, 'Moved to another class')).toBeVisible()
  expect(await rider.call('listBookings')).toMatchObject({
    upcoming: [{ classId: rhythm.id, bikeNumber: 3, status: 'booked' }],
    past: [{ status: 'moved' }],
  })
  expect(await rider.balance()).toBe(1)
})

test('a deadline that passes with the sheet open brings the warning', async ({
  studio,
  openApp,
}) => {
  const rider = await studio.addRider({ credits: 1 })
  await rider.book(await studio.addClass({ inHours: 13 }), 7)
  const page = await openApp(rider)
  await openTab(page, 'Bookings')
  await tap(page, 'Cancel')
  const release = await holdRoute(page, 'cancelBooking')
  await tap(page, 'Cancel ride')
  studio.clock.advance(HOUR)
  await release()

  await expect(page.getByRole('dialog')).toContainText('your credit is forfeited')
  await tap(page, 'Keep my bike')
  expect((await rider.call('listBookings')).upcoming).toMatchObject([{ status: 'booked' }])
})

for (const [paidWith, warning, button] of [
  ['trial', 'your free trial is used up', 'Cancel and lose my trial'],
  ['membership', 'Your membership stays as it is', 'Cancel late'],
]) {
  test(`a late cancel on a ${paidWith} speaks of no credit`, async ({ studio, openApp }) => {
    const rider = await studio.addRider({ credits: 'unlimited' })
    await rider.book(await studio.addClass({ inHours: 3 }), 7, paidWith === 'trial')
    const page = await openApp(rider)
    await openTab(page, 'Bookings')
    await tap(page, 'Cancel')
    await expect(page.getByRole('dialog')).toContainText(warning)
    await expect(page.getByRole('dialog')).not.toContainText('credit')
    await tap(page, button)
    await expect(shown(page, 'No rides booked')).toBeVisible()
  })
}

test('changing bike is free after the deadline', async ({ studio, openApp }) => {
  const rider = await studio.addRider({ credits: 1, trialUsed: true })
  const { id } = await rider.book(await studio.addClass({ inHours: 1 }), 7)
  const page = await openApp(rider)
  await openTab(page, 'Bookings')
  await tap(page, 'Change bike')
  await bike(page, 12).click()
  await tap(page, 'Confirm')
  await expect(page.getByRole('img', { name: 'Bike 12, yours' })).toBeVisible()
  expect(await rider.call('listBookings')).toMatchObject({
    upcoming: [{ id, bikeNumber: 12 }],
    past: [],
  })
})

test('Bookings opens on the booking that she came for', async ({ studio, openApp }) => {
  const rider = await studio.addRider({ credits: 10 })
  for (let day = 1; day <= 10; day++) {
    await rider.book(
      await studio.addClass({ inHours: day * 24, type: day === 10 ? 'Rhythm' : 'Climb' }),
    )
  }
  const page = await openApp(rider)
  await openDay(page, 'Sunday, 17 Jan')
  await classCard(page, 'Rhythm').click()
  await tap(page, /You're on bike 1/)
  await expect(page.getByTestId('highlighted-ride')).toContainText('Rhythm')
  await expect(page.getByTestId('highlighted-ride')).toBeInViewport({ ratio: 0.9 })
})

test('Past adds up her rides, and pages back to the first', async ({ studio, openApp }) => {
  const rider = await studio.addRider({ credits: 'unlimited' })
  await addHistory(studio, rider, 64)
  const page = await openApp(rider)
  await openTab(page, 'Bookings')
  await openTab(page, 'Past')
  await expect(shown(page, '2,880')).toBeVisible()
  await expect(shown(page, '50 rides')).toBeVisible()
  await expect(
    page.getByRole('progressbar', { name: '36 rides to your next milestone' }),
  ).toBeVisible()

  await scrollToOldestRide(page)
})

test('after a cold start offline, a booking is readable and its actions are disabled', async ({
  studio,
  openApp,
}) => {
  const rider = await studio.addRider({ credits: 1 })
  await rider.book(await studio.addClass(), 7)
  const page = await openApp(rider)
  await expect.poll(() => savedOnPhone(page)).toContain('forfeitReturned')
  await setOffline(page, true)
  await page.reload()
  await openTab(page, 'Bookings')

  await expect(page.getByRole('img', { name: 'Bike 7, yours' })).toBeVisible()
  await expect(shown(page, /You're offline · last updated/)).toBeVisible()
  for (const name of ['Change bike', 'Move', 'Cancel'])
    await expect(page.getByRole('button', { name, exact: true })).toBeDisabled()
})

test('returning to the app does not refetch the older pages of Past', async ({
  studio,
  openApp,
}) => {
  const rider = await studio.addRider({ credits: 'unlimited' })
  await addHistory(studio, rider, 31)
  const page = await openApp(rider)
  let requestCount = 0
  page.on('request', (request) => {
    if (request.url().includes('/bookings/past')) requestCount++
  })
  await openTab(page, 'Bookings')
  await openTab(page, 'Past')
  await scrollToOldestRide(page)

  await Promise.all([page.waitForResponse('**/api/bookings'), returnToApp(page)])
  expect(requestCount).toBe(1)
})

test('a full class offers no waitlist during a move', async ({ studio, openApp }) => {
  const rider = await studio.addRider({ credits: 2 })
  await rider.book(await studio.addClass(), 7)
  await addFullClass(studio, { type: 'Rhythm', inHours: 50 })
  const page = await openApp(rider)
  await openTab(page, 'Bookings')
  await tap(page, 'Move')

  await classCard(page, 'Rhythm').click()

  await expect(page.getByRole('button', { name: 'Move here' })).toBeDisabled()
  await expect(shown(page, /waitlist/i)).toHaveCount(0)
})

test('a time is joined to its AM or PM by a no-break space', async ({ studio, openApp }) => {
  const rider = await studio.addRider({ credits: 1 })
  await rider.book(await studio.addClass(), 7)
  const page = await openApp(rider)

  await openTab(page, 'Bookings')

  expect(await shown(page, 'Cancel or move free').textContent()).toContain('9:00\u00a0PM')
})
