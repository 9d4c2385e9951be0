import type { ParsedInput } from '@nabda/core/contract'
import type { ImportedRider, ImportReport } from '@nabda/core/contract/studio/imports'
import type { Call } from '../../context'
import { answerOnce, findStoredReply } from '../../db/answerOnce'
import { parseClientList } from './clientList'
import { commitImport } from './commit'
import { previewImport } from './preview'

/** The parts of a report that differ when the same file is read again. It has no personal data. */
type ImportSummary = Pick<ImportReport, 'totals' | 'defaultExpiresOn'> & {
  outcomesByRow: Record<number, ImportedRider['outcome']>
}

function summarizeReport({ totals, defaultExpiresOn, riders }: ImportReport): ImportSummary {
  const outcomesByRow = Object.fromEntries(riders.map(({ row, outcome }) => [row, outcome]))
  return { totals, defaultExpiresOn, outcomesByRow }
}

function applySummary(
  report: ImportReport,
  { outcomesByRow, ...fields }: ImportSummary,
): ImportReport {
  const riders = report.riders.map((rider) => ({
    ...rider,
    outcome: outcomesByRow[rider.row] ?? rider.outcome,
  }))
  return { ...report, ...fields, riders }
}

/**
 * Stores only the summary for an Idempotency-Key, so that account deletion has nothing to erase. A
 * repeat rebuilds the rest of the first report from its own copy of the file.
 */
export async function importRiders(
  call: Call,
  { query, body }: ParsedInput<'importRiders'>,
): Promise<ImportReport> {
  const list = await parseClientList(body, query, call.clock.now())
  if (!query.commit) return previewImport(call, list)

  const stored = await findStoredReply<ImportSummary>(call)
  if (stored) return applySummary(await previewImport(call, list), stored.reply)

  const report = await commitImport(call, list, call.actor.id)
  const summary = await answerOnce(call, {}, () => Promise.resolve(summarizeReport(report)))
  return applySummary(report, summary)
}
