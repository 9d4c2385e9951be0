import type { DateRange } from '@nabda/core/contract/classes'
import type { Report } from '@nabda/core/contract/studio/reportFigures'
import { chooseInterval, splitPeriod } from '@nabda/core/rules/reportPeriods'
import { addMillis } from '@nabda/core/rules/time'
import type { Context } from '../../context'
import { readAttendance, readAttendanceTotals } from './attendanceQueries'
import { readOutstandingCredits } from './creditQueries'
import { type TimeRange, toTimeRange } from './sharedQueries'
import { readSales, readSalesTotals } from './salesQueries'
import { readTrials } from './trialQueries'

/** Ends at the same elapsed time as `range`, so a partial day is not compared with a whole one. */
function getPreviousRange({ start, end }: TimeRange, now: Date): TimeRange {
  const durationMs = end.getTime() - start.getTime()
  return {
    start: addMillis(start, -durationMs),
    end: addMillis(now < end ? now : end, -durationMs),
  }
}

/** Reads every figure from one snapshot, so that they agree with each other. */
export function readReport(ctx: Context, period: DateRange): Promise<Report> {
  const now = ctx.clock.now()
  const range = toTimeRange(period)
  const previousRange = getPreviousRange(range, now)
  const interval = chooseInterval(period)
  const buckets = splitPeriod(period, interval)
  return ctx.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async (db) => ({
      ...period,
      interval,
      attendance: await readAttendance(db, range, buckets),
      sales: await readSales(db, range, buckets),
      trials: await readTrials(db, range),
      credits: await readOutstandingCredits(db, now),
      previous: {
        attendance: await readAttendanceTotals(db, previousRange),
        sales: await readSalesTotals(db, previousRange),
      },
    }))
}
