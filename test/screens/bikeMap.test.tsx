import { expiryAfter } from '@nabda/core/rules/credits'
import { UNLIMITED } from '@nabda/core/rules/orders'
import { HOUR } from '@nabda/core/rules/time'
import { AccessibilityInfo } from 'react-native'
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest'
import { page } from 'vitest/browser'
import { staffRoutes } from '../../dev/fake/staff'
import { addLot } from '../../dev/fake/wallet'
import { createFakeStudio } from '../support/fakeStudio'
import { type FakeStudio, getButton, getTab, renderApp, resumeApp } from './renderApp'

let studio: FakeStudio
beforeEach(() => {
  studio = createFakeStudio()
})

async function openMap(rider = studio.addRider({ credits: 1, trialUsed: true })) {
  await renderApp(studio, rider)
  await getButton(/^Book: Climb/).click()
  await expect.element(getButton(/^Bike 1, /)).toBeVisible()
}

/** The rider's credits, if any, are valid for 30 days. */
function addMember({ validityDays, credits = 0 }) {
  const rider = studio.addRider({ credits, trialUsed: true })
  addLot(studio.state, rider.id, UNLIMITED, expiryAfter(studio.state.now, validityDays))
  return rider
}

test.each([
  { validityDays: 29, expected: 'Covered by your membership' },
  { validityDays: 30, expected: 'Covered by your membership' },
  { validityDays: 31, expected: '1 credit · 2 left after' },
])(
  'with 30-day credits and a membership of $validityDays days, the price is $expected',
  async ({ validityDays, expected }) => {
    studio.addClass()
    await openMap(addMember({ validityDays, credits: 3 }))
    await expect.element(page.getByText(expected)).toBeVisible()
  },
)

test('a member is told when her membership ends before the class', async () => {
  studio.addClass({ inHours: 72 })
  await openMap(addMember({ validityDays: 1 }))
  await expect.element(page.getByText('Your membership ends before this class')).toBeVisible()
})

test('a class exactly 12 hours away shows the forfeit warning', async () => {
  studio.addClass({ inHours: 12 })
  await openMap()
  await expect.element(page.getByText('so cancelling forfeits the credit')).toBeVisible()
})

test('a 409 on Confirm shows "Bike just taken" and refreshes the map', async () => {
  const session = studio.addClass()
  await openMap()
  await getButton(/^Bike 7, /).click()
  studio.addRider({ credits: 1 }).book(session, 7)
  await getButton('Confirm').click()

  await expect.element(page.getByRole('alert')).toHaveTextContent('Bike just taken – pick another')
  await expect.element(getButton('Bike 7, row 2, taken')).toBeDisabled()
})

test('selecting a bike announces its price and cancellation terms', async () => {
  const announce = vi.spyOn(AccessibilityInfo, 'announceForAccessibility')
  onTestFinished(() => announce.mockRestore())
  studio.addClass()
  await openMap()
  await getButton(/^Bike 7, /).click()

  await expect
    .poll(() => announce.mock.lastCall?.[0])
    .toMatch(/^Bike 7 · 1 credit · 0 left after · Cancel or move free until tomorrow at 9:00\sPM/)
})

test('the bike list holds only free bikes, favourites first', async () => {
  const session = studio.addClass({ bikes: 4 })
  studio.addRider({ credits: 1 }).book(session, 2)
  await openMap(studio.addRider({ favouriteBikeIds: [session.seat(4).bikeId] }))
  await getButton('List the free bikes').click()

  const rows = page.getByRole('dialog').getByText(/^Bike \d$/)
  await expect
    .poll(() => rows.elements().map((row) => row.textContent))
    .toEqual(['Bike 4', 'Bike 1', 'Bike 3'])
})

test('at the booking limit the map links to Bookings', async () => {
  const rider = studio.addRider({ credits: 11 })
  studio.addClass({ inHours: 20 })
  for (let day = 1; day <= 10; day++)
    rider.book(studio.addClass({ type: 'Rhythm', inHours: day * 24 }))
  await openMap(rider)

  await expect.element(page.getByRole('alert')).toHaveTextContent('as the studio allows')
  await getButton('View my bookings').click()
  await expect.element(getTab('Upcoming')).toHaveAttribute('aria-selected', 'true')
})

test('a class cancelled while its map is open links to the timetable', async () => {
  const session = studio.addClass()
  await openMap()
  staffRoutes.cancelClass(studio.state, { params: { id: session.id } })
  resumeApp()

  await expect.element(page.getByRole('alert')).toHaveTextContent('has cancelled this class')
  await getButton('Find another class').click()
  await expect.element(page.getByRole('tablist', { name: 'Days' })).toBeVisible()
})

test('a class that starts while its map is open can no longer be booked', async () => {
  studio.addClass({ inHours: 1 })
  await openMap()
  studio.clock.advance(1.01 * HOUR)
  resumeApp()

  await expect.element(page.getByRole('alert')).toHaveTextContent('has already started')
  await expect.element(getButton('Confirm')).not.toBeInTheDocument()
})

test('losing the last bike offers the waitlist', async () => {
  const session = studio.addClass({ bikes: 1 })
  await openMap()
  await getButton(/^Bike 1, /).click()
  studio.addRider({ credits: 1 }).book(session, 1)
  await getButton('Confirm').click()

  await expect.element(page.getByText('it was the last one')).toBeVisible()
  await expect.element(getButton('Join waitlist')).toBeEnabled()
})
