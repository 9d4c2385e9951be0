import type { ClassDetail, DateRange, TimetableClass } from '@nabda/core/contract/classes'
import { bookingOpensAt } from '@nabda/core/rules/booking'
import { cancelDeadline } from '@nabda/core/rules/cancellation'
import { capacityAt } from '@nabda/core/rules/room'
import { endOfStudioDay, studioInstant, toIso } from '@nabda/core/rules/time'
import { initialsOf } from '@nabda/core/rules/typing'
import { LRUCache } from 'lru-cache'
import type { Call } from '../context'
import { found } from '../refusal'
import {
  type KnownSeat,
  type Programme,
  readClassTexts,
  readTimetableFacts,
  type Selection,
} from './timetableQueries'

// Never stale: every request asks the database whether its version still stands.
const programmes = new LRUCache<string, { version: string; classes: TimetableClass[] }>({
  max: 300,
})

/** The classes as they would look with nobody booked. */
function emptyClasses(programme: Programme): TimetableClass[] {
  return programme.classes.map(({ summary, finalCapacity, ...playlist }) => {
    const bikes = programme.bikes.filter((bike) => bike.roomId === summary.roomId)
    const capacity = finalCapacity ?? capacityAt(bikes, summary.startsAt)
    return {
      ...summary,
      ...playlist,
      capacity,
      spotsLeft: capacity,
      opensAt: toIso(bookingOpensAt(summary.startsAt, programme.bookingOpensDays)),
      cancelBy: toIso(cancelDeadline(summary.startsAt, programme.cancelWindowHours)),
      friends: [],
      myBooking: null,
      myWaitlistPosition: null,
    }
  })
}

function seatsSeenBy(
  userId: string,
  seats: KnownSeat[],
): Pick<TimetableClass, 'friends' | 'myBooking'> {
  const mine = seats.find((seat) => seat.userId === userId)
  return {
    friends: seats
      .filter((seat) => seat !== mine)
      .map(({ userId: id, firstName, lastName, bikeNumber }) => ({
        id,
        firstName,
        initials: initialsOf(firstName, lastName),
        bikeNumber,
      })),
    myBooking: mine ? { id: mine.id, bikeNumber: mine.bikeNumber } : null,
  }
}

async function readTimetable({ db, actor }: Call, selection: Selection): Promise<TimetableClass[]> {
  const key = JSON.stringify(selection)
  const known = programmes.get(key)
  const facts = await readTimetableFacts(db, actor.id, selection, known?.version)
  const classes = facts.programme ? emptyClasses(facts.programme) : (known?.classes ?? [])
  if (facts.programme) programmes.set(key, { version: facts.version, classes })

  return classes.map((empty, index) => {
    const seats = facts.seats[empty.id]
    return {
      ...empty,
      spotsLeft: Math.max(0, empty.capacity - (facts.taken[index] ?? 0)),
      myWaitlistPosition: facts.positions[empty.id] ?? null,
      ...(seats && seatsSeenBy(actor.id, seats)),
    }
  })
}

export function listClasses(call: Call, days: DateRange): Promise<TimetableClass[]> {
  return readTimetable(call, { from: studioInstant(days.from), to: endOfStudioDay(days.to) })
}

export async function readOneClass(call: Call, classId: string): Promise<TimetableClass> {
  return found((await readTimetable(call, { classId }))[0])
}

export async function readClassDetail(call: Call, classId: string): Promise<ClassDetail> {
  const [listed, texts] = await Promise.all([
    readOneClass(call, classId),
    readClassTexts(call.db, classId),
  ])
  return { ...listed, ...texts }
}
