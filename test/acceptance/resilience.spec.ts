import type { Page } from '@playwright/test'
import { expect, test } from '../support/app'
import { crashPrivacyScreen } from '../support/brokenScreen'
import { openTab, returnToApp, savedOnPhone, tap } from '../support/phone'

test.describe('a 401 response', () => {
  let page: Page

  test.beforeEach(async ({ studio, openApp }) => {
    const rider = await studio.addRider({ credits: 1 })
    await rider.book(await studio.addClass({ inHours: 3 }), 7)
    page = await openApp(rider)
    await expect.poll(() => savedOnPhone(page)).toContain('Climb')

    await rider.call('signOut', { body: { everywhere: true } })
    await returnToApp(page)
  })

  test('opens Welcome with the reason', async () => {
    await expect(page.getByText('You were signed out.')).toBeVisible()
    await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible()
  })

  test("deletes the rider's token and data from storage", async () => {
    await expect.poll(() => savedOnPhone(page)).not.toMatch(/Climb|Aisha|app:token/)
  })
})

test.describe('a cold start during a server outage', () => {
  let page: Page

  test.beforeEach(async ({ studio, openApp }) => {
    const rider = await studio.addRider({ credits: 1 })
    await rider.book(await studio.addClass({ inHours: 30 }), 7)
    page = await openApp(rider)
    await expect.poll(() => savedOnPhone(page)).toContain('listBookings')

    await page.route('**/api/**', (route) => route.fulfill({ status: 502, body: 'Bad gateway' }))
    await page.reload()
    await openTab(page, 'Bookings')
    await expect(page.getByText(/You're offline · last updated/).last()).toBeVisible()
  })

  test('shows the cached booking with Cancel disabled', async () => {
    await expect(page.getByRole('button', { name: /^Cancel/ })).toBeDisabled()
  })

  test('goes online without user action when the server responds again', async () => {
    await page.unrouteAll()

    await expect(page.getByRole('button', { name: /^Cancel/ })).toBeEnabled()
    await expect(page.getByText("You're offline")).toHaveCount(0)
  })
})

test.describe('a render error', () => {
  test('is sent to crash reporting', async ({ openApp }) => {
    const page = await openApp(null)
    const messages: string[] = []
    page.on('console', (message) => messages.push(message.text()))

    await crashPrivacyScreen(page)

    await expect.poll(() => messages.join('\n')).toContain('Crash report: TypeError')
  })

  test('leaves the back button working', async ({ openApp }) => {
    const page = await openApp(null)
    await crashPrivacyScreen(page)

    await tap(page, 'Back')

    await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible()
  })
})

test('revoking the instructor role closes the My classes tab', async ({ studio, openApp }) => {
  const page = await openApp(await studio.addRider({ role: 'instructor' }))
  await openTab(page, 'My classes')

  await studio.db.updateTable('users').set({ role: 'rider' }).execute()
  await returnToApp(page)

  await expect(page.getByRole('tab', { name: 'My classes' })).toHaveCount(0)
  await expect(
    page.getByRole('tab', { name: 'Classes', exact: true, selected: true }),
  ).toBeVisible()
})
