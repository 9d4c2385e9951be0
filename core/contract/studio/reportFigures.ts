import { z } from 'zod'
import { id, timestamp } from '../fields'

/** The maximum length of each follow-up list of riders in a report. */
export const RIDER_LIST_LIMIT = 20

const dateSpan = z.object({ from: z.iso.date(), to: z.iso.date() })
const signedAmount = z.string().regex(/^-?\d+\.\d{2}$/)
const namedEntity = z.object({ id, name: z.string(), nameAr: z.string() })
const listedRider = z.object({ id, name: z.string() })

const attendanceTotals = z
  .object({
    classCount: z.int().describe('Completed classes'),
    soldOutCount: z.int().describe('Classes whose rides and no-shows reached their capacity'),
    capacity: z.int().describe('Sum of the capacities frozen at completion'),
    rides: z.int().describe('Bookings with status `booked` or `attended`'),
    noShows: z.int(),
    lateCancels: z.int(),
  })
  .meta({ id: 'AttendanceTotals' })
export type AttendanceTotals = z.infer<typeof attendanceTotals>

const attendanceReport = z.object({
  totals: attendanceTotals,
  series: z.array(dateSpan.extend(attendanceTotals.shape)),
  byTime: z.array(
    z.object({
      weekday: z.int().describe('0 is Sunday'),
      time: z.string().describe('Start time in studio time, `HH:mm`'),
      ...attendanceTotals.shape,
    }),
  ),
  byInstructor: z.array(namedEntity.extend(attendanceTotals.shape)).describe('Fullest first'),
  repeatAbsenteeCount: z.int().describe('Riders with two or more no-shows or late cancels'),
  repeatAbsentees: z.array(listedRider.extend({ noShows: z.int(), lateCancels: z.int() })),
})
export type AttendanceReport = z.infer<typeof attendanceReport>
export type TimeSlot = AttendanceReport['byTime'][number]

const salesTotals = z
  .object({
    orderCount: z.int(),
    grossQar: signedAmount.describe('Orders paid in the period, even if refunded since'),
    refundCount: z.int(),
    refundedQar: signedAmount.describe('Orders refunded in the period, whenever they were paid'),
    netQar: signedAmount,
  })
  .meta({ id: 'SalesTotals' })
export type SalesTotals = z.infer<typeof salesTotals>

const salesReport = z.object({
  totals: salesTotals,
  series: z.array(dateSpan.extend(salesTotals.shape)),
  byProduct: z.array(namedEntity.extend(salesTotals.shape)).describe('Highest net first'),
  byProvider: z
    .array(z.object({ provider: z.string(), ...salesTotals.shape }))
    .describe('Highest net first'),
})
export type SalesReport = z.infer<typeof salesReport>

const trialReport = z.object({
  booked: z.int().describe('Riders with a trial ride, no-show or late cancel in the period'),
  attended: z.int().describe('Those of them who rode'),
  converted: z.int().describe('Those who rode and now have a paid order'),
  unconvertedRiderCount: z.int().describe('Excludes deleted and deactivated accounts'),
  unconvertedRiders: z.array(listedRider.extend({ rodeAt: timestamp })),
})
export type TrialReport = z.infer<typeof trialReport>

const creditReport = z.object({
  outstanding: z.int().describe('Unexpired, unspent credits'),
  riderCount: z.int(),
  purchased: z.int().describe('The part of `outstanding` that came from sales'),
  prepaidQar: signedAmount.describe('What was paid for `purchased`'),
  expiringInWeek: z.int(),
  expiringInMonth: z.int().describe('Excludes `expiringInWeek`'),
  expiringLater: z.int(),
  memberCount: z.int(),
  membersEndingInWeek: z.int(),
  expiringRiders: z.array(listedRider.extend({ credits: z.int(), expiresAt: timestamp })),
})
export type CreditReport = z.infer<typeof creditReport>

export const report = z.object({
  ...dateSpan.shape,
  interval: z.enum(['day', 'week', 'month']).describe('The span of each item of a `series`'),
  attendance: attendanceReport,
  sales: salesReport,
  trials: trialReport,
  credits: creditReport.describe('As of now, whatever the period'),
  previous: z
    .object({ attendance: attendanceTotals, sales: salesTotals })
    .describe('The preceding period of equal length, cut off at the same elapsed time'),
})
export type Report = z.infer<typeof report>
export type ReportInterval = Report['interval']
