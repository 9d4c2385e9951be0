import type { ParsedInput } from '@nabda/core/contract'
import type { ExportKind } from '@nabda/core/contract/studio/reports'
import { formatExportFileName } from '@nabda/core/format/exportFileName'
import { studioDateOf } from '@nabda/core/rules/time'
import type { Download } from '../../../area'
import type { Call, Context } from '../../../context'
import { transact } from '../../../db/transact'
import { logStaffAction } from '../../staffLog'
import { type TimeRange, toTimeRange } from '../sharedQueries'
import { generateAttendanceCsv } from './attendance'
import { openExportStream } from './exportStream'
import { generateLedgerCsv } from './ledger'
import { generateOrdersCsv } from './orders'
import { generateRidersCsv } from './riders'

const MIN_DATE = '1970-01-01'
const MAX_DATE = '2199-12-31'

function generateExport(ctx: Context, kind: ExportKind, range: TimeRange): AsyncGenerator<string> {
  switch (kind) {
    case 'riders':
      return generateRidersCsv(ctx, ctx.clock.now())
    case 'orders':
      return generateOrdersCsv(ctx, range)
    case 'attendance':
      return generateAttendanceCsv(ctx, range)
    case 'ledger':
      return generateLedgerCsv(ctx, range)
  }
}

/** Commits the staff log entry before the first byte, so a partial download is logged too. */
export async function exportCsv(
  call: Call,
  { query }: ParsedInput<'exportCsv'>,
): Promise<Download> {
  const { kind, from = MIN_DATE, to = MAX_DATE } = query
  const content = openExportStream(call.pool, generateExport(call, kind, toTimeRange({ from, to })))
  try {
    await transact(call, {}, (unit) =>
      logStaffAction(unit, call.actor.id, 'data_exported', { subject: kind }),
    )
  } catch (error) {
    content.destroy()
    throw error
  }
  return { content, filename: formatExportFileName(kind, query, studioDateOf(call.clock.now())) }
}
