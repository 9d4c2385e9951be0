import { HOUR } from '@nabda/core/rules/time'
import { beforeEach, expect, test } from 'vitest'
import { page } from 'vitest/browser'
import { bookingRoutes } from '../../dev/fake/bookings'
import { createFakeStudio } from '../support/fakeStudio'
import { type FakeStudio, getButton, getTab, renderApp, resumeApp } from './renderApp'

let studio: FakeStudio
beforeEach(() => {
  studio = createFakeStudio()
})

async function openBookings(rider: { token: string }) {
  await renderApp(studio, rider)
  await getTab('Bookings').click()
}

function addFullClass(options = {}) {
  const session = studio.addClass({ ...options, bikes: 1 })
  studio.addRider({ credits: 1 }).book(session)
  return session
}

test('cancelling a trial booking in time restores the trial', async () => {
  const rider = studio.addRider()
  rider.book(studio.addClass(), 7, true)
  await openBookings(rider)
  await getButton('Cancel').click()
  await getButton('Cancel ride').click()
  await getButton('Find a class').click()

  await expect.element(getButton('Wallet: Free trial')).toBeVisible()
})

test('a booking whose class has started has no actions', async () => {
  const rider = studio.addRider({ credits: 1 })
  rider.book(studio.addClass({ inHours: 1 }))
  studio.clock.advance(1.1 * HOUR)
  await openBookings(rider)

  await expect.element(page.getByText('This class has started')).toBeVisible()
  expect(getButton(/^(Change bike|Move|Cancel)$/).elements()).toEqual([])
})

test('cancelling a booking opened from Class Detail stays on Upcoming', async () => {
  const rider = studio.addRider({ credits: 1 })
  rider.book(studio.addClass(), 7)
  await renderApp(studio, rider)
  await getButton(/Climb with Maya/).click()
  await getButton(/You're on bike 7/).click()
  await getButton('Cancel').click()
  await getButton('Cancel ride').click()

  await expect.element(page.getByText('No rides booked')).toBeVisible()
})

test('Move opens the timetable on the day of the booking', async () => {
  const rider = studio.addRider({ credits: 1 })
  studio.addClass({ inHours: 2 })
  rider.book(studio.addClass({ inHours: 72 }))
  await openBookings(rider)
  await getButton('Move').click()

  await expect.element(getTab('Sunday, 10 Jan')).toHaveAttribute('aria-selected', 'true')
})

test('moving into a class less than 12 hours away shows the forfeit warning', async () => {
  const rider = studio.addRider()
  studio.addClass({ type: 'Rhythm', inHours: 2 })
  rider.book(studio.addClass(), 7, true)
  await openBookings(rider)
  await getButton('Move').click()
  await getTab('Thursday, 7 Jan').click()
  await getButton(/^Move here: Rhythm/).click()

  await expect.element(page.getByText('so cancelling uses up your free trial')).toBeVisible()
})

test('a move is allowed at the booking limit', async () => {
  const rider = studio.addRider({ credits: 10 })
  for (let day = 1; day <= 10; day++) rider.book(studio.addClass({ inHours: day * 24 }))
  studio.addClass({ type: 'Rhythm', inHours: 26 })
  await openBookings(rider)
  await getButton('Move').first().click()
  await getButton(/^Move here: Rhythm/).click()
  await getButton(/^Bike 3, front/).click()
  await getButton('Confirm').click()

  await expect.element(page.getByRole('heading', { name: 'Booking moved' })).toBeVisible()
})

test('a cached waitlist entry is hidden once its deadline has passed', async () => {
  const rider = studio.addRider({ credits: 1 })
  const { id } = addFullClass({ inHours: 13 })
  bookingRoutes.joinWaitlist(studio.state, { params: { id }, body: {} }, rider.user)
  await openBookings(rider)
  await getTab('Waitlist').click()
  await expect.element(getButton('Leave')).toBeVisible()

  const { fetch } = studio.api
  studio.api.fetch = (url, init) =>
    url.endsWith('/bookings') ? new Promise(() => {}) : fetch(url, init)
  studio.clock.advance(2 * HOUR)
  resumeApp()
  await expect.element(page.getByText("You're not on a waitlist")).toBeVisible()
})

test('when the target class of a move fills up, she returns to choose another', async () => {
  const rider = studio.addRider({ credits: 1 })
  rider.book(studio.addClass())
  const target = studio.addClass({ type: 'Rhythm', inHours: 50, bikes: 1 })
  await openBookings(rider)
  await getButton('Move').click()
  await getButton(/^Move here: Rhythm/).click()
  await getButton(/^Bike 1, front/).click()
  studio.addRider({ credits: 1 }).book(target)
  await getButton('Confirm').click()
  await getButton('Find another class').click()

  await expect.element(page.getByRole('heading', { name: 'Move to' })).toBeVisible()
})

test('an ended class shows no availability', async () => {
  const rider = studio.addRider({ credits: 1 })
  rider.book(studio.addClass({ inHours: 1 }))
  studio.clock.advance(2 * HOUR)
  await openBookings(rider)
  await getTab('Past').click()
  await getButton(/Climb with Maya/).click()

  await expect.element(page.getByText('This class has ended')).toBeVisible()
  await expect.element(page.getByText('bikes left')).not.toBeInTheDocument()
})
