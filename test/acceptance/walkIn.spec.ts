import { expect, test } from '../support/app'
import { findRider, openRoster, shown } from '../support/deskScreens'
import { openTab, tap } from '../support/phone'
import { createRosterFixture } from '../support/rosterFixture'
import { addProducts } from '../support/shop'

async function startWalkIn(page) {
  await tap(page, 'Book a walk-in')
  await findRider(page, 'noor', 'Noor Rahman')
}

test("a walk-in takes a no-show's bike in a full class", async ({ studio, openApp }) => {
  const { desk, readEntries } = await createRosterFixture(studio, { bikeCount: 1 })
  await studio.addRider({ firstName: 'Noor' })
  const page = await openApp(desk)
  await openRoster(page)

  await tap(page, 'Mark Aisha Rahman as a no-show')
  await startWalkIn(page)
  await tap(page, 'Use free trial')

  await expect(page.getByRole('status')).toHaveText('Noor Rahman is on bike 1.')
  expect(await readEntries()).toEqual(['Aisha 1 no_show', 'Noor 1 attended'])
})

test('a free bike tapped in the room view is preselected', async ({ studio, openApp }) => {
  const { desk, readEntries } = await createRosterFixture(studio, { bikeCount: 6 })
  await studio.addRider({ firstName: 'Noor', credits: 1 })
  const page = await openApp(desk)
  await openRoster(page)

  await openTab(page, 'Room')
  await tap(page, /^Bike 5/)
  await findRider(page, 'noor', 'Noor Rahman')
  await tap(page, 'Book her')

  await expect.poll(readEntries).toEqual(['Aisha 1 booked', 'Noor 5 attended'])
})

test('a walk-in becomes bookable when she accepts the waiver', async ({ studio, openApp }) => {
  const { desk } = await createRosterFixture(studio)
  const noor = await studio.addRider({
    firstName: 'Noor',
    waiverVersion: null,
    waiverAcceptedAt: null,
  })
  const page = await openApp(desk)
  await openRoster(page)
  await startWalkIn(page)
  await expect(shown(page, 'Only she can accept the waiver')).toBeVisible()

  await noor.call('acceptWaiver', { body: { version: 1 } })

  await expect(page.getByRole('button', { name: 'Use free trial' })).toBeEnabled()
})

test('a walk-in without credits pays at the desk', async ({ studio, openApp }) => {
  const { desk, readEntries } = await createRosterFixture(studio)
  await addProducts(studio)
  await studio.addRider({ firstName: 'Noor', trialUsed: true })
  const page = await openApp(desk)
  await openRoster(page)
  await startWalkIn(page)

  await tap(page, 'Sell rides')
  await page.getByRole('radio', { name: '5-pack' }).click()
  await page.getByRole('radio', { name: 'Cash' }).click()
  await tap(page, 'Record sale')
  await tap(page, /received$/)
  await expect(shown(page, '1 credit · 4 left after')).toBeVisible()
  await tap(page, 'Book her')

  await expect.poll(readEntries).toEqual(['Aisha 1 booked', 'Noor 2 attended'])
})
