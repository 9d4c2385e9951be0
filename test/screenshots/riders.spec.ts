import { expect, test } from '../support/app'
import { addBusyClass } from '../support/busyClass'
import { addDesk } from '../support/desk'
import { findRider, openFromStudio, shown, tapRow } from '../support/deskScreens'
import { openTab, tap } from '../support/phone'
import { shoot } from '../support/shoot'

test('rider lookup', async ({ studio, openApp }) => {
  const page = await openApp((await addBusyClass(studio)).desk)
  await openFromStudio(page, 'Riders')
  await expect(shown(page, 'Aisha Rahman')).toBeVisible()
  await shoot(page, 'riders')
  await page.getByRole('searchbox').fill('zainab')
  await expect(shown(page, 'Nobody matches')).toBeVisible()
  await shoot(page, 'riders-no-match')
})

test("a rider's record", async ({ studio, openApp }) => {
  const { desk, seats } = await addBusyClass(studio)
  await seats[7].rider.book(await studio.addClass({ startsAt: '2027-01-09T15:30:00Z' }), 7)
  const page = await openApp(desk)
  await openFromStudio(page, 'Riders')
  await findRider(page, 'lina', 'Lina Haddad')
  await expect(shown(page, 'Joined')).toBeVisible()
  await shoot(page, 'rider-profile')
  await tap(page, 'Edit profile')
  await shoot(page, 'rider-edit')
  await tap(page, 'Back')
  await tap(page, 'Book a class')
  await expect(shown(page, '7 of 24 booked')).toBeVisible()
  await shoot(page, 'walk-in-classes')
  await tap(page, 'Back')
  await openTab(page, 'Bookings')
  await expect(shown(page, 'Cancelled late')).toBeVisible()
  await shoot(page, 'rider-bookings')
  await openTab(page, 'Credits')
  await expect(shown(page, 'Credit history')).toBeVisible()
  await shoot(page, 'rider-credits')
  await tap(page, 'Adjust credits')
  await shoot(page, 'rider-adjust')
  await tap(page, 'Close')
  await openTab(page, 'Profile')
  await tapRow(page, 'Role')
  await shoot(page, 'rider-role')
  await tap(page, 'Close')
  await tap(page, 'Deactivate account')
  await page.getByLabel('Reason').fill('Filmed other riders in class')
  await shoot(page, 'rider-deactivate')
  await tap(page, 'Deactivate')
  await shown(page, 'Deactivated on').scrollIntoViewIfNeeded()
  await shoot(page, 'rider-deactivated')
  await page.setViewportSize({ width: 1080, height: 810 })
  await openTab(page, 'Credits')
  await shoot(page, 'tablet-rider-credits')
})

test('a rider with no bookings, in a studio with no classes', async ({ studio, openApp }) => {
  await studio.addRider({
    firstName: 'ريم',
    lastName: 'صالح',
    emergencyContact: 'أمي منى 5500 0001',
    waiverVersion: null,
    waiverAcceptedAt: null,
  })
  const page = await openApp(await addDesk(studio))
  await openFromStudio(page, 'Riders')
  await tapRow(page, 'ريم')
  await expect(shown(page, 'Not accepted yet')).toBeVisible()
  await shoot(page, 'rider-no-waiver')
  await openTab(page, 'Bookings')
  await expect(shown(page, 'She has not booked yet')).toBeVisible()
  await shoot(page, 'rider-bookings-empty')
  await tap(page, 'Book a class')
  await expect(shown(page, 'No class is open')).toBeVisible()
  await shoot(page, 'walk-in-classes-empty')
})
