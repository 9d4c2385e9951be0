import { expect, test } from '../support/app'
import { addDesk } from '../support/desk'
import { openFromStudio } from '../support/deskScreens'
import { tap } from '../support/phone'

async function openSchedule(studio, openApp) {
  const page = await openApp(await addDesk(studio))
  await openFromStudio(page, 'Schedule')
  return page
}

test("typing an existing type's name reveals the empty description", async ({
  studio,
  openApp,
}) => {
  await studio.addClass()
  const page = await openSchedule(studio, openApp)
  await tap(page, 'Add class')

  await page.getByLabel('Class name').fill('Climb')

  await expect(page.getByLabel('Description', { exact: true })).toBeEmpty()
  await expect(page.getByRole('radio', { name: 'Climb' })).not.toBeChecked()
})

test('changing the type of a started class keeps its duration', async ({ studio, openApp }) => {
  await studio.addClass({ inHours: -0.25 })
  await studio.addClass({ type: 'Endurance', durationMin: 60 })
  const page = await openSchedule(studio, openApp)
  await tap(page, /Climb/)
  await tap(page, 'Edit class')

  await page.getByRole('radio', { name: 'Endurance' }).click()
  await tap(page, 'Save')

  await expect(page.getByRole('button', { name: '45 min Endurance' })).toBeVisible()
})

test('a duplicate does not open in conflict with its original', async ({ studio, openApp }) => {
  await studio.addClass()
  const page = await openSchedule(studio, openApp)
  await tap(page, /Climb/)

  await tap(page, 'Add another like it')

  await expect(page.getByLabel('Class name')).toHaveValue('Climb')
  await expect(page.getByRole('alert')).toHaveCount(0)
})

test('the repeat weekday follows a change of date', async ({ studio, openApp }) => {
  await studio.addClass()
  const page = await openSchedule(studio, openApp)
  await tap(page, 'Add class')
  await page.getByRole('switch', { name: 'Repeat' }).click()

  await page.getByLabel('Date', { exact: true }).fill('2027-01-11')

  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Monday')
})
