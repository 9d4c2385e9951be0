import type { z } from 'zod'
import type { ErrorCode } from './errors'

/** Who may call. Each level admits the ones after it: `rider` is anyone signed in. */
export type Access = 'public' | 'rider' | 'instructor' | 'staff'

export type Route = {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
  /** Every `:name` in it is an id. */
  path: string
  access: Access
  summary: string
  query?: z.ZodType
  body?: z.ZodType
  /** The body is a file of one of these media types, not JSON. */
  upload?: { mediaTypes: readonly string[]; maxBytes: number }
  /** Without `reply` or `download`, the route answers 204. */
  reply?: z.ZodType
  /** The media type of a reply that is a file. */
  download?: string
  creates?: true
  /** Refusals beyond the common ones. */
  errors?: readonly ErrorCode[]
}

export function route<const R extends Route>(definition: R): R {
  return definition
}

export function successStatus(definition: Route): 200 | 201 | 204 {
  if (definition.creates) return 201
  return definition.reply || definition.download ? 200 : 204
}

export function paramNamesOf(definition: Route): string[] {
  return (definition.path.match(/:\w+/g) ?? []).map((param) => param.slice(1))
}

/** The route's path with its ids and query filled in. */
export function urlOf(definition: Route, input: { params?: object; query?: object }): string {
  const params: Record<string, string> = { ...input.params }
  const path = definition.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  )
  const given = Object.entries(input.query ?? {}).filter(([, value]) => value !== undefined)
  const query = new URLSearchParams(Object.fromEntries(given)).toString()
  return query ? `${path}?${query}` : path
}

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never

type Params<R extends Route> = [ParamNames<R['path']>] extends [never]
  ? unknown
  : { params: Record<ParamNames<R['path']>, string> }

type Upload<R> = R extends { upload: object } ? { body: Uint8Array } : unknown

/** What a caller sends. */
export type InputOf<R extends Route> = Params<R> &
  Upload<R> &
  (R extends { query: infer Query } ? { query: z.input<Query> } : unknown) &
  (R extends { body: infer Body } ? { body: z.input<Body> } : unknown)

/** What a handler receives, checked and normalised. */
export type ParsedInputOf<R extends Route> = Params<R> &
  Upload<R> &
  (R extends { query: infer Query } ? { query: z.output<Query> } : unknown) &
  (R extends { body: infer Body } ? { body: z.output<Body> } : unknown)

export type ReplyOf<R extends Route> = R extends { reply: infer Reply }
  ? z.output<Reply>
  : R extends { download: string }
    ? Uint8Array
    : void
