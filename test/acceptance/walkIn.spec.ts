import { expect, test } from '../support/app'
import { addDesk } from '../support/desk'
import { findRider, openFromStudio, openRoster, shown, tapRow } from '../support/deskScreens'
import { queueRider } from '../support/manager'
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
  await expect(shown(page, 'not accepted the current waiver')).toBeVisible()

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

async function openClassPicker(openApp, desk) {
  const page = await openApp(desk)
  await openFromStudio(page, 'Riders')
  await tapRow(page, 'Noor Rahman')
  await tap(page, 'Book a class')
  return page
}

test("staff book a later class from the rider's profile", async ({ studio, openApp }) => {
  const desk = await addDesk(studio)
  const session = await studio.addClass()
  const noor = await studio.addRider({ firstName: 'Noor', credits: 1 })
  const page = await openClassPicker(openApp, desk)

  await tapRow(page, 'Climb')
  await tap(page, /^Bike 7,/)
  await tap(page, 'Book her')

  await expect(page.getByRole('heading', { name: 'Noor Rahman' })).toBeVisible()
  const { entries } = await desk.roster(session)
  expect(entries).toMatchObject([{ userId: noor.id, bikeNumber: 7, status: 'booked' }])
})

test('the class picker lists only classes open for booking', async ({ studio, openApp }) => {
  await studio.addRider({ firstName: 'Noor' })
  await studio.addClass({ type: 'Bookable' })
  await studio.addClass({ type: 'Started', inHours: -0.25 })
  await studio.addClass({ type: 'Cancelled', status: 'cancelled' })
  await studio.addClass({ type: 'Unopened', inHours: 14 * 24 + 1 })

  const page = await openClassPicker(openApp, await addDesk(studio))

  await expect(page.getByRole('button', { name: '45 min' })).toHaveText([/Bookable/])
})

test('the desk is warned when the selected bike is taken', async ({ studio, openApp }) => {
  const { desk, bookRider } = await createRosterFixture(studio, { bikeCount: 6 })
  await studio.addRider({ firstName: 'Noor', credits: 1 })
  const page = await openApp(desk)
  await openRoster(page)
  await startWalkIn(page)
  await tap(page, /^Bike 5/)

  await bookRider('Sara', 5)

  await expect(shown(page, 'Bike 5 is no longer free. Bike 2 is selected instead.')).toBeVisible()
})

test('the walk-in search marks a rider who is already booked', async ({ studio, openApp }) => {
  const { desk } = await createRosterFixture(studio)
  const page = await openApp(desk)
  await openRoster(page)

  await tap(page, 'Book a walk-in')

  await expect(page.getByRole('button', { name: /Aisha Rahman.*Already on bike 1/ })).toBeVisible()
})

test("the walk-in search offers a no-show's bike to the waitlist", async ({ studio, openApp }) => {
  const { desk, session, booking, readEntries } = await createRosterFixture(studio, {
    bikeCount: 1,
  })
  await queueRider(studio, session, 'Sara')
  await desk.mark(booking, 'no_show')
  const page = await openApp(desk)
  await openRoster(page)
  await tap(page, 'Book a walk-in')
  await expect(page.getByRole('searchbox')).toBeVisible()

  await tapRow(page, 'Number 1 on the waitlist Sara Ali')
  await tap(page, 'Book her')

  await expect.poll(readEntries).toEqual(['Aisha 1 no_show', 'Sara 1 attended'])
})
