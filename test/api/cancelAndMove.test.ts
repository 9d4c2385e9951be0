import { DAY, HOUR, studioDateOf } from '@nabda/core/rules/time'
import { afterEach, describe, expect, test } from 'vitest'
import { sharedStudio } from '../support/sharedStudio'

const studio = sharedStudio()
const setWindow = (cancelWindowHours) =>
  studio.db.updateTable('settings').set({ cancelWindowHours }).execute()
afterEach(() => setWindow(12))

async function booked(inHours, means = { credits: 1 }) {
  const session = await studio.addClass({ inHours })
  const rider = await studio.addRider(means)
  return { session, rider, booking: await rider.book(session, 7, !means.credits) }
}

async function lotOf({ creditLotId }) {
  const lot = await studio.db
    .selectFrom('creditLots')
    .selectAll()
    .where('id', '=', creditLotId)
    .executeTakeFirst()
  return { remaining: lot.remaining, ends: studioDateOf(lot.expiresAt) }
}

describe('cancelling', () => {
  test('inside the window refunds, even with consent to a forfeit', async () => {
    const { rider, booking } = await booked(13)
    expect((await rider.cancel(booking, true)).status).toBe('cancelled')
    expect(await rider.balance()).toBe(1)
  })

  test('at exactly 12 hours it needs her consent, and refunds nothing', async () => {
    const { session, rider, booking } = await booked(13)
    studio.clock.advance(HOUR)
    expect(await rider.refusal('cancelBooking', { params: booking })).toBe(
      '409 forfeit_unconfirmed',
    )
    expect((await rider.call('listBookings')).upcoming).toEqual([booking])

    expect((await rider.cancel(booking, true)).status).toBe('late_cancelled')
    expect(await rider.call('readBikeMap', { params: session })).toMatchObject({
      balance: 0,
      class: { spotsLeft: 24 },
    })
  })

  test.each([
    [24, 13],
    [6, 7],
  ])(
    'if the window becomes %i hours, she still cancels free %i hours before',
    async (hours, before) => {
      const { rider, booking } = await booked(before)
      await setWindow(hours)
      expect((await rider.cancel(booking)).status).toBe('cancelled')
    },
  )

  test.each([
    [13, true],
    [11, false],
  ])('a trial %i hours before brings the trial back: %s', async (hours, restored) => {
    const { rider, booking } = await booked(hours, {})
    await rider.cancel(booking, true)
    expect((await rider.call('readWallet')).trialAvailable).toBe(restored)
  })

  test.each([true, false])(
    'into an expired lot revives only that credit, for 7 days (job ran: %s)',
    async (jobRan) => {
      const { rider, booking } = await booked(6 * 24, { credits: 5, validityDays: 1 })
      studio.clock.advance(3 * DAY)
      if (jobRan) await studio.runJob('expireLots')
      expect(await lotOf(booking)).toEqual({ remaining: jobRan ? 0 : 4, ends: '2027-01-08' })

      await rider.cancel(booking)

      expect(await lotOf(booking)).toEqual({ remaining: 1, ends: '2027-01-17' })
    },
  )

  test("leaves an unexpired lot's date alone", async () => {
    const { rider, booking } = await booked(6 * 24, { credits: 5, validityDays: 1 })
    await rider.cancel(booking)
    expect(await lotOf(booking)).toEqual({ remaining: 5, ends: '2027-01-08' })
  })
})

describe('moving', () => {
  test.each([[{ credits: 1, validityDays: 0 }], [{}]])(
    'keeps the payment of a rider with %j',
    async (means) => {
      const { rider, booking } = await booked(72, means)
      studio.clock.advance(DAY)
      const other = await studio.addClass({ inHours: 48.25 })

      const moved = await rider.call('moveBooking', { params: booking, body: other.seat(3) })

      const { source, creditLotId } = booking
      expect(moved).toMatchObject({
        classId: other.id,
        bikeNumber: 3,
        source,
        creditLotId,
        movedFromId: booking.id,
      })
      expect(await rider.call('listBookings')).toMatchObject({
        upcoming: [moved],
        past: [{ id: booking.id, status: 'moved' }],
      })
      expect(await rider.balance()).toBe(0)
    },
  )

  test('that fails leaves the old booking standing', async () => {
    const { rider, booking } = await booked(13, { credits: 'unlimited', validityDays: 3 })
    const { session: busy } = await booked(30)
    const move = (body) => rider.refusal('moveBooking', { params: booking, body })

    expect(await move(busy.seat(7))).toBe('409 bike_taken')
    expect(await move((await studio.addClass({ inHours: 200 })).seat(1))).toBe(
      '409 membership_ends_first',
    )
    studio.clock.advance(HOUR)
    expect(await move(busy.seat(8))).toBe('409 move_too_late')
    expect((await rider.call('listBookings')).upcoming).toEqual([booking])
  })
})

test('changing bike is free until the start, and then nothing can be changed', async () => {
  const { session, rider, booking } = await booked(1)
  const changed = await rider.call('changeBike', { params: booking, body: session.seat(9) })
  expect(changed).toEqual({ ...booking, ...session.seat(9), bikeNumber: 9 })
  expect(await rider.call('moveBooking', { params: booking, body: session.seat(7) })).toEqual(
    booking,
  )

  studio.clock.advance(HOUR)
  for (const name of ['changeBike', 'moveBooking', 'cancelBooking']) {
    const input = { params: booking, body: { ...session.seat(2), acceptForfeit: true } }
    expect(await rider.refusal(name, input)).toBe('409 class_started')
  }
})

test("someone else's booking is not found", async () => {
  const { session, booking } = await booked(48)
  const other = await studio.addRider({ role: 'staff' })
  for (const name of ['changeBike', 'moveBooking', 'cancelBooking']) {
    expect(await other.refusal(name, { params: booking, body: session.seat(2) })).toBe(
      '404 not_found',
    )
  }
})

test('Past pages through everything once, and totals only the rides that stood', async () => {
  const { session, rider, booking } = await booked(48)
  const ids = [booking.id]
  for (let n = 0; n < 34; n++) {
    await rider.cancel({ id: ids.at(-1) })
    ids.push((await rider.book(session)).id)
  }
  studio.clock.advance(3 * DAY)

  const first = await rider.call('listBookings')
  const second = await rider.call('listPastBookings', { query: { after: first.pastCursor } })

  expect([...first.past, ...second.past].map(({ id }) => id).sort()).toEqual(ids.sort())
  expect(second.pastCursor).toBeNull()
  expect(first).toMatchObject({ upcoming: [], totals: { rides: 1, minutes: 45 } })
})
