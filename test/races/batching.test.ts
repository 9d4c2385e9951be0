import { randomUUID } from 'node:crypto'
import { setImmediate as waitForNextTick } from 'node:timers/promises'
import { studioDateOf } from '@nabda/core/rules/time'
import { describe, expect, test } from 'vitest'
import { findActor } from '../../server/auth/sessions'
import { bookBatch } from '../../server/bookings/book'
import { listClasses } from '../../server/classes/timetable'
import { batchCalls } from '../../server/db/batch'
import { sharedStudio } from '../support/sharedStudio'

const studio = sharedStudio()

describe('batchCalls', () => {
  test('combines concurrent calls into one batch', async () => {
    const getBatchSize = batchCalls(async (_ctx, inputs) => inputs.map(() => inputs.length))

    const sizes = await Promise.all([1, 2, 3].map((input) => getBatchSize(studio.ctx, input)))

    expect(sizes).toEqual([3, 3, 3])
  })

  test('runs a later batch while an earlier one is blocked', async () => {
    const awaitInput = batchCalls((_ctx, promises) => Promise.all(promises))
    void awaitInput(studio.ctx, new Promise(() => {}))
    await waitForNextTick()

    expect(await awaitInput(studio.ctx, Promise.resolve('done'))).toBe('done')
  })

  test('runs later batches after a failed one', async () => {
    const parseJson = batchCalls(async (_ctx, texts) => texts.map((text) => JSON.parse(text)))

    for (const text of ['{', '[', '"']) {
      await expect(parseJson(studio.ctx, text)).rejects.toThrow(SyntaxError)
    }

    expect(await parseJson(studio.ctx, '7')).toBe(7)
  })
})

describe('one batch of booking requests', () => {
  function buildRequest(rider, seat, key?: string) {
    const replyKey = { userId: rider.id, requestHash: key ? Buffer.from(key) : null }
    return { ...seat, riderId: rider.id, useTrial: false, replyKey }
  }

  async function getOutcomes(requests) {
    const results = await bookBatch(studio.ctx, requests)
    return results.map((result) => result.status ?? result)
  }

  test('gives a bike to the first rider whose request is valid', async () => {
    const seat = (await studio.addClass()).seat(1)
    const riders = [
      await studio.addRider({ credits: 0 }),
      await studio.addRider({ credits: 1 }),
      await studio.addRider({ credits: 1 }),
    ]

    const outcomes = await getOutcomes(riders.map((rider) => buildRequest(rider, seat)))

    expect(outcomes).toEqual(['no_credit', 'booked', 'bike_taken'])
  })

  test('books the same bike in two different classes', async () => {
    const first = await studio.addClass({ inHours: 24 })
    const second = await studio.addClass({ inHours: 48, room: first.room })

    const outcomes = await getOutcomes([
      buildRequest(await studio.addRider({ credits: 1 }), first.seat(1)),
      buildRequest(await studio.addRider({ credits: 1 }), second.seat(1)),
    ])

    expect(outcomes).toEqual(['booked', 'booked'])
  })

  test("spends a rider's last credit once", async () => {
    const rider = await studio.addRider({ credits: 1 })
    const classes = [await studio.addClass({ inHours: 24 }), await studio.addClass({ inHours: 48 })]

    const outcomes = await getOutcomes(classes.map(({ seat }) => buildRequest(rider, seat(1))))

    expect(outcomes).toEqual(['booked', 'no_credit'])
  })

  test('returns the first reply to a repeated request', async () => {
    const rider = await studio.addRider({ credits: 2 })
    const request = buildRequest(rider, (await studio.addClass()).seat(1), 'key')

    const [first, repeated] = await bookBatch(studio.ctx, [request, request])

    expect(first).toMatchObject({ status: 'booked' })
    expect(repeated).toEqual(first)
  })

  test('does not book again when a request repeats after its booking was cancelled', async () => {
    const rider = await studio.addRider({ credits: 1 })
    const request = buildRequest(rider, (await studio.addClass()).seat(1), 'key')
    const [booking] = await bookBatch(studio.ctx, [request])
    await rider.cancel(booking)

    expect(await bookBatch(studio.ctx, [request])).toEqual([booking])
    expect(await rider.balance()).toBe(1)
  })

  test('refuses an unknown class without affecting the other requests', async () => {
    const seat = (await studio.addClass()).seat(1)

    const outcomes = await getOutcomes([
      buildRequest(await studio.addRider({ credits: 1 }), { ...seat, classId: randomUUID() }),
      buildRequest(await studio.addRider({ credits: 1 }), seat),
    ])

    expect(outcomes).toEqual(['not_found', 'booked'])
  })
})

test('one batch of tokens resolves each to its own user', async () => {
  const [first, second] = [await studio.addRider(), await studio.addRider()]
  const tokens = [first.token, 'unknown', second.token]

  const actors = await Promise.all(tokens.map((token) => findActor(studio.ctx, token)))

  expect(actors.map((actor) => actor?.id)).toEqual([first.id, undefined, second.id])
})

test('one batch of timetables shows each rider only her own booking and friends', async () => {
  const session = await studio.addClass({ inHours: 240 })
  const booked = await studio.addRider({ credits: 1, shareBookings: true })
  const [friend, unrelated] = [await studio.addRider(), await studio.addRider()]
  await studio.befriend(booked, friend)
  await booked.book(session, 3)
  const date = studioDateOf(session.startsAt)

  const timetables = await Promise.all(
    [booked, friend, unrelated].map((actor) =>
      listClasses({ ...studio.ctx, actor }, { from: date, to: date }),
    ),
  )

  expect(timetables).toMatchObject([
    [{ myBooking: { bikeNumber: 3 }, friends: [] }],
    [{ myBooking: null, friends: [{ id: booked.id }] }],
    [{ myBooking: null, friends: [] }],
  ])
})
