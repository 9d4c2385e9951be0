import { decideBooking } from '@nabda/core/rules/booking'
import { expect, test } from 'vitest'
import { readSeatFacts } from '../../server/bookings/factQueries'
import { placeBooking } from '../../server/bookings/place'
import { transact } from '../../server/db/transact'
import { sharedStudio } from '../support/sharedStudio'

const studio = sharedStudio()

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)))
const outcomes = (answers) => answers.map(({ ok, body }) => (ok ? 'ok' : body.code)).sort()

test('of 20 riders on one bike, one gets it and only she pays', async () => {
  const session = await studio.addClass()
  const riders = await times(20, () => studio.addRider({ credits: 1 }))

  const answers = await times(20, (n) =>
    riders[n].attempt('createBooking', { body: session.seat(7) }),
  )

  expect(outcomes(answers)).toEqual([...Array(19).fill('bike_taken'), 'ok'])
  expect(answers.find(({ ok }) => !ok)).toMatchObject({
    status: 409,
    body: { message: 'Bike just taken' },
  })
  expect(await times(20, (n) => riders[n].balance())).toEqual(answers.map(({ ok }) => (ok ? 0 : 1)))
})

test.each([
  ['credit', { credits: 1 }, false, 'no_credit'],
  ['trial', {}, true, 'trial_unavailable'],
])('one %s on two classes at once books one', async (_, means, useTrial, refusal) => {
  const classes = await times(2, (n) => studio.addClass({ inHours: 24 + n }))
  const rider = await studio.addRider(means)

  const answers = await times(2, (n) =>
    rider.attempt('createBooking', { body: { ...classes[n].seat(1), useTrial } }),
  )

  expect(outcomes(answers)).toEqual(['ok', refusal].sort())
})

test('three cancels at once refund once', async () => {
  const rider = await studio.addRider({ credits: 1 })
  const { id } = await rider.book(await studio.addClass())

  const answers = await times(3, () => rider.attempt('cancelBooking', { params: { id } }))

  expect(outcomes(answers)).toEqual(['booking_not_active', 'booking_not_active', 'ok'])
  expect(await rider.balance()).toBe(1)
})

test('one request sent five times at once under one key books once, and all five hear so', async () => {
  const session = await studio.addClass()
  const rider = await studio.addRider({ credits: 5 })

  const answers = await times(5, () =>
    rider.call('createBooking', { body: session.seat(3) }, { key: 'k' }),
  )

  expect(answers).toEqual(Array(5).fill(answers[0]))
  expect(await rider.balance()).toBe(4)
})

test('riders who swap classes in both directions at once do not deadlock', async () => {
  const classes = await times(2, (n) => studio.addClass({ inHours: 24 + n }))
  const riders = await times(10, () => studio.addRider({ credits: 1 }))
  const bookings = await times(10, (n) => riders[n].book(classes[n % 2], n + 1))

  const answers = await times(10, (n) =>
    riders[n].attempt('moveBooking', {
      params: bookings[n],
      body: classes[1 - (n % 2)].seat(n + 11),
    }),
  )

  expect(outcomes(answers)).toEqual(Array(10).fill('ok'))
})

test('a freed bike goes to the waitlist, not to a rider who grabs at it', async () => {
  const session = await studio.addClass({ bikes: 1 })
  const [holder, waiting, ...grabbers] = await times(8, () => studio.addRider({ credits: 1 }))
  const booking = await holder.book(session)
  await waiting.call('joinWaitlist', { params: session, body: {} })

  const [, grabs] = await Promise.all([
    holder.cancel(booking),
    times(6, (n) => grabbers[n].attempt('createBooking', { body: session.seat(1) })),
  ])

  expect(outcomes(grabs)).toEqual(Array(6).fill('bike_taken'))
  expect((await waiting.call('listBookings')).upcoming).toHaveLength(1)
})

// No index can forbid overlapping classes, so this rule rests on the rider's lock alone.
test('overlapping classes booked at once: one succeeds, and without the lock both would', async () => {
  const classes = await times(2, () => studio.addClass({ inHours: 30 }))
  const [guarded, unguarded] = await times(2, () => studio.addRider({ credits: 'unlimited' }))

  const answers = await times(2, (n) =>
    guarded.attempt('createBooking', { body: classes[n].seat(1) }),
  )
  expect(outcomes(answers)).toEqual(['ok', 'overlapping_booking'])

  await transact(studio.ctx, {}, (first) =>
    transact(studio.ctx, {}, (second) =>
      times(2, async (n) => {
        const unit = [first, second][n]
        const facts = await readSeatFacts(unit, { ...classes[n].seat(2), riderId: unguarded.id })
        await placeBooking(unit, facts, decideBooking(facts, false, unit.now), { actorId: null })
      }),
    ),
  )
  expect((await unguarded.call('listBookings')).upcoming).toHaveLength(2)
})
