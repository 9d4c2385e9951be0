import type { DateRange } from '@nabda/core/contract/classes'
import type { TaughtClass, TaughtRider } from '@nabda/core/contract/studio/teaching'
import { sql } from 'kysely'
import { classSummaryJson } from '../../classes/queries'
import { isActive, rowsOf } from '../../db/fragments'
import type { Db } from '../../db/tables'
import { startsWithin } from '../schedule/queries'
import { rideNumber } from './queries'

/** Only ever the classes of the instructor that this account is linked to. */
export async function readTaughtClasses(
  db: Db,
  userId: string,
  selection: DateRange | { classId: string },
): Promise<TaughtClass[]> {
  const chosen =
    'classId' in selection
      ? sql<boolean>`c.id = ${selection.classId}`
      : sql<boolean>`c.status <> 'cancelled' and ${startsWithin(selection)}`
  const booked = sql<number>`(
    select count(*) from bookings b where b.class_id = c.id and ${isActive('b')})`
  const rows = await db
    .selectFrom('classes as c')
    .innerJoin('instructors as i', 'i.id', 'c.instructorId')
    .select([classSummaryJson.as('summary'), 'playlistTitle', 'playlistTags', booked.as('booked')])
    .where('i.userId', '=', userId)
    .where(chosen)
    .orderBy('c.startsAt')
    .execute()
  return rows.map(({ summary, ...rest }) => ({ ...summary, ...rest }))
}

export function readTaughtRiders(db: Db, classId: string): Promise<TaughtRider[]> {
  return rowsOf(
    db,
    sql<TaughtRider>`
      select u.first_name, u.last_name, b.bike_id, k.number as bike_number,
        ${rideNumber} = 1 as first_ride
      from bookings b join users u on u.id = b.user_id join bikes k on k.id = b.bike_id
      where b.class_id = ${classId} and ${isActive('b')} order by k.number`,
  )
}
