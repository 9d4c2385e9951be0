import { HOUR } from '@nabda/core/rules/time'
import type { Page } from '@playwright/test'
import { expect, test } from '../support/app'
import { addBookedRider, cancelClass, expectShownNotices } from '../support/liveSteps'
import { inboxOf } from '../support/notices'
import { openTab, readSetting, savedOnPhone, tap } from '../support/phone'
import { addFullClass } from '../support/rideScenes'
import { bike, openMap } from '../support/rideSteps'
import type { Studio } from '../support/studio'

const ALLOWED = { settings: { noticePermission: 'allowed' } }
const DENIED = { settings: { noticePermission: 'denied' } }

/** The app displays only the notices that arrive after its first inbox response. */
function waitForInboxCache(page: Page) {
  return expect.poll(() => savedOnPhone(page)).toContain('listNotices')
}

test('permission is requested after the first booking, not before', async ({ studio, openApp }) => {
  await studio.addClass({ inHours: 13 })
  const page = await openApp(await studio.addRider({ credits: 1 }))
  await openMap(page)
  await bike(page, 7).click()
  expect(await readSetting(page, 'noticePermission')).toBeNull()
  await tap(page, 'Confirm')
  await expect.poll(() => readSetting(page, 'noticePermission')).toBe('allowed')
})

test('a tap on a promotion notification opens the booking', async ({ studio, openApp }) => {
  const session = await addFullClass(studio)
  const rider = await studio.addRider({ credits: 1 })
  await rider.call('joinWaitlist', { params: { id: session.id }, body: {} })
  const page = await openApp(rider, ALLOWED)
  await waitForInboxCache(page)
  await session.freeABike()
  await studio.runQueuedJobs()

  await page.getByTestId('phone-notice').getByText('You’re in: Climb, bike 2').click()

  await expect(page.getByTestId('highlighted-ride')).toContainText('From the waitlist')
})

test('a tap on a notification marks it as read', async ({ studio, openApp }) => {
  const { rider, session } = await addBookedRider(studio)
  const page = await openApp(rider, ALLOWED)
  await waitForInboxCache(page)
  await cancelClass(studio, session)
  await studio.runQueuedJobs()

  await page.getByTestId('phone-notice').click()

  await expect.poll(() => inboxOf(rider)).toMatchObject([{ read: true }])
})

test('a notification states studio time on a device in Los Angeles', async ({
  studio,
  openApp,
}) => {
  const { rider, session } = await addBookedRider(studio, { startsAt: '2027-01-09T15:00:00Z' })
  const page = await openApp(rider, { ...ALLOWED, timezoneId: 'America/Los_Angeles' })
  await waitForInboxCache(page)

  await cancelClass(studio, session)
  await studio.runQueuedJobs()

  await expectShownNotices(page).toEqual([
    expect.stringMatching(/Sat, 9 Jan at 6:00 PM.*\(Doha time\)/),
  ])
})

test.describe('the Bookings banner, with permission denied', () => {
  function getBanner(page: Page) {
    return page.getByRole('region', { name: 'Notifications are off' })
  }

  async function addRemindedRider(studio: Studio) {
    const fixture = await addBookedRider(studio, { inHours: 3 })
    studio.clock.advance(HOUR)
    await studio.runJob('sendReminders')
    return fixture
  }

  test('lists the missed notices', async ({ studio, openApp }) => {
    const { rider } = await addRemindedRider(studio)
    const page = await openApp(rider, DENIED)
    await openTab(page, 'Bookings')
    await expect(getBanner(page)).toContainText('Climb starts at 12:00 PM')
  })

  test('drops the reminder of a cancelled booking', async ({ studio, openApp }) => {
    const { rider, booking } = await addRemindedRider(studio)
    const page = await openApp(rider, DENIED)
    await openTab(page, 'Bookings')
    await expect(getBanner(page)).toContainText('Climb starts')
    await rider.cancel(booking, true)
    await expect(getBanner(page)).not.toContainText('Climb starts')
  })

  test('returns after a dismissal when a notice arrives', async ({ studio, openApp }) => {
    const { rider, session } = await addBookedRider(studio)
    const page = await openApp(rider, DENIED)
    await openTab(page, 'Bookings')
    await tap(getBanner(page), 'Dismiss')
    await expect(getBanner(page)).toBeHidden()

    await cancelClass(studio, session)
    await studio.runQueuedJobs()

    await expect(getBanner(page)).toContainText('Climb is cancelled')
  })

  test('disappears once permission is granted', async ({ studio, openApp }) => {
    const { rider } = await addRemindedRider(studio)
    const page = await openApp(rider, DENIED)
    await openTab(page, 'Bookings')
    await tap(getBanner(page), 'Turn on')
    await expect(getBanner(page)).toBeHidden()
  })
})
