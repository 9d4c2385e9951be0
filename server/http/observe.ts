import { timingSafeEqual } from 'node:crypto'
import type { FastifyInstance } from 'fastify'
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client'
import { keyedHash } from '../auth/hashes'
import type { Context } from '../context'
import { Refusal } from '../refusal'

function serveMetrics(app: FastifyInstance, ctx: Context, registry: Registry): void {
  collectDefaultMetrics({ register: registry })
  new Gauge({
    name: 'nabda_database_waiting',
    help: 'Requests waiting for a database connection',
    registers: [registry],
    collect(): void {
      this.set(ctx.pool.waitingCount)
    },
  })
  const expected = keyedHash(ctx, `Bearer ${ctx.env.METRICS_TOKEN}`)
  app.get('/metrics', async (request, reply) => {
    const given = keyedHash(ctx, request.headers.authorization ?? '')
    if (!timingSafeEqual(given, expected)) throw new Refusal('not_found')
    return reply.type(registry.contentType).send(await registry.metrics())
  })
}

/** Logs and times each request by its route's pattern. A real URL can hold a name being searched. */
export function observeRequests(app: FastifyInstance, ctx: Context): void {
  const registry = new Registry()
  const durations = new Histogram({
    name: 'nabda_request_seconds',
    help: 'Time taken to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  })
  app.addHook('onResponse', (request, reply, done) => {
    const route = request.routeOptions.url ?? 'unknown'
    const labels = { method: request.method, route, status: reply.statusCode }
    durations.observe(labels, reply.elapsedTime / 1000)
    ctx.log.info({ ...labels, ms: Math.round(reply.elapsedTime) }, 'request')
    done()
  })
  if (ctx.env.METRICS_TOKEN) serveMetrics(app, ctx, registry)
}
