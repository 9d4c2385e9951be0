import type { ParsedInput } from '@nabda/core/contract'
import { skipReason, type WaitlistEntry } from '@nabda/core/contract/waitlist'
import { cancelPhase, termsOf } from '@nabda/core/rules/cancellation'
import { toIso } from '@nabda/core/rules/time'
import {
  findPromotionObstacle,
  isStillWaiting,
  joinObstacle,
  underEntryWindow,
} from '@nabda/core/rules/waitlist'
import { readEntryFacts } from '../bookings/factQueries'
import { freeBikesOf } from '../classes/freeBikes'
import { readSeating } from '../classes/queries'
import type { Call } from '../context'
import { answerOnce } from '../db/answerOnce'
import type { Reader } from '../db/transact'
import { found, Refusal } from '../refusal'
import { addToQueue, type QueuedRider, readQueue, removeFromQueue } from './queries'

async function describe(reader: Reader, entry: QueuedRider): Promise<WaitlistEntry> {
  const { id, userId: riderId, classId, position, onlyWhileRefundable } = entry
  const facts = underEntryWindow(await readEntryFacts(reader, { riderId, classId }), entry)
  const obstacle = findPromotionObstacle(facts, reader.now)
  return {
    id,
    classId,
    position,
    onlyWhileRefundable,
    cancelBy: toIso(termsOf(facts).cancelBy),
    obstacle: skipReason.safeParse(obstacle).data ?? null,
    bikeIsFree: freeBikesOf(await readSeating(reader.db, classId)).length > 0,
    createdAt: toIso(entry.createdAt),
    class: facts.class,
  }
}

export async function listWaitlistEntries(
  reader: Reader,
  userId: string,
): Promise<WaitlistEntry[]> {
  const queued = await readQueue(reader.db, { userId })
  const entries = await Promise.all(queued.map((entry) => describe(reader, entry)))
  // The job that removes lapsed entries may be a minute behind.
  return entries
    .filter((entry) =>
      isStillWaiting(entry, { ...entry.class, cancelBy: entry.cancelBy }, reader.now),
    )
    .sort((a, b) => a.class.startsAt.localeCompare(b.class.startsAt))
}

export function joinWaitlist(
  call: Call,
  { params, body }: ParsedInput<'joinWaitlist'>,
): Promise<WaitlistEntry> {
  const hers = { userId: call.actor.id, classId: params.id }
  return answerOnce(call, { classIds: [params.id], riderIds: [hers.userId] }, async (unit) => {
    const facts = await readEntryFacts(unit, { riderId: hers.userId, classId: params.id })
    const obstacle = joinObstacle(facts, unit.now)
    if (obstacle) throw new Refusal(obstacle)
    const seating = await readSeating(unit.db, params.id)
    if (freeBikesOf(seating).length > 0) throw new Refusal('class_not_full')

    const isRefundable = cancelPhase(termsOf(facts), unit.now) === 'free'
    const { onlyWhileRefundable = isRefundable } = body
    if (onlyWhileRefundable && !isRefundable) {
      throw new Refusal('forfeit_unconfirmed', 'Free cancelling has already ended for this class')
    }
    await addToQueue(unit, { ...hers, onlyWhileRefundable }, 'back')
    return describe(unit, found((await readQueue(unit.db, hers))[0]))
  })
}

export function leaveWaitlist(call: Call, { params }: ParsedInput<'leaveWaitlist'>): Promise<void> {
  return answerOnce(call, { classIds: [params.id], including: 'waitlist' }, async (unit) => {
    const seating = await readSeating(unit.db, params.id)
    await removeFromQueue(unit, { userId: call.actor.id, classId: seating.class.id })
  })
}
