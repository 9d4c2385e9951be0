import type { Database } from '../../../db/connect'
import { formatStudioDateTime, formatUserName, isInRange, type TimeRange } from '../sharedQueries'
import { generateCsv } from './csv'
import {
  BOOKING_STATUS_LABELS,
  CANCEL_REASON_LABELS,
  DELETED_ACCOUNT,
  formatBoolean,
  PAID_WITH_LABELS,
} from './labels'

/** Every booking, in any status, of the classes that start in `range`. */
export function generateAttendanceCsv(
  { db, pool }: Database,
  range: TimeRange,
): AsyncGenerator<string> {
  const query = db
    .selectFrom('classes as c')
    .innerJoin('instructors as i', 'i.id', 'c.instructorId')
    .innerJoin('rooms as r', 'r.id', 'c.roomId')
    .innerJoin('bookings as b', 'b.classId', 'c.id')
    .innerJoin('bikes', 'bikes.id', 'b.bikeId')
    .innerJoin('users as u', 'u.id', 'b.userId')
    .select(['b.status', 'b.paidWith', 'b.fromWaitlist', 'b.cancelReason', 'b.forfeitReturned'])
    .select(['b.userId', 'u.email', 'c.type', 'i.name as instructorName', 'r.name as roomName'])
    .select([
      'bikes.number as bikeNumber',
      formatUserName('u').as('riderName'),
      formatStudioDateTime('c.starts_at').as('startsAt'),
      formatStudioDateTime('b.created_at').as('bookedAt'),
      formatStudioDateTime('b.cancelled_at').as('cancelledAt'),
    ])
    .where(isInRange('c.starts_at', range))
    .orderBy('c.startsAt')
    .orderBy('c.id')
    .orderBy('bikes.number')
    .orderBy('b.createdAt')
  return generateCsv(pool, query.compile(), {
    'Class start': (row) => row.startsAt,
    Class: (row) => row.type,
    Instructor: (row) => row.instructorName,
    Room: (row) => row.roomName,
    Bike: (row) => row.bikeNumber,
    Rider: (row) => row.riderName ?? DELETED_ACCOUNT,
    'E-mail': (row) => row.email,
    Status: (row) => BOOKING_STATUS_LABELS[row.status],
    'Paid with': (row) => PAID_WITH_LABELS[row.paidWith],
    'From waitlist': (row) => formatBoolean(row.fromWaitlist),
    Booked: (row) => row.bookedAt,
    Cancelled: (row) => row.cancelledAt,
    'Cancel reason': (row) => row.cancelReason && CANCEL_REASON_LABELS[row.cancelReason],
    'Forfeit returned': (row) => formatBoolean(row.forfeitReturned),
    'Rider ID': (row) => row.userId,
  })
}
