import { z } from 'zod'
import { classSummary } from '../classes'
import { id, timestamp } from '../fields'
import { type StaffAction, staffAction } from './staffActions'

export const staffLogCategory = z.enum(['money', 'desk', 'riders', 'studio'])
export type StaffLogCategory = z.infer<typeof staffLogCategory>

export const ACTION_CATEGORIES: Record<StaffAction, StaffLogCategory> = {
  sale_recorded: 'money',
  sale_refunded: 'money',
  credits_adjusted: 'money',
  forfeit_returned: 'money',
  product_saved: 'money',
  checked_in: 'desk',
  no_show_marked: 'desk',
  attendance_undone: 'desk',
  walk_in_booked: 'desk',
  booking_cancelled: 'desk',
  rider_reseated: 'desk',
  class_messaged: 'desk',
  class_created: 'studio',
  class_edited: 'studio',
  class_cancelled: 'studio',
  playlist_edited: 'studio',
  classes_published: 'studio',
  instructor_swapped: 'studio',
  dates_closed: 'studio',
  dates_reopened: 'studio',
  rider_edited: 'riders',
  rider_deactivated: 'riders',
  rider_reactivated: 'riders',
  role_set: 'riders',
  riders_imported: 'riders',
  data_exported: 'riders',
  room_saved: 'studio',
  room_removed: 'studio',
  bike_taken_out: 'studio',
  bike_put_back: 'studio',
  instructor_saved: 'studio',
  instructor_removed: 'studio',
  settings_changed: 'studio',
  waiver_published: 'studio',
}

const account = z.object({
  id,
  name: z.string().nullable().describe('Null if the account is deleted'),
})

export const staffLogEntry = z.object({
  id: z.string(),
  action: staffAction,
  createdAt: timestamp,
  actor: account.nullable().describe('Null for the command line'),
  rider: account.nullable(),
  class: classSummary.pick({ id: true, type: true, typeAr: true, startsAt: true }).nullable(),
  subject: z.string().describe('A room, product or instructor name, a role or an export kind'),
  subjectAr: z.string(),
  amount: z.int().nullable().describe('A count, a credit delta, a bike number or a version'),
  note: z.string().nullable(),
})
export type StaffLogEntry = z.infer<typeof staffLogEntry>
