import { HOUR } from '@nabda/core/rules/time'
import { expect, test } from '../support/app'
import { failRoute, holdRoute, openTab, setOffline, tap } from '../support/phone'
import { addBusyDay, addHistory } from '../support/rideScenes'
import { bike, classCard, expectBooked, openDay, shown } from '../support/rideSteps'
import { shoot } from '../support/shoot'

test('the timetable', async ({ studio, openApp }) => {
  const rider = await studio.addRider({ credits: 6, trialUsed: true })
  const { rhythm, sunday } = await addBusyDay(studio, rider)
  await rider.book(rhythm, 7)
  await rider.book(sunday, 12)
  const page = await openApp(rider)
  await expect(classCard(page)).toBeVisible()
  await shoot(page, 'classes')

  await tap(page, 'Filters')
  await page.getByRole('checkbox', { name: 'Morning' }).click()
  await shoot(page, 'classes-filters')
  await tap(page, 'Show classes')
  await shoot(page, 'classes-filtered-out')
  await tap(page, 'Clear filters')
  await openDay(page, 'Friday, 8 Jan')
  await shoot(page, 'classes-empty-day')

  await openDay(page, 'Thursday, 7 Jan')
  await setOffline(page, true)
  await shoot(page, 'classes-offline')
})

test('cards with no Book button', async ({ studio, openApp }) => {
  const rider = await studio.addRider()
  const { endurance } = await addBusyDay(studio, rider)
  await rider.call('joinWaitlist', {
    params: { id: endurance.id },
    body: { onlyWhileRefundable: false },
  })
  await studio.db.updateTable('settings').set({ bookingOpensDays: 2 }).execute()
  studio.clock.advance(8.25 * HOUR)
  const page = await openApp(rider, { timezoneId: 'Europe/London' })
  await expect(shown(page, 'Started')).toBeVisible()
  await shoot(page, 'classes-evening')
  await openDay(page, 'Sunday, 10 Jan')
  await shoot(page, 'classes-not-open')
})

test('a timetable that is empty, loading or failing', async ({ studio, openApp }) => {
  const page = await openApp(await studio.addRider(), { settings: { offline: true } })
  await expect(shown(page, 'No connection')).toBeVisible()
  const recover = await failRoute(page, 'listClasses')
  await setOffline(page, false)
  await expect(shown(page, "This didn't load")).toBeVisible()
  await shoot(page, 'classes-error')
  recover()
  const release = await holdRoute(page, 'listClasses')
  await page.reload()
  await expect(page.getByRole('progressbar')).toBeVisible()
  await shoot(page, 'classes-loading')
  await release()
  await expect(shown(page, 'The timetable is on its way')).toBeVisible()
  await shoot(page, 'classes-empty')
})

test('a class', async ({ studio, openApp }) => {
  const rider = await studio.addRider({ credits: 1, trialUsed: true })
  await rider.book((await addBusyDay(studio, rider)).rhythm, 7)
  const page = await openApp(rider)
  for (const [type, scene] of [
    ['Climb', 'class'],
    ['Rhythm', 'class-booked'],
    ['Endurance', 'class-full'],
  ]) {
    await classCard(page, type).click()
    await expect(shown(page, 'Three long hills')).toBeVisible()
    await shoot(page, scene)
    await tap(page, 'Back')
  }
  await tap(page, /^Waitlist: Endurance/)
  await expect(page.getByRole('dialog')).toContainText('no credit')
  await shoot(page, 'class-join-waitlist')
  await tap(page, 'Not now')

  await setOffline(page, true)
  await classCard(page, 'Express').click()
  await shoot(page, 'class-offline')
})

test('long names', async ({ studio, openApp }) => {
  const type = 'Ramadan Pre-Iftar Performance Endurance'
  const instructor = await studio.addInstructor({ name: 'Alexandra Konstantinopoulou-Alkuwari' })
  await studio.addClass({
    type,
    instructorId: instructor.id,
    playlistTitle: 'Ninety Minutes of Khaleeji Classics and Deep House Remixes',
  })
  const page = await openApp(await studio.addRider({ credits: 'unlimited', trialUsed: true }))
  await expect(classCard(page, type)).toBeVisible()
  await shoot(page, 'classes-long-names')
  await classCard(page, type).click()
  await expect(shown(page, 'Three long hills')).toBeVisible()
  await shoot(page, 'class-long-names')
  await tap(page, 'Choose bike')
  await bike(page, 9).click()
  await shoot(page, 'map-long-names')
  await tap(page, 'Confirm')
  await expectBooked(page, 9)
  await tap(page, 'Done')
  await openTab(page, 'Bookings')
  await shoot(page, 'bookings-long-names')
})

test('a past class', async ({ studio, openApp }) => {
  const rider = await studio.addRider({ credits: 1 })
  await addHistory(studio, rider, 1, false)
  const page = await openApp(rider)
  const stopFailing = await failRoute(page, 'readClass')
  await openTab(page, 'Bookings')
  await openTab(page, 'Past')
  await tap(page, /Climb with Maya/)
  await expect(shown(page, "This didn't load")).toBeVisible()
  await shoot(page, 'class-error')
  stopFailing()
  await tap(page, 'Try again')
  await expect(shown(page, 'This class has ended')).toBeVisible()
  await shoot(page, 'class-ended')
})
