import { addStudioDays, studioDateOf, studioInstant, weekdayOf } from '@nabda/core/rules/time'
import { seededChance } from '../../dev/chance'
import type { TestRider } from './builders'
import { createReportFixture } from './reports'
import type { Studio } from './studio'

const DAY_COUNT = 60
const BIKE_COUNT = 20
const FIRST_NAMES = ['Aisha', 'Hessa', 'Priya', 'نورة', 'Reem', 'Sara', 'Mariam']
const LAST_NAMES = ['Al-Kuwari', 'Nair', 'Saleh', 'Amin', 'Abdulrahman Al-Mohannadi']
const INSTRUCTORS = [
  { name: 'Maya', nameAr: 'مايا' },
  { name: 'Dana', nameAr: 'دانة' },
  { name: 'Layla', nameAr: 'ليلى' },
]
/** Typical bookings per weekday from Sunday. 0 means that there is no class. */
const DEMAND_BY_TIME = {
  '06:30': [10, 12, 11, 12, 7, 0, 0],
  '09:30': [14, 13, 15, 14, 12, 17, 19],
  '12:30': [7, 0, 5, 0, 8, 0, 13],
  '18:30': [18, 20, 18, 19, 15, 0, 16],
}

/** Sixty days of completed classes, trials and sales. Bookings are inserted directly, for speed. */
export async function seedReportHistory(studio: Studio) {
  const fixture = await createReportFixture(studio)
  const random = seededChance(7)
  const room = await studio.addRoom({ bikes: BIKE_COUNT })
  const instructors = await Promise.all(INSTRUCTORS.map(studio.addInstructor))
  let riderCount = 0

  function addNamedRider(fields = {}) {
    const index = riderCount++
    return studio.addRider({
      firstName: FIRST_NAMES[index % FIRST_NAMES.length],
      lastName: LAST_NAMES[index % LAST_NAMES.length],
      ...fields,
    })
  }

  const members: (TestRider & { lotId: string })[] = []
  for (let index = 0; index < 30; index++) {
    const rider = await addNamedRider()
    members.push({ ...rider, lotId: await studio.addCredits(rider, 'unlimited', 5 + index) })
  }

  async function addCompletedClass(
    startsAt: Date,
    instructorId: string,
    demand: number,
    trialRider?: TestRider,
  ) {
    const session = await studio.addClass({
      startsAt,
      room,
      instructorId,
      status: 'completed',
      finalCapacity: BIKE_COUNT,
    })
    const riders = [
      ...(trialRider ? [{ ...trialRider, lotId: null }] : []),
      ...random.shuffled(members),
    ]
    const rows = riders
      .slice(0, Math.min(BIKE_COUNT, demand - 1 + random.below(3)))
      .map((rider, index) => {
        const status = (['no_show', 'late_cancelled'] as const)[random.below(50)] ?? 'attended'
        return {
          ...session.seat(index + 1),
          userId: rider.id,
          startsAt,
          endsAt: session.endsAt,
          paidWith: rider.lotId ? ('membership' as const) : ('trial' as const),
          creditLotId: rider.lotId,
          status,
          cancelWindowHours: 12,
          createdAt: startsAt,
          cancelledAt: status === 'late_cancelled' ? startsAt : null,
        }
      })
    await studio.db.insertInto('bookings').values(rows).execute()
  }

  async function addSale(date: string, rider: TestRider) {
    const productId = random.pick(Object.values(fixture.products)).id
    const method = random.pick(['card_terminal', 'card_terminal', 'cash', 'transfer'])
    const order = await fixture.sellAt(`${date} 10:30`, rider, { productId, method })
    if (random.below(20) === 0) await fixture.refundAt(`${date} 17:00`, order)
  }

  for (let offset = -DAY_COUNT; offset < 0; offset++) {
    const date = addStudioDays(studioDateOf(studio.clock.now()), offset)
    const weekday = weekdayOf(date)
    const trialRider = offset % 2 === 0 ? await addNamedRider() : undefined
    for (const [index, [time, demand]] of Object.entries(DEMAND_BY_TIME).entries()) {
      if (demand[weekday] === 0) continue
      const { id } = instructors[index % instructors.length]
      await addCompletedClass(
        studioInstant(date, time),
        id,
        demand[weekday],
        time === '09:30' ? trialRider : undefined,
      )
    }
    if (trialRider && random.below(3) > 0) await addSale(date, trialRider)
    for (let count = 1 + random.below(2); count > 0; count--)
      await addSale(date, random.pick(members))
  }
  return fixture
}
