import { expect, test } from '../support/app'
import { addDesk } from '../support/desk'
import { openFromStudio, shown, tapRow } from '../support/deskScreens'
import { addBookedRider, proxyLiveSocket } from '../support/liveSteps'
import { openTab, tap } from '../support/phone'

async function openProfile(studio, openApp, riderName = 'Aisha') {
  const page = await openApp(await addDesk(studio))
  await openFromStudio(page, 'Riders')
  await tapRow(page, riderName)
  return page
}

async function openCreditAdjustment(studio, openApp) {
  const page = await openProfile(studio, openApp)
  await openTab(page, 'Credits')
  await tap(page, 'Adjust credits')
  return page
}

async function demoteOwnAccount(studio, openApp) {
  const page = await openProfile(studio, openApp, 'Huda Nasser')
  await tapRow(page, 'Role')
  await page.getByRole('radio', { name: /^Rider/ }).click()
  await tap(page, 'Save')
  return page
}

test('the search matches a phone number suffix in Arabic digits', async ({ studio, openApp }) => {
  await studio.addRider({ phone: '+97466123456' })
  const page = await openApp(await addDesk(studio))
  await openFromStudio(page, 'Riders')
  await expect(shown(page, 'Huda Nasser')).toBeVisible()

  await page.getByRole('searchbox').fill('١٢ ٣٤٥٦')

  await expect(shown(page, 'Huda Nasser')).toHaveCount(0)
  await expect(shown(page, 'Aisha Rahman')).toBeVisible()
})

test('added credits appear in the ledger with their reason', async ({ studio, openApp }) => {
  const rider = await studio.addRider({ credits: 1 })
  const page = await openCreditAdjustment(studio, openApp)

  await page.getByLabel('How many').fill('٢')
  await page.getByLabel('Reason').fill('Bike 4 broke mid-class')
  await tap(page, 'Add credits')

  await expect(shown(page, /^3 credits$/)).toBeVisible()
  await expect(shown(page, 'Bike 4 broke mid-class')).toBeVisible()
  expect(await rider.balance()).toBe(3)
})

test('a credit adjustment requires a reason', async ({ studio, openApp }) => {
  await studio.addRider()
  const page = await openCreditAdjustment(studio, openApp)

  await tap(page, 'Add credits')

  await expect(page.getByRole('alert')).toHaveText('This is needed.')
})

test('a deduction above the balance is rejected', async ({ studio, openApp }) => {
  await studio.addRider({ credits: 1 })
  const page = await openCreditAdjustment(studio, openApp)

  await page.getByRole('radio', { name: 'Deduct' }).click()
  await page.getByLabel('How many').fill('2')
  await page.getByLabel('Reason').fill('Added twice')
  await tap(page, 'Deduct credits')

  await expect(page.getByRole('alert')).toHaveText('That is more than she has left.')
})

test('staff set the date of birth on an incomplete profile', async ({ studio, openApp }) => {
  await studio.addRider({ blank: true, firstName: 'Aisha' })
  const page = await openProfile(studio, openApp)

  await tap(page, 'Edit profile')
  await page.getByLabel('Date of birth').fill('2010-03-02')
  await tap(page, 'Save')

  await expect(shown(page, '2 Mar 2010 · Under 18')).toBeVisible()
})

test("a profile edit preserves the rider's concurrent change", async ({ studio, openApp }) => {
  const rider = await studio.addRider()
  const page = await openProfile(studio, openApp)
  await tap(page, 'Edit profile')
  await page.getByLabel('Last name').fill('Karim')

  await rider.call('updateMe', { body: { shoeSize: 39 } })
  await tap(page, 'Save')

  await expect.poll(() => rider.call('readMe')).toMatchObject({ lastName: 'Karim', shoeSize: 39 })
})

test('deactivation signs the rider out', async ({ studio, openApp }) => {
  const rider = await studio.addRider()
  const page = await openProfile(studio, openApp)

  await tap(page, 'Deactivate account')
  await page.getByLabel('Reason').fill('Filmed in class')
  await tap(page, 'Deactivate')

  await expect(shown(page, 'Deactivated on 7 Jan 2027')).toBeVisible()
  expect(await rider.refusal('readMe')).toBe('401 signed_out')
})

test('a deactivated account can be reactivated', async ({ studio, openApp }) => {
  const rider = await studio.addRider()
  const colleague = await addDesk(studio)
  await colleague.does('deactivateRider', rider, { reason: 'Filmed in class' })
  const page = await openProfile(studio, openApp)

  await tap(page, 'Reactivate account')
  await tap(page, 'Reactivate')

  await expect(page.getByRole('button', { name: 'Deactivate account' })).toBeVisible()
})

test('the last staff account cannot demote itself', async ({ studio, openApp }) => {
  const page = await demoteOwnAccount(studio, openApp)

  await expect(page.getByRole('status')).toContainText('must keep one staff account')
})

test('a staff account that demotes itself loses the Studio tab', async ({ studio, openApp }) => {
  await studio.addRider({ role: 'staff' })

  const page = await demoteOwnAccount(studio, openApp)

  await expect(page.getByRole('tab', { name: 'Account' })).toBeVisible()
  await expect(page.getByRole('tab', { name: 'Studio' })).toHaveCount(0)
})

test('a missing detail can be left empty after typing in it', async ({ studio, openApp }) => {
  await studio.addRider({ blank: true, firstName: 'Aisha' })
  const page = await openProfile(studio, openApp)
  await tap(page, 'Edit profile')
  await page.getByLabel('Last name').fill('Karim')

  await page.getByRole('textbox', { name: 'Phone' }).fill('5')
  await page.getByRole('textbox', { name: 'Phone' }).clear()
  await tap(page, 'Save')

  await expect(page.getByRole('heading', { name: 'Aisha Karim' })).toBeVisible()
})

test("a class cancellation updates the rider's bookings without the live socket", async ({
  studio,
  openApp,
}) => {
  await addBookedRider(studio)
  const page = await openApp(await addDesk(studio))
  await (await proxyLiveSocket(page)).blockConnection()
  await openFromStudio(page, 'Riders')
  await tapRow(page, 'Aisha')
  await openTab(page, 'Bookings')
  await tapRow(page, 'Climb')
  await tap(page, 'More for this class')
  await tap(page, 'Edit or cancel the class')

  await tap(page, 'Cancel class')
  await tap(page, 'Cancel class and refund')
  await expect(page.getByRole('heading', { name: 'This class is cancelled' })).toBeVisible()
  await tap(page, 'Back')

  await expect(page.getByRole('button', { name: /Climb.*Cancelled/ })).toBeVisible()
})
