import { readFile } from 'node:fs/promises'
import { signIn } from '../../server/auth/signIn'
import { expect, test } from '../support/app'
import { holdRoute, openTab, savedOnPhone, setOffline, tap } from '../support/phone'
import { shown } from '../support/rideSteps'
import { openFromAccount } from '../support/shopSteps'
import { latestCode, signInByCode } from '../support/signInSteps'

const welcome = (page) => page.getByRole('button', { name: 'Send me a code' })

test('she changes her profile, her bike settings and her favourites', async ({
  studio,
  openApp,
}) => {
  const rider = await studio.addRider()
  const { bikes } = await studio.addRoom()
  const page = await openApp(rider)
  await openTab(page, 'Account')

  await tap(page, 'Profile')
  await page.getByLabel('Last name').fill('Al-Thani')
  await tap(page, 'Save')
  await expect(page.getByText('Aisha Al-Thani')).toBeVisible()

  await tap(page, 'Bike settings')
  await page.getByLabel('Shoe size').fill('7')
  await tap(page, 'Save')
  await expect(page.getByText('Enter a European size')).toBeVisible()
  await page.getByLabel('Shoe size').fill('٣٨')
  await page.getByLabel('Saddle height').fill('٦')
  await tap(page, 'Save')
  await expect(page.getByText('Shoes 38 · Saddle 6')).toBeVisible()

  await tap(page, 'Favourite bikes')
  for (const number of [9, 3, 14, 3]) await tap(page, new RegExp(`^Bike ${number},`))
  await expect(page.getByText('Best first: 9, 14')).toBeVisible()
  await tap(page, 'Save')
  await expect
    .poll(async () => (await rider.call('readMe')).favouriteBikeIds)
    .toEqual([bikes[8].id, bikes[13].id])
})

test('the waiver that she accepted stays readable after the studio changes it', async ({
  studio,
  openApp,
}) => {
  const [rider, staff] = await Promise.all([studio.addRider(), studio.addRider({ role: 'staff' })])
  await staff.call('publishWaiver', {
    body: { text: 'The second waiver.', textAr: '', replaces: 1 },
  })
  const page = await openApp(rider)
  await openTab(page, 'Account')
  await tap(page, /New version/)
  await expect(page.getByText('Indoor cycling is hard exercise')).toBeVisible()
  await tap(page, 'Read the new waiver')
  await tap(page, /accept/i)
  await expect(page.getByText('Indoor cycling is hard exercise')).toHaveCount(0)
})

test('she saves a copy of her data, is warned of her balance, and deletes her account', async ({
  studio,
  openApp,
}) => {
  const rider = await studio.addRider({ credits: 3 })
  await rider.book(await studio.addClass(), 7)
  const page = await openApp(rider)
  await openTab(page, 'Account')
  await tap(page, 'Delete account')
  await expect(page.getByText('You lose 3 credits')).toBeVisible()

  const [file] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, 'Save a copy of my data'),
  ])
  expect(JSON.parse(await readFile(await file.path(), 'utf8'))).toMatchObject({
    profile: { email: rider.email },
    bookings: [{ bike: 7 }],
  })

  await tap(page, 'Delete my account')
  await tap(page, 'Delete for good')
  await expect(page.getByRole('status')).toContainText('Your account is deleted')
  await expect(page.getByText('Your first ride is free.')).toBeVisible()
  expect(await rider.refusal('readMe')).toBe('401 signed_out')
  await expect.poll(() => savedOnPhone(page)).not.toContain(rider.email)
})

test('the web page deletes an account with scripts turned off', async ({ studio, browser }) => {
  const rider = await studio.addRider({ credits: 2 })
  const page = await browser.newPage({ javaScriptEnabled: false })
  await page.goto(`${studio.url}/privacy`)
  await page.getByRole('link', { name: 'Delete your account' }).click()
  await page.getByLabel('The e-mail address you sign in with').fill(rider.email)
  await tap(page, 'Send me a code')
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible()
  await page.getByLabel('Code').fill(latestCode(studio))
  await tap(page, 'Continue')
  await expect(page.getByText('You lose 2 credits.')).toBeVisible()
  await tap(page, 'Delete my account')
  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible()
  expect(await rider.refusal('readMe')).toBe('401 signed_out')
  await page.close()
})

