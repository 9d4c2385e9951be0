import {
  addMillis,
  addStudioDays,
  DAY,
  endOf,
  isBefore,
  type StudioDate,
  studioDateOf,
  studioDaysBetween,
  studioInstant,
  weekdayOf,
} from '@nabda/core/rules/time'
import { sql } from 'kysely'
import { completeClasses } from '../../server/classes/complete'
import type { Context } from '../../server/context'
import { rowsOf } from '../../server/db/fragments'
import { transact, type Unit, type Work } from '../../server/db/transact'
import { seededChance } from '../chance'
import { fillClass } from './fillClass'
import { foundStudio } from './founding'
import { crowd, friends, manager, member, rider, type SamplePerson } from './people'
import { type Slot, slotsOn } from './programme'

const DAYS_OF_HISTORY = 14
const DAYS_AHEAD = 13
const BIKES = 23

/** The test logins and their friends keep habits, so that there is always something to see. */
function regularsOf(day: StudioDate, slot: Slot, daysAway: number): SamplePerson[] {
  const isHerDay = [0, 2, 4].includes(weekdayOf(day)) && daysAway < 5
  if (slot.time === '17:00') return [...(isHerDay ? [rider] : []), ...friends.slice(1, 2)]
  return slot.time === '18:30' && daysAway < 7 ? [member, ...friends.slice(0, 1)] : []
}

async function addDay(unit: Unit, day: StudioDate, realNow: Date): Promise<void> {
  const { db } = unit
  const chance = seededChance(studioDaysBetween('2020-01-01', day))
  const daysAway = studioDaysBetween(studioDateOf(realNow), day)
  const users = await db
    .selectFrom('users')
    .select(['id', 'email'])
    .where('deactivatedAt', 'is', null)
    .execute()
  const products = await db
    .selectFrom('products')
    .selectAll()
    .where('active', '=', true)
    .orderBy('priceQar')
    .execute()
  const coaches = await db
    .selectFrom('instructors')
    .selectAll()
    .where('retiredAt', 'is', null)
    .execute()
  const room = await db
    .selectFrom('rooms')
    .select('id')
    .where('retiredAt', 'is', null)
    .executeTakeFirst()
  const idOf = (person: SamplePerson): string | undefined =>
    users.find(({ email }) => email === person.email)?.id
  const usualProduct = (person: SamplePerson): number =>
    person === member ? 3 : person === rider ? 2 : chance.pick([0, 1, 1, 2, 2, 3])
  const managerId = idOf(manager)

  for (const slot of slotsOn(day)) {
    const instructorId = coaches.find(({ name }) => name === slot.coach)?.id
    // Whoever is trying the app may have retired any of these, or put a class of her own here.
    if (!room || !instructorId || !managerId) continue
    const timed = { ...slot.format, startsAt: studioInstant(day, slot.time) }
    const session = await db
      .insertInto('classes')
      .values({ ...timed, endsAt: endOf(timed), roomId: room.id, instructorId })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst()
    if (!session) continue

    const interest = slot.demand * BIKES * Math.min(1, 3 / Math.max(1, daysAway))
    const others = chance.shuffled(crowd).slice(0, Math.round(interest) - chance.below(3) + 1)
    const riders = [...regularsOf(day, slot, daysAway), ...others.slice(0, BIKES + 2)].flatMap(
      (person) => {
        const [id, productId] = [idOf(person), products[usualProduct(person)]?.id]
        return id && productId ? [{ id, productId }] : []
      },
    )
    await fillClass(unit, session.id, {
      riders,
      managerId,
      chance,
      isOver: isBefore(timed.startsAt, realNow),
    })
  }
}

/** Founds the sample studio if it is new, and adds each missing day up to two weeks ahead. */
export async function topUpSampleStudio(ctx: Context): Promise<void> {
  const now = ctx.clock.now()
  const backThen = (then: Date, work: Work<void>): Promise<void> =>
    transact({ ...ctx, clock: { now: () => then } }, {}, async (unit) => {
      await work(unit)
      // Hundreds of sample receipts would bury her sign-in code in the mailbox.
      for (const table of ['noticeOutbox', 'mailOutbox'] as const) {
        await unit.db.deleteFrom(table).where('createdAt', '=', then).execute()
      }
    })

  if (!(await ctx.db.selectFrom('rooms').select('id').executeTakeFirst())) {
    await backThen(addMillis(now, -2 * DAYS_OF_HISTORY * DAY), (unit) => foundStudio(ctx, unit))
  }
  for (let offset = -DAYS_OF_HISTORY; offset <= DAYS_AHEAD; offset++) {
    const day = addStudioDays(studioDateOf(now), offset)
    const usually = studioInstant(addStudioDays(day, -3), '19:30')
    await backThen(isBefore(usually, now) ? usually : now, async (unit) => {
      const claimed = await rowsOf(
        unit.db,
        sql`insert into sample.days values (${day}) on conflict do nothing returning day`,
      )
      if (claimed.length > 0) await addDay(unit, day, now)
    })
  }
  await completeClasses(ctx)
}
