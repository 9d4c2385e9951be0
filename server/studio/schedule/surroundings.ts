import type { ClassSummary } from '@nabda/core/contract/classes'
import { addStudioDays, type Instant, studioDateOf } from '@nabda/core/rules/time'
import type { Db } from '../../db/tables'
import { readStandingClasses } from './queries'

type Surroundings = {
  /** Every class that one of the slots could overlap. */
  classes: ClassSummary[]
  /** Nothing unless the studio still has both the instructor and the room. */
  instructorFor: (
    slot: Pick<ClassSummary, 'roomId' | 'instructorId'>,
  ) => ClassSummary['instructor'] | undefined
}

/** What must be known before classes are put at these times. */
export async function readSurroundings(
  db: Db,
  slots: { startsAt: Instant }[],
): Promise<Surroundings> {
  const dates = slots.map((slot) => studioDateOf(slot.startsAt)).sort()
  const [first, last] = [dates[0], dates.at(-1)]
  // A class may run past midnight.
  const days = first && last && { from: addStudioDays(first, -1), to: addStudioDays(last, 1) }
  const rooms = await db.selectFrom('rooms').select('id').where('retiredAt', 'is', null).execute()
  const instructors = await db
    .selectFrom('instructors')
    .select(['id', 'name', 'nameAr', 'photoUrl'])
    .where('retiredAt', 'is', null)
    .execute()
  const byId = new Map(instructors.map(({ id, ...instructor }) => [id, instructor]))
  return {
    classes: days ? await readStandingClasses(db, days) : [],
    instructorFor: ({ roomId, instructorId }) =>
      rooms.some((room) => room.id === roomId) ? byId.get(instructorId) : undefined,
  }
}
