import { EventEmitter } from 'node:events'
import type { Logger } from 'pino'
import type { Adapters, Context } from './context'
import { connect } from './db/connect'
import { migrate } from './db/migrate'
import { type Environment, SetupError } from './environment'
import { buildApp } from './http/app'
import { startWorker } from './jobs/worker'
import { createLog } from './log'

export type RunningServer = { url: string; stop: () => Promise<void> }

/** Connects and migrates. End `pool` when done. */
export async function openContext(
  env: Environment,
  { createPushSender, ...adapters }: Adapters,
  log: Logger = createLog(env.LOG_LEVEL),
): Promise<Context> {
  const database = connect(env.DATABASE_URL, env.DATABASE_POOL_SIZE, log)
  await database.pool.query('select').catch((error: NodeJS.ErrnoException) => {
    const cause = error.message || error.code
    throw new SetupError(`PostgreSQL did not answer (${cause}): check DATABASE_URL.`)
  })
  await migrate(database)
  const base = {
    ...database,
    ...adapters,
    env,
    log,
    commits: new EventEmitter() as Context['commits'],
  }
  return { ...base, pushSender: createPushSender(base) }
}

/** Serves the API and runs the jobs. Stopping lets the work in hand finish, then ends the pool. */
export async function startServer(ctx: Context): Promise<RunningServer> {
  const app = await buildApp(ctx)
  const url = await app.listen({ host: ctx.env.HOST, port: ctx.env.PORT })
  const worker = startWorker(ctx)
  return {
    url,
    stop: async () => {
      await Promise.all([app.close(), worker.stop()])
      await ctx.pool.end()
    },
  }
}
