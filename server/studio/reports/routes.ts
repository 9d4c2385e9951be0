import type { reportRoutes } from '@nabda/core/contract/studio/reports'
import type { Area } from '../../area'
import { exportCsv } from './exports/exportCsv'
import { listStaffLog } from './listStaffLog'
import { readReport } from './report'

export const reportArea: Area<typeof reportRoutes> = {
  handlers: {
    readReport: (call, { query }) => readReport(call, query),
    exportCsv,
    listStaffLog,
  },
}
