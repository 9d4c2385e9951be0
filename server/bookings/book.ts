import type { ParsedInput } from '@nabda/core/contract'
import type { Booking, Seat } from '@nabda/core/contract/bookings'
import { decideBooking } from '@nabda/core/rules/booking'
import type { Call } from '../context'
import { answerOnce } from '../db/answerOnce'
import type { Unit } from '../db/transact'
import { Refusal } from '../refusal'
import { isPlainlyTaken, readSeatFacts } from './factQueries'
import { placeBooking } from './place'

type Request = Seat & { riderId: string; useTrial: boolean }

/** Books on every rule, for the rider herself or for the desk. The class and she must be locked. */
export async function bookSeat(unit: Unit, request: Request, actorId: string): Promise<Booking> {
  const facts = await readSeatFacts(unit, request)
  const decision = decideBooking(facts, request.useTrial, unit.now)
  if (typeof decision === 'string') throw new Refusal(decision)
  return placeBooking(unit, facts, decision, { actorId })
}

export async function book(call: Call, { body }: ParsedInput<'createBooking'>): Promise<Booking> {
  const riderId = call.actor.id
  const request = { ...body, riderId }
  // In a rush most riders have already lost, and need not queue for the class's lock to hear it.
  if (await isPlainlyTaken(call.db, request)) throw new Refusal('bike_taken')
  return answerOnce(call, { classIds: [body.classId], riderIds: [riderId] }, (unit) =>
    bookSeat(unit, request, riderId),
  )
}
