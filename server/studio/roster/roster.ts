import type { Booking } from '@nabda/core/contract/bookings'
import type { Roster, RosterEntry } from '@nabda/core/contract/studio/roster'
import type { ClassFloor } from '@nabda/core/contract/studio/teaching'
import { isLatePromotion, isMinor } from '@nabda/core/rules/attendance'
import { isInServiceAt } from '@nabda/core/rules/room'
import { readSeating, type Seating } from '../../classes/queries'
import type { Context } from '../../context'
import { found } from '../../refusal'
import {
  type BookedRider,
  readBookedRiders,
  readRosterBookings,
  readWaitingRiders,
} from './queries'

export function floorOf(seating: Seating): ClassFloor {
  const bikes = seating.bikes.map((bike) => {
    const { id, number, x, y, feature } = bike
    return { id, number, x, y, feature, inService: isInServiceAt(bike, seating.class.startsAt) }
  })
  return { room: seating.room, bikes }
}

function entryOf({ class: session, ...booking }: Booking, riders: BookedRider[]): RosterEntry {
  const { bookingId, dob, rideNumber, ...rider } = found(
    riders.find((booked) => booked.bookingId === booking.id),
  )
  return {
    ...booking,
    id: bookingId,
    rider,
    rideNumber,
    underEighteen: isMinor(dob, session.startsAt),
    latePromotion: isLatePromotion(booking),
  }
}

export async function readRoster({ db }: Context, classId: string): Promise<Roster> {
  const [seating, bookings, waitlist] = await Promise.all([
    readSeating(db, classId),
    readRosterBookings(db, classId),
    readWaitingRiders(db, classId),
  ])
  const riders = await readBookedRiders(
    db,
    bookings.map((booking) => booking.id),
  )
  const entries = bookings.map((booking) => entryOf(booking, riders))
  return { ...floorOf(seating), class: seating.class, entries, waitlist }
}
