import { DAY, HOUR } from '@nabda/core/rules/time'
import { describe, expect, test } from 'vitest'
import { sharedStudio } from '../support/sharedStudio'

const studio = sharedStudio()
const refusal = (rider, session, bike = 1, useTrial = false) =>
  rider.refusal('createBooking', { body: { ...session.seat(bike), useTrial } })

test('the map says what will pay, and booking spends it', async () => {
  const session = await studio.addClass({ startsAt: '2027-01-09T15:00:00Z' })
  const rider = await studio.addRider({ credits: 3, validityDays: 60 })
  const sooner = await studio.addCredits(rider, 1, 5)
  expect(await rider.call('readBikeMap', { params: session })).toMatchObject({
    balance: 4,
    trialAvailable: true,
    payment: { paidWith: 'credit', expiresAt: '2027-01-12T20:59:59.999Z' },
  })

  const booking = await rider.book(session, 7)

  expect(booking).toMatchObject({
    bikeNumber: 7,
    source: 'credit',
    creditLotId: sooner,
    cancelBy: '2027-01-09T03:00:00.000Z',
  })
  expect((await rider.call('listBookings')).upcoming).toEqual([booking])
  const map = await rider.call('readBikeMap', { params: session })
  expect(map).toMatchObject({ balance: 3, trialAvailable: true, class: { spotsLeft: 23 } })
  expect(map.bikes[6].state).toBe('yours')
})

test('a membership books without being counted', async () => {
  const rider = await studio.addRider({ credits: 'unlimited', validityDays: 3 })
  expect(await rider.book(await studio.addClass())).toMatchObject({
    source: 'credit',
    paidWith: 'membership',
  })
  expect(await rider.balance()).toBe(0)
  expect(await refusal(rider, await studio.addClass({ inHours: 5 * 24 }))).toBe('402 no_credit')
})

test('the trial is used only when asked for, and only once', async () => {
  const [first, second] = [await studio.addClass(), await studio.addClass({ inHours: 72 })]
  const rider = await studio.addRider()
  expect(await refusal(rider, first)).toBe('402 no_credit')

  expect(await rider.book(first, 1, true)).toMatchObject({ source: 'trial', creditLotId: null })

  expect((await rider.call('readMe')).trialUsed).toBe(true)
  expect(await refusal(rider, second, 1, true)).toBe('409 trial_unavailable')
})

test.each([
  [{ blank: true }, '403 profile_incomplete'],
  [{ womanConfirmed: false }, '403 profile_incomplete'],
  [{ dob: '2011-01-08' }, '403 under_age'],
  [{ waiverVersion: null, waiverAcceptedAt: null }, '403 waiver_required'],
])('a rider with %j can browse, but booking gives %s', async (profile, expected) => {
  const session = await studio.addClass()
  const rider = await studio.addRider({ credits: 1, ...profile })
  await rider.call('readBikeMap', { params: session })
  expect(await refusal(rider, session)).toBe(expected)
})

test('booking opens 14 × 24 hours before the start and closes at it', async () => {
  const session = await studio.addClass({ inHours: 14 * 24 + 1 })
  const [early, late] = [
    await studio.addRider({ credits: 1 }),
    await studio.addRider({ credits: 1 }),
  ]
  studio.clock.advance(HOUR - 1)
  expect(await refusal(early, session)).toBe('409 booking_not_open')
  studio.clock.advance(1)
  expect((await early.call('readClass', { params: session })).opensAt).toBe(
    studio.clock.now().toISOString(),
  )
  await early.book(session)

  studio.clock.advance(14 * DAY)
  expect(await refusal(late, session, 2)).toBe('409 class_started')
})

