import closeWithGrace from 'close-with-grace'
import { productionAdapters } from './adapters/production'
import { readEnvironment } from './environment'
import { runCommand } from './runCommand'
import { openContext, startServer } from './start'

const SHUTDOWN_LIMIT_MS = 20_000

await runCommand(async () => {
  const env = readEnvironment(process.env)
  const ctx = await openContext(env, productionAdapters(env))
  const server = await startServer(ctx)
  closeWithGrace({ delay: SHUTDOWN_LIMIT_MS, logger: false }, async ({ err, signal }) => {
    if (err) ctx.log.fatal({ err }, 'stopping')
    else ctx.log.info({ signal }, 'stopping')
    await server.stop()
  })
})
