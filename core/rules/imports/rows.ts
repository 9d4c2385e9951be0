import { profileFields } from '../../contract/account'
import { createProblem, type ImportProblem } from '../../contract/studio/importProblems'
import type { DateOrder, ImportField } from '../../contract/studio/imports'
import { isBlankCell, normalizeCell } from './cells'
import type { ColumnMap } from './columns'
import {
  isGarbled,
  isRoundedNumber,
  parseEmailCell,
  parsePhoneCell,
  type PersonName,
  splitFullName,
} from './contacts'
import { type ParsedLot, parseLots, type RowValues } from './lots'
import { parseInteger } from './numbers'

export type SourceRow = {
  row: number
  values: RowValues
  /** Equal for two rows only if all their cells are, including the columns that are not imported. */
  fingerprint: string
  /** The first value beyond the last header. */
  extraCell?: string
}

export type ParsedRow = PersonName & {
  row: number
  fingerprint: string
  riderId: string | null
  email: string | null
  phone: string | null
  lots: ParsedLot[]
  visitCount: number
  /** She has bought or ridden before, so she gets no trial. */
  hasHistory: boolean
  problems: ImportProblem[]
}

// Longer than any valid value. It bounds the time that the patterns spend on one cell.
const MAX_VALUE_LENGTH = 300
const MAX_VISIT_COUNT = 100_000
const NO_MEMBERSHIP = /^(no|false|0|no membership|non-?member|لا|بدون)$/i

export function extractValues(cells: string[], columns: ColumnMap): RowValues {
  const values: RowValues = {}
  for (const [field, indexes] of Object.entries(columns)) {
    const candidates = indexes.map((index) => normalizeCell(cells[index] ?? ''))
    const value = candidates.find((cell) => !isBlankCell(cell)) ?? ''
    values[field as ImportField] = value.slice(0, MAX_VALUE_LENGTH)
  }
  if (NO_MEMBERSHIP.test(values.membership ?? '')) values.membership = ''
  return values
}

function parseName({ fullName, firstName, lastName }: RowValues): PersonName {
  if (fullName) return splitFullName(fullName)
  return { firstName: firstName || null, lastName: lastName || null }
}

function findNameProblem(row: number, name: PersonName): ImportProblem | undefined {
  for (const field of ['firstName', 'lastName'] as const) {
    const part = name[field]
    if (part === null) continue
    if (isGarbled(part)) return createProblem(row, 'name_garbled', part)
    if (!profileFields.shape[field].safeParse(part).success) {
      return createProblem(row, 'name_invalid', part)
    }
  }
  return undefined
}

export function parseRow(source: SourceRow, dateOrder: DateOrder | null): ParsedRow {
  const { row, values, fingerprint, extraCell } = source
  const problems: ImportProblem[] = []
  if (extraCell) problems.push(createProblem(row, 'extra_cells', extraCell))

  const email = values.email ? parseEmailCell(values.email) : null
  if (!email) {
    problems.push(
      createProblem(row, values.email ? 'email_invalid' : 'email_missing', values.email),
    )
  }

  const name = parseName(values)
  const nameProblem = findNameProblem(row, name)
  if (nameProblem) problems.push(nameProblem)

  const { lots, problem: lotProblem } = parseLots(row, values, dateOrder)
  if (lotProblem) problems.push(lotProblem)

  const phone = values.phone ? parsePhoneCell(values.phone) : null
  if (values.phone && !phone) {
    const code = isRoundedNumber(values.phone) ? 'phone_rounded' : 'phone_invalid'
    problems.push(createProblem(row, code, values.phone))
  }

  const visits = values.visits ? parseInteger(values.visits) : 0
  const hasValidVisits = visits !== null && visits >= 0 && visits <= MAX_VISIT_COUNT
  if (!hasValidVisits) problems.push(createProblem(row, 'visits_invalid', values.visits))

  const hasVisited = visits !== 0 || /[1-9]/.test(values.lastVisit ?? '')
  const hasMembership = Boolean(values.membership || values.membershipExpiry)
  return {
    row,
    fingerprint,
    riderId: values.riderId?.toLowerCase() ?? null,
    email,
    firstName: name.firstName,
    lastName: name.lastName,
    phone,
    lots,
    visitCount: hasValidVisits ? visits : 0,
    hasHistory: lots.length > 0 || hasMembership || hasVisited,
    problems,
  }
}

/** A skipped row is reported once, by its first error. */
export function findRowError({ problems }: ParsedRow): ImportProblem | undefined {
  return problems.find((problem) => problem.skipped)
}
