import { createProblem, type ImportProblem } from '@nabda/core/contract/studio/importProblems'
import {
  DEFAULT_IMPORT_VALIDITY_DAYS,
  type ImportField,
  type ImportOptions,
  type ImportReport,
} from '@nabda/core/contract/studio/imports'
import { inferDateOrder } from '@nabda/core/rules/imports/dates'
import type { RowGroup } from '@nabda/core/rules/imports/ownership'
import type { ImportDates } from '@nabda/core/rules/imports/lotPlan'
import { findRowError, parseRow, type SourceRow } from '@nabda/core/rules/imports/rows'
import { addStudioDays, studioDateOf } from '@nabda/core/rules/time'
import { badField, Refusal } from '../../refusal'
import { iterateBatches } from './batches'
import { decodeFile } from './csv'
import { findHeader, type Header } from './header'
import { readSourceRows } from './sourceRows'

/** A parsed file, not yet compared with the database. */
export type ClientList = Pick<ImportReport, 'columns' | 'ambiguousDate'> & {
  dates: ImportDates
  groups: RowGroup[]
  /** Those of the header, and of the rows that have no valid address and so no group. */
  problems: ImportProblem[]
}

const PARSE_BATCH_SIZE = 100

// Excel reads this line as a setting, and does not show it as a row.
const DELIMITER_DIRECTIVE = /^"?sep=."?(\r\n|\r|\n)/i

function resolveDates({ expiresOn }: ImportOptions, now: Date): ImportDates {
  const today = studioDateOf(now)
  if (expiresOn && expiresOn < today) throw badField('expiresOn', 'in_the_past')
  return {
    today,
    defaultExpiresOn: expiresOn ?? addStudioDays(today, DEFAULT_IMPORT_VALIDITY_DAYS),
  }
}

function describeColumns({ names, columns }: Header): ClientList['columns'] {
  const fields = Object.keys(columns) as ImportField[]
  return names
    .map((header, index) => ({
      header,
      field: fields.find((field) => columns[field]?.includes(index)) ?? null,
    }))
    .filter(({ header }) => header !== '')
}

function collectDateCells(rows: SourceRow[]): Set<string> {
  return new Set(rows.flatMap(({ values }) => [values.expiry ?? '', values.membershipExpiry ?? '']))
}

export async function parseClientList(
  file: Uint8Array,
  options: ImportOptions,
  now: Date,
): Promise<ClientList> {
  const dates = resolveDates(options, now)
  const text = decodeFile(file).replace(DELIMITER_DIRECTIVE, '').trimEnd()
  if (text === '') throw new Refusal('import_empty')
  const bytes = Buffer.from(text)
  const header = await findHeader(bytes)
  const sourceRows = await readSourceRows(bytes, header)
  if (sourceRows.length === 0) throw new Refusal('import_empty')

  const columns = describeColumns(header)
  const problems: ImportProblem[] = []
  if (!header.columns.credits && columns.some(({ field }) => field === null)) {
    problems.push(createProblem(header.row, 'no_credits_column'))
  }

  const { dateOrder, ambiguousDate } = inferDateOrder(collectDateCells(sourceRows))
  const groups = new Map<string, RowGroup>()
  for await (const batch of iterateBatches(sourceRows, PARSE_BATCH_SIZE)) {
    for (const source of batch) {
      const parsed = parseRow(source, options.dateOrder ?? dateOrder)
      const { email } = parsed
      const error = findRowError(parsed)
      if (email) {
        const group = groups.get(email) ?? { email, rows: [] }
        group.rows.push(parsed)
        groups.set(email, group)
      } else if (error) {
        problems.push(error)
      }
    }
  }
  return { dates, groups: [...groups.values()], problems, columns, ambiguousDate }
}
