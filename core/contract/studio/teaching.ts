import { z } from 'zod'
import { classSummary, dateRange, placedBike, roomPlan } from '../classes'
import { id } from '../fields'
import { route } from '../route'
import { playlistFields } from './schedule'

/** The room as it stands for one class. */
export const classFloor = z.object({
  room: roomPlan,
  bikes: z.array(placedBike.extend({ inService: z.boolean() })),
})
export type ClassFloor = z.infer<typeof classFloor>

/** Both are null before she has set up her profile, and after she has deleted her account. */
export const riderName = z.object({
  firstName: z.string().nullable(),
  lastName: z.string().nullable(),
})
export type RiderName = z.infer<typeof riderName>

const taughtClass = classSummary
  .extend({ playlistTitle: z.string(), playlistTags: z.array(z.string()), booked: z.int() })
  .meta({ id: 'TaughtClass' })
export type TaughtClass = z.infer<typeof taughtClass>

const taughtRider = riderName.extend({ bikeId: id, bikeNumber: z.int(), firstRide: z.boolean() })
export type TaughtRider = z.infer<typeof taughtRider>

const taughtRoster = classFloor.extend({ class: taughtClass, riders: z.array(taughtRider) })
export type TaughtRoster = z.infer<typeof taughtRoster>

export const teachingRoutes = {
  listTaughtClasses: route({
    method: 'GET',
    path: '/instructor/classes',
    access: 'instructor',
    summary: 'The classes that she teaches, without cancelled ones',
    query: dateRange(62),
    reply: z.object({
      linked: z.boolean().describe('Whether staff have linked her account to an instructor'),
      classes: z.array(taughtClass),
    }),
  }),
  readTaughtRoster: route({
    method: 'GET',
    path: '/instructor/classes/:id/roster',
    access: 'instructor',
    summary: 'Names, bikes and first rides in a class of her own',
    reply: taughtRoster,
  }),
  editPlaylist: route({
    method: 'PUT',
    path: '/instructor/classes/:id/playlist',
    access: 'instructor',
    summary: 'Change the playlist of a class of her own',
    body: playlistFields,
    reply: taughtClass,
    errors: ['class_cancelled', 'class_is_over'],
  }),
}
