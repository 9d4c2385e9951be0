import { expect, test } from '../support/app'
import { failRoute, openTab, setOffline, tap } from '../support/phone'
import { addBusyDay, addFullClass, addHistory } from '../support/rideScenes'
import { shown } from '../support/rideSteps'
import { shoot } from '../support/shoot'

test('her bookings', async ({ studio, openApp }) => {
  const rider = await studio.addRider({ credits: 15, trialUsed: true })
  await addHistory(studio, rider, 12, false)
  const { express, rhythm, endurance, sunday } = await addBusyDay(studio, rider)
  await rider.cancel(await rider.book(express, 3), true)
  await rider.book(rhythm, 7)
  await rider.book(sunday, 12)
  const small = await addFullClass(studio)
  for (const { id } of [endurance, small])
    await rider.call('joinWaitlist', { params: { id }, body: {} })
  await small.freeABike()

  const page = await openApp(rider)
  await openTab(page, 'Bookings')
  const rides = page.getByTestId('ride')
  await expect(rides).toHaveCount(2)
  await shoot(page, 'bookings')
  await tap(rides.first(), 'Cancel')
  await shoot(page, 'bookings-cancel-late')
  await tap(page, 'Keep my bike')
  await tap(rides.last(), 'Cancel')
  await shoot(page, 'bookings-cancel')
  await tap(page, 'Keep my bike')
  await tap(rides.last(), 'Move')
  await shoot(page, 'bookings-move')
  await tap(page, 'Back')

  await openTab(page, 'Waitlist')
  await shoot(page, 'bookings-waitlist')
  await openTab(page, 'Past')
  await shoot(page, 'bookings-past')
  await openTab(page, 'Upcoming')
  await setOffline(page, true)
  await shoot(page, 'bookings-offline')
})

test('no bookings', async ({ studio, openApp }) => {
  const page = await openApp(await studio.addRider(), { settings: { offline: true } })
  await expect(shown(page, 'No connection')).toBeVisible()
  const recover = await failRoute(page, 'listBookings')
  await setOffline(page, false)
  await openTab(page, 'Bookings')
  await expect(shown(page, "This didn't load")).toBeVisible()
  await shoot(page, 'bookings-error')
  recover()
  await tap(page, 'Try again')
  await expect(shown(page, 'No rides booked')).toBeVisible()
  await shoot(page, 'bookings-empty')
  await openTab(page, 'Waitlist')
  await shoot(page, 'bookings-waitlist-empty')
  await openTab(page, 'Past')
  await shoot(page, 'bookings-past-empty')
})
