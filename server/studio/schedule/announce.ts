import type { ClassSummary } from '@nabda/core/contract/classes'
import { isActiveStatus } from '@nabda/core/rules/booking'
import type { Unit } from '../../db/transact'
import { queueNotices } from '../../notices/queue'
import { readQueue } from '../../waitlist/queries'
import type { RiderEffect } from './change'
import { readClassBookings, readDoubleBooked } from './queries'

export function hasNewTime(before: ClassSummary, after: ClassSummary): boolean {
  return after.startsAt !== before.startsAt || after.durationMin !== before.durationMin
}

/** Tells a class's riders of a new time, instructor or room, and its waitlist of a new time. */
export async function announceChange(
  unit: Unit,
  before: ClassSummary,
  after: ClassSummary,
): Promise<RiderEffect[]> {
  const { db } = unit
  const classId = after.id
  const isRetimed = hasNewTime(before, after)
  if (!isRetimed && after.instructorId === before.instructorId && after.roomId === before.roomId) {
    return []
  }

  const booked = (await readClassBookings(db, [classId])).filter(({ status }) =>
    isActiveStatus(status),
  )
  await queueNotices(
    unit,
    booked.map(({ id: bookingId, userId, bikeNumber }) => ({
      userId,
      event: { kind: 'class_changed', class: after, before, bookingId, bikeNumber },
    })),
  )
  if (!isRetimed) return booked.map(({ userId }) => ({ riderId: userId, outcome: 'told' }))

  const waiting = await readQueue(db, { classId })
  const event = { kind: 'waitlist_class_changed', class: after, before } as const
  await queueNotices(
    unit,
    waiting.map(({ userId }) => ({ userId, event })),
  )
  const doubleBooked = await readDoubleBooked(db, classId)
  return [...booked, ...waiting].map(({ userId }) => ({
    riderId: userId,
    outcome: doubleBooked.includes(userId) ? 'double_booked' : 'told',
  }))
}
