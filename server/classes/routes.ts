import type { classRoutes } from '@nabda/core/contract/classes'
import { type Area, EVERY_MINUTE } from '../area'
import { readBikeMap } from './bikeMap'
import { completeClasses } from './complete'
import { listClasses, readClassDetail } from './timetable'

export const classArea: Area<typeof classRoutes> = {
  handlers: {
    listClasses: async (call, { query }) => ({ classes: await listClasses(call, query) }),
    readClass: (call, { params }) => readClassDetail(call, params.id),
    readBikeMap: (call, { params }) => readBikeMap(call, params.id),
  },
  jobs: { completeClasses: { schedule: EVERY_MINUTE, run: completeClasses } },
}
