import type { NoticeKind } from '@nabda/core/contract/notices'
import { expect, test } from '../support/app'
import type { TestRider } from '../support/builders'
import { addBookedRider, openInbox, proxyLiveSocket, rescheduleClass } from '../support/liveSteps'
import { inboxOf, queueFor, sampleEvent } from '../support/notices'
import { holdRoute, savedOnPhone, setOffline, tap } from '../support/phone'
import { shown } from '../support/rideSteps'
import type { Studio } from '../support/studio'

async function deliverNotice(studio: Studio, rider: TestRider, kind: NoticeKind) {
  await queueFor(studio, rider, [sampleEvent(kind)])
  await studio.runQueuedJobs()
}

test('leaving the inbox marks only the listed notices as read', async ({ studio, openApp }) => {
  const rider = await studio.addRider()
  await deliverNotice(studio, rider, 'credits_adjusted')
  const page = await openApp(rider)
  const proxy = await proxyLiveSocket(page)
  await openInbox(page)
  await expect(shown(page, '2 credits added')).toBeVisible()
  await proxy.blockConnection()
  await holdRoute(page, 'listNotices')
  await deliverNotice(studio, rider, 'class_cancelled')

  await tap(page, 'Back')

  await expect.poll(() => inboxOf(rider)).toMatchObject([{ read: false }, { read: true }])
})

test('a notice about credits opens the Wallet', async ({ studio, openApp }) => {
  const rider = await studio.addRider()
  await deliverNotice(studio, rider, 'credits_adjusted')
  const page = await openApp(rider)
  await openInbox(page)
  await tap(page, /^2 credits added/)
  await expect(page.getByRole('heading', { name: 'Wallet' })).toBeVisible()
})

test('a notice about a booking that was cancelled opens it under Past', async ({
  studio,
  openApp,
}) => {
  const { rider, session, booking } = await addBookedRider(studio)
  await rescheduleClass(studio, session, '2027-01-09T15:00:00Z')
  await studio.runQueuedJobs()
  await rider.cancel(booking)
  const page = await openApp(rider)
  await openInbox(page)

  await tap(page, /^Your Climb class has changed/)

  await expect(page.getByRole('tab', { name: 'Past', selected: true })).toBeVisible()
  await expect(page.getByTestId('highlighted-ride')).toContainText('Climb')
})

test('the inbox states studio time on a device in Los Angeles', async ({ studio, openApp }) => {
  const rider = await studio.addRider()
  await deliverNotice(studio, rider, 'class_cancelled')
  const page = await openApp(rider, { timezoneId: 'America/Los_Angeles' })
  await openInbox(page)
  await expect(shown(page, 'Fri, 8 Jan at 6:00 PM')).toBeVisible()
  await expect(shown(page, 'Doha time')).toBeVisible()
})

test('the inbox is readable after an offline cold start', async ({ studio, openApp }) => {
  const rider = await studio.addRider()
  await deliverNotice(studio, rider, 'class_cancelled')
  const page = await openApp(rider)
  await expect.poll(() => savedOnPhone(page)).toContain('Climb is cancelled')
  await setOffline(page, true)
  await page.reload()
  await openInbox(page)
  await expect(shown(page, 'Climb is cancelled')).toBeVisible()
})
