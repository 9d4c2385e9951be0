import type { Page } from '@playwright/test'
import { test as base, expect } from '../support/app'
import { openTab, tap } from '../support/phone'
import { createReportFixture } from '../support/reports'
import { openReportScreen } from '../support/reportSteps'

const test = base.extend<{ log: Page }>({
  async log({ studio, openApp }, use) {
    const { staff, runClass } = await createReportFixture(studio)
    const filler = { action: 'settings_changed', createdAt: studio.clock.now() } as const
    await studio.db.insertInto('staffLog').values(Array(60).fill(filler)).execute()
    await staff.call('cancelClass', { params: await studio.addClass({ type: 'Rhythm' }), body: {} })
    const deletedRider = await studio.addRider()
    await staff.call('adjustCredits', { params: deletedRider, body: { amount: 2, reason: 'Gift' } })
    await deletedRider.call('deleteMe')
    const rider = await studio.addRider({ email: 'aisha@example.com', credits: 1 })
    await runClass('2027-01-07 07:00', [{ rider }])
    const page = await openApp(staff)
    await openReportScreen(page, 'Staff log')
    await page.getByText('Checked in Aisha Rahman').waitFor()
    await use(page)
  },
})

test('an entry about a rider opens her profile', async ({ log }) => {
  await tap(log, /^Checked in Aisha Rahman.*Huda Nasser · 7:00 AM/)
  await expect(log.getByText('aisha@example.com')).toBeVisible()
})

test('an entry about a booking also opens its roster', async ({ log }) => {
  await tap(log, 'Open the roster')
  await expect(log.getByRole('button', { name: /^Bike 1 Aisha Rahman/ })).toBeVisible()
})

test('an entry about a cancelled class opens its roster', async ({ log }) => {
  await tap(log, /^Cancelled a class Rhythm/)
  await expect(log.getByRole('heading', { name: 'Roster' })).toBeVisible()
})

test('an entry about a deleted rider is anonymous and has no link', async ({ log }) => {
  await expect(log.getByText('Gave a former rider 2 credits')).toBeVisible()
  await expect(log.getByRole('button', { name: 'a former rider' })).toHaveCount(0)
})

test('a category tab filters the entries', async ({ log }) => {
  await openTab(log, 'Money')
  await expect(log.getByText('Saved the product 5-pack')).toBeVisible()
  await expect(log.getByText('Checked in Aisha Rahman')).toHaveCount(0)
})

test('scrolling loads the next page', async ({ log }) => {
  await log.mouse.move(200, 500)
  await expect(async () => {
    await log.mouse.wheel(0, 5000)
    await expect(log.getByText('Saved the product Single ride')).toBeVisible({ timeout: 500 })
  }).toPass({ timeout: 20_000 })
})
