import { readFile } from 'node:fs/promises'
import type { Page } from '@playwright/test'
import { expect, test } from '../support/app'
import { addBookedRider, cancelClass, rescheduleClass } from '../support/liveSteps'
import { openTab, readSetting, savedOnPhone, setOffline, tap } from '../support/phone'
import { bike, classCard, openMap } from '../support/rideSteps'

function expectCalendarEntries(page: Page) {
  return expect.poll(async () => Object.values((await readSetting(page, 'calendarEntries')) ?? {}))
}

async function addToCalendar(page: Page) {
  await classCard(page).click()
  await tap(page, 'Add to calendar')
  await expect.poll(() => savedOnPhone(page)).toContain('entryId')
}

test('the .ics file has the exact instant and states studio time in Los Angeles', async ({
  studio,
  openApp,
}) => {
  await studio.addClass({ startsAt: '2027-01-08T15:00:00Z' })
  const rider = await studio.addRider({ credits: 1 })
  const page = await openApp(rider, { timezoneId: 'America/Los_Angeles' })
  await openMap(page)
  await bike(page, 7).click()
  await tap(page, 'Confirm')

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, 'Add to calendar'),
  ])

  const ics = await readFile(await download.path(), 'utf8')
  expect(ics).toContain('DTSTART:20270108T150000Z\r\nDTEND:20270108T154500Z')
  expect(ics).toContain('SUMMARY:Climb at Nabda\\, bike 7')
  expect(ics).toContain('DESCRIPTION:With Maya at 6:00 PM Doha time.')
})

test('the entry follows two moves made while the device was offline', async ({
  studio,
  openApp,
}) => {
  const { rider, booking } = await addBookedRider(studio)
  const express = await studio.addClass({ type: 'Express', inHours: 72 })
  const rhythm = await studio.addClass({ type: 'Rhythm', inHours: 96 })
  const page = await openApp(rider)
  await addToCalendar(page)
  await setOffline(page, true)

  const { id } = await rider.call('moveBooking', {
    params: { id: booking.id },
    body: express.seat(2),
  })
  await rider.call('moveBooking', { params: { id }, body: rhythm.seat(3) })
  await page.reload()
  await setOffline(page, false)

  await expectCalendarEntries(page).toMatchObject([{ title: 'Rhythm at Nabda, bike 3' }])
})

test('the entry follows a new class time', async ({ studio, openApp }) => {
  const { rider, session } = await addBookedRider(studio)
  const page = await openApp(rider)
  await addToCalendar(page)
  await rescheduleClass(studio, session, '2027-01-10T15:00:00Z')
  await expectCalendarEntries(page).toMatchObject([{ startsAt: '2027-01-10T15:00:00.000Z' }])
})

test('the entry is removed when the rider cancels', async ({ studio, openApp }) => {
  const { rider, booking } = await addBookedRider(studio)
  const page = await openApp(rider)
  await addToCalendar(page)
  await rider.cancel(booking)
  await expectCalendarEntries(page).toEqual([])
})

test('the entry is removed when the studio cancels the class', async ({ studio, openApp }) => {
  const { rider, session } = await addBookedRider(studio)
  const page = await openApp(rider)
  await addToCalendar(page)
  await cancelClass(studio, session)
  await expectCalendarEntries(page).toEqual([])
})

test('the entry is removed when the account is deleted', async ({ studio, openApp }) => {
  const { rider } = await addBookedRider(studio)
  const page = await openApp(rider)
  await addToCalendar(page)
  await tap(page, 'Back')
  await openTab(page, 'Account')

  await tap(page, 'Delete account')
  await tap(page, 'Delete my account')
  await tap(page, 'Delete for good')

  await expectCalendarEntries(page).toEqual([])
})

test('denied calendar access shows how to grant it', async ({ studio, openApp }) => {
  const { rider } = await addBookedRider(studio)
  const page = await openApp(rider, { settings: { calendarAllowed: false } })
  await classCard(page).click()
  await tap(page, 'Add to calendar')
  await expect(page.getByText('Allow calendar access')).toBeVisible()
})
