import { beforeAll, expect, test } from 'vitest'
import { on } from '../support/manager'
import { sharedStudio } from '../support/sharedStudio'

const studio = sharedStudio()
let staff
beforeAll(async () => void (staff = await studio.addRider({ role: 'staff' })))

/** Twelve riders each book a bike of her own, and the staff's write goes out among them. */
async function bookDuring(session, write) {
  const riders = await Promise.all(
    Array.from({ length: 12 }, () => studio.addRider({ credits: 1 })),
  )
  const calls = riders.map(
    (rider, index) => () => rider.attempt('createBooking', { body: session.seat(index + 1) }),
  )
  calls.splice(4, 0, write)
  const answers = await Promise.all(calls.map((call) => call()))
  expect(answers.filter(({ status }) => status >= 500)).toEqual([])
  const balances = await Promise.all(riders.map((rider) => rider.balance()))
  const lists = await Promise.all(riders.map((rider) => rider.call('listBookings')))
  // Each has her credit or a bike: never both, and never neither.
  expect(lists.map(({ upcoming }, index) => upcoming.length + balances[index])).toEqual(
    Array(12).fill(1),
  )
  return lists.flatMap(({ upcoming }) => upcoming)
}

test('no booking slips into a class as it is cancelled', { repeats: 2 }, async () => {
  const session = await studio.addClass()
  expect(await bookDuring(session, () => staff.call('cancelClass', on(session)))).toEqual([])
})

test('nobody is left on a bike as it goes out of service', { repeats: 2 }, async () => {
  const session = await studio.addClass({ bikes: 12 })
  const broken = [2, 5, 11]
  const takeOut = (bike) =>
    staff.call('setBikeService', on({ id: session.seat(bike).bikeId }, { inService: false }))

  const bookings = await bookDuring(session, () => Promise.all(broken.map(takeOut)))

  expect(bookings.filter(({ bikeNumber }) => broken.includes(bikeNumber))).toEqual([])
  expect(bookings).toHaveLength(9)
})

test('nobody is left behind in the old room', { repeats: 2 }, async () => {
  const session = await studio.addClass()
  const room = await studio.addRoom({ bikes: 3 })

  const bookings = await bookDuring(session, () =>
    staff.call('editClass', on(session, { roomId: room.id })),
  )

  expect(bookings.filter(({ bikeId }) => !room.bikes.some(({ id }) => id === bikeId))).toEqual([])
})

test('two managers cannot give one instructor the same hours in two rooms', async () => {
  const series = {
    type: 'Rhythm',
    durationMin: 45,
    from: '2027-02-01',
    time: '18:00',
    weekdays: [0, 2, 4],
    weeks: 4,
    instructorId: (await studio.addInstructor()).id,
  }
  const rooms = [await studio.addRoom(), await studio.addRoom()]

  const tallies = await Promise.all(
    rooms.map(({ id }) => staff.call('publishSeries', { body: { ...series, roomId: id } })),
  )

  expect(tallies.map(({ done }) => done).sort()).toEqual([0, 12])
})
