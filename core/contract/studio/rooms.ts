import { z } from 'zod'
import {
  type Layout,
  layoutFault,
  MAX_BIKE_NUMBER,
  MAX_BIKES,
  MAX_GRID_SIDE,
  MAX_MARKERS,
} from '../../rules/layout'
import { marker, placedBike, roomPlan } from '../classes'
import { id, instant, line, problem, timestamp, wholeNumber } from '../fields'
import { route } from '../route'
import { previewOf } from './impact'

const side = wholeNumber(1, MAX_GRID_SIDE)
const cell = z.object({
  x: wholeNumber(0, MAX_GRID_SIDE - 1),
  y: wholeNumber(0, MAX_GRID_SIDE - 1),
})
export const bikeFields = cell.extend({ number: wholeNumber(1, MAX_BIKE_NUMBER) })

function bikesOf<Bike extends z.ZodType>(bike: Bike): z.ZodArray<Bike> {
  return z.array(bike).min(1, problem('required')).max(MAX_BIKES, problem('too_long'))
}

const markers = z
  .array(cell.extend({ kind: marker.shape.kind, width: side.default(1) }))
  .max(MAX_MARKERS, problem('too_long'))

export const roomName = z.object({ name: line(60) })
const roomFields = roomName.extend({ cols: side, rows: side })

function checkLayout({ value, issues }: z.core.ParsePayload<Layout>): void {
  const fault = issues.length === 0 && layoutFault(value)
  if (fault) issues.push({ code: 'custom', input: value, path: fault.path, message: fault.problem })
}

const studioBike = placedBike
  .extend({
    roomId: id,
    inService: z.boolean(),
    outUntil: timestamp.nullable().describe('When an outage ends by itself'),
  })
  .meta({ id: 'StudioBike' })
export type StudioBike = z.infer<typeof studioBike>

const studioRoom = roomPlan
  .extend({ revision: z.int(), bikes: z.array(studioBike) })
  .meta({ id: 'StudioRoom' })
export type StudioRoom = z.infer<typeof studioRoom>

const saveRoom = route({
  method: 'PUT',
  path: '/staff/rooms/:id',
  access: 'staff',
  summary: "Replace a room's layout. A bike with no id is added, and one left out is retired",
  body: roomFields
    .extend({
      revision: wholeNumber(1, 1_000_000_000).describe('Of the layout that was edited'),
      bikes: bikesOf(bikeFields.extend({ id: id.optional() })),
      markers,
    })
    .check(checkLayout),
  reply: studioRoom,
  errors: ['room_changed'],
})

const setBikeService = route({
  method: 'PATCH',
  path: '/staff/bikes/:id',
  access: 'staff',
  summary: 'Take a bike out of service, reseating its riders, or put it back',
  body: z.object({
    inService: z.boolean(),
    outUntil: instant.nullish().describe('Classes from then on keep the bike'),
  }),
  reply: studioBike,
})

export const roomRoutes = {
  listRooms: route({
    method: 'GET',
    path: '/staff/rooms',
    access: 'staff',
    summary: 'The rooms, with their bikes',
    reply: z.object({ rooms: z.array(studioRoom) }),
  }),
  createRoom: route({
    method: 'POST',
    path: '/staff/rooms',
    access: 'staff',
    summary: 'Add a room. Cells count from 0',
    body: roomFields
      .extend({ bikes: bikesOf(bikeFields), markers: markers.default([]) })
      .check(checkLayout),
    reply: studioRoom,
    creates: true,
  }),
  saveRoom,
  previewSaveRoom: previewOf(saveRoom),
  retireRoom: route({
    method: 'DELETE',
    path: '/staff/rooms/:id',
    access: 'staff',
    summary: 'Retire a room that has no coming class. Past classes keep it',
    errors: ['room_has_classes'],
  }),
  setBikeService,
  previewSetBikeService: previewOf(setBikeService),
}
