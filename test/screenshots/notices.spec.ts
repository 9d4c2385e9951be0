import { DAY, HOUR } from '@nabda/core/rules/time'
import { expect, test } from '../support/app'
import { addBookedRider, openInbox } from '../support/liveSteps'
import { queueFor, sampleEvent } from '../support/notices'
import { failRoute, openTab, setOffline, tap } from '../support/phone'
import { shown } from '../support/rideSteps'
import { shoot } from '../support/shoot'

const ALLOWED = { noticePermission: 'allowed' }

test('the inbox', async ({ studio, openApp }) => {
  const rider = await studio.addRider()
  studio.clock.advance(-DAY)
  await queueFor(studio, rider, [sampleEvent('credits_expiring'), sampleEvent('class_cancelled')])
  await studio.runQueuedJobs()
  await rider.call('markNoticesRead', { body: {} })
  studio.clock.advance(DAY)
  await queueFor(studio, rider, [
    sampleEvent('class_message'),
    sampleEvent('invite'),
    sampleEvent('waitlist_booked'),
  ])
  await studio.runQueuedJobs()

  const page = await openApp(rider)
  await openInbox(page)
  await expect(page.getByText('Climb is cancelled')).toBeVisible()
  await shoot(page, 'notices-inbox')
  await setOffline(page, true)
  await shoot(page, 'notices-inbox-offline')
})

test('the empty inbox', async ({ studio, openApp }) => {
  const page = await openApp(await studio.addRider())
  await openInbox(page)
  await expect(page.getByText('Nothing here yet')).toBeVisible()
  await shoot(page, 'notices-inbox-empty')
})

test('the inbox and the settings after a server error', async ({ studio, openApp }) => {
  const page = await openApp(await studio.addRider(), { settings: { ...ALLOWED, offline: true } })
  await failRoute(page, 'listNotices')
  await failRoute(page, 'readNoticeSettings')
  await setOffline(page, false)
  await openInbox(page)
  await expect(shown(page, "This didn't load")).toBeVisible()
  await shoot(page, 'notices-inbox-error')
  await tap(page, 'Notification settings')
  await expect(shown(page, "This didn't load")).toBeVisible()
  await shoot(page, 'notices-settings-error')
})

test('the notification settings', async ({ studio, openApp }) => {
  const page = await openApp(await studio.addRider())
  await openInbox(page)
  await tap(page, 'Notification settings')
  await expect(page.getByText('Class reminders')).toBeVisible()
  await shoot(page, 'notices-settings')
  await setOffline(page, true)
  await shoot(page, 'notices-settings-offline')
})

test('the banner on Bookings', async ({ studio, openApp }) => {
  const { rider } = await addBookedRider(studio, { inHours: 3 })
  const page = await openApp(rider, { settings: { noticePermission: 'denied' } })
  await openTab(page, 'Bookings')
  await expect(page.getByText('Notifications are off')).toBeVisible()
  await shoot(page, 'notices-banner-empty')
  studio.clock.advance(HOUR)
  await studio.runJob('sendReminders')
  await expect(page.getByText('Climb starts at 12:00 PM')).toBeVisible()
  await shoot(page, 'notices-banner')
})
