import { DAY } from '@nabda/core/rules/time'
import { describe, expect, test } from 'vitest'
import { inboxOf, mailsTo, noticeKinds, queueFor, sampleEvent } from '../support/notices'
import { sharedStudio } from '../support/sharedStudio'

const studio = sharedStudio()

async function riderWithNotices(count: number) {
  const rider = await studio.addRider()
  const events = Array.from({ length: count }, (_, index) =>
    sampleEvent('credits_adjusted', { amount: index + 1 }),
  )
  await queueFor(studio, rider, events)
  await studio.runQueuedJobs()
  return rider
}

describe('the inbox', () => {
  test('comes in pages, newest first, with the unread count of the whole', async () => {
    const rider = await riderWithNotices(105)
    const amounts = []
    let after
    do {
      const page = await rider.call('listNotices', { query: { after } })
      expect(page.unread).toBe(105)
      expect(page.notifications.length).toBeLessThanOrEqual(30)
      amounts.push(...page.notifications.map(({ title }) => parseInt(title)))
      after = page.cursor
    } while (after)
    expect(amounts).toEqual(Array.from({ length: 105 }, (_, index) => 105 - index))
  })

  test("she marks one or all as read, and never another rider's", async () => {
    const [rider, other] = [await riderWithNotices(3), await riderWithNotices(1)]
    const [[, second], [others]] = [await inboxOf(rider), await inboxOf(other)]
    await rider.call('markNoticesRead', { body: { ids: [second.id, others.id] } })
    expect((await inboxOf(rider)).map(({ read }) => read)).toEqual([false, true, false])
    await rider.call('markNoticesRead', { body: {} })
    expect((await rider.call('listNotices', { query: {} })).unread).toBe(0)
    expect((await other.call('listNotices', { query: {} })).unread).toBe(1)
  })

  test('upToId marks that notice and older ones as read', async () => {
    const rider = await riderWithNotices(3)
    const [, second] = await inboxOf(rider)
    await rider.call('markNoticesRead', { body: { upToId: second.id } })
    expect((await inboxOf(rider)).map(({ read }) => read)).toEqual([false, true, true])
  })

  test('a notice goes after 90 days', async () => {
    const rider = await riderWithNotices(1)
    studio.clock.advance(89 * DAY)
    await studio.runJob('pruneNotices')
    expect(await inboxOf(rider)).toHaveLength(1)
    studio.clock.advance(2 * DAY)
    await studio.runJob('pruneNotices')
    expect(await inboxOf(rider)).toEqual([])
  })
})

test('a promotion reaches her inbox and her mailbox, in her language and studio time', async () => {
  const session = await studio.addClass({ bikes: 1, startsAt: '2027-01-09T15:00:00Z' })
  const holder = await studio.addRider({ credits: 1 })
  const waiting = await studio.addRider({ credits: 1, language: 'ar' })
  const booking = await holder.book(session)
  await waiting.call('joinWaitlist', { params: { id: session.id }, body: {} })
  await holder.cancel(booking)
  await studio.runQueuedJobs()

  const [promoted] = (await waiting.call('listBookings')).upcoming
  expect(await inboxOf(waiting)).toMatchObject([
    {
      title: 'تم تأكيد حجزكِ: صعود، الدراجة 1',
      body: expect.stringContaining('السبت، 9 يناير الساعة 6:00 م'),
      link: { to: 'booking', bookingId: promoted.id },
    },
  ])
  expect(mailsTo(studio, waiting)).toMatchObject([
    { text: expect.stringContaining('6:00 م بتوقيت الدوحة'), html: expect.stringContaining('rtl') },
  ])

  await waiting.call('updateMe', { body: { language: 'en' } })
  expect(await inboxOf(waiting)).toMatchObject([{ title: 'You’re in: Climb, bike 1' }])
})

describe('her settings', () => {
  test('start on, and change one at a time', async () => {
    const rider = await studio.addRider()
    const allOn = { reminders: true, expiry: true, friends: true }
    expect(await rider.call('readNoticeSettings')).toEqual(allOn)
    await rider.call('updateNoticeSettings', { body: { friends: false } })
    await rider.call('updateNoticeSettings', { body: { expiry: false } })
    expect(await rider.call('readNoticeSettings')).toEqual({
      ...allOn,
      friends: false,
      expiry: false,
    })
  })

  test('turn off nothing about her bookings or her money', async () => {
    const rider = await studio.addRider()
    const body = { reminders: false, expiry: false, friends: false }
    await rider.call('updateNoticeSettings', { body })
    await queueFor(
      studio,
      rider,
      noticeKinds.map((kind) => sampleEvent(kind)),
    )
    await studio.runQueuedJobs()
    const arrived = (await inboxOf(rider)).map(({ kind }) => kind)
    expect(noticeKinds.filter((kind) => !arrived.includes(kind))).toEqual([
      'reminder',
      'credits_expiring',
      'friend_request',
      'friend_accepted',
      'invite',
    ])
  })
})
