import { addMillis, DAY, HOUR, MINUTE } from '@nabda/core/rules/time'
import { describe, expect, test } from 'vitest'
import { sendReminders } from '../../server/notices/sweeps'
import type { TestRider } from '../support/builders'
import { inboxOf, mailsTo, retime } from '../support/notices'
import { sharedStudio } from '../support/sharedStudio'

const studio = sharedStudio()
const START = '2027-01-09T15:00:00Z'

async function titlesOf(rider: TestRider) {
  return (await inboxOf(rider)).map(({ title }) => title)
}

describe('the reminder', () => {
  async function bookedRider() {
    const session = await studio.addClass({ startsAt: START })
    const rider = await studio.addRider({ credits: 1 })
    return { session, rider, booking: await rider.book(session, 7) }
  }

  function sweepAt(offset: number) {
    studio.clock.set(addMillis(START, offset))
    return studio.runJob('sendReminders')
  }

  test('comes 2 hours before the start, once, however many sweeps run', async () => {
    const { rider } = await bookedRider()
    await sweepAt(-2 * HOUR - 1)
    expect(await titlesOf(rider)).toEqual([])
    studio.clock.advance(1)
    await Promise.all([1, 2, 3].map(() => sendReminders(studio.ctx)))
    await sweepAt(-HOUR)
    expect(await inboxOf(rider)).toMatchObject([
      { title: 'Climb starts at 6:00 PM', body: expect.stringContaining('bike 7 with Maya') },
    ])
  })

  test('still comes after the server was down, but not once the class has started', async () => {
    const { rider: inTime } = await bookedRider()
    await sweepAt(-10 * MINUTE)
    expect(await titlesOf(inTime)).toHaveLength(1)
    const { rider: tooLate } = await bookedRider()
    await sweepAt(0)
    expect(await titlesOf(tooLate)).toEqual([])
  })

  test('a cancelled booking gets none, even if one was already queued', async () => {
    const [early, late] = [await bookedRider(), await bookedRider()]
    await early.rider.cancel(early.booking)
    studio.clock.set(addMillis(START, -2 * HOUR))
    await sendReminders(studio.ctx)
    await late.rider.cancel(late.booking, true)
    await studio.runQueuedJobs()
    expect([await titlesOf(early.rider), await titlesOf(late.rider)]).toEqual([[], []])
  })

  test("a moved booking gets only its new class's", async () => {
    const { rider, booking } = await bookedRider()
    const later = await studio.addClass({ type: 'Rhythm', startsAt: addMillis(START, 3 * HOUR) })
    await rider.call('moveBooking', { params: { id: booking.id }, body: later.seat(3) })
    await sweepAt(-2 * HOUR)
    await sweepAt(HOUR)
    expect(await titlesOf(rider)).toEqual(['Rhythm starts at 9:00 PM'])
  })

  test('a class put off after its reminder gets another, for the new time', async () => {
    const { rider, session } = await bookedRider()
    await sweepAt(-2 * HOUR)
    await retime(studio, session, addMillis(START, 3 * HOUR))
    await sweepAt(-HOUR)
    expect(await titlesOf(rider)).toHaveLength(1)
    await sweepAt(HOUR)
    expect(await titlesOf(rider)).toEqual(['Climb starts at 9:00 PM', 'Climb starts at 6:00 PM'])
  })

  describe('once in the inbox', () => {
    async function deliverReminder() {
      const fixture = await bookedRider()
      await sweepAt(-2 * HOUR)
      return fixture
    }

    test('is unread while the booking is upcoming', async () => {
      const { rider } = await deliverReminder()
      const inbox = await rider.call('listNotices', { query: {} })
      expect(inbox).toMatchObject({ unread: 1, notifications: [{ read: false }] })
    })

    test.each([
      ['the booking is cancelled', ({ rider, booking }) => rider.cancel(booking, true)],
      [
        'the class is rescheduled',
        ({ session }) => retime(studio, session, addMillis(START, HOUR)),
      ],
      ['the class starts', () => studio.clock.set(START)],
    ])('counts as read after %s', async (_, invalidateReminder) => {
      const fixture = await deliverReminder()
      await invalidateReminder(fixture)
      const inbox = await fixture.rider.call('listNotices', { query: {} })
      expect(inbox).toMatchObject({ unread: 0, notifications: [{ read: true }] })
    })
  })

  test('she can turn it off', async () => {
    const { rider } = await bookedRider()
    await rider.call('updateNoticeSettings', { body: { reminders: false } })
    await sweepAt(-2 * HOUR)
    expect(await titlesOf(rider)).toEqual([])
  })
})

describe('the warning of expiry', () => {
  async function sweepDaily(days: number) {
    for (let day = 0; day < days; day++) {
      studio.clock.advance(DAY)
      await studio.runJob('pruneNotices')
      await studio.runJob('warnOfExpiry')
    }
  }

  test('comes 3 days ahead, once, for all the credits that end that day', async () => {
    const rider = await studio.addRider({ credits: 2, validityDays: 6 })
    await studio.addCredits(rider, 3, 6)
    await studio.addCredits(rider, 10, 60)
    await sweepDaily(2)
    expect(await titlesOf(rider)).toEqual([])
    await sweepDaily(1)
    expect(await inboxOf(rider)).toMatchObject([
      { title: '5 credits expire soon', body: expect.stringContaining('13 Jan 2027') },
    ])
    await sweepDaily(5)
    expect(mailsTo(studio, rider)).toHaveLength(1)
  })

  test('is not sent to an account that was never set up', async () => {
    const rider = await studio.addRider({ blank: true, credits: 2, validityDays: 4 })
    await sweepDaily(1)
    expect(mailsTo(studio, rider)).toEqual([])
  })

  test('is not sent for credits that are spent, or a membership that is renewed', async () => {
    const spent = await studio.addRider({ credits: 1, validityDays: 4 })
    await spent.book(await studio.addClass({ inHours: 200 }))
    const member = await studio.addRider({ credits: 'unlimited', validityDays: 4 })
    const renewed = await studio.addRider({ credits: 'unlimited', validityDays: 4 })
    await studio.addCredits(renewed, 'unlimited', 34)
    await sweepDaily(1)
    expect(await Promise.all([spent, member, renewed].map(titlesOf))).toEqual([
      [],
      ['Your membership ends soon'],
      [],
    ])
  })
})
