import { addMillis, HOUR } from '@nabda/core/rules/time'
import { expect, test } from '../support/app'
import {
  addBookedRider,
  cancelClass,
  cancelOnlyBooking,
  expectScheduledNotices,
  expectShownNotices,
  rescheduleClass,
} from '../support/liveSteps'
import { queueFor, sampleEvent } from '../support/notices'
import { holdRoute, openTab, readSetting, savedOnPhone, setOffline, tap } from '../support/phone'

// 57 hours after the test clock's initial time.
const SATURDAY = { startsAt: '2027-01-09T15:00:00Z' }
const LOS_ANGELES = { timezoneId: 'America/Los_Angeles' }

test('a reminder states studio time on a device in Los Angeles', async ({ studio, openApp }) => {
  const { rider } = await addBookedRider(studio, SATURDAY)
  const page = await openApp(rider, LOS_ANGELES)
  await expectScheduledNotices(page).toEqual([
    "Climb starts at 6:00 PM (Doha time). You're on bike 7 with Maya.",
  ])
})

test("a reminder is due 2 hours before the class by the server's clock", async ({
  studio,
  openApp,
}) => {
  const { rider } = await addBookedRider(studio, SATURDAY)
  const page = await openApp(rider, LOS_ANGELES)
  await expectScheduledNotices(page).toHaveLength(1)
  const [reminder] = await readSetting(page, 'scheduledNotices')
  expect((reminder.at - Date.now()) / HOUR).toBeCloseTo(57 - 2, 1)
})

test('only the first 40 of 51 bookings get a local reminder', async ({ studio, openApp }) => {
  await studio.db.updateTable('settings').set({ maxUpcomingBookings: 51 }).execute()
  const rider = await studio.addRider({ credits: 'unlimited' })
  const room = await studio.addRoom()
  for (let index = 1; index <= 51; index++) {
    await rider.book(await studio.addClass({ room, type: `Ride ${index}`, inHours: 3 + index }))
  }
  const page = await openApp(rider)
  await expectScheduledNotices(page).toEqual(
    Array.from({ length: 40 }, (_, index) => expect.stringContaining(`Ride ${index + 1} starts`)),
  )
})

test('a bike change updates the reminder', async ({ studio, openApp }) => {
  const { rider, session, booking } = await addBookedRider(studio)
  const page = await openApp(rider)
  await expectScheduledNotices(page).toHaveLength(1)
  await rider.call('changeBike', {
    params: { id: booking.id },
    body: { bikeId: session.seat(9).bikeId },
  })
  await expectScheduledNotices(page).toEqual([expect.stringContaining('bike 9')])
})

test('a move replaces the reminder', async ({ studio, openApp }) => {
  const { rider, booking } = await addBookedRider(studio)
  const target = await studio.addClass({ ...SATURDAY, type: 'Rhythm' })
  const page = await openApp(rider)
  await expectScheduledNotices(page).toHaveLength(1)
  await rider.call('moveBooking', { params: { id: booking.id }, body: target.seat(3) })
  await expectScheduledNotices(page).toEqual([expect.stringContaining('Rhythm starts at 6:00 PM')])
})

test('a new class time replaces the reminder', async ({ studio, openApp }) => {
  const { rider, session } = await addBookedRider(studio)
  const page = await openApp(rider)
  await expectScheduledNotices(page).toHaveLength(1)
  await rescheduleClass(studio, session, SATURDAY.startsAt)
  await expectScheduledNotices(page).toEqual([expect.stringContaining('starts at 6:00 PM')])
})

test('a cancelled class has no reminder', async ({ studio, openApp }) => {
  const { rider, session } = await addBookedRider(studio)
  const page = await openApp(rider)
  await expectScheduledNotices(page).toHaveLength(1)
  await cancelClass(studio, session)
  await expectScheduledNotices(page).toEqual([])
})

test('a cancel removes the reminder even if the refetch never completes', async ({
  studio,
  openApp,
}) => {
  const { rider } = await addBookedRider(studio)
  const page = await openApp(rider)
  await expectScheduledNotices(page).toHaveLength(1)
  await holdRoute(page, 'listBookings')
  await cancelOnlyBooking(page)
  await expectScheduledNotices(page).toEqual([])
})

test('a revoked session removes the reminders', async ({ studio, openApp }) => {
  const { rider } = await addBookedRider(studio)
  const page = await openApp(rider)
  await expectScheduledNotices(page).toHaveLength(1)
  await rider.call('signOut', { body: { everywhere: true } })
  await expectScheduledNotices(page).toEqual([])
})

test('disabling reminders in Account removes them from the device', async ({ studio, openApp }) => {
  const { rider } = await addBookedRider(studio)
  const page = await openApp(rider)
  await expectScheduledNotices(page).toHaveLength(1)
  await openTab(page, 'Account')
  await tap(page, /^Notification/)
  await page.getByRole('switch', { name: 'Class reminders' }).click()
  await expectScheduledNotices(page).toEqual([])
})

test('the server reminder replaces a local reminder that is late', async ({ studio, openApp }) => {
  const { rider } = await addBookedRider(studio, { inHours: 3 })
  const page = await openApp(rider)
  await expectScheduledNotices(page).toHaveLength(1)

  studio.clock.advance(HOUR)
  await studio.runJob('sendReminders')

  await expectShownNotices(page).toEqual([expect.stringMatching(/^Climb starts/)])
  await expectScheduledNotices(page).toEqual([])
})

test('the server reminder is suppressed after the local one has fired', async ({
  studio,
  openApp,
}) => {
  const { rider } = await addBookedRider(studio, { inHours: 3 })
  const page = await openApp(rider)
  await expectScheduledNotices(page).toHaveLength(1)
  studio.clock.advance(HOUR)
  await page.clock.setSystemTime(Date.now() + HOUR)
  await expectShownNotices(page).toHaveLength(1)

  await studio.runJob('sendReminders')
  // Notices are shown in order, so this one proves that the reminder has been processed.
  await queueFor(studio, rider, [sampleEvent('credits_adjusted')])
  await studio.runQueuedJobs()

  await expectShownNotices(page).toEqual([
    expect.stringMatching(/^Climb starts/),
    expect.stringMatching(/^2 credits added/),
  ])
})

test('a server reminder for the old time does not replace the one for the new time', async ({
  studio,
  openApp,
}) => {
  const { rider, session } = await addBookedRider(studio, { inHours: 3 })
  const page = await openApp(rider)
  await expectScheduledNotices(page).toHaveLength(1)
  await expect.poll(() => savedOnPhone(page)).toContain('listNotices')
  await setOffline(page, true)
  studio.clock.advance(HOUR)
  await studio.runJob('sendReminders')
  await rescheduleClass(studio, session, addMillis(session.startsAt, 5 * HOUR))
  await studio.runQueuedJobs()

  await setOffline(page, false)

  await expectShownNotices(page).toEqual([expect.stringMatching(/^Your Climb class has changed/)])
  await expectScheduledNotices(page).toEqual([expect.stringContaining('starts at 5:00 PM')])
})
