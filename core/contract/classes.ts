import { z } from 'zod'
import { studioDaysBetween } from '../rules/time'
import { id, problem, studioDate, timestamp } from './fields'
import { route } from './route'

export type DateRange = { from: string; to: string }

/** Studio dates, both included. */
export function dateRange(maxDays: number): z.ZodType<DateRange, DateRange> {
  return z
    .object({ from: studioDate, to: studioDate })
    .refine(({ from, to }) => from <= to && studioDaysBetween(from, to) < maxDays, {
      path: ['to'],
      ...problem('bad_range'),
    })
}

/** A field that ends in `Ar` is the Arabic version, and empty where staff gave none. */
export const classSummary = z
  .object({
    id,
    roomId: id,
    instructorId: id,
    type: z.string(),
    typeAr: z.string(),
    startsAt: timestamp,
    durationMin: z.int(),
    status: z.enum(['scheduled', 'cancelled', 'completed']),
    instructor: z.object({
      name: z.string(),
      nameAr: z.string(),
      photoUrl: z.string().nullable().describe('A path on this server'),
    }),
  })
  .meta({ id: 'ClassSummary' })
export type ClassSummary = z.infer<typeof classSummary>

const ridingFriend = z.object({
  id,
  firstName: z.string(),
  initials: z.string(),
  bikeNumber: z.int(),
})

/** A class as one rider sees it. */
export const timetableClass = classSummary
  .extend({
    playlistTitle: z.string(),
    playlistTags: z.array(z.string()),
    capacity: z.int(),
    spotsLeft: z.int(),
    opensAt: timestamp,
    cancelBy: timestamp.describe('When free cancelling ends for a booking made now'),
    friends: z.array(ridingFriend).describe('Only friends who share their bookings'),
    myBooking: z.object({ id, bikeNumber: z.int() }).nullable(),
    myWaitlistPosition: z.int().nullable(),
  })
  .meta({ id: 'TimetableClass' })
export type TimetableClass = z.infer<typeof timetableClass>

const classDetail = timetableClass.extend({
  description: z.string(),
  descriptionAr: z.string(),
  instructorBio: z.string(),
  instructorBioAr: z.string(),
  waitlistLength: z.int(),
})
export type ClassDetail = z.infer<typeof classDetail>

export const marker = z.object({
  kind: z.enum(['podium', 'fan', 'door']),
  x: z.int(),
  y: z.int(),
  width: z.int(),
})

export const roomPlan = z
  .object({ id, name: z.string(), cols: z.int(), rows: z.int(), markers: z.array(marker) })
  .meta({ id: 'RoomPlan' })
export type RoomPlan = z.infer<typeof roomPlan>

export const placedBike = z.object({
  id,
  number: z.int(),
  x: z.int(),
  y: z.int(),
  feature: z.enum(['none', 'fan', 'door', 'front']),
})

const mapBike = placedBike.extend({
  state: z.enum(['free', 'taken', 'friend', 'yours', 'out_of_service']),
  initials: z.string().optional(),
})
export type MapBike = z.infer<typeof mapBike>

const bikeMap = z.object({
  class: timetableClass,
  room: roomPlan,
  bikes: z.array(mapBike),
  payment: z
    .object({ paidWith: z.enum(['credit', 'membership']), expiresAt: timestamp })
    .nullable()
    .describe('What Confirm would spend'),
  balance: z.int(),
  trialAvailable: z.boolean(),
})
export type BikeMap = z.infer<typeof bikeMap>

export const classRoutes = {
  listClasses: route({
    method: 'GET',
    path: '/classes',
    access: 'rider',
    summary: 'The timetable, up to 62 days of it, without cancelled classes',
    query: dateRange(62),
    reply: z.object({ classes: z.array(timetableClass) }),
  }),
  readClass: route({
    method: 'GET',
    path: '/classes/:id',
    access: 'rider',
    summary: 'One class',
    reply: classDetail,
  }),
  readBikeMap: route({
    method: 'GET',
    path: '/classes/:id/bikes',
    access: 'rider',
    summary: "The room, each bike's state, and what would pay",
    reply: bikeMap,
  }),
}
