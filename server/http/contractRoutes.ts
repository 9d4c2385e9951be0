import { createHash } from 'node:crypto'
import { contract } from '@nabda/core/contract'
import { type Route, successStatus } from '@nabda/core/contract/route'
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify'
import type { Download } from '../area'
import { areas } from '../areas'
import { admit } from '../auth/sessions'
import type { Actor, Context } from '../context'
import { inputOf, type RouteInput } from './input'

type AnyHandler = (call: object, input: RouteInput) => Promise<unknown>

function requestHashOf(request: FastifyRequest, name: string, input: RouteInput): Buffer | null {
  const key = request.headers['idempotency-key']
  if (!key) return null
  return createHash('sha256')
    .update(JSON.stringify([key, name, input.params, input.query]))
    .update(Buffer.isBuffer(input.body) ? input.body : JSON.stringify(input.body ?? null))
    .digest()
}

function sendDownload(reply: FastifyReply, mediaType: string, file: Download): FastifyReply {
  if (file.filename) reply.header('content-disposition', `attachment; filename="${file.filename}"`)
  if (file.cacheControl) reply.header('cache-control', file.cacheControl)
  return reply.type(mediaType).send(file.content)
}

function addRoute(app: FastifyInstance, ctx: Context, name: string, route: Route): void {
  const owner = areas.find((area) => name in area.handlers)
  const handle = (owner?.handlers as Record<string, AnyHandler> | undefined)?.[name]
  if (!handle) throw new Error(`No area handles ${name}`)

  app.route({
    method: route.method,
    url: route.path,
    bodyLimit: route.upload?.maxBytes,
    // Before the body is read, so that a stranger cannot make the server buffer a file.
    onRequest: async (request) => {
      if (route.access === 'public') return
      request.setDecorator('actor', await admit(ctx, request.headers.authorization, route.access))
    },
    handler: async (request, reply) => {
      const input = inputOf(route, request)
      const call = {
        ...ctx,
        actor: request.getDecorator<Actor | null>('actor'),
        networkAddress: request.ip,
        requestHash: requestHashOf(request, name, input),
      }
      const result = await handle(call, input)
      if (route.download) return sendDownload(reply, route.download, result as Download)
      return reply.code(successStatus(route)).send(route.reply && result)
    },
  })
}

export async function addContractRoutes(app: FastifyInstance, ctx: Context): Promise<void> {
  app.decorateRequest('actor', null)
  for (const [name, route] of Object.entries<Route>(contract)) {
    const { upload } = route
    if (!upload) {
      addRoute(app, ctx, name, route)
      continue
    }
    // A scope of its own, so that no other route takes these media types.
    await app.register((scope, _options, ready) => {
      scope.addContentTypeParser([...upload.mediaTypes], { parseAs: 'buffer' }, (_, file, done) =>
        done(null, file),
      )
      addRoute(scope, ctx, name, route)
      ready()
    })
  }
}
