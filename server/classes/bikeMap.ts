import type { BikeMap, MapBike, TimetableClass } from '@nabda/core/contract/classes'
import { balanceOf, getPaymentKind, isTrialAvailable, payingLot } from '@nabda/core/rules/credits'
import { isInServiceAt } from '@nabda/core/rules/room'
import { toIso } from '@nabda/core/rules/time'
import type { Call } from '../context'
import { readMeans } from '../credits/queries'
import { readSeating, type SeatedBike } from './queries'
import { readOneClass } from './timetable'

function asSeenBy(userId: string, listed: TimetableClass, bike: SeatedBike): MapBike {
  const { id, number, x, y, feature, riderId } = bike
  const placed = { id, number, x, y, feature }
  if (!riderId) {
    return { ...placed, state: isInServiceAt(bike, listed.startsAt) ? 'free' : 'out_of_service' }
  }
  const friend = listed.friends.find((riding) => riding.id === riderId)
  if (friend) return { ...placed, state: 'friend', initials: friend.initials }
  return { ...placed, state: riderId === userId ? 'yours' : 'taken' }
}

export async function readBikeMap(call: Call, classId: string): Promise<BikeMap> {
  const now = call.clock.now()
  const [listed, seating, means] = await Promise.all([
    readOneClass(call, classId),
    readSeating(call.db, classId),
    readMeans(call.db, call.actor.id, now),
  ])
  const lot = payingLot(means.lots, listed.startsAt, now)
  return {
    class: listed,
    room: seating.room,
    bikes: seating.bikes.map((bike) => asSeenBy(call.actor.id, listed, bike)),
    payment: lot ? { paidWith: getPaymentKind(lot), expiresAt: toIso(lot.expiresAt) } : null,
    balance: balanceOf(means.lots, now),
    trialAvailable: isTrialAvailable(means),
  }
}
