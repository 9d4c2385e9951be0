import type { ParsedInput } from '@nabda/core/contract'
import type { Booking, Seat } from '@nabda/core/contract/bookings'
import type { ErrorCode } from '@nabda/core/contract/errors'
import { decideBooking } from '@nabda/core/rules/booking'
import type { Call, Context } from '../context'
import { getReplyKey } from '../db/answerOnce'
import { batchCalls } from '../db/batch'
import { readStoredReplies, type ReplyKey, storeReplies } from '../db/storedReplies'
import { transact, type Unit } from '../db/transact'
import { Refusal } from '../refusal'
import { readEntryFactsBatch, readSeatFacts } from './factQueries'
import { buildBookingInsert, type BookingInsert, insertBookings, placeBooking } from './place'

type SeatRequest = Seat & { riderId: string; useTrial: boolean }
type RiderRequest = SeatRequest & { replyKey: ReplyKey }
type Result = Booking | ErrorCode

/** Books one seat inside the caller's transaction, which must have locked the class and rider. */
export async function bookSeat(
  unit: Unit,
  request: SeatRequest,
  actorId: string,
): Promise<Booking> {
  const facts = await readSeatFacts(unit, request)
  const decision = decideBooking(facts, request.useTrial, unit.now)
  if (typeof decision === 'string') throw new Refusal(decision)
  return placeBooking(unit, facts, decision, { actorId })
}

/**
 * Decides `requests` in order from one read of their facts. The riders must be distinct, so that
 * the only fact which one request can change for another is whether its bike is taken.
 */
async function bookDistinctRiders(unit: Unit, requests: RiderRequest[]): Promise<Result[]> {
  const factsByIndex = await readEntryFactsBatch(unit, requests)
  // A request can repeat a successful one only if its rider has booked that class before.
  const mayContainRepeat = factsByIndex.some((facts) => facts?.hasBookedClass)
  const replyKeys = requests.map(({ replyKey }) => replyKey)
  const storedReplies = mayContainRepeat ? await readStoredReplies<Booking>(unit.db, replyKeys) : []

  const inserts: (BookingInsert & { replyKey: ReplyKey })[] = []
  const results = requests.map(({ riderId, useTrial, replyKey }, index): Result => {
    const storedReply = storedReplies[index]
    if (storedReply) return storedReply.reply
    const entryFacts = factsByIndex[index]
    if (!entryFacts?.bike) return 'not_found'

    const { session, bike } = entryFacts
    const isTakenInBatch = inserts.some(
      ({ booking }) => booking.classId === session.id && booking.bikeId === bike.id,
    )
    const facts = { ...entryFacts, bike: { ...bike, taken: bike.taken || isTakenInBatch } }
    const decision = decideBooking(facts, useTrial, unit.now)
    if (typeof decision === 'string') return decision

    const insert = buildBookingInsert(facts, decision, { actorId: riderId }, unit.now)
    inserts.push({ ...insert, replyKey })
    return insert.booking
  })

  await insertBookings(unit, inserts)
  await storeReplies(
    unit,
    inserts.map(({ replyKey, booking }) => ({ ...replyKey, reply: booking })),
  )
  return results
}

/** Splits `requests` into consecutive groups, starting a new group whenever a rider repeats. */
function splitAtRepeatedRiders(requests: RiderRequest[]): RiderRequest[][] {
  const groups: RiderRequest[][] = []
  for (const request of requests) {
    const group = groups.at(-1)
    if (group?.every(({ riderId }) => riderId !== request.riderId)) group.push(request)
    else groups.push([request])
  }
  return groups
}

/** One transaction for all of `requests`, with the results that they would get one at a time. */
export function bookBatch(ctx: Context, requests: RiderRequest[]): Promise<Result[]> {
  const classIds = requests.map(({ classId }) => classId)
  const riderIds = requests.map(({ riderId }) => riderId)
  return transact(ctx, { classIds, riderIds }, async (unit) => {
    const results: Result[] = []
    for (const group of splitAtRepeatedRiders(requests)) {
      results.push(...(await bookDistinctRiders(unit, group)))
    }
    return results
  })
}

// Two queues let Node and PostgreSQL work in parallel. They split the classes by id, so that
// neither waits for the other's class locks.
const bookLowClassId = batchCalls(bookBatch)
const bookHighClassId = batchCalls(bookBatch)
const MEDIAN_UUID = '80000000-0000-0000-0000-000000000000'

export async function book(call: Call, { body }: ParsedInput<'createBooking'>): Promise<Booking> {
  const riderId = call.actor.id
  const replyKey = getReplyKey(call)
  const bookInBatch = body.classId < MEDIAN_UUID ? bookLowClassId : bookHighClassId
  const result = await bookInBatch(call, { ...body, riderId, replyKey })
  if (typeof result === 'string') throw new Refusal(result)
  return result
}
