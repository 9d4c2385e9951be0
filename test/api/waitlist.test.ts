import { addMillis, DAY, HOUR, toIso } from '@nabda/core/rules/time'
import { expect, test } from 'vitest'
import { readBooking } from '../../server/bookings/queries'
import { releaseBooking } from '../../server/bookings/release'
import { transact } from '../../server/db/transact'
import { promoteWaitlist } from '../../server/waitlist/promote'
import { sharedStudio } from '../support/sharedStudio'

const studio = sharedStudio()

async function fullClass(inHours = 48) {
  const session = await studio.addClass({ inHours, bikes: 1 })
  const holder = await studio.addRider({ credits: 1 })
  const booking = await holder.book(session)
  const join = async (means, body = {}) => {
    const rider = await studio.addRider(means)
    return { ...rider, entry: await rider.call('joinWaitlist', { params: session, body }) }
  }
  return { session, holder, booking, join }
}

async function standing(rider) {
  const { upcoming, waitlist } = await rider.call('listBookings')
  return upcoming.some((booking) => booking.fromWaitlist)
    ? 'booked'
    : (waitlist[0]?.position ?? 'gone')
}

async function noticeKinds(rider) {
  await studio.runQueuedJobs()
  return (await rider.call('listNotices', { query: {} })).notifications.map((notice) => notice.kind)
}

test('only a full class has a waitlist, and not for those in it', async () => {
  const { session, holder } = await fullClass()
  expect(await holder.refusal('joinWaitlist', { params: session })).toBe('409 already_booked')
  expect(await holder.refusal('joinWaitlist', { params: await studio.addClass() })).toBe(
    '409 class_not_full',
  )
})

test('positions close up when someone leaves, and joining again keeps her place', async () => {
  const { session, join } = await fullClass()
  const riders = [
    await join({ credits: 1 }),
    await join({ credits: 1 }),
    await join({ credits: 1 }),
  ]
  await riders[0].call('leaveWaitlist', { params: session })
  await riders[1].call('joinWaitlist', { params: session, body: { onlyWhileRefundable: false } })
  expect(await Promise.all(riders.map(standing))).toEqual(['gone', 1, 2])
})

test.each([
  ['a cancel', 48, ({ holder, booking }) => holder.cancel(booking)],
  ['a late cancel', 2, ({ holder, booking }) => holder.cancel(booking, true)],
  [
    'a move',
    48,
    async ({ holder, booking }) =>
      holder.call('moveBooking', { params: booking, body: (await studio.addClass()).seat(1) }),
  ],
])('%s books the first in line, on her credit, and tells her', async (_, inHours, free) => {
  const full = await fullClass(inHours)
  const riders = [await full.join({ credits: 2 }), await full.join({ credits: 2 })]
  await free(full)
  expect(await Promise.all(riders.map(standing))).toEqual(['booked', 1])
  expect(await Promise.all(riders.map((rider) => rider.balance()))).toEqual([1, 2])
  expect(await noticeKinds(riders[0])).toEqual(['waitlist_booked'])
})

test('riders with only the trial or with a clash are skipped, told, and keep their place', async () => {
  const { holder, booking, join } = await fullClass()
  const riders = [await join({}), await join({ credits: 2 }), await join({ credits: 'unlimited' })]
  await riders[1].book(await studio.addClass({ inHours: 48 }))
  expect(riders[0].entry.obstacle).toBe('no_credit')

  await holder.cancel(booking)

  expect(await Promise.all(riders.map(standing))).toEqual([1, 2, 'booked'])
  expect((await riders[1].call('listBookings')).waitlist[0].obstacle).toBe('overlapping_booking')
  expect(await noticeKinds(riders[0])).toEqual(['waitlist_skipped'])
})

test('a skipped rider can book the free bike herself', async () => {
  const { session, holder, booking, join } = await fullClass()
  const rider = await join({})
  await holder.cancel(booking)
  expect((await rider.call('listBookings')).waitlist[0].bikeIsFree).toBe(true)

  await rider.book(session, 1, true)

  expect((await rider.call('listBookings')).waitlist).toEqual([])
})

test('past the deadline, only a rider who agreed to the risk is booked', async () => {
  const { session, holder, booking, join } = await fullClass(13)
  const riders = [
    await join({ credits: 1 }),
    await join({ credits: 1 }, { onlyWhileRefundable: false }),
  ]
  studio.clock.advance(HOUR)

  await holder.cancel(booking, true)
  await studio.runJob('closeWaitlists')

  expect(await Promise.all(riders.map(standing))).toEqual(['gone', 'booked'])
  expect(await noticeKinds(riders[0])).toEqual(['waitlist_ended'])
  const cautious = { params: session, body: { onlyWhileRefundable: true } }
  expect(await riders[0].refusal('joinWaitlist', cautious)).toBe('409 forfeit_unconfirmed')
})

test('a bike freed after the start promotes nobody, and the entries go', async () => {
  const { session, booking, join } = await fullClass(1)
  const rider = await join({ credits: 1 })
  studio.clock.advance(HOUR)

  await transact(studio.ctx, { classIds: [session.id], including: 'everyone' }, async (unit) => {
    await releaseBooking(unit, await readBooking(unit.db, booking.id), {
      reason: 'staff',
      actorId: null,
    })
    await promoteWaitlist(unit, session.id, [booking.bikeId])
  })
  await studio.runJob('closeWaitlists')

  expect([await standing(rider), await rider.balance()]).toEqual(['gone', 1])
  expect(
    await studio.db.selectFrom('waitlistEntries').where('classId', '=', session.id).execute(),
  ).toEqual([])
})

test('a rider skipped because her class moved beyond the booking window is notified', async () => {
  const { session, holder, booking, join } = await fullClass()
  const rider = await join({ credits: 1 })
  const staff = await studio.addRider({ role: 'staff' })
  const startsAt = toIso(addMillis(session.startsAt, 20 * DAY))
  await staff.call('editClass', { params: session, body: { startsAt } })

  await holder.cancel(booking)

  expect(await noticeKinds(rider)).toContain('waitlist_skipped')
})