test('one bike a class; overlapping classes are refused and back-to-back ones are not', async () => {
  const rider = await studio.addRider({ credits: 5 })
  const session = await studio.addClass({ inHours: 24, durationMin: 60 })
  await rider.book(session)

  expect(await refusal(rider, session, 2)).toBe('409 already_booked')
  expect(await refusal(rider, session, 1)).toBe('409 already_booked')
  expect(await refusal(rider, await studio.addClass({ inHours: 24.5 }))).toBe(
    '409 overlapping_booking',
  )
  await rider.book(await studio.addClass({ inHours: 25 }))
  expect(await rider.balance()).toBe(3)
})

test('ten upcoming bookings are the most, and a move does not count as another', async () => {
  const rider = await studio.addRider({ credits: 'unlimited' })
  let last
  for (let n = 1; n <= 10; n++)
    last = await rider.book(await studio.addClass({ inHours: 20 * n, bikes: 1 }))
  const eleventh = await studio.addClass({ inHours: 230 })

  expect(await refusal(rider, eleventh)).toBe('409 booking_limit')
  await rider.call('moveBooking', { params: last, body: eleventh.seat(1) })

  studio.clock.advance(20 * HOUR)
  await rider.book(await studio.addClass({ inHours: 250 }))
})

test("a bike that is out of service, or another room's, cannot be booked", async () => {
  const [session, elsewhere] = [await studio.addClass(), await studio.addClass()]
  const rider = await studio.addRider({ credits: 1 })
  await studio.db
    .updateTable('bikes')
    .set({ inService: false })
    .where('id', '=', session.seat(2).bikeId)
    .execute()

  expect(await refusal(rider, session, 2)).toBe('409 bike_out_of_service')
  const body = { ...elsewhere.seat(1), classId: session.id }
  expect(await rider.refusal('createBooking', { body })).toBe('404 not_found')
  expect(await rider.balance()).toBe(1)
})

describe('under an Idempotency-Key', () => {
  test('a repeat gets the first answer, even once someone else has the bike', async () => {
    const session = await studio.addClass()
    const [rider, other] = [
      await studio.addRider({ credits: 2 }),
      await studio.addRider({ credits: 1 }),
    ]
    const send = (who) => who.call('createBooking', { body: session.seat(7) }, { key: 'same' })
    const first = await send(rider)
    await rider.cancel(first)

    expect(await send(rider)).toEqual(first)
    expect((await send(other)).userId).toBe(other.id)
    expect(await send(rider)).toEqual(first)
    expect(await rider.balance()).toBe(2)
  })

  test('a failure is not stored, and another body is another request', async () => {
    const [first, second] = [await studio.addClass(), await studio.addClass({ inHours: 72 })]
    const rider = await studio.addRider()
    const send = (session) =>
      rider.attempt('createBooking', { body: session.seat(1) }, { key: 'same' })
    expect((await send(first)).status).toBe(402)

    await studio.addCredits(rider, 2)
    expect((await send(first)).body.classId).toBe(first.id)
    expect((await send(second)).body.classId).toBe(second.id)
  })
})

test('bad input names its field and changes nothing', async () => {
  const rider = await studio.addRider()
  const { status, body } = await rider.attempt('updateMe', {
    body: { firstName: 'Changed', phone: '123' },
  })
  expect({ status, ...body }).toEqual({
    status: 400,
    code: 'bad_input',
    field: 'phone',
    message: 'phone: is not a phone number',
  })
  expect(await rider.call('readMe')).toEqual(rider.user)
})

test('the ledger takes no edit or deletion, and no lot goes below zero', async () => {
  const rider = await studio.addRider()
  const lotId = await studio.addCredits(rider, 1)
  const { db } = studio
  await expect(
    db.updateTable('ledger').set({ delta: 9 }).where('lotId', '=', lotId).execute(),
  ).rejects.toThrow('append-only')
  await expect(db.deleteFrom('ledger').execute()).rejects.toThrow('append-only')
  const overdraft = { userId: rider.id, lotId, kind: 'deducted', delta: -2, createdAt: new Date() }
  await expect(db.insertInto('ledger').values(overdraft).execute()).rejects.toThrow(
    'check constraint',
  )
})
