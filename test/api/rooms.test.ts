import { quickLayout } from '@nabda/core/rules/quickLayout'
import { addMillis, HOUR, toIso } from '@nabda/core/rules/time'
import { beforeAll, describe, expect, test } from 'vitest'
import { newsFor, on, outcomesOf, queueRider, seatRiders } from '../support/manager'
import { sharedStudio } from '../support/sharedStudio'

const studio = sharedStudio()
let staff
beforeAll(async () => void (staff = await studio.addRider({ role: 'staff' })))

const service = (session, bike, inService, outUntil?) =>
  on({ id: session.seat(bike).bikeId }, { inService, outUntil })
const listed = ({ id }) => staff.call('readClass', { params: { id } })
const withBikes = (room, bikes) => on(room, { ...room, bikes })

describe('the layout', () => {
  test("a bike's feature follows the podium, fans and door", async () => {
    const room = await staff.call('createRoom', { body: { name: 'Loft', ...quickLayout(12, 2) } })
    expect(room.bikes.map(({ feature }) => feature).join(' ')).toBe(
      'fan fan front front fan fan door door none none none none',
    )
  })

  test.each([
    ['off the grid', { number: 2, x: 2, y: 0 }, 'bikes.1.x'],
    ['on another', { number: 2, x: 0, y: 0 }, 'bikes.1.x'],
    ["with another's number", { number: '١', x: 1, y: 0 }, 'bikes.1.number'],
  ])('a bike %s is refused', async (_, second, field) => {
    const body = { name: 'Loft', cols: 2, rows: 1, bikes: [{ number: 1, x: 0, y: 0 }, second] }
    expect((await staff.attempt('createRoom', { body })).body).toMatchObject({
      code: 'bad_input',
      field,
    })
  })

  test('a booking follows its bike to another place, and she hears only of another number', async () => {
    const session = await studio.addClass({ bikes: 3 })
    const [noor, sara] = await seatRiders(studio, session, { Noor: 1, Sara: 2 })
    const [first, second, third] = session.room.bikes

    await staff.call(
      'saveRoom',
      withBikes(session.room, [
        { ...first, x: 1 },
        { ...second, x: 0, number: 3 },
        { ...third, number: 2 },
      ]),
    )

    const { bikes } = await noor.call('readBikeMap', { params: { id: session.id } })
    expect(bikes.find(({ state }) => state === 'yours')).toMatchObject({ number: 1, x: 1 })
    expect(await newsFor(studio, noor)).toEqual([])
    expect(await newsFor(studio, sara)).toMatchObject([{ previousBikeNumber: 2, bikeNumber: 3 }])
  })

  test('a removed bike keeps its history, and a completed class its capacity', async () => {
    const past = await studio.addClass({ bikes: 3, inHours: 1 })
    const coming = await studio.addClass({ room: past.room })
    const [noor] = await seatRiders(studio, past, { Noor: 1 })
    const [sara] = await seatRiders(studio, coming, { Sara: 1 })
    studio.clock.advance(2 * HOUR)
    await studio.runJob('completeClasses')

    await staff.call('saveRoom', withBikes(past.room, past.room.bikes.slice(1)))

    expect((await noor.call('listBookings')).past).toMatchObject([{ bikeNumber: 1 }])
    expect((await sara.call('listBookings')).upcoming).toMatchObject([{ bikeNumber: 2 }])
    expect([(await listed(past)).capacity, (await listed(coming)).capacity]).toEqual([3, 2])
  })

  test('an added bike goes to the waitlist, and an edit of the older layout is refused', async () => {
    const session = await studio.addClass({ bikes: 1 })
    await seatRiders(studio, session, { Noor: 1 })
    const reem = await queueRider(studio, session, 'Reem')
    const { room } = session
    const request = withBikes(room, [...room.bikes, { number: 9, x: 3, y: 1 }])

    expect(outcomesOf(await staff.call('previewSaveRoom', request))).toEqual(['Reem promoted 9'])
    expect(await reem.balance()).toBe(1)
    await staff.call('saveRoom', request)

    expect((await reem.call('listBookings')).upcoming).toMatchObject([{ bikeNumber: 9 }])
    expect(await staff.refusal('saveRoom', withBikes(room, room.bikes))).toBe('409 room_changed')
  })

  test("one room cannot take another's bike", async () => {
    const [room, other] = [await studio.addRoom(), await studio.addRoom()]
    expect(await staff.refusal('saveRoom', withBikes(room, other.bikes))).toBe('404 not_found')
  })

  test('a room can be retired once it has no class to come', async () => {
    const session = await studio.addClass()
    const params = { id: session.room.id }
    expect(await staff.refusal('retireRoom', { params })).toBe('409 room_has_classes')

    await staff.call('cancelClass', on(session))
    await staff.call('retireRoom', { params })

    expect((await staff.call('listRooms')).rooms.map(({ id }) => id)).not.toContain(params.id)
  })
})

