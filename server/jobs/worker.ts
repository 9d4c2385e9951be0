import { Logger, parseCronItems, run, type Runner } from 'graphile-worker'
import { jobs } from '../areas'
import type { Context } from '../context'

const CONCURRENCY = 3

export function startWorker(ctx: Context): Promise<Runner> {
  const named = Object.entries(jobs)
  return run({
    pgPool: ctx.pool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    // The worker's own messages quote the error's, which can hold an address.
    logger: new Logger((scope) => (level, _message, details) => {
      if (String(level) !== 'error') return
      ctx.log.error({ job: scope.taskIdentifier, err: details?.error }, 'job failed')
    }),
    taskList: Object.fromEntries(
      named.map(([name, job]) => [name, (payload: unknown) => job.run(ctx, payload)]),
    ),
    parsedCronItems: parseCronItems(
      // The next run is the retry.
      named.flatMap(([task, { schedule }]) =>
        schedule ? [{ task, match: schedule, options: { backfillPeriod: 0, maxAttempts: 1 } }] : [],
      ),
    ),
  })
}
