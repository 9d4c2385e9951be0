import { HOUR, studioInstant } from '@nabda/core/rules/time'
import type { Page } from '@playwright/test'
import { expect, test } from '../support/app'
import { holdRoute, openTab, returnToApp, savedOnPhone, setOffline, tap } from '../support/phone'
import { bike, classCard, openDay, openMap, shown } from '../support/rideSteps'

function days(page: Page) {
  return page.getByRole('tablist', { name: 'Days' }).getByRole('tab')
}

test('acceptance check 11: offline, the cache shows and Confirm is disabled', async ({
  studio,
  openApp,
}) => {
  await studio.addClass()
  const page = await openApp(await studio.addRider({ credits: 1, trialUsed: true }))
  await expect.poll(() => savedOnPhone(page)).toContain('Afro House Ascent')
  await setOffline(page, true)
  await page.reload()

  await expect(shown(page, /You're offline · last updated \d+:\d\d\sAM/)).toBeVisible()
  await classCard(page).click()
  await tap(page, 'Choose bike')
  const confirm = page.getByRole('button', { name: 'Confirm' })
  await expect(confirm).toBeDisabled()
  await expect(confirm).toContainText("You're offline")

  await setOffline(page, false)
  await bike(page, 7).click()
  await expect(confirm).toBeEnabled()
  await setOffline(page, true)
  await expect(confirm).toBeDisabled()
})

test('the cached timetable shows without waiting for the network', async ({ studio, openApp }) => {
  await studio.addClass()
  const page = await openApp(await studio.addRider())
  await expect.poll(() => savedOnPhone(page)).toContain('Afro House Ascent')
  await studio.db.updateTable('classes').set({ type: 'Rhythm' }).execute()
  const release = await holdRoute(page, 'listClasses')
  await page.reload()
  await expect(classCard(page, 'Climb')).toBeVisible()
  await expect(shown(page, "You're offline")).toHaveCount(0)
  await release()
  await expect(classCard(page, 'Rhythm')).toBeVisible()
})

test('the strip has 14 days, and changing day makes no request', async ({ studio, openApp }) => {
  const rider = await studio.addRider({ credits: 1 })
  await rider.book(await studio.addClass({ inHours: 3 }))
  await studio.addClass({ type: 'Rhythm', inHours: 13 * 24 })
  const page = await openApp(rider)
  await expect(days(page).first()).toHaveAccessibleName('Thursday, 7 Jan, you have a booking')
  await expect(days(page)).toHaveCount(14)
  await page.waitForLoadState('networkidle')

  const requests: string[] = []
  page.on('request', (request) => requests.push(request.url()))
  await openDay(page, 'Friday, 8 Jan')
  await expect(shown(page, 'No classes on this day')).toBeVisible()
  await tap(page, 'Go to Wednesday, 20 Jan')
  await expect(classCard(page, 'Rhythm')).toBeVisible()
  await expect(days(page).last()).toBeInViewport({ ratio: 0.9 })
  expect(requests.filter((url) => url.includes('/api/'))).toEqual([])
})

test("the strip rolls over at the studio's midnight", async ({ studio, openApp }) => {
  await studio.addClass({ inHours: 14 * 24 })
  const page = await openApp(await studio.addRider())
  await openDay(page, 'Thursday, 7 Jan')
  await expect(shown(page, 'The timetable is on its way')).toBeVisible()
  // The date changes while the refetch of the previous range is still pending.
  const release = await holdRoute(page, 'listClasses')
  studio.clock.advance(15.01 * HOUR)
  await returnToApp(page)
  await expect(days(page).first()).toHaveAccessibleName('Friday, 8 Jan')
  await release()
  await expect(classCard(page)).toBeVisible()
})

test('days beyond the 14th show when booking is open for them', async ({ studio, openApp }) => {
  await studio.db.updateTable('settings').set({ bookingOpensDays: 21 }).execute()
  await studio.addClass({ inHours: 21 * 24 - 1 })
  await studio.addClass({ type: 'Rhythm', inHours: 21 * 24 + 9 })
  const page = await openApp(await studio.addRider())
  await expect(days(page)).toHaveCount(22)
  await openDay(page, 'Thursday, 28 Jan')
  await expect(page.getByRole('button', { name: /^Book: / })).toHaveAccessibleName(
    'Book: Climb, 8:00 AM',
  )
  await expect(shown(page, 'Thu, 7 Jan 6:00 PM')).toBeVisible()
})

test('filters narrow by instructor and by time of day', async ({ studio, openApp }) => {
  const dana = await studio.addInstructor({ name: 'Dana' })
  const at = (time: string) => studioInstant('2027-01-07', time)
  await studio.addClass({ type: 'Express', startsAt: at('11:00'), instructorId: dana.id })
  await studio.addClass({ type: 'Rhythm', startsAt: at('17:00'), instructorId: dana.id })
  await studio.addClass({ type: 'Climb', startsAt: at('18:30') })
  const page = await openApp(await studio.addRider(), { timezoneId: 'Asia/Tokyo' })
  const cards = classCard(page, '\\w+')
  async function toggle(name: string) {
    await tap(page, /^Filters/)
    await page.getByRole('checkbox', { name }).click()
    await tap(page, 'Show classes')
  }

  await toggle('Evening')
  await expect(cards).toHaveText([/Rhythm/, /Climb/])
  await toggle('Dana')
  await expect(cards).toHaveText([/Rhythm/])
  await toggle('Evening')
  await expect(cards).toHaveText([/Express/, /Rhythm/])
  await toggle('Afternoon')
  await expect(page.getByRole('dialog')).toHaveCount(0)
  await tap(page, 'Clear filters')
  await expect(cards).toHaveCount(3)
})

test('a phone in Los Angeles shows Doha days and times', async ({ studio, openApp }) => {
  await studio.addClass({ startsAt: '2027-01-08T15:00:00Z' })
  const page = await openApp(await studio.addRider({ credits: 1 }), {
    timezoneId: 'America/Los_Angeles',
  })
  await expect(classCard(page)).toContainText('6:00 PM')
  await expect(days(page).first()).toHaveAccessibleName('Thursday, 7 Jan')
  await expect(days(page).last()).toHaveAccessibleName('Wednesday, 20 Jan')
  await expect(shown(page, 'Doha time')).toBeVisible()

  await openMap(page)
  await bike(page, 7).click()
  await expect(shown(page, 'free until tomorrow at 6:00 AM (Doha time)')).toBeVisible()
  await tap(page, 'Confirm')
  await expect(shown(page, 'Friday, 8 Jan · 6:00 PM (Doha time)')).toBeVisible()
  await tap(page, 'Done')
  await openTab(page, 'Bookings')
  await expect(page.getByTestId('ride')).toContainText('Tomorrow · 6:00 PM (Doha time)')
})
