import { DAY } from '@nabda/core/rules/time'
import { describe, expect, test } from 'vitest'
import { sharedStudio } from '../support/sharedStudio'

const studio = sharedStudio()
const list = async (rider, from, to = from) =>
  (await rider.call('listClasses', { query: { from, to } })).classes
const setBike = ({ bikeId }, changes) =>
  studio.db.updateTable('bikes').set(changes).where('id', '=', bikeId).execute()

test('days are studio days, both ends included, in order and without cancelled classes', async () => {
  const rider = await studio.addRider()
  const starts = [
    '2027-02-02T20:59:00.000Z',
    '2027-01-31T21:00:00.000Z',
    '2027-01-31T20:59:00.000Z',
    '2027-02-02T21:00:00.000Z',
  ]
  for (const startsAt of starts) await studio.addClass({ startsAt })
  await studio.addClass({ startsAt: '2027-02-01T10:00:00Z', status: 'cancelled' })

  const classes = await list(rider, '2027-02-01', '2027-02-02')

  expect(classes.map((listed) => listed.startsAt)).toEqual([starts[1], starts[0]])
})

test.each([
  ['2027-01-08', '2027-01-07'],
  ['2027-01-01', '2027-03-04'],
])('the range %s to %s is refused', async (from, to) => {
  const { status, body } = await (
    await studio.addRider()
  ).attempt('listClasses', { query: { from, to } })
  expect([status, body.field]).toEqual([400, 'to'])
})

test('capacity follows the bikes in service until the class is completed', async () => {
  const room = await studio.addRoom({ bikes: 6 })
  const [first] = [
    await studio.addClass({ room, inHours: 24 }),
    await studio.addClass({ room, inHours: 48 }),
  ]
  const rider = await studio.addRider({ credits: 1 })
  const counts = async () =>
    (await list(rider, '2027-01-08', '2027-01-09')).map(
      (c) => `${c.status} ${c.spotsLeft} of ${c.capacity}`,
    )
  expect(await counts()).toEqual(['scheduled 6 of 6', 'scheduled 6 of 6'])
  await rider.book(first)
  await setBike(first.seat(2), { inService: false, outUntil: new Date('2027-01-09T00:00:00Z') })
  expect(await counts()).toEqual(['scheduled 4 of 5', 'scheduled 6 of 6'])

  studio.clock.advance(1.5 * DAY)
  await studio.runJob('completeClasses')
  await setBike(first.seat(3), { inService: false })

  expect(await counts()).toEqual(['completed 4 of 5', 'scheduled 5 of 5'])
  expect((await rider.call('listBookings')).past[0].status).toBe('booked')
})

test('only a friend who shares is named, and only while she shares', async () => {
  const session = await studio.addClass({ startsAt: '2027-01-15T15:00:00Z' })
  const add = (firstName, shareBookings) =>
    studio.addRider({ firstName, lastName: 'Karim', shareBookings, credits: 1 })
  const [me, sharing, quiet, stranger] = [
    await add('Me', true),
    await add('Noor', true),
    await add('Quiet', false),
    await add('Stranger', true),
  ]
  await studio.befriend(sharing, me)
  await studio.befriend(me, quiet)
  for (const [index, rider] of [sharing, quiet, stranger].entries())
    await rider.book(session, index + 1)

  const map = await me.call('readBikeMap', { params: session })
  const [listed] = await list(me, '2027-01-15')

  expect(listed.friends).toEqual([
    { id: sharing.id, firstName: 'Noor', initials: 'NK', bikeNumber: 1 },
  ])
  expect(map.bikes.slice(0, 4).map((bike) => bike.initials ?? bike.state)).toEqual([
    'NK',
    'taken',
    'taken',
    'free',
  ])
  expect(JSON.stringify([map, listed])).not.toMatch(
    new RegExp(`Quiet|Stranger|${quiet.id}|${stranger.id}`),
  )
  expect((await list(stranger, '2027-01-15'))[0]).toMatchObject({
    friends: [],
    myBooking: { bikeNumber: 3 },
  })

  await sharing.call('updateMe', { body: { shareBookings: false } })
  expect((await list(me, '2027-01-15'))[0].friends).toEqual([])
  expect((await me.call('readBikeMap', { params: session })).bikes[0].state).toBe('taken')
})

test('a change to a class, its instructor or a setting shows in the very next reply', async () => {
  const session = await studio.addClass({ startsAt: '2027-01-18T15:00:00Z' })
  const rider = await studio.addRider()
  const { db } = studio
  const after = async (change) => {
    await list(rider, '2027-01-18')
    await change.execute()
    return (await list(rider, '2027-01-18'))[0]
  }

  const renamed = await after(
    db.updateTable('classes').set({ type: 'Rhythm' }).where('id', '=', session.id),
  )
  expect(renamed.type).toBe('Rhythm')
  expect((await after(db.updateTable('instructors').set({ name: 'Dana' }))).instructor.name).toBe(
    'Dana',
  )
  expect((await after(db.updateTable('settings').set({ cancelWindowHours: 2 }))).cancelBy).toBe(
    '2027-01-18T13:00:00.000Z',
  )
})

describe('after a class has ended', () => {
  async function createEndedClass() {
    const session = await studio.addClass({ inHours: 100 })
    const viewer = await studio.addRider({ credits: 1 })
    const friend = await studio.addRider({ credits: 1, shareBookings: true })
    await studio.befriend(viewer, friend)
    await friend.book(session, 1)
    await viewer.book(session, 2)
    studio.clock.set(session.endsAt)
    return { params: { id: session.id }, viewer }
  }

  test('the timetable names no friend who rode in it', async () => {
    const { params, viewer } = await createEndedClass()

    const classes = await list(viewer, '2027-01-07', '2027-01-14')

    expect(classes.find(({ id }) => id === params.id).friends).toEqual([])
  })

  test("the map shows the viewer's own bike and not her friend's", async () => {
    const { params, viewer } = await createEndedClass()

    const { bikes } = await viewer.call('readBikeMap', { params })

    expect(bikes.slice(0, 2).map(({ state }) => state)).toEqual(['taken', 'yours'])
  })
})
