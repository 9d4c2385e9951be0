import type { ClassSummary } from '@nabda/core/contract/classes'
import type { BookingFacts } from '@nabda/core/rules/booking'
import { endOf } from '@nabda/core/rules/time'
import { sql } from 'kysely'
import { WAIVER_CURRENT } from '../account/queries'
import { classSummaryJson } from '../classes/queries'
import { HAS_EVER_PAID, spendableLots } from '../credits/queries'
import { isActive, rowsOf, toJsonParameter } from '../db/fragments'
import type { Reader } from '../db/transact'
import { found } from '../refusal'

type Bike = BookingFacts['bike'] & { id: string; number: number }

export type EntryFacts = Omit<BookingFacts, 'bike'> & {
  riderId: string
  class: ClassSummary
  cancelWindowHours: number
  bike: Bike | null
  /** Whether she has a booking of any status in the class. */
  hasBookedClass: boolean
}

export type SeatFacts = EntryFacts & { bike: Bike }

type Entry = { riderId: string; classId: string; bikeId?: string }

/**
 * Reads the inputs of the booking rules for each of `entries`, in one statement. An element is
 * undefined if its class or rider does not exist.
 */
export async function readEntryFactsBatch(
  { db, now }: Reader,
  entries: Entry[],
): Promise<(EntryFacts | undefined)[]> {
  const inputs = entries.map(({ riderId, classId, bikeId }, index) => ({
    index,
    riderId,
    classId,
    bikeId,
  }))
  const rows = await rowsOf(
    db,
    sql<Omit<EntryFacts, 'session' | 'riderId'> & { index: number }>`
      select input.index, facts.*
      from json_to_recordset(${toJsonParameter(inputs)})
        input(index int, "riderId" uuid, "classId" uuid, "bikeId" uuid), lateral (
      select ${classSummaryJson} as class, s.cancel_window_hours,
        json_build_object('bookingOpensDays', s.booking_opens_days,
          'maxUpcomingBookings', s.max_upcoming_bookings) as settings,
        json_build_object('firstName', u.first_name, 'lastName', u.last_name, 'phone', u.phone,
          'dob', u.dob, 'emergencyContact', u.emergency_contact,
          'womanConfirmed', u.woman_confirmed, 'deactivated', u.deactivated_at is not null,
          'waiverCurrent', ${sql.raw(WAIVER_CURRENT)}, 'trialUsed', u.trial_used,
          'hasEverPaid', ${sql.raw(HAS_EVER_PAID)}) as rider,
        ${spendableLots(now)} as lots,
        exists (select from bookings b
          where b.user_id = u.id and b.ends_at = c.ends_at and b.class_id = c.id) as has_booked_class,
        (select coalesce(json_agg(json_build_object(
            'classId', b.class_id, 'startsAt', b.starts_at, 'endsAt', b.ends_at)), '[]')
          from bookings b where b.user_id = u.id and b.ends_at > ${now} and ${isActive('b')}) as diary,
        (select json_build_object('id', k.id, 'number', k.number, 'inService', k.in_service,
            'outUntil', k.out_until, 'taken', exists (
              select from bookings b where b.class_id = c.id and b.bike_id = k.id and ${isActive('b')}))
          from bikes k
          where k.id = input."bikeId" and k.room_id = c.room_id and k.retired_at is null) as bike
      from classes c join instructors i on i.id = c.instructor_id, users u, settings s
      where c.id = input."classId" and u.id = input."riderId" and u.deleted_at is null
      limit 1) facts`,
  )
  return inputs.map(({ index, riderId }) => {
    const facts = rows.find((row) => row.index === index)
    return facts && { ...facts, riderId, session: { ...facts.class, endsAt: endOf(facts.class) } }
  })
}

export async function readEntryFacts(reader: Reader, entry: Entry): Promise<EntryFacts> {
  const [facts] = await readEntryFactsBatch(reader, [entry])
  return found(facts)
}

export async function readSeatFacts(
  reader: Reader,
  seat: Entry & { bikeId: string },
): Promise<SeatFacts> {
  const facts = await readEntryFacts(reader, seat)
  return { ...facts, bike: found(facts.bike) }
}
