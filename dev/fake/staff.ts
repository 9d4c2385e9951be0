import type { ScheduledClass } from '@nabda/core/contract/studio/schedule'
import { featureOf } from '@nabda/core/rules/room'
import { toIso } from '@nabda/core/rules/time'
import { activeIn } from './classes'
import { refund } from './seats'
import { byId, type FakeRoutes, newId } from './state'

function added<Row>(rows: Row[], row: Row): Row {
  rows.push(row)
  return row
}

export const staffRoutes = {
  createRoom: (state, { body }) => {
    const id = newId()
    const bikes = body.bikes.map((bike) => ({
      ...{ ...bike, id: newId(), roomId: id, inService: true, outUntil: null },
      feature: featureOf(bike, body.bikes, body.markers),
    }))
    return added(state.rooms, { ...body, id, bikes, revision: 1 })
  },

  createInstructor: (state, { body }) =>
    added(state.instructors, {
      ...{
        id: newId(),
        userId: null,
        nameAr: '',
        bio: '',
        bioAr: '',
        photoUrl: null,
        comingClasses: 0,
      },
      ...body,
      email: null,
    }),

  createProduct: (state, { body }) =>
    added(state.products, {
      id: newId(),
      nameAr: '',
      active: true,
      storeId: `product_${state.products.length}`,
      ...body,
    }),

  createClass: (state, { body }) => {
    const room = byId(state.rooms, body.roomId)
    return added<ScheduledClass>(state.classes, {
      ...{ typeAr: '', description: '', descriptionAr: '', playlistTitle: '', playlistTags: [] },
      ...body,
      ...{
        id: newId(),
        status: 'scheduled',
        startsAt: toIso(body.startsAt),
        booked: 0,
        checkedIn: 0,
        waiting: 0,
      },
      instructor: byId(state.instructors, body.instructorId),
      roomName: room.name,
      capacity: room.bikes.length,
    })
  },

  cancelClass: (state, { params }) => {
    for (const booking of activeIn(state, params.id)) refund(state, booking, 'class_cancelled')
    state.waiting = state.waiting.filter(({ classId }) => classId !== params.id)
    return Object.assign(byId(state.classes, params.id), { status: 'cancelled' } as const)
  },
} satisfies FakeRoutes
