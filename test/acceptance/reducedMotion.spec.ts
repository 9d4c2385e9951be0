import type { Page } from '@playwright/test'
import { expect, test } from '../support/app'
import { tap } from '../support/phone'

const FRAME_MS = 16

/** Opens the filter sheet and returns how far it is from its final position after three frames. */
async function measureRemainingTravel(page: Page) {
  await expect(page.getByRole('button', { name: 'Filters' })).toBeVisible()
  await page.clock.pauseAt(Date.now() + 1000)
  await tap(page, 'Filters')
  const sheet = page.getByRole('dialog')
  await sheet.waitFor({ state: 'attached' })
  await page.clock.runFor(3 * FRAME_MS)
  const early = await sheet.boundingBox()
  await page.clock.runFor(1000)
  const final = await sheet.boundingBox()
  return early.y - final.y
}

test('a sheet slides in by default', async ({ studio, openApp }) => {
  const page = await openApp(await studio.addRider(), { reducedMotion: 'no-preference' })
  expect(await measureRemainingTravel(page)).toBeGreaterThan(100)
})

test('a sheet appears in place with reduced motion', async ({ studio, openApp }) => {
  const page = await openApp(await studio.addRider(), { reducedMotion: 'reduce' })
  expect(await measureRemainingTravel(page)).toBe(0)
})
