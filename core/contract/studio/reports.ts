import { z } from 'zod'
import { dateRange } from '../classes'
import { problem, studioDate } from '../fields'
import { serialCursor, serialPageQuery } from '../paging'
import { route } from '../route'
import { report } from './reportFigures'
import { staffLogCategory, staffLogEntry } from './staffLog'

const MAX_REPORT_DAYS = 366

export const reportPeriod = dateRange(MAX_REPORT_DAYS)

export const exportKind = z.enum(['riders', 'orders', 'attendance', 'ledger'])
export type ExportKind = z.infer<typeof exportKind>

const exportQuery = z
  .object({ kind: exportKind, from: studioDate.optional(), to: studioDate.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, { path: ['to'], ...problem('bad_range') })

export const reportRoutes = {
  readReport: route({
    method: 'GET',
    path: '/staff/report',
    access: 'staff',
    summary: 'Occupancy, sales, no-shows, trial conversion and outstanding credits for a period',
    query: reportPeriod,
    reply: report,
  }),
  exportCsv: route({
    method: 'GET',
    path: '/staff/export',
    access: 'staff',
    summary: 'Stream a CSV export. An omitted date is unbounded, and `riders` ignores both dates',
    query: exportQuery,
    download: 'text/csv',
    errors: ['export_busy'],
  }),
  listStaffLog: route({
    method: 'GET',
    path: '/staff/log',
    access: 'staff',
    summary: 'A page of staff actions, newest first',
    query: z.object({
      category: staffLogCategory.optional(),
      ...serialPageQuery.shape,
    }),
    reply: z.object({
      entries: z.array(staffLogEntry),
      cursor: serialCursor,
    }),
  }),
}