test('when one rider signs out and another signs in, nothing of the first remains', async ({
  studio,
  openApp,
}) => {
  const first = await studio.addRider({ firstName: 'Zumurrud', credits: 4 })
  const friend = await studio.addRider({ firstName: 'Balqis', credits: 1, shareBookings: true })
  const second = await studio.addRider({ firstName: 'Noor' })
  const session = await studio.addClass({ inHours: 13 })
  await studio.befriend(first, friend)
  const [booking] = await Promise.all([first.book(session, 17), friend.book(session, 8)])
  const traces = new RegExp(
    [first.id, first.email, first.token, booking.id, 'Zumurrud', 'Balqis', 'Bike 17'].join('|'),
    'i',
  )
  const page = await openApp(first, { settings: { noticePermission: 'granted' } })
  const wholePhone = () =>
    page.evaluate(() => JSON.stringify(sessionStorage) + document.body.innerHTML)
  const tabs = ['Bookings', 'Friends', 'Classes', 'Account']

  for (const tab of tabs) await openTab(page, tab)
  await expect.poll(() => savedOnPhone(page)).toContain('Balqis')
  await tap(page, 'Sign out')
  await tap(page, 'Sign out of this phone')
  await expect(welcome(page)).toBeVisible()
  await expect.poll(wholePhone).not.toMatch(traces)

  await signInByCode(page, studio, second.email)
  for (const tab of tabs) {
    await openTab(page, tab)
    expect(await wholePhone()).not.toMatch(traces)
  }
  await expect(page.getByText('Noor Rahman')).toBeVisible()
})

test('signing out everywhere reaches her other phone', async ({ studio, openApp }) => {
  const rider = await studio.addRider()
  const [page, other] = await Promise.all([
    openApp(rider),
    openApp(await signIn(studio.ctx, rider.id)),
  ])
  await Promise.all([openTab(page, 'Account'), openTab(other, 'Account')])
  await tap(page, 'Sign out')
  await tap(page, 'Sign out everywhere')
  await expect(page.getByText('Your first ride is free.')).toBeVisible()
  await expect(welcome(other)).toBeVisible()
})

test("a device does not overwrite the language saved by the rider's other device", async ({
  studio,
  openApp,
}) => {
  const rider = await studio.addRider()
  const englishPage = await openApp(rider)
  const writeUrls: string[] = []
  englishPage.on(
    'request',
    (request) => request.method() !== 'GET' && writeUrls.push(request.url()),
  )
  await openTab(englishPage, 'Account')

  await rider.call('updateMe', { body: { language: 'ar', lastName: 'Karim' } })
  await expect(englishPage.getByText('Aisha Karim')).toBeVisible()
  // A second round trip, so that a write caused by the first has been sent.
  await rider.call('updateMe', { body: { lastName: 'Saleh' } })
  await expect(englishPage.getByText('Aisha Saleh')).toBeVisible()

  expect(writeUrls).toEqual([])
})

test('a language chosen offline is saved when the network returns', async ({ studio, openApp }) => {
  const rider = await studio.addRider()
  const page = await openApp(rider)
  await openFromAccount(page, 'Language')
  await setOffline(page, true)
  await page.getByRole('radio', { name: 'العربية' }).click()

  await setOffline(page, false)

  await expect.poll(() => rider.call('readMe')).toMatchObject({ language: 'ar' })
})

test('a save that completes after its screen was closed closes no other screen', async ({
  studio,
  openApp,
}) => {
  const page = await openApp(await studio.addRider())
  await openFromAccount(page, 'Profile')
  const release = await holdRoute(page, 'updateMe')
  await tap(page, 'Save')
  await tap(page, 'Back')
  await tap(page, /^Wallet/)

  await release()

  await expect(page.getByRole('status')).toHaveText('Saved')
  await expect(shown(page, 'Buy rides')).toBeVisible()
})

test('the read-only date of birth does not block a profile edit', async ({ studio, openApp }) => {
  const page = await openApp(await studio.addRider({ dob: '2012-03-14' }))
  await openFromAccount(page, 'Profile')
  await page.getByLabel('Last name').fill('Karim')

  await tap(page, 'Save')

  await expect(page.getByText('Aisha Karim')).toBeVisible()
})
