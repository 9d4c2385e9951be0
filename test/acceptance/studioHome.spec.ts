import { expect, test } from '../support/app'
import { addDesk } from '../support/desk'
import { shown } from '../support/deskScreens'
import { openTab, tap } from '../support/phone'

const HOURS_PER_DAY = 24

async function openStudioTab(studio, openApp) {
  const page = await openApp(await addDesk(studio))
  await openTab(page, 'Studio')
  await expect(page.getByRole('heading', { name: 'To do' })).toBeVisible()
  return page
}

test('the search button focuses the search box', async ({ studio, openApp }) => {
  const page = await openStudioTab(studio, openApp)

  await tap(page, 'Find a rider')

  await expect(page.getByRole('searchbox')).toBeFocused()
})

test('a task appears when the timetable ends inside the booking window', async ({
  studio,
  openApp,
}) => {
  await studio.addClass({ inHours: 13 * HOURS_PER_DAY })

  const page = await openStudioTab(studio, openApp)

  await expect(shown(page, 'Publish another week')).toBeVisible()
})

test('no task appears when the timetable covers the booking window', async ({
  studio,
  openApp,
}) => {
  await studio.addClass({ inHours: 15 * HOURS_PER_DAY })

  const page = await openStudioTab(studio, openApp)

  await expect(shown(page, 'Publish another week')).toHaveCount(0)
})

test('a timetable that ended weeks ago is copied into the current week', async ({
  studio,
  openApp,
}) => {
  await studio.addClass({ startsAt: '2026-12-19T15:00:00Z' })
  const page = await openStudioTab(studio, openApp)

  await tap(page, /^Publish another week/)
  await expect(shown(page, 'Climb')).toBeVisible()
  await tap(page, 'Copy week')
  await tap(page, 'Publish 1 class')

  await expect(shown(page, 'This week · 1 class')).toBeVisible()
})

test('saving the address and phone number completes their task', async ({ studio, openApp }) => {
  const page = await openStudioTab(studio, openApp)

  await tap(page, /^Add your address and phone/)
  await page.getByRole('textbox', { name: 'Phone' }).fill('4412 3456')
  await page.getByLabel('Address', { exact: true }).fill('Lusail Marina')
  await tap(page, 'Save')

  await expect(shown(page, 'Open your studio')).toBeVisible()
  await expect(page.getByRole('heading', { name: 'To do' })).toHaveCount(0)
})
