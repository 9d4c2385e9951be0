import { createProblem, type ImportProblem } from '../../contract/studio/importProblems'
import { foldText } from './cells'
import type { PersonName } from './contacts'
import { findRowError, type ParsedRow } from './rows'

/** All the rows that have one e-mail address, in file order. */
export type RowGroup = { email: string; rows: ParsedRow[] }

// An address on more rows than this is a placeholder that the desk enters for clients with none.
const MAX_ROWS_PER_ADDRESS = 200

function foldName({ firstName, lastName }: PersonName): string {
  return foldText(`${firstName ?? ''}${lastName ?? ''}`)
}

/** Only a warning: she may have spelt her own name differently, or in another script. */
export function findNameMismatch(parsed: ParsedRow, account: PersonName): ImportProblem | null {
  const [listedName, accountName] = [foldName(parsed), foldName(account)]
  if (!listedName || !accountName || listedName === accountName) return null
  const displayName = [account.firstName, account.lastName].filter(Boolean).join(' ')
  return createProblem(parsed.row, 'name_differs', displayName)
}

/**
 * Where several people share an address it belongs to the one that its account names, so that a
 * re-ordered list gives the same result. With no named account it belongs to the first of them.
 */
function findForeignRows(rows: ParsedRow[], account: PersonName | undefined): Set<ParsedRow> {
  if (rows.length === 1) return new Set()
  if (rows.length > MAX_ROWS_PER_ADDRESS) return new Set(rows)
  const names = rows.map(foldName)
  const distinctNames = [...new Set(names.filter(Boolean))]
  if (distinctNames.length < 2) return new Set()
  const ownerName = (account && foldName(account)) || distinctNames[0]
  return new Set(rows.filter((_, index) => names[index] !== ownerName))
}

/**
 * A rider's credits are imported only once, so an error on one of her rows skips all of them.
 * Otherwise the corrected row could never be added.
 */
export function selectRiderRows(
  { email, rows }: RowGroup,
  account: PersonName | undefined,
): { acceptedRows: ParsedRow[]; errors: ImportProblem[] } {
  const foreignRows = findForeignRows(rows, account)
  const invalidRow = rows.find((parsed) => !foreignRows.has(parsed) && findRowError(parsed))
  const acceptedByFingerprint = new Map<string, ParsedRow>()
  const errors: ImportProblem[] = []
  for (const parsed of rows) {
    const { row, fingerprint } = parsed
    const error = findRowError(parsed)
    const original = acceptedByFingerprint.get(fingerprint)
    if (error) errors.push(error)
    else if (foreignRows.has(parsed)) errors.push(createProblem(row, 'email_shared', email))
    else if (invalidRow) errors.push(createProblem(row, 'related_row_skipped', `${invalidRow.row}`))
    else if (original) errors.push(createProblem(row, 'row_duplicate', `${original.row}`))
    else acceptedByFingerprint.set(fingerprint, parsed)
  }
  return { acceptedRows: [...acceptedByFingerprint.values()], errors }
}
