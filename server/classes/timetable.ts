import type { ClassDetail, DateRange, TimetableClass } from '@nabda/core/contract/classes'
import { bookingOpensAt } from '@nabda/core/rules/booking'
import { cancelDeadline } from '@nabda/core/rules/cancellation'
import { capacityAt } from '@nabda/core/rules/room'
import { endOfStudioDay, studioInstant, toIso } from '@nabda/core/rules/time'
import { initialsOf } from '@nabda/core/rules/typing'
import type { Call } from '../context'
import { found } from '../refusal'
import { readClassTexts, readTimetableFacts, type TimetableFacts } from './timetableQueries'

function asSeenBy(userId: string, facts: TimetableFacts): TimetableClass[] {
  return facts.classes.map(({ summary, finalCapacity, taken, ...playlist }) => {
    const bikes = facts.bikes.filter((bike) => bike.roomId === summary.roomId)
    const capacity = finalCapacity ?? capacityAt(bikes, summary.startsAt)
    const seats = facts.seats.filter((seat) => seat.classId === summary.id)
    const mine = seats.find((seat) => seat.userId === userId)
    return {
      ...summary,
      ...playlist,
      capacity,
      spotsLeft: Math.max(0, capacity - taken),
      opensAt: toIso(bookingOpensAt(summary.startsAt, facts.bookingOpensDays)),
      cancelBy: toIso(cancelDeadline(summary.startsAt, facts.cancelWindowHours)),
      friends: seats
        .filter((seat) => seat !== mine)
        .map(({ userId: id, firstName, lastName, bikeNumber }) => ({
          id,
          firstName,
          initials: initialsOf(firstName, lastName),
          bikeNumber,
        })),
      myBooking: mine ? { id: mine.id, bikeNumber: mine.bikeNumber } : null,
      myWaitlistPosition: facts.positions[summary.id] ?? null,
    }
  })
}

export async function listClasses({ db, actor }: Call, days: DateRange): Promise<TimetableClass[]> {
  const span = { from: studioInstant(days.from), to: endOfStudioDay(days.to) }
  return asSeenBy(actor.id, await readTimetableFacts(db, actor.id, span))
}

export async function readOneClass({ db, actor }: Call, classId: string): Promise<TimetableClass> {
  return found(asSeenBy(actor.id, await readTimetableFacts(db, actor.id, { classId }))[0])
}

export async function readClassDetail(call: Call, classId: string): Promise<ClassDetail> {
  const [listed, texts] = await Promise.all([
    readOneClass(call, classId),
    readClassTexts(call.db, classId),
  ])
  return { ...listed, ...texts }
}
