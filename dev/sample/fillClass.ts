import type { Booking } from '@nabda/core/contract/bookings'
import { isTrialAvailable, payingLot } from '@nabda/core/rules/credits'
import { bookSeat } from '../../server/bookings/book'
import { updateBooking } from '../../server/bookings/queries'
import { freeBikesOf } from '../../server/classes/freeBikes'
import { readSeating } from '../../server/classes/queries'
import { readMeans } from '../../server/credits/queries'
import type { Unit } from '../../server/db/transact'
import { Refusal } from '../../server/refusal'
import { recordDeskSale } from '../../server/studio/sales/deskSales'
import { addToQueue } from '../../server/waitlist/queries'
import type { Chance } from '../chance'

export type Customer = { id: string; productId: string }

type Crowd = { riders: Customer[]; managerId: string; isOver: boolean; chance: Chance }

/** She uses her trial, then buys her usual product whenever she has nothing to pay with. */
async function bookAsSheWould(
  unit: Unit,
  { id: riderId, productId }: Customer,
  seat: { classId: string; bikeId: string; startsAt: string },
  { managerId, chance }: Crowd,
): Promise<Booking | null> {
  const means = await readMeans(unit.db, riderId, unit.now)
  const useTrial = isTrialAvailable(means)
  if (!useTrial && !payingLot(means.lots, seat.startsAt, unit.now)) {
    const method = chance.pick(['card_terminal', 'card_terminal', 'cash', 'transfer'] as const)
    await recordDeskSale(unit, { riderId, productId, method }, managerId)
  }
  try {
    return await bookSeat(unit, { ...seat, riderId, useTrial }, riderId)
  } catch (error) {
    if (error instanceof Refusal) return null
    throw error
  }
}

/** Books riders on the real rules until the bikes run out. The rest wait. */
export async function fillClass(unit: Unit, classId: string, crowd: Crowd): Promise<void> {
  const seating = await readSeating(unit.db, classId)
  const bikes = crowd.chance.shuffled(freeBikesOf(seating))
  for (const rider of crowd.riders) {
    const [bike] = bikes
    if (!bike) {
      const entry = { userId: rider.id, classId, onlyWhileRefundable: false }
      if (!crowd.isOver) await addToQueue(unit, entry, 'back')
      continue
    }
    const seat = { classId, bikeId: bike.id, startsAt: seating.class.startsAt }
    const booking = await bookAsSheWould(unit, rider, seat, crowd)
    if (!booking) continue
    bikes.shift()
    const status = crowd.chance.below(25) === 0 ? 'no_show' : 'attended'
    if (crowd.isOver) await updateBooking(unit.db, booking.id, { status })
  }
}
