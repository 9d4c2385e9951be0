import { HOUR } from '@nabda/core/rules/time'
import closeWithGrace from 'close-with-grace'
import getPort from 'get-port'
import { productionAdapters } from '../server/adapters/production'
import { readEnvironment } from '../server/environment'
import { runCommand } from '../server/runCommand'
import { openContext, startServer } from '../server/start'
import { createStandInChecks } from './billing/receiptCheck'
import { startPreview } from './preview/start'
import { topUpSampleStudio } from './sample/topUp'
import { claimDevDatabase } from './server/devDatabase'
import { startMailCatcher } from './server/mailCatcher'
import { startPanelApi } from './server/panelApi'

await runCommand(async () => {
  const named = URL.parse(process.env.DATABASE_URL ?? '')?.pathname.slice(1)
  const databaseUrl = await claimDevDatabase(named || 'nabda_dev')
  const catcher = await startMailCatcher()
  const previewPort = await getPort({ port: 5173 })
  const env = readEnvironment({
    DATABASE_URL: databaseUrl,
    SMTP_URL: catcher.url,
    MAIL_FROM: 'Nabda <hello@nabda.example>',
    PUBLIC_URL: `http://localhost:${previewPort}`,
    APP_SECRET: 'for development only, and no secret',
    PORT: String(await getPort({ port: Number(process.env.PORT || 3000) })),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
  })
  const ctx = await openContext(env, {
    ...productionAdapters(env),
    receiptChecks: createStandInChecks(),
  })

  console.log('Preparing the sample studio…')
  await topUpSampleStudio(ctx)
  const toppingUp = setInterval(() => void topUpSampleStudio(ctx), HOUR)

  const api = await startServer(ctx)
  const panel = await startPanelApi(ctx, catcher)
  const preview = await startPreview({ port: previewPort, apiUrl: api.url, devUrl: panel.url })
  console.log(
    `\nNabda is running. Open ${env.PUBLIC_URL}\nThe API is at ${api.url}. Ctrl-C stops it all.`,
  )

  closeWithGrace({ delay: 5000 }, async ({ err }) => {
    if (err) console.error(err)
    clearInterval(toppingUp)
    await Promise.all([preview.stop(), panel.stop()])
    await api.stop()
    await catcher.stop()
  })
})
