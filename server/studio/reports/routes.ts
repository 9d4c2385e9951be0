import type { reportRoutes } from '@nabda/core/contract/studio/reports'
import type { Area } from '../../area'
import { exportCsv } from './exports/exportCsv'
import { readReport } from './report'
import { listStaffLog } from './staffLogQueries'

export const reportArea: Area<typeof reportRoutes> = {
  handlers: {
    readReport: (call, { query }) => readReport(call, query),
    exportCsv,
    listStaffLog: (call, { query }) => listStaffLog(call.db, query),
  },
}
