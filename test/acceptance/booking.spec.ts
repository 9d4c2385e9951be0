import { expect, test } from '../support/app'
import { holdRoute, openTab, returnToApp, tap } from '../support/phone'
import { bike, classCard, expectBooked, openMap, shown } from '../support/rideSteps'

test('acceptance check 1: she books bike 7 in three taps', async ({ studio, openApp }) => {
  await studio.addClass()
  const rider = await studio.addRider({ credits: 1, trialUsed: true })
  const page = await openApp(rider)

  await openMap(page)
  await bike(page, 7).click()
  await expect(shown(page, '1 credit · 0 left after')).toBeVisible()
  await expect(shown(page, 'Cancel or move free until tomorrow at 9:00 PM')).toBeVisible()
  await tap(page, 'Confirm')
  await expectBooked(page, 7)

  await tap(page, 'Done')
  await expect(page.getByRole('button', { name: 'Wallet: 0 credits' })).toBeVisible()
  expect(await rider.balance()).toBe(0)
  await openTab(page, 'Bookings')
  await expect(page.getByRole('img', { name: 'Bike 7, yours' })).toBeVisible()
  await tap(page, 'Change bike')
  await expect(bike(page, 7)).toHaveAccessibleName('Bike 7, row 2, yours')
})

test('acceptance check 2: two riders confirm bike 7', async ({ studio, openApp }) => {
  await studio.addClass()
  const phones = []
  for (let count = 0; count < 2; count++) {
    const rider = await studio.addRider({ credits: 1 })
    const page = await openApp(rider)
    await openMap(page)
    await bike(page, 7).click()
    phones.push({ rider, page, release: await holdRoute(page, 'createBooking') })
  }
  for (const { page } of phones) await tap(page, 'Confirm')
  await Promise.all(phones.map(({ release }) => release()))
  for (const { page } of phones)
    await expect(shown(page, /You're booked|Bike just taken/)).toBeVisible()

  const balances = await Promise.all(phones.map(({ rider }) => rider.balance()))
  expect([...balances].sort()).toEqual([0, 1])
  await expectBooked(phones[balances.indexOf(0)].page, 7)
  const { page: other } = phones[balances.indexOf(1)]
  await expect(other.getByRole('alert')).toHaveText('Bike just taken – pick another')
  await expect(bike(other, 7)).toHaveAccessibleName('Bike 7, row 2, taken')
  await bike(other, 8).click()
  await tap(other, 'Confirm')
  await expectBooked(other, 8)
})

test('acceptance check 3: the trial is offered once', async ({ studio, openApp }) => {
  await studio.addClass()
  await studio.addClass({ type: 'Rhythm', inHours: 50 })
  const page = await openApp(await studio.addRider())
  await openMap(page)
  await bike(page, 7).click()
  await tap(page, 'Use free trial')
  await expectBooked(page, 7)
  await tap(page, 'Done')

  await openMap(page, 'Rhythm')
  await expect(shown(page, 'Needs 1 credit')).toBeVisible()
  await expect(page.getByRole('button', { name: 'Use free trial' })).toHaveCount(0)
})

test('with a credit and the trial, Confirm spends the credit', async ({ studio, openApp }) => {
  await studio.addClass({ inHours: 3 })
  await studio.db
    .updateTable('settings')
    .set({ firstVisitNotes: 'Come 15 minutes early.' })
    .execute()
  const rider = await studio.addRider({ credits: 1 })
  const page = await openApp(rider)
  await openMap(page)
  await bike(page, 7).click()
  await expect(page.getByRole('button', { name: 'Use free trial' })).toBeEnabled()
  await expect(shown(page, 'This class starts within 12 hours')).toBeVisible()
  await tap(page, 'Confirm')
  await expectBooked(page, 7)
  await expect(shown(page, 'Come 15 minutes early.')).toBeVisible()
  expect(await rider.call('readWallet')).toMatchObject({ balance: 0, trialAvailable: true })
})

test('a regular books her best free favourite in two taps', async ({ studio, openApp }) => {
  const session = await studio.addClass()
  const page = await openApp(await studio.addRider({ credits: 'unlimited', trialUsed: true }))
  await openMap(page)
  for (const number of [16, 10, 9]) {
    await bike(page, number).click()
    await tap(page, `Add bike ${number} to favourites`)
    await expect(bike(page, number)).toHaveAccessibleName(/favourite/)
  }
  await tap(page, 'Back')
  await (await studio.addRider({ credits: 1 })).book(session, 9)

  await openMap(page)
  await expect(shown(page, 'Covered by your membership')).toBeVisible()
  await tap(page, 'Confirm')
  await expectBooked(page, 10)
})

test('she books an exact bike by roles and labels alone', async ({ studio, openApp }) => {
  const session = await studio.addClass()
  const rider = await studio.addRider({ credits: 1 })
  const friend = await studio.addRider({ credits: 1, firstName: 'Noor', shareBookings: true })
  await studio.befriend(rider, friend)
  await friend.book(session, 5)
  await (await studio.addRider({ credits: 1 })).book(session, 19)
  await studio.db.updateTable('bikes').set({ inService: false }).where('number', '=', 14).execute()
  const page = await openApp(rider)
  const button = (name: string) => page.getByRole('button', { name, exact: true })

  await classCard(page).press('Enter')
  await button('Choose bike').press('Enter')
  await expect(button('Bike 5, front row, near a fan, taken by your friend Noor')).toBeDisabled()
  await expect(button('Bike 14, row 3, out of service')).toBeDisabled()
  await expect(button('Bike 19, row 4, near the door, taken')).toBeDisabled()
  await button('Bike 6, front row, near a fan, free').press('Enter')
  await expect(button('Bike 6, front row, near a fan, free, selected')).toBeVisible()
  await expect(shown(page, 'Front row, near a fan, next to Noor.')).toBeVisible()
  await button('Confirm').press('Enter')
  await expectBooked(page, 6)
})

test('she is told when her suggested bike goes, and given no other', async ({
  studio,
  openApp,
}) => {
  const session = await studio.addClass()
  const favouriteBikeIds = [9, 10].map((number) => session.seat(number).bikeId)
  const page = await openApp(await studio.addRider({ credits: 1, favouriteBikeIds }))
  await openMap(page)
  await expect(bike(page, 9)).toHaveAccessibleName(/selected/)

  await (await studio.addRider({ credits: 1 })).book(session, 9)
  await returnToApp(page)
  await expect(page.getByRole('alert')).toHaveText('Bike just taken – pick another')
  await expect(page.getByRole('button', { name: 'Confirm' })).toBeDisabled()
})

test('Add to calendar needs no scroll on a 320×568 screen', async ({ studio, openApp }) => {
  await studio.addClass()
  await studio.db.updateTable('settings').set({ address: 'Marina Promenade, Lusail' }).execute()
  const page = await openApp(await studio.addRider(), {
    viewport: { width: 320, height: 568 },
    settings: { systemBars: true },
  })
  await openMap(page)
  await bike(page, 7).click()

  await tap(page, 'Use free trial')

  await expect(page.getByRole('button', { name: 'Add to calendar' })).toBeInViewport({ ratio: 1 })
})

for (const [validityDays, expectedPrice] of [
  [30, 'Includedmembership'],
  [1, '1credit'],
] as const) {
  test(`Class Detail prices a class in 2 days for a membership of ${validityDays} days`, async ({
    studio,
    openApp,
  }) => {
    await studio.addClass()
    const page = await openApp(await studio.addRider({ credits: 'unlimited', validityDays }))
    await page.getByRole('button', { name: 'Wallet: Member' }).waitFor()

    await classCard(page).click()

    await expect(shown(page, expectedPrice)).toBeVisible()
  })
}

test('a bike number is not offset from the centre of its disc in Arabic', async ({
  studio,
  openApp,
}) => {
  await studio.addClass()
  const page = await openApp(await studio.addRider(), { language: 'ar' })

  await tap(page, /^احجزي/)

  const number = page.getByTestId('pannable').getByText('7', { exact: true })
  await expect(number).toHaveCSS('transform', 'none')
})
