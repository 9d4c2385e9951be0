import { addMillis, HOUR, MINUTE, toIso } from '@nabda/core/rules/time'
import { beforeAll, describe, expect, test } from 'vitest'
import { newsFor, on, outcomesOf, queueRider, seatRiders } from '../support/manager'
import { sharedStudio } from '../support/sharedStudio'

const studio = sharedStudio()
let staff
beforeAll(async () => void (staff = await studio.addRider({ role: 'staff' })))

const later = (session, hours) => toIso(addMillis(session.startsAt, hours * HOUR))

describe('cancelling', () => {
  test('refunds credits, restores trials, clears the waitlist and expires invites', async () => {
    const session = await studio.addClass({ bikes: 2, inHours: 3 })
    const [noor] = await seatRiders(studio, session, { Noor: 1 })
    const newcomer = await studio.addRider()
    await newcomer.book(session, 2, true)
    const waiting = await queueRider(studio, session, 'Reem')
    const invite = { fromUserId: noor.id, toUserId: waiting.id, classId: session.id }
    await studio.db
      .insertInto('invites')
      .values({ ...invite, createdAt: studio.clock.now() })
      .execute()

    expect(outcomesOf(await staff.call('previewCancelClass', on(session)))).toEqual([
      'Noor refunded 1',
      'Aisha refunded 2',
      'Reem waitlist_cleared',
    ])
    expect([await noor.balance(), await newsFor(studio, noor)]).toEqual([0, []])

    expect(await staff.call('cancelClass', { params: { id: session.id } })).toMatchObject({
      status: 'cancelled',
      booked: 0,
      waiting: 0,
    })
    expect(await noor.balance()).toBe(1)
    expect((await newcomer.call('readWallet')).trialAvailable).toBe(true)
    expect(await newsFor(studio, noor)).toMatchObject([
      { kind: 'class_cancelled', returned: 'credit' },
    ])
    expect(await newsFor(studio, waiting)).toMatchObject([
      { kind: 'class_cancelled', wasWaiting: true },
    ])
    expect(await studio.db.selectFrom('invites').select('status').execute()).toEqual([
      { status: 'expired' },
    ])
    expect(await staff.refusal('cancelClass', on(session))).toBe('409 class_cancelled')
  })

  test.each([
    [true, 1],
    [false, 0],
  ])(
    'with returnForfeits %s leaves a late canceller %i credit',
    async (returnForfeits, balance) => {
      const session = await studio.addClass({ inHours: 3 })
      const [noor, sara] = await seatRiders(studio, session, { Noor: 1, Sara: 2 })
      await noor.cancel(noor.booking, true)
      await sara.cancel(sara.booking, true)
      await staff.call('returnForfeit', { params: { id: sara.booking.id } })

      await staff.call('cancelClass', on(session, { returnForfeits }))

      expect([await noor.balance(), await sara.balance()]).toEqual([balance, 1])
    },
  )

  test('works until the class ends', async () => {
    const [first, second] = [await studio.addClass(), await studio.addClass()]
    studio.clock.set(addMillis(first.startsAt, 44 * MINUTE))
    await staff.call('cancelClass', on(first))
    studio.clock.advance(MINUTE)
    expect(await staff.refusal('cancelClass', on(second))).toBe('409 class_is_over')
  })

  test("a range of dates goes by the studio's days", async () => {
    const starts = ['14T23:59', '15T00:00', '16T23:59', '17T00:00']
    const classes = await Promise.all(
      starts.map((start) => studio.addClass({ startsAt: `2027-01-${start}:00+03:00` })),
    )
    const [noor] = await seatRiders(studio, classes[2], { Noor: 4 })
    const body = { from: '2027-01-15', to: '2027-01-16' }

    expect(outcomesOf(await staff.call('previewCloseDates', { body }))).toEqual(['Noor refunded 4'])
    expect(await staff.call('closeDates', { body })).toEqual({ done: 2, skipped: 0 })

    const schedule = await staff.call('readSchedule', {
      query: { from: '2027-01-14', to: '2027-01-17' },
    })
    expect(schedule.classes.map(({ status }) => status)).toEqual([
      'scheduled',
      'cancelled',
      'cancelled',
      'scheduled',
    ])
    expect(await noor.balance()).toBe(1)
  })
})

