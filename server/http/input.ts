import { fieldProblems, id } from '@nabda/core/contract/fields'
import type { Route } from '@nabda/core/contract/route'
import { z } from 'zod'
import { found, Refusal } from '../refusal'

export type RouteInput = { params: Record<string, string>; query: unknown; body: unknown }

const problems: Record<string, string> = fieldProblems
const pathIds = z.record(z.string(), id)

/** The checked value, or a 400 that names the first wrong field. */
function parseInput<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const parsed = schema.safeParse(value)
  if (parsed.success) return parsed.data
  const { path = [], message = '' } = parsed.error.issues[0] ?? {}
  const field = path.join('.') || 'body'
  throw new Refusal('bad_input', `${field}: ${problems[message] ?? message}`, field)
}

function bodyOf(route: Route, body: unknown = {}): unknown {
  if (!route.upload) return route.body && parseInput(route.body, body)
  if (Buffer.isBuffer(body)) return body
  throw new Refusal('bad_input', `body: must be ${route.upload.mediaTypes.join(' or ')}`, 'body')
}

function omitEmptyParameters(query: object): object {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''))
}

export function inputOf(route: Route, request: Record<keyof RouteInput, unknown>): RouteInput {
  return {
    params: found(pathIds.safeParse({ ...(request.params as object) }).data),
    query: route.query && parseInput(route.query, omitEmptyParameters(request.query as object)),
    body: bodyOf(route, request.body),
  }
}
