import type { ClassDetail, DateRange, TimetableClass } from '@nabda/core/contract/classes'
import { bookingOpensAt } from '@nabda/core/rules/booking'
import { cancelDeadline } from '@nabda/core/rules/cancellation'
import { capacityAt } from '@nabda/core/rules/room'
import { endOfStudioDay, studioInstant, toIso } from '@nabda/core/rules/time'
import { initialsOf } from '@nabda/core/rules/typing'
import { LRUCache } from 'lru-cache'
import type { Call, Context } from '../context'
import { batchCalls } from '../db/batch'
import type { Reader } from '../db/transact'
import { found } from '../refusal'
import {
  type KnownSeat,
  type Programme,
  readClassTexts,
  readTimetableFacts,
  type RiderFacts,
  type Selection,
} from './timetableQueries'

const MAX_CACHED_CLASSES = 5000

// Never stale: every request asks the database whether its version still stands.
const programmes = new LRUCache<string, { version: string; classes: TimetableClass[] }>({
  maxSize: MAX_CACHED_CLASSES,
  sizeCalculation: ({ classes }) => classes.length + 1,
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

function addRiderFields(
  classes: TimetableClass[],
  userId: string,
  facts: RiderFacts,
): TimetableClass[] {
  return classes.map((shared) => {
    const seats = facts.seats[shared.id]
    const myWaitlistPosition = facts.positions[shared.id] ?? null
    if (!seats && !myWaitlistPosition) return shared
    return { ...shared, ...seatsSeenBy(userId, seats ?? []), myWaitlistPosition }
  })
}

/** Reads `selection` once, and returns the timetable of each of `userIds` by user id. */
async function readSelection(
  reader: Reader,
  selection: Selection,
  userIds: string[],
): Promise<Map<string, TimetableClass[]>> {
  const cacheKey = JSON.stringify(selection)
  const cached = programmes.get(cacheKey)
  const facts = await readTimetableFacts(reader, userIds, selection, cached?.version)
  const published = facts.programme ? emptyClasses(facts.programme) : (cached?.classes ?? [])
  if (facts.programme) programmes.set(cacheKey, { version: facts.version, classes: published })

  const classes = published.map((empty, index) => ({
    ...empty,
    spotsLeft: Math.max(0, empty.capacity - (facts.taken[index] ?? 0)),
  }))
  return new Map(
    Object.entries(facts.riders).map(([id, rider]) => [id, addRiderFields(classes, id, rider)]),
  )
}

type TimetableRequest = { userId: string; selection: Selection }

/** Runs one query for each distinct selection in `requests`. */
function readTimetables(
  { db, clock }: Context,
  requests: TimetableRequest[],
): Promise<TimetableClass[][]> {
  const keyed = requests.map((request) => ({ ...request, key: JSON.stringify(request.selection) }))
  const queries = new Map<string, Promise<Map<string, TimetableClass[]>>>()
  for (const { key, selection } of keyed) {
    if (queries.has(key)) continue
    const userIds = keyed.filter((other) => other.key === key).map(({ userId }) => userId)
    queries.set(key, readSelection({ db, now: clock.now() }, selection, userIds))
  }
  return Promise.all(
    keyed.map(async ({ key, userId }) => found((await queries.get(key))?.get(userId))),
  )
}

const readTimetable = batchCalls(readTimetables)

export function listClasses(call: Call, days: DateRange): Promise<TimetableClass[]> {
  const selection = { from: studioInstant(days.from), to: endOfStudioDay(days.to) }
  return readTimetable(call, { userId: call.actor.id, selection })
}

export async function readOneClass(call: Call, classId: string): Promise<TimetableClass> {
  const [listed] = await readTimetable(call, { userId: call.actor.id, selection: { classId } })
  return found(listed)
}

export async function readClassDetail(call: Call, classId: string): Promise<ClassDetail> {
  const [listed, texts] = await Promise.all([
    readOneClass(call, classId),
    readClassTexts(call.db, classId),
  ])
  return { ...listed, ...texts }
}
