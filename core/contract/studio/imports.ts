import { z } from 'zod'
import { studioDate } from '../fields'
import { route } from '../route'
import { importProblem } from './importProblems'

export const MAX_IMPORT_ROWS = 50_000
export const MAX_IMPORT_MEGABYTES = 16
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024
export const DEFAULT_IMPORT_VALIDITY_DAYS = 90

const dateOrder = z.enum(['dmy', 'mdy'])
export type DateOrder = z.infer<typeof dateOrder>

export const importOptions = z.object({
  dateOrder: dateOrder.optional().describe('Needed only where no date in the file settles it'),
  expiresOn: studioDate
    .optional()
    .describe(`For credits with no expiry. Left out, in ${DEFAULT_IMPORT_VALIDITY_DAYS} days`),
})
export type ImportOptions = z.output<typeof importOptions>

const importField = z.enum([
  'riderId',
  'email',
  'firstName',
  'lastName',
  'fullName',
  'phone',
  'credits',
  'expiry',
  'membership',
  'membershipExpiry',
  'visits',
  'lastVisit',
])
export type ImportField = z.infer<typeof importField>

const importedRider = z
  .object({
    row: z.int(),
    email: z.string(),
    firstName: z.string().nullable(),
    lastName: z.string().nullable(),
    phone: z.string().nullable(),
    credits: z.int().describe('-1 is a membership'),
    expiresOn: z.iso.date().nullable(),
    outcome: z.enum(['created', 'updated', 'unchanged']).describe('What happens to her account'),
  })
  .meta({ id: 'ImportedRider' })
export type ImportedRider = z.infer<typeof importedRider>

const importTotals = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  credits: z.int(),
  memberships: z.int(),
  undatedLots: z.int().describe('Packs and memberships that take defaultExpiresOn'),
  skippedRows: z.int(),
})
export type ImportTotals = z.infer<typeof importTotals>

const ambiguousDate = z.object({ text: z.string(), dmy: z.iso.date(), mdy: z.iso.date() })
export type AmbiguousDate = z.infer<typeof ambiguousDate>

const importReport = z
  .object({
    riders: z.array(importedRider).describe('A rider with several packs has an entry for each'),
    problems: z.array(importProblem),
    totals: importTotals.describe('Riders by outcome, and what this run adds'),
    columns: z.array(z.object({ header: z.string(), field: importField.nullable() })),
    ambiguousDate: ambiguousDate.nullable().describe('An example, if the file needs dateOrder'),
    defaultExpiresOn: z.iso.date(),
  })
  .meta({ id: 'ImportReport' })
export type ImportReport = z.infer<typeof importReport>

const importProgress = z.object({ processedCount: z.int(), totalCount: z.int() })
export type ImportProgress = z.infer<typeof importProgress>

export const importRoutes = {
  importRiders: route({
    method: 'POST',
    path: '/staff/imports/riders',
    access: 'staff',
    summary: 'Preview a CSV list of riders and their credits, or import it with commit=true',
    query: importOptions.extend({
      commit: z.stringbool({ truthy: ['true'], falsy: ['false'] }).default(false),
    }),
    upload: { mediaTypes: ['text/csv'], maxBytes: MAX_IMPORT_BYTES },
    reply: importReport,
    errors: [
      'import_not_csv',
      'import_bad_encoding',
      'import_malformed',
      'import_no_email_column',
      'import_duplicate_column',
      'import_empty',
      'import_too_many_rows',
    ],
  }),
  readImportProgress: route({
    method: 'GET',
    path: '/staff/imports/progress',
    access: 'staff',
    summary: 'How many riders the running imports have processed. Null if none is running',
    reply: z.object({ progress: importProgress.nullable() }),
  }),
}
