import type { Page } from '@playwright/test'
import { test as base, expect } from '../support/app'
import { buildLargeCsv, holdSignUp, readFixture } from '../support/imports'
import { chooseFile, confirmImport, openImporter } from '../support/importSteps'
import { failRoute, loseReply, openTab, savedOnPhone, setOffline, tap } from '../support/phone'
import { signInByCode } from '../support/signInSteps'

const test = base.extend<{ desk: Page }>({
  async desk({ studio, openApp }, provide) {
    const page = await openApp(await studio.addRider({ role: 'staff' }))
    await openImporter(page)
    await provide(page)
  },
})

function readLots(studio) {
  return studio.db
    .selectFrom('creditLots')
    .select(['total', 'expiresAt'])
    .orderBy('total')
    .execute()
}

async function completeImport(desk: Page) {
  await confirmImport(desk)
  await expect(desk.getByText('Import complete')).toBeVisible()
}

test('an imported rider claims her account and finds her credits', async ({
  desk,
  studio,
  openApp,
}) => {
  await chooseFile(desk, readFixture('spreadsheet.csv'))
  await expect(desk.getByText('4 credits until 25 Mar 2031')).toBeVisible()
  await completeImport(desk)

  const page = await openApp(null)
  await signInByCode(page, studio, 'one@example.com')
  await expect(page.getByLabel('First name')).toHaveValue('نورة')
  await expect(page.getByLabel('Phone', { exact: true })).toHaveValue('+974 5512 3456')
  await page.getByLabel('Date of birth').fill('1998-03-14')
  await page.getByLabel('Emergency contact').fill('Huda, 5500 1122')
  await page.getByRole('checkbox', { name: 'I am a woman aged 16 or over' }).check()
  await tap(page, 'Continue')
  await tap(page, 'I accept')
  await expect(page.getByText('4 credits')).toBeVisible()
})

test('the preview lists problems by row', async ({ desk }) => {
  await chooseFile(desk, readFixture('awkward.csv'))
  await expect(desk.getByText(/^Row \d$/)).toHaveText(['Row 3', 'Row 4', 'Row 6'])
  await expect(desk.getByText('Her credits are negative: -2.')).toBeVisible()
})

test('the preview shows which columns are not used', async ({ desk }) => {
  await chooseFile(desk, readFixture('awkward.csv'))
  await openTab(desk, 'Columns')
  await expect(desk.getByText('Email Consent').locator('..')).toContainText('Not used')
})

test('the import waits for the date order where a date has two readings', async ({
  desk,
  studio,
}) => {
  await chooseFile(desk, readFixture('ambiguous-dates.csv'))
  await expect(desk.getByRole('button', { name: 'Choose how to read the dates' })).toBeDisabled()
  await desk.getByRole('radio', { name: /^3 Apr 2031/ }).click()
  await completeImport(desk)
  expect(await readLots(studio)).toEqual([
    { total: 4, expiresAt: new Date('2031-04-03T20:59:59.999Z') },
  ])
})

test('staff choose the expiry of credits that have none', async ({ desk, studio }) => {
  await chooseFile(desk, readFixture('undated.csv'))
  await desk.getByLabel('Expiry where there is none').fill('2027-06-30')
  await expect(desk.getByText('6 credits until 30 Jun 2027')).toBeVisible()
  await completeImport(desk)
  expect(await readLots(studio)).toEqual([
    { total: 6, expiresAt: new Date('2027-06-30T20:59:59.999Z') },
  ])
})

test('a second run says that it adds nothing', async ({ desk }) => {
  await chooseFile(desk, readFixture('plain.csv'))
  await completeImport(desk)
  await chooseFile(desk, readFixture('spreadsheet.csv'), 'Choose another file')
  await expect(desk.getByText('This file adds nothing new.')).toBeVisible()
})

test('progress is shown, also after leaving the screen and returning', async ({ desk, studio }) => {
  const signUp = await holdSignUp(studio, 'rider500@example.com')
  try {
    await chooseFile(desk, buildLargeCsv(1200, 'example.com'))
    await confirmImport(desk)
    await expect(desk.getByText('500 of 1,200')).toBeVisible()
    await tap(desk, 'Back')
    await tap(desk, 'Import riders')
    await expect(desk.getByText('500 of 1,200')).toBeVisible()
  } finally {
    await signUp.finish('rollback')
  }
  await expect(desk.getByText('Bring your clients over')).toBeVisible()
  expect(await readLots(studio)).toHaveLength(1200)
})

test('importing again after a lost reply adds nobody twice', async ({ desk, studio }) => {
  await chooseFile(desk, readFixture('plain.csv'))
  await desk.getByText('This is a preview.').waitFor()
  await loseReply(desk, 'importRiders')
  await confirmImport(desk)
  await expect(desk.getByText('Import again to finish')).toBeVisible()
  await completeImport(desk)
  expect(await readLots(studio)).toMatchObject([{ total: 4 }, { total: 10 }])
})

test('a file in another encoding gets instructions for saving it', async ({ desk }) => {
  await chooseFile(desk, Buffer.from('Name,Email\n\xe4\xe6\xd1\xc9,a@example.com', 'latin1'))
  await expect(desk.getByText('choose Save As, and pick “CSV UTF-8”')).toBeVisible()
})

test('a failed preview can be retried without choosing the file again', async ({ desk }) => {
  const restoreRoute = await failRoute(desk, 'importRiders')
  await chooseFile(desk, readFixture('plain.csv'))
  await desk.getByText("This didn't load").waitFor()
  restoreRoute()
  await tap(desk, 'Try again')
  await expect(desk.getByRole('button', { name: 'Import 3 riders' })).toBeEnabled()
})

test('the import is disabled while offline', async ({ desk }) => {
  await chooseFile(desk, readFixture('plain.csv'))
  await desk.getByText('This is a preview.').waitFor()
  await setOffline(desk, true)
  await expect(desk.getByRole('button', { name: 'Import 3 riders' })).toBeDisabled()
})

test('nothing of the list is saved on the phone', async ({ desk }) => {
  await chooseFile(desk, readFixture('plain.csv'))
  await completeImport(desk)
  expect(await savedOnPhone(desk)).not.toContain('one@example.com')
})
