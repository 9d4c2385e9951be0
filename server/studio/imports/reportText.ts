import type { ImportedRider, ImportReport } from '@nabda/core/contract/studio/imports'
import { UNLIMITED } from '@nabda/core/rules/orders'

const MAX_LISTED_RIDERS = 20

function formatRider(rider: ImportedRider): string {
  const { row, email, firstName, lastName, phone, credits, expiresOn, outcome } = rider
  const name = [firstName, lastName].filter(Boolean).join(' ')
  const lot = credits === UNLIMITED ? 'membership' : `credits: ${credits}`
  const details = [name, email, phone, expiresOn && `${lot} until ${expiresOn}`]
  return `Row ${row}: ${details.filter(Boolean).join(', ')} (${outcome})`
}

/** The first riders, every problem, then the totals. */
export function formatReport(report: ImportReport): string[] {
  const { riders, problems, totals, columns, defaultExpiresOn } = report
  const unlistedCount = riders.length - MAX_LISTED_RIDERS
  return [
    ...columns.map(({ header, field }) => `Column "${header}": ${field ?? 'not used'}`),
    '',
    ...riders.slice(0, MAX_LISTED_RIDERS).map(formatRider),
    ...(unlistedCount > 0 ? [`… and ${unlistedCount} more`] : []),
    ...problems.map(
      ({ row, skipped, message }) => `Row ${row} ${skipped ? 'skipped' : 'warning'}: ${message}`,
    ),
    '',
    `New riders: ${totals.created}`,
    `Updated riders: ${totals.updated}`,
    `Unchanged riders: ${totals.unchanged}`,
    `Credits: ${totals.credits}`,
    `Memberships: ${totals.memberships}`,
    ...(totals.undatedLots > 0
      ? [`Without an expiry: ${totals.undatedLots} (--expires-on ${defaultExpiresOn})`]
      : []),
    `Skipped rows: ${totals.skippedRows}`,
  ]
}