describe('a bike out of service', () => {
  test('moves only its rider, to the nearest free bike', async () => {
    const session = await studio.addClass()
    const [noor, sara] = await seatRiders(studio, session, { Noor: 9, Sara: 8 })

    expect(
      outcomesOf(await staff.call('previewSetBikeService', service(session, 9, false))),
    ).toEqual(['Noor moved 9 10'])
    expect((await listed(session)).capacity).toBe(24)
    await staff.call('setBikeService', service(session, 9, false))

    expect(await newsFor(studio, noor)).toMatchObject([
      { kind: 'bike_changed', previousBikeNumber: 9, bikeNumber: 10 },
    ])
    expect(await newsFor(studio, sara)).toEqual([])
    expect(await listed(session)).toMatchObject({ capacity: 23, spotsLeft: 21 })
  })

  test('with none free refunds her and puts her first, and the repair books her again', async () => {
    const session = await studio.addClass({ bikes: 1 })
    const [noor] = await seatRiders(studio, session, { Noor: 1 })
    const reem = await queueRider(studio, session, 'Reem')

    await staff.call('setBikeService', service(session, 1, false))
    expect(await noor.balance()).toBe(1)
    expect(await newsFor(studio, noor)).toMatchObject([{ kind: 'bike_lost', returned: 'credit' }])
    expect((await reem.call('listBookings')).waitlist).toMatchObject([{ position: 2 }])

    await staff.call('setBikeService', service(session, 1, true))
    expect((await noor.call('listBookings')).upcoming).toMatchObject([{ fromWaitlist: true }])
  })

  test.each([
    ['is not booked again past her deadline', 13, 0],
    ['is booked again if she was already past it', 11, 1],
  ])('a rider who lost her bike %s', async (_, inHours, bookings) => {
    const session = await studio.addClass({ bikes: 1, inHours })
    const [noor] = await seatRiders(studio, session, { Noor: 1 })
    await staff.call('setBikeService', service(session, 1, false))

    studio.clock.advance(2 * HOUR)
    await staff.call('setBikeService', service(session, 1, true))

    expect((await noor.call('listBookings')).upcoming).toHaveLength(bookings)
  })

  test('with an end spares later classes, until one is moved into the outage', async () => {
    const session = await studio.addClass({ bikes: 1, inHours: 5 })
    const [noor] = await seatRiders(studio, session, { Noor: 1 })
    const startsAt = toIso(addMillis(session.startsAt, -HOUR))

    await staff.call('setBikeService', service(session, 1, false, toIso(session.startsAt)))
    expect(await newsFor(studio, noor)).toEqual([])
    await staff.call('editClass', on(session, { startsAt }))
    expect(await newsFor(studio, noor)).toMatchObject([
      { kind: 'bike_lost' },
      { kind: 'waitlist_class_changed' },
    ])

    await staff.call('setBikeService', service(session, 1, true))
    expect((await noor.call('listBookings')).upcoming).toMatchObject([{ cancelBy: startsAt }])
  })

  test('is back by itself once its outage ends', async () => {
    const session = await studio.addClass({ bikes: 1 })
    const end = toIso(addMillis(studio.clock.now(), HOUR))
    expect(await staff.call('setBikeService', service(session, 1, false, end))).toMatchObject({
      inService: false,
      outUntil: end,
    })

    studio.clock.set(end)

    const { rooms } = await staff.call('listRooms')
    expect(rooms.find(({ id }) => id === session.room.id).bikes).toMatchObject([
      { inService: true, outUntil: null },
    ])
    expect(await staff.refusal('setBikeService', service(session, 1, false, end))).toBe(
      '400 bad_input',
    )
  })
})
