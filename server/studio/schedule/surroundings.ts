import type { ClassSummary } from '@nabda/core/contract/classes'
import { type Clash, clashOf } from '@nabda/core/rules/schedule'
import { addStudioDays, type Instant, type StudioDate, studioDateOf } from '@nabda/core/rules/time'
import type { Db } from '../../db/tables'
import { found, Refusal } from '../../refusal'
import { readClosedDays, readStandingClasses } from './queries'

type Obstacle = Clash<ClassSummary> | { reason: 'retired' }

export type Surroundings = {
  /** Every class that one of the slots could overlap. */
  classes: ClassSummary[]
  closedDays: StudioDate[]
  /** Whether the studio still has both its room and its instructor. */
  canHold: (slot: ClassSummary) => boolean
  instructorOf: (slot: { instructorId: string }) => ClassSummary['instructor']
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
  const rooms = await db.selectFrom('rooms').select(['id', 'retiredAt']).execute()
  const instructors = await db
    .selectFrom('instructors')
    .select(['id', 'retiredAt', 'name', 'nameAr', 'photoUrl'])
    .execute()
  const has = (rows: typeof rooms, id: string): boolean =>
    rows.some((row) => row.id === id && !row.retiredAt)
  return {
    classes: days ? await readStandingClasses(db, days) : [],
    closedDays: days ? await readClosedDays(db, days) : [],
    canHold: (slot) => has(rooms, slot.roomId) && has(instructors, slot.instructorId),
    instructorOf: ({ instructorId }) => {
      const { name, nameAr, photoUrl } = found(instructors.find(({ id }) => id === instructorId))
      return { name, nameAr, photoUrl }
    },
  }
}

export function obstacleTo(
  wanted: ClassSummary,
  { canHold, classes }: Surroundings,
): Obstacle | undefined {
  if (!canHold(wanted)) return { reason: 'retired' }
  return clashOf(wanted, classes) ?? undefined
}

/** What a batch would leave out, a single class is refused for. */
export function refusalOf({ reason }: Obstacle): Refusal {
  return new Refusal(reason === 'retired' ? 'not_found' : reason)
}
