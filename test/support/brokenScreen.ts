import { expect, type Page } from '@playwright/test'
import { expectComplaint } from './complaints'
import { tap } from './phone'

/** Opens Privacy from Welcome with a malformed `GET /studio` response, so that rendering throws. */
export async function crashPrivacyScreen(page: Page) {
  expectComplaint(page, /TypeError/)
  await page.route('**/api/studio', (route) => route.fulfill({ json: {} }))
  await tap(page, 'Privacy')
  await expect(page.getByText('This screen ran into a problem')).toBeVisible()
}
