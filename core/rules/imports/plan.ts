import { createProblem, type ImportProblem } from '../../contract/studio/importProblems'
import type { ImportedRider } from '../../contract/studio/imports'
import type { PersonName } from './contacts'
import { type DatedLot, type ImportDates, type NewLot, planLots } from './lotPlan'
import { findNameMismatch, type RowGroup, selectRiderRows } from './ownership'
import type { ParsedRow } from './rows'

/** The columns of an account that an import can change. */
type Profile = PersonName & {
  phone: string | null
  earlierRides: number
  trialUsed: boolean
  hasImportedHistory: boolean
}

export type ExistingAccount = Profile & { id: string; importedLots: DatedLot[] }

export type RiderChange = {
  email: string
  accountId: string | null
  outcome: ImportedRider['outcome']
  profile: Profile
  newLots: NewLot[]
}

export type RiderPlan = {
  /** Null if none of the rows can be imported. */
  change: RiderChange | null
  entries: ImportedRider[]
  problems: ImportProblem[]
}

/** An import fills in what is missing, and overwrites nothing. */
function mergeProfile(rows: ParsedRow[], account: Profile | undefined): Profile {
  const sources = account ? [account, ...rows] : rows
  const findValue = (field: 'firstName' | 'lastName' | 'phone'): string | null =>
    sources.find((source) => source[field])?.[field] ?? null
  const visitCount = rows.reduce((max, parsed) => Math.max(max, parsed.visitCount), 0)
  const hasHistory = rows.some((parsed) => parsed.hasHistory)
  return {
    firstName: findValue('firstName'),
    lastName: findValue('lastName'),
    phone: findValue('phone'),
    earlierRides: Math.max(account?.earlierRides ?? 0, visitCount),
    trialUsed: Boolean(account?.trialUsed) || hasHistory,
    hasImportedHistory: Boolean(account?.hasImportedHistory) || hasHistory,
  }
}

/** A row of this studio's own export describes what her account already holds. */
function dropExportedBalance(parsed: ParsedRow, account: ExistingAccount | undefined): ParsedRow {
  if (parsed.riderId !== account?.id) return parsed
  return { ...parsed, lots: [], visitCount: 0, hasHistory: false }
}

function isSameProfile(profile: Profile, account: Profile): boolean {
  const fields = Object.keys(profile) as (keyof Profile)[]
  return fields.every((field) => profile[field] === account[field])
}

/** Decides what the rows of one address do to its account. The preview and the commit both use it. */
export function planRider(
  group: RowGroup,
  account: ExistingAccount | 'deleted' | undefined,
  dates: ImportDates,
): RiderPlan {
  const { email } = group
  if (account === 'deleted') {
    const problems = group.rows.map(({ row }) => createProblem(row, 'account_deleted', email))
    return { change: null, entries: [], problems }
  }
  const { acceptedRows, errors } = selectRiderRows(group, account)
  const [firstRow] = acceptedRows
  if (!firstRow) return { change: null, entries: [], problems: errors }

  const rows = acceptedRows.map((parsed) => dropExportedBalance(parsed, account))
  const profile = mergeProfile(rows, account)
  const importedLots = account?.importedLots ?? []
  const { newLots, reportedLots, problems } = planLots({ email, rows }, importedLots, dates)
  let outcome: RiderChange['outcome'] = 'created'
  if (account) {
    outcome = newLots.length === 0 && isSameProfile(profile, account) ? 'unchanged' : 'updated'
    const hasLots = reportedLots.some(({ lot }) => lot.credits !== 0)
    const mismatch = hasLots && findNameMismatch(firstRow, account)
    if (mismatch) problems.push(mismatch)
  }
  return {
    change: { email, accountId: account?.id ?? null, outcome, profile, newLots },
    entries: reportedLots.map(({ parsed: { row, firstName, lastName, phone }, lot }) => {
      const { credits, expiresOn } = lot
      return { row, email, firstName, lastName, phone, credits, expiresOn, outcome }
    }),
    problems: [...errors, ...rows.flatMap((parsed) => parsed.problems), ...problems],
  }
}
