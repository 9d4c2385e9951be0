import Fastify, {
  errorCodes,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  LogController,
} from 'fastify'
import helmet from 'helmet'
import { areas } from '../areas'
import type { Context } from '../context'
import { Refusal } from '../refusal'
import { addContractRoutes } from './contractRoutes'
import { observeRequests } from './observe'
import { refusalFor } from './refusalFor'

const BODY_LIMIT_BYTES = 128 * 1024
const REQUEST_TIMEOUT_MS = 60_000

function refuse(reply: FastifyReply, refusal: Refusal): void {
  void reply.code(refusal.status).type('application/json').send(refusal.toReply())
}

/** Accepts JSON, and an empty body of any type: HTTP clients add a default type to a bare POST. */
function addBodyParsers(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error')
  app.removeAllContentTypeParsers()
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => parseJson(request, text || '{}', done),
  )
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (_request, text, done) =>
    done(text ? new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE() : null),
  )
}

export async function buildApp(ctx: Context): Promise<FastifyInstance> {
  const log: FastifyBaseLogger = ctx.log
  const app = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    frameworkErrors: (_error, _request, reply) => refuse(reply, new Refusal('not_found')),
    logController: new LogController({ disableRequestLogging: true }),
    loggerInstance: log,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A forwarded-for header counts only from a proxy named in the settings.
    trustProxy: ctx.env.TRUSTED_PROXIES ?? false,
  })

  addBodyParsers(app)
  app.setNotFoundHandler((_request, reply) => refuse(reply, new Refusal('not_found')))
  app.setErrorHandler((error, request, reply) => {
    const refusal = refusalFor(error)
    if (refusal.status >= 500) {
      log.error({ err: error, route: request.routeOptions.url }, 'request failed')
    }
    refuse(reply, refusal)
  })
  // Built once. @fastify/helmet would rebuild this middleware for every request.
  const setSecurityHeaders = helmet()
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store')
    reply.header('x-server-time', ctx.clock.now().toISOString())
    setSecurityHeaders(request.raw, reply.raw, () => done())
  })
  // Without this, a keep-alive connection that is busy at shutdown blocks it for 72 seconds.
  app.addHook('preClose', (done) => {
    app.server.keepAliveTimeout = 1
    done()
  })
  observeRequests(app, ctx)

  await addContractRoutes(app, ctx)
  for (const { plugin } of areas) {
    if (plugin) await app.register(async (scope) => plugin(scope, ctx))
  }
  return app
}
