import { HOUR } from '@nabda/core/rules/time'
import { expect, test } from 'vitest'
import { addDesk, setMinutesToStart } from '../support/desk'
import { sharedStudio } from '../support/sharedStudio'

const studio = sharedStudio()

async function noticesOf(rider) {
  await studio.runQueuedJobs()
  return (await rider.call('listNotices', { query: {} })).notifications
}

const join = (rider, session) =>
  rider.call('joinWaitlist', { params: { id: session.id }, body: { onlyWhileRefundable: false } })

test('the roster counts rides, and shows minors, shoes, settings and whom to call', async () => {
  const desk = await addDesk(studio)
  const [ridden, missed, session] = await Promise.all(
    [1, 3, 15.5].map((inHours) => studio.addClass({ inHours })),
  )
  const regular = await studio.addRider({
    credits: 5,
    earlierRides: 48,
    shoeSize: 39,
    saddleHeight: '6',
  })
  await regular.book(ridden)
  await regular.cancel(await regular.book(missed), true)
  await regular.book(session, 1)
  // The class is at 00:30 on 8 January in Doha, and still on the 7th in UTC.
  await (await studio.addRider({ dob: '2009-01-08' })).book(session, 2, true)
  await (await studio.addRider({ dob: '2009-01-09' })).book(session, 3, true)
  expect((await desk.roster(session)).entries).toMatchObject([
    {
      rideNumber: 50,
      rider: { shoeSize: 39, saddleHeight: '6', emergencyContact: 'Mona Rahman, 5500 0001' },
    },
    { rideNumber: 1, underEighteen: false },
    { rideNumber: 1, underEighteen: true },
  ])
})

test('only a promotion past the free-cancel deadline is marked as late', async () => {
  const desk = await addDesk(studio)
  const session = await studio.addClass({ inHours: 13, bikes: 2 })
  const riders = await Promise.all([1, 2, 3, 4].map(() => studio.addRider({ credits: 1 })))
  const [first, second] = [await riders[0].book(session, 1), await riders[1].book(session, 2)]
  await join(riders[2], session)
  await join(riders[3], session)
  await riders[0].cancel(first)
  studio.clock.advance(HOUR)
  await riders[1].cancel(second, true)
  expect((await desk.roster(session)).entries).toMatchObject([
    { userId: riders[2].id, latePromotion: false },
    { userId: riders[1].id, status: 'late_cancelled' },
    { userId: riders[3].id, latePromotion: true },
  ])
})

test.each([
  ['profile_incomplete', { blank: true, credits: 1 }],
  ['waiver_required', { waiverVersion: null, waiverAcceptedAt: null, credits: 1 }],
  ['under_age', { dob: '2011-01-08', credits: 1 }],
])('a walk-in meets the same rules: %s', async (obstacle, fields) => {
  const [desk, session, rider] = [
    await addDesk(studio),
    await studio.addClass(),
    await studio.addRider(fields),
  ]
  const params = { id: session.id, riderId: rider.id }
  expect(await desk.call('checkWalkIn', { params })).toMatchObject({ obstacle })
  expect(await desk.walkIn(rider, session, 1)).toBe(obstacle)
})

test('a walk-in pays with her own trial or credit, is told, and stops at the start', async () => {
  const [desk, session] = [await addDesk(studio, { credits: 1 }), await studio.addClass()]
  const [fresh, regular, late] = await Promise.all(
    [0, 2, 2].map((credits) => studio.addRider({ credits })),
  )
  expect(await desk.walkIn(fresh, session, 1)).toBe('no_credit')
  expect(await desk.walkIn(fresh, session, 1, { useTrial: true })).toBe('ok')
  expect(await desk.walkIn(regular, session, 1)).toBe('bike_taken')
  expect(await desk.walkIn(regular, session, 2)).toBe('ok')
  expect([await regular.balance(), await desk.balance()]).toEqual([1, 1])
  expect(await noticesOf(regular)).toMatchObject([{ kind: 'booked_by_staff' }])
  setMinutesToStart(studio, session, 0)
  expect(await desk.walkIn(late, session, 3)).toBe('class_started')
})

test('the desk reseats or swaps riders until the class ends, and tells them', async () => {
  const [desk, session] = [await addDesk(studio), await studio.addClass({ bikes: 3 })]
  const [noor, sara] = await Promise.all([1, 2].map(() => studio.addRider({ credits: 1 })))
  const [hers, other] = [await noor.book(session, 1), await sara.book(session, 2)]
  const onto = (bike, swapWith?) =>
    desk.does('reseatRider', hers, { bikeId: session.seat(bike).bikeId, swapWith })
  await desk.mark(other, 'attended')
  expect(await onto(2)).toBe('bike_taken')
  expect(await onto(3, other.id)).toBe('bike_taken')
  expect(await onto(2, other.id)).toBe('ok')
  expect(await noticesOf(sara)).toMatchObject([{ kind: 'bike_changed' }])
  setMinutesToStart(studio, session, -10)
  expect(await onto(3)).toBe('ok')
  expect((await desk.roster(session)).entries).toMatchObject([
    { userId: sara.id, bikeNumber: 1, status: 'attended' },
    { userId: noor.id, bikeNumber: 3, status: 'booked' },
  ])
  setMinutesToStart(studio, session, -45)
  expect(await onto(2)).toBe('class_is_over')
})

test.each([
  [13, true, 'cancelled', 1],
  [12, true, 'late_cancelled', 0],
  [1, false, 'cancelled', 1],
])(
  'cancelling for her %i hours ahead, keeping the forfeit: %s',
  async (inHours, keepForfeit, status, balance) => {
    const [desk, session] = [await addDesk(studio), await studio.addClass({ inHours, bikes: 1 })]
    const [rider, waiting] = await Promise.all([1, 2].map(() => studio.addRider({ credits: 1 })))
    const booking = await rider.book(session)
    await join(waiting, session)
    const reply = await desk.call('cancelForRider', { params: booking, body: { keepForfeit } })
    expect([reply.booking.status, await rider.balance()]).toEqual([status, balance])
    expect((await waiting.call('listBookings')).upcoming).toHaveLength(1)
    expect(await noticesOf(rider)).toMatchObject([{ kind: 'cancelled_by_staff' }])
    expect(await desk.does('cancelForRider', booking, {})).toBe('booking_not_active')
  },
)

test('a message reaches those who are booked, and the waitlist only if asked', async () => {
  const [desk, session] = [await addDesk(studio), await studio.addClass({ inHours: 2, bikes: 1 })]
  const [gone, booked, waiting] = await Promise.all(
    [1, 2, 3].map(() => studio.addRider({ credits: 1 })),
  )
  await gone.cancel(await gone.book(session), true)
  await booked.book(session)
  await join(waiting, session)
  const send = (body) => desk.call('messageClass', { params: { id: session.id }, body })
  expect(await send({ text: 'Park behind the bank' })).toEqual({ sentTo: 1 })
  expect(await send({ text: 'Wear white', includeWaitlist: true })).toEqual({ sentTo: 2 })
  expect(await noticesOf(booked)).toHaveLength(2)
  expect(await noticesOf(waiting)).toMatchObject([{ body: expect.stringContaining('Wear white') }])
  expect(await noticesOf(gone)).toEqual([])
  expect(await desk.does('messageClass', session, { text: '  ' })).toBe('bad_input')
})
