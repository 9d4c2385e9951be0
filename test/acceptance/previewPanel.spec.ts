import type { Page } from '@playwright/test'
import { expect, test } from '../support/app'
import { tap } from '../support/phone'

let page: Page

test.beforeEach(async ({ openApp }) => {
  page = await openApp(null, { viewport: { width: 1280, height: 900 } })
  // Only `npm run dev` serves the test logins and the mailbox.
  await page.route('**/dev/*', (route) => route.fulfill({ json: [] }))
  await page.goto('/')
  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeEnabled()
})

test('the Language switch applies without a reload', async () => {
  await tap(page.getByRole('group', { name: 'Language' }), 'Arabic')

  await expect(page.getByRole('heading', { name: 'نبضة' })).toBeVisible()
})

test('the Network switch takes the app offline', async () => {
  await tap(page.getByRole('group', { name: 'Network' }), 'Offline')

  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeDisabled()
})
