import { once } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import { Logger, parseCronItems, run, type Runner } from 'graphile-worker'
import { jobs } from '../areas'
import type { Context } from '../context'

const CONCURRENCY = 3
const RESTART_DELAY_MS = 1000

function startRunner(ctx: Context): Promise<Runner> {
  const named = Object.entries(jobs)
  return run({
    pgPool: ctx.pool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    // Without batching, a database error while releasing a job is an unhandled rejection, which
    // ends the process. With it, only the runner stops.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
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

async function runUntilAborted(ctx: Context, signal: AbortSignal): Promise<void> {
  const aborted = once(signal, 'abort')
  while (!signal.aborted) {
    try {
      const runner = await startRunner(ctx)
      const outcome = await Promise.race([runner.promise, aborted.then(() => 'aborted')])
      if (outcome === 'aborted') return await runner.stop()
      ctx.log.error('job runner stopped')
    } catch (error) {
      ctx.log.error({ err: error }, 'job runner failed')
    }
    await sleep(RESTART_DELAY_MS)
  }
}

/** Runs jobs until `stop`, and restarts the runner whenever a database error stops it. */
export function startWorker(ctx: Context): { stop: () => Promise<void> } {
  const controller = new AbortController()
  const completion = runUntilAborted(ctx, controller.signal)
  return {
    stop: () => {
      controller.abort()
      return completion
    },
  }
}
