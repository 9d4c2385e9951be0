import type { Impact } from '@nabda/core/contract/studio/impact'
import type { TestClass } from './builders'
import type { Studio } from './studio'

export const on = ({ id }: { id: string }, body = {}) => ({ params: { id }, body })

/** Books a new rider with one credit onto each named bike, a second apart: `{ Noor: 3 }`. */
export async function seatRiders(
  studio: Studio,
  session: TestClass,
  bikes: Record<string, number>,
) {
  const riders = []
  for (const [firstName, bike] of Object.entries(bikes)) {
    const rider = await studio.addRider({ firstName, lastName: 'Ali', credits: 1 })
    riders.push({ ...rider, booking: await rider.book(session, bike) })
    studio.clock.advance(1000)
  }
  return riders
}

export async function queueRider(studio: Studio, session: TestClass, firstName: string) {
  const rider = await studio.addRider({ firstName, lastName: 'Ali', credits: 1 })
  await rider.call('joinWaitlist', on(session))
  return rider
}

/** What is waiting to be sent to her. */
export async function newsFor(studio: Studio, rider: { id: string }) {
  const rows = await studio.db
    .selectFrom('noticeOutbox')
    .select('event')
    .where('userId', '=', rider.id)
    .orderBy('serial')
    .execute()
  return rows.map(({ event }) => event)
}

/** A preview's riders, as in `Noor moved 3 2`. */
export function outcomesOf({ classes }: Impact) {
  return classes.flatMap(({ riders }) =>
    riders.map(({ name, outcome, fromBike, toBike }) =>
      [name.split(' ')[0], outcome, fromBike, toBike].filter(Boolean).join(' '),
    ),
  )
}