describe('editing', () => {
  test('a new time keeps the booking, tells her, and lets her cancel for free until the start', async () => {
    const session = await studio.addClass({ inHours: 3 })
    const [noor] = await seatRiders(studio, session, { Noor: 7 })

    await staff.call('editClass', on(session, { startsAt: later(session, 1) }))

    expect(await newsFor(studio, noor)).toMatchObject([
      {
        kind: 'class_changed',
        bikeNumber: 7,
        before: { startsAt: later(session, 0) },
        class: { startsAt: later(session, 1) },
      },
    ])
    studio.clock.set(addMillis(later(session, 1), -MINUTE))
    expect((await noor.cancel(noor.booking)).status).toBe('cancelled')
    expect(await noor.balance()).toBe(1)
  })

  test('the waitlist hears of a new time too', async () => {
    const session = await studio.addClass({ bikes: 1 })
    await seatRiders(studio, session, { Noor: 1 })
    const reem = await queueRider(studio, session, 'Reem')

    await staff.call('editClass', on(session, { startsAt: later(session, 1) }))

    expect(await newsFor(studio, reem)).toMatchObject([{ kind: 'waitlist_class_changed' }])
  })

  test('the preview of a new time names a rider who then has two classes at once', async () => {
    const [session, next] = [await studio.addClass(), await studio.addClass({ inHours: 49 })]
    const [noor] = await seatRiders(studio, session, { Noor: 1, Sara: 2 })
    await studio.addCredits(noor, 1)
    await noor.book(next)

    const preview = await staff.call(
      'previewEditClass',
      on(session, { startsAt: later(session, 1) }),
    )
    expect(outcomesOf(preview)).toEqual(['Noor double_booked', 'Sara told'])
  })

  test('a new instructor is announced and leaves the deadline; new texts are not announced', async () => {
    const session = await studio.addClass()
    const [noor] = await seatRiders(studio, session, { Noor: 1 })
    const dana = await studio.addInstructor({ name: 'Dana' })

    await staff.call(
      'editClass',
      on(session, { description: 'Hills', startsAt: later(session, 0) }),
    )
    expect(await newsFor(studio, noor)).toEqual([])
    const edited = await staff.call('editClass', on(session, { instructorId: dana.id }))

    expect(edited).toMatchObject({ description: 'Hills', playlistTitle: session.playlistTitle })
    expect(await newsFor(studio, noor)).toMatchObject([{ class: { instructor: { name: 'Dana' } } }])
    expect((await noor.call('listBookings')).upcoming).toMatchObject([
      { cancelBy: noor.booking.cancelBy },
    ])
  })

  test('a smaller room reseats the first to book, and refunds and queues the rest in order', async () => {
    const session = await studio.addClass()
    const [noor, , reem, hessa] = await seatRiders(studio, session, {
      Noor: 8,
      Sara: 2,
      Reem: 1,
      Hessa: 3,
    })
    const request = on(session, { roomId: (await studio.addRoom({ bikes: 2 })).id })

    expect(outcomesOf(await staff.call('previewEditClass', request))).toEqual([
      'Noor moved 8 1',
      'Sara moved 2 2',
      'Reem waitlisted 1',
      'Hessa waitlisted 3',
    ])
    expect(await staff.call('editClass', request)).toMatchObject({
      capacity: 2,
      booked: 2,
      waiting: 2,
    })

    expect(await newsFor(studio, noor)).toMatchObject([{ kind: 'class_changed', bikeNumber: 1 }])
    expect(await reem.balance()).toBe(1)
    expect((await hessa.call('listBookings')).waitlist).toMatchObject([{ position: 2 }])
  })

  test('a larger room promotes the waitlist', async () => {
    const session = await studio.addClass({ bikes: 1 })
    await seatRiders(studio, session, { Noor: 1 })
    const reem = await queueRider(studio, session, 'Reem')

    await staff.call('editClass', on(session, { roomId: (await studio.addRoom()).id }))

    expect((await reem.call('listBookings')).upcoming).toMatchObject([{ bikeNumber: 2 }])
  })

  test('a class cannot move onto another, nor once it has started', async () => {
    const session = await studio.addClass()
    await studio.addClass({ room: session.room, inHours: 49 })

    expect(await staff.refusal('editClass', on(session, { durationMin: 61 }))).toBe('409 room_busy')
    await staff.call('editClass', on(session, { durationMin: 60 }))
    studio.clock.set(session.startsAt)
    expect(await staff.refusal('editClass', on(session, { startsAt: later(session, 5) }))).toBe(
      '409 class_started',
    )
  })

  test('a swap leaves out the classes that the substitute cannot take', async () => {
    const [maya, dana] = [
      await studio.addInstructor(),
      await studio.addInstructor({ name: 'Dana' }),
    ]
    const hers = await Promise.all(
      [24, 48, 120].map((inHours) => studio.addClass({ inHours, instructorId: maya.id })),
    )
    await studio.addClass({ inHours: 48.5, instructorId: dana.id })
    const [noor] = await seatRiders(studio, hers[0], { Noor: 1 })
    const body = {
      from: '2027-01-07',
      to: '2027-01-10',
      instructorId: maya.id,
      substituteId: dana.id,
    }

    const preview = await staff.call('previewSwapInstructor', { body })
    expect(preview.classes.map(({ skipped }) => skipped?.reason)).toEqual([
      undefined,
      'instructor_busy',
    ])
    expect(await staff.call('swapInstructor', { body })).toEqual({ done: 1, skipped: 1 })

    const after = await Promise.all(
      hers.map(({ id }) => staff.call('readScheduledClass', { params: { id } })),
    )
    expect(after.map(({ instructor }) => instructor.name)).toEqual(['Dana', 'Maya', 'Maya'])
    expect(await newsFor(studio, noor)).toMatchObject([{ kind: 'class_changed' }])
  })
})
