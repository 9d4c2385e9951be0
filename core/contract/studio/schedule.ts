import { z } from 'zod'
import { classSummary, dateRange } from '../classes'
import {
  id,
  instant,
  line,
  optionalLine,
  problem,
  prose,
  studioDate,
  timestamp,
  typed,
  wholeNumber,
} from '../fields'
import { route } from '../route'
import { previewOf } from './impact'

export const CLASS_MINUTES = { min: 5, max: 240 }
export const MAX_SERIES_WEEKS = 26
export const MAX_COPY_WEEKS = 8
export const MAX_RANGE_DAYS = 92

export const playlistFields = z.object({
  playlistTitle: optionalLine(80),
  playlistTags: z
    .array(line(30))
    .max(8, problem('too_long'))
    .overwrite((tags) => [...new Set(tags)]),
})

/** All of a class but its start. */
export const classFields = z.object({
  roomId: id,
  instructorId: id,
  type: line(60),
  typeAr: optionalLine(60).optional(),
  description: prose(1000).optional(),
  descriptionAr: prose(1000).optional(),
  durationMin: wholeNumber(CLASS_MINUTES.min, CLASS_MINUTES.max),
  ...playlistFields.partial().shape,
})
export type ClassFields = z.output<typeof classFields>

/** Just those fields, from a class or a form that has more. */
export function fieldsOfClass(source: ClassFields): ClassFields {
  const { roomId, instructorId, durationMin, playlistTitle, playlistTags } = source
  const { type, typeAr, description, descriptionAr } = source
  const texts = { type, typeAr, description, descriptionAr }
  return { ...texts, roomId, instructorId, durationMin, playlistTitle, playlistTags }
}

const timedClass = classFields.extend({ startsAt: instant })

export const classSeries = classFields.extend({
  from: studioDate,
  time: typed.pipe(z.iso.time({ precision: -1, ...problem('out_of_range') })),
  weekdays: z.array(wholeNumber(0, 6)).min(1, problem('required')).max(7).describe('0 is Sunday'),
  weeks: wholeNumber(1, MAX_SERIES_WEEKS),
})

const scheduledClass = classSummary
  .extend({
    description: z.string(),
    descriptionAr: z.string(),
    playlistTitle: z.string(),
    playlistTags: z.array(z.string()),
    roomName: z.string(),
    capacity: z.int(),
    booked: z.int().describe('Active bookings, checked in or not'),
    checkedIn: z.int(),
    waiting: z.int(),
  })
  .meta({ id: 'ScheduledClass' })
export type ScheduledClass = z.infer<typeof scheduledClass>

const classType = z.object({
  type: z.string(),
  typeAr: z.string(),
  description: z.string(),
  descriptionAr: z.string(),
  durationMin: z.int(),
})
export type ClassType = z.infer<typeof classType>

const openingProgress = z.object({
  hasRoom: z.boolean(),
  hasInstructor: z.boolean(),
  hasPrices: z.boolean(),
  hasDetails: z.boolean(),
  lastClassAt: timestamp.nullable().describe('Where the published timetable ends'),
})
export type OpeningProgress = z.infer<typeof openingProgress>

const forfeitChoice = z.object({
  returnForfeits: z.boolean().default(true).describe('To riders who had cancelled late'),
})

const tally = z.object({ done: z.int(), skipped: z.int() }).describe('Numbers of classes')
export type Tally = z.infer<typeof tally>

const editClass = route({
  method: 'PATCH',
  path: '/staff/classes/:id',
  access: 'staff',
  summary: 'Edit a class. Its riders hear of a new time, instructor or room',
  body: timedClass.partial(),
  reply: scheduledClass,
  errors: ['room_busy', 'instructor_busy', 'class_cancelled', 'class_started'],
})

const cancelClass = route({
  method: 'POST',
  path: '/staff/classes/:id/cancel',
  access: 'staff',
  summary: 'Cancel a class, refunding and telling its riders',
  body: forfeitChoice,
  reply: scheduledClass,
  errors: ['class_cancelled', 'class_is_over'],
})

const publishSeries = route({
  method: 'POST',
  path: '/staff/schedule/series',
  access: 'staff',
  summary: 'Publish a class on chosen weekdays for some weeks, leaving out clashes',
  body: classSeries,
  reply: tally,
})

const copyWeek = route({
  method: 'POST',
  path: '/staff/schedule/copy',
  access: 'staff',
  summary: "Copy a week's classes to one or more weeks, leaving out clashes",
  body: z.object({
    source: studioDate.describe('Any day of the week to copy. Weeks start on Sunday'),
    target: studioDate.describe('Any day of the first week to fill'),
    weeks: wholeNumber(1, MAX_COPY_WEEKS).default(1),
    includeCancelled: z.boolean().default(false),
  }),
  reply: tally,
})

const swapInstructor = route({
  method: 'POST',
  path: '/staff/schedule/swap',
  access: 'staff',
  summary: "Give an instructor's coming classes in a range to another, leaving out clashes",
  body: dateRange(MAX_RANGE_DAYS).and(
    z
      .object({ instructorId: id, substituteId: id })
      .refine((swap) => swap.instructorId !== swap.substituteId, {
        path: ['substituteId'],
        ...problem('repeated'),
      }),
  ),
  reply: tally,
})

const closeDates = route({
  method: 'POST',
  path: '/staff/schedule/close',
  access: 'staff',
  summary: 'Cancel every coming class in a range of dates, and keep series and copies off them',
  body: dateRange(MAX_RANGE_DAYS).and(forfeitChoice),
  reply: tally,
})

export const scheduleRoutes = {
  readOpeningProgress: route({
    method: 'GET',
    path: '/staff/opening',
    access: 'staff',
    summary: 'What the studio has set up so far',
    reply: openingProgress,
  }),
  readSchedule: route({
    method: 'GET',
    path: '/staff/schedule',
    access: 'staff',
    summary: 'Up to 62 days of classes with how full they are, cancelled ones too',
    query: dateRange(62),
    reply: z.object({ classes: z.array(scheduledClass), closedDays: z.array(z.iso.date()) }),
  }),
  readScheduledClass: route({
    method: 'GET',
    path: '/staff/classes/:id',
    access: 'staff',
    summary: 'One class, with all that staff can edit',
    reply: scheduledClass,
  }),
  listClassTypes: route({
    method: 'GET',
    path: '/staff/class-types',
    access: 'staff',
    summary: 'The types of the latest classes, the most used first',
    reply: z.object({ types: z.array(classType) }),
  }),
  createClass: route({
    method: 'POST',
    path: '/staff/classes',
    access: 'staff',
    summary: 'Publish one class',
    body: timedClass,
    reply: scheduledClass,
    creates: true,
    errors: ['room_busy', 'instructor_busy'],
  }),
  editClass,
  previewEditClass: previewOf(editClass),
  cancelClass,
  previewCancelClass: previewOf(cancelClass),
  publishSeries,
  previewPublishSeries: previewOf(publishSeries),
  copyWeek,
  previewCopyWeek: previewOf(copyWeek),
  swapInstructor,
  previewSwapInstructor: previewOf(swapInstructor),
  closeDates,
  previewCloseDates: previewOf(closeDates),
  reopenDates: route({
    method: 'POST',
    path: '/staff/schedule/reopen',
    access: 'staff',
    summary: 'Let series and copies use closed dates again. Cancelled classes stay cancelled',
    body: dateRange(MAX_RANGE_DAYS),
  }),
}
