import { expect, test } from '../support/app'
import { addDesk } from '../support/desk'
import { openFromStudio, shown, tapRow } from '../support/deskScreens'
import { holdRoute, tap } from '../support/phone'

async function openSetting(studio, openApp, title: string) {
  const page = await openApp(await addDesk(studio))
  await openFromStudio(page, 'Settings')
  await tapRow(page, title)
  return page
}

function pollStudioInfo(studio) {
  return expect.poll(() => studio.stranger.call('readStudioInfo'))
}

test('the cancellation window accepts Arabic digits', async ({ studio, openApp }) => {
  const page = await openSetting(studio, openApp, 'Booking rules')

  await page.getByLabel('Hours before').fill('٦')
  await tap(page, 'Save')

  await expect(shown(page, 'Cancel 6 hours before')).toBeVisible()
})

test('a cancellation window out of range is rejected', async ({ studio, openApp }) => {
  const page = await openSetting(studio, openApp, 'Booking rules')

  await page.getByLabel('Hours before').fill('999')
  await tap(page, 'Save')

  await expect(page.getByRole('alert')).toHaveText('This is outside what is allowed.')
})

test("saving one rule preserves a colleague's change to another", async ({ studio, openApp }) => {
  const colleague = await addDesk(studio)
  const page = await openSetting(studio, openApp, 'Booking rules')
  await page.getByLabel('Hours before').fill('6')

  await colleague.call('changeSettings', { body: { bookingOpensDays: 21 } })
  await tap(page, 'Save')

  await pollStudioInfo(studio).toMatchObject({ cancelWindowHours: 6, bookingOpensDays: 21 })
})

test("the studio's phone number is saved in E.164", async ({ studio, openApp }) => {
  const page = await openSetting(studio, openApp, 'Studio details')

  await page.getByRole('textbox', { name: 'Phone' }).fill('4412 3456')
  await tap(page, 'Save')

  await pollStudioInfo(studio).toMatchObject({ phone: '+97444123456' })
})

test('the first-visit notes have an Arabic version', async ({ studio, openApp }) => {
  const page = await openSetting(studio, openApp, 'First-visit notes')

  await page.getByRole('textbox', { name: 'In Arabic' }).fill('أحضري منشفة')
  await tap(page, 'Save')

  await pollStudioInfo(studio).toMatchObject({ firstVisitNotesAr: 'أحضري منشفة' })
})

test('a waiver edited in one language warns before publishing', async ({ studio, openApp }) => {
  const page = await openSetting(studio, openApp, 'Waiver')

  await page.getByLabel('In English').fill('I ride at my own risk.')
  await tap(page, 'Publish a new version')

  await expect(page.getByRole('dialog')).toContainText('only one language')
  expect(await studio.stranger.call('readWaiver')).toMatchObject({ version: 1 })
})

test('publishing a waiver invalidates earlier acceptances', async ({ studio, openApp }) => {
  const rider = await studio.addRider()
  const page = await openSetting(studio, openApp, 'Waiver')

  await page.getByLabel('In English').fill('I ride at my own risk.')
  await tap(page, 'Publish a new version')
  await tap(page, 'Publish')

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible()
  expect(await rider.call('readMe')).toMatchObject({ waiverCurrent: false })
})

test('a save that completes after Back closes no other screen', async ({ studio, openApp }) => {
  const page = await openSetting(studio, openApp, 'Booking rules')
  await page.getByLabel('Hours before').fill('6')
  const releaseRoute = await holdRoute(page, 'changeSettings')
  await tap(page, 'Save')
  await tap(page, 'Back')
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible()

  await releaseRoute()

  await expect(page.getByRole('status')).toContainText('Saved')
  await expect(shown(page, 'Cancel 6 hours before')).toBeVisible()
})
