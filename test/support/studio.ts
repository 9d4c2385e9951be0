import assert from 'node:assert/strict'
import { randomBytes } from 'node:crypto'
import type { Instant } from '@nabda/core/rules/time'
import { createStandInChecks } from '../../dev/billing/receiptCheck'
import { createSettableClock } from '../../dev/server/clock'
import { createDatabase, dropDatabase } from '../../dev/server/databases'
import { startMailCatcher } from '../../dev/server/mailCatcher'
import { productionAdapters } from '../../server/adapters/production'
import { jobs } from '../../server/areas'
import type { Adapters } from '../../server/context'
import { readEnvironment } from '../../server/environment'
import { buildApp } from '../../server/http/app'
import { startWorker } from '../../server/jobs/worker'
import { createLog } from '../../server/log'
import { openContext } from '../../server/start'
import { findBreaches } from '../../server/verify/verify'
import { createBuilders } from './builders'
import { createClient } from './client'
import { TEST_NOW } from './samples'

export { TEST_NOW }

export type StudioOptions = {
  now?: Instant
  env?: Record<string, string>
  adapters?: Partial<Adapters>
  /** Runs the job queue as production does. Otherwise a test runs jobs itself. */
  worker?: boolean
}

export type Studio = Awaited<ReturnType<typeof startStudio>>

export function newDatabaseName() {
  return `${process.env.NABDA_TEST_TEMPLATE}_${randomBytes(4).toString('hex')}`
}

/** The real server, on a database and an SMTP server of its own, with a clock that stands still. */
export async function startStudio(options: StudioOptions = {}) {
  const database = newDatabaseName()
  const mail = await startMailCatcher()
  const variables = {
    DATABASE_URL: await createDatabase(database, process.env.NABDA_TEST_TEMPLATE),
    DATABASE_POOL_SIZE: '8',
    SMTP_URL: mail.url,
    MAIL_FROM: 'Nabda <hello@nabda.example>',
    PUBLIC_URL: 'http://localhost',
    APP_SECRET: randomBytes(32).toString('hex'),
    ...options.env,
  }
  const env = readEnvironment(variables)
  const clock = createSettableClock(options.now ?? TEST_NOW)
  const logs: string[] = []
  const log = createLog('info', { write: (line) => void logs.push(line) })
  const stops: (() => Promise<void>)[] = []

  /** Starts another server, which shares only the database unless `overrides` names another. */
  async function addServer(overrides: { DATABASE_URL?: string } = {}) {
    const standIns = { clock, receiptChecks: createStandInChecks(), ...options.adapters }
    const ctx = await openContext(
      { ...env, ...overrides },
      { ...productionAdapters(env), ...standIns },
      log,
    )
    const app = await buildApp(ctx)
    const url = await app.listen({ host: '127.0.0.1', port: Number(options.env?.PORT ?? 0) })
    const worker = options.worker ? startWorker(ctx) : null
    stops.push(async () => {
      const closing = app.close()
      app.server.closeAllConnections()
      await Promise.all([closing, worker?.stop()])
      await ctx.pool.end()
    })
    return { ctx, url }
  }

  const { ctx, url } = await addServer()

  /** Runs what is waiting in the job queue, and whatever that queues in turn. */
  async function runQueuedJobs() {
    const { rows } = await ctx.pool.query(`
      with taken as (delete from graphile_worker._private_jobs returning id, task_id, payload)
      select identifier, payload from taken
      join graphile_worker._private_tasks task on task.id = task_id order by taken.id`)
    for (const { identifier, payload } of rows) await jobs[identifier].run(ctx, payload)
    if (rows.length > 0) await runQueuedJobs()
  }

  return {
    ...createBuilders(ctx, url),
    ctx,
    db: ctx.db,
    url,
    variables,
    clock,
    mail,
    logs,
    stranger: createClient(url),
    addServer,
    runQueuedJobs,

    async runJob(name: string) {
      await jobs[name].run(ctx, {})
      await runQueuedJobs()
    },

    /** Whatever a test did, the data must still be whole at its end. */
    async stop({ verify = true } = {}) {
      const breaches = verify ? await findBreaches(ctx.db) : []
      await Promise.all(stops.map((stop) => stop()))
      await Promise.all([mail.stop(), dropDatabase(database)])
      assert.deepEqual(breaches, [])
    },
  }
}
