import type { ParsedInput } from '@nabda/core/contract'
import type { ClassSummary } from '@nabda/core/contract/classes'
import type { ScheduledClass, Tally } from '@nabda/core/contract/studio/schedule'
import { endOf, isBefore, toIso } from '@nabda/core/rules/time'
import { readSeating, type Seating } from '../../classes/queries'
import { isActive } from '../../db/fragments'
import type { Unit } from '../../db/transact'
import { badField, Refusal } from '../../refusal'
import { offerGainedBikes, reseatDisplaced } from '../rooms/resettle'
import { logStaffAction } from '../staffLog'
import { announceChange, hasNewTime } from './announce'
import { type Change, type Effect, tallyOf, timetableLocks } from './change'
import { readComingClasses, readScheduledClass } from './queries'
import { obstacleTo, readSurroundings, refusalOf } from './surroundings'

/** Once a class has started, its texts and who taught it can still be put right. */
async function checkEdit(unit: Unit, before: ClassSummary, after: ClassSummary): Promise<void> {
  if (before.status === 'cancelled') throw new Refusal('class_cancelled')
  const isMoved = hasNewTime(before, after) || after.roomId !== before.roomId
  if (isMoved && !isBefore(unit.now, before.startsAt)) throw new Refusal('class_started')
  if (isMoved && !isBefore(unit.now, after.startsAt)) throw badField('startsAt', 'in_the_past')
  if (!isMoved && after.instructorId === before.instructorId) return

  const obstacle = obstacleTo(after, await readSurroundings(unit.db, [after]))
  if (obstacle) throw refusalOf(obstacle)
}

/** What an edit means for the riders of a class that has yet to start. */
async function settleRiders(unit: Unit, before: Seating, actorId: string): Promise<Effect> {
  const after = await readSeating(unit.db, before.class.id)
  if (hasNewTime(before.class, after.class)) {
    await unit.db
      .updateTable('bookings')
      .set({ cancelWindowHours: 0 })
      .where('classId', '=', after.class.id)
      .where(isActive('bookings'))
      .execute()
  }
  // Not only a new room changes the bikes: a new time can fall inside an outage, or past its end.
  const [reseated = []] = await reseatDisplaced(unit, [{ before, after }], actorId)
  const told = await announceChange(unit, before.class, after.class)
  const others = told.filter(
    (rider) =>
      rider.outcome !== 'told' || !reseated.some(({ riderId }) => riderId === rider.riderId),
  )
  const promoted = await offerGainedBikes(unit, { before, after }, reseated)
  return { class: after.class, riders: [...reseated, ...others, ...promoted] }
}

export function editClass(
  actorId: string,
  { params, body }: ParsedInput<'editClass'>,
): Change<ScheduledClass> {
  const classId = params.id
  return {
    locks: timetableLocks(() => [params]),
    apply: async (unit, effects) => {
      const before = await readSeating(unit.db, classId)
      const startsAt = new Date(body.startsAt ?? before.class.startsAt)
      const wanted = { ...before.class, ...body, startsAt: toIso(startsAt) }
      await checkEdit(unit, before.class, wanted)
      await unit.db
        .updateTable('classes')
        .set({ ...body, startsAt, endsAt: endOf(wanted) })
        .where('id', '=', classId)
        .execute()

      if (isBefore(unit.now, startsAt)) effects.push(await settleRiders(unit, before, actorId))
      await logStaffAction(unit, actorId, 'class_edited', { classId })
      return readScheduledClass(unit.db, classId)
    },
  }
}

export function swapInstructor(
  actorId: string,
  { body }: ParsedInput<'swapInstructor'>,
): Change<Tally> {
  const scope = { days: body, instructorId: body.instructorId }
  const instructorId = body.substituteId
  return {
    locks: timetableLocks((db, now) => readComingClasses(db, now, scope)),
    apply: async (unit, effects) => {
      const hers = await readComingClasses(unit.db, unit.now, scope)
      const around = await readSurroundings(unit.db, hers)
      const instructor = around.instructorOf({ instructorId })
      for (const before of hers) {
        const after = { ...before, instructorId, instructor }
        const skipped = obstacleTo(after, around)
        if (skipped) {
          effects.push({ class: before, riders: [], skipped })
          continue
        }
        await unit.db
          .updateTable('classes')
          .set({ instructorId })
          .where('id', '=', before.id)
          .execute()
        effects.push({ class: after, riders: await announceChange(unit, before, after) })
      }
      const tally = tallyOf(effects)
      const subject = effects.find((effect) => !effect.skipped)?.class.instructor.name
      if (subject) {
        await logStaffAction(unit, actorId, 'instructor_swapped', { subject, amount: tally.done })
      }
      return tally
    },
  }
}
