import swagger from '@fastify/swagger'
import { contract } from '@nabda/core/contract'
import { type ErrorCode, errors } from '@nabda/core/contract/errors'
import { id } from '@nabda/core/contract/fields'
import { paramNamesOf, type Route, successStatus } from '@nabda/core/contract/route'
import Fastify, { type FastifySchema } from 'fastify'
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod'
import { z } from 'zod'

const file = z.string().meta({ format: 'binary' })

function refusalsOf(route: Route): Record<number, z.ZodType> {
  const codes = new Set<ErrorCode>(route.errors)
  if (route.body || route.query || route.upload) codes.add('bad_input')
  if (route.body || route.upload) codes.add('too_large')
  if (route.access !== 'public') codes.add('signed_out')
  if (route.access === 'staff' || route.access === 'instructor') codes.add('forbidden')
  if (paramNamesOf(route).length > 0) codes.add('not_found')
  const statusOf = (code: ErrorCode): number => errors[code][0]
  return Object.fromEntries(
    [...codes].map(statusOf).map((status) => {
      const code = z.enum([...codes].filter((other) => statusOf(other) === status))
      return [
        status,
        z.object({ code, message: z.string(), field: z.string().optional() }).describe('Refused'),
      ]
    }),
  )
}

function schemaOf(name: string, route: Route): FastifySchema {
  const params = paramNamesOf(route)
  const body = route.upload ? file : route.body
  const isSignedIn = route.access !== 'public'
  return {
    operationId: name,
    summary: route.summary,
    tags: [route.access],
    security: isSignedIn ? [{ session: [] }] : [],
    consumes: route.upload && [...route.upload.mediaTypes],
    produces: route.download ? [route.download] : undefined,
    ...(params.length > 0 && {
      params: z.object(Object.fromEntries(params.map((param) => [param, id]))),
    }),
    ...(route.query && { querystring: route.query }),
    ...(body && { body }),
    ...(isSignedIn &&
      route.method !== 'GET' && {
        headers: z.object({ 'Idempotency-Key': z.string().optional() }),
      }),
    response: {
      [successStatus(route)]: route.reply ?? (route.download ? file : z.undefined()),
      ...refusalsOf(route),
    },
  }
}

/** The text of docs/openapi.json. */
export async function openApiDocument(): Promise<string> {
  const app = Fastify({ exposeHeadRoutes: false })
  // This instance only describes routes, so it has nothing to compile.
  app.setValidatorCompiler(() => () => true).setSerializerCompiler(() => String)
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Nabda',
        version: '1',
        description:
          'Made from core/contract by `npm run openapi`. A tag names the least role that may call.',
      },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  })
  for (const [name, route] of Object.entries<Route>(contract)) {
    app.route({
      method: route.method,
      url: route.path,
      schema: schemaOf(name, route),
      handler: () => {},
    })
  }
  await app.ready()
  return `${JSON.stringify(app.swagger(), withoutFormatPatterns, 1)}\n`
}

// zod spells out a long pattern beside each standard format, which only hides the rest.
function withoutFormatPatterns(this: { format?: string }, key: string, value: unknown): unknown {
  return key === 'pattern' && this.format ? undefined : value
}
