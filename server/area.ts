import type { Readable } from 'node:stream'
import type { ErrorCode } from '@nabda/core/contract/errors'
import type { ParsedInputOf, ReplyOf, Route } from '@nabda/core/contract/route'
import type { FastifyInstance } from 'fastify'
import type { Call, Context, PublicCall } from './context'

export type Download = { content: Buffer | Readable; filename?: string; cacheControl?: string }

type Handler<R extends Route> = (
  call: R['access'] extends 'public' ? PublicCall : Call,
  input: ParsedInputOf<R>,
) => Promise<R extends { download: string } ? Download : ReplyOf<R>>

export type Job = {
  /** A crontab pattern in UTC, for a job that runs by the clock. */
  schedule?: string
  /** It may run twice, or in two processes at once. */
  run: (ctx: Context, payload: unknown) => Promise<void>
}

export const EVERY_MINUTE = '* * * * *'
export const HOURLY = '7 * * * *'

/** All that one area adds to the server. */
export type Area<Routes extends Record<string, Route>> = {
  handlers: { [Name in keyof Routes]: Handler<Routes[Name]> }
  jobs?: Record<string, Job>
  /** The refusal that each of its constraints stands for, when one catches a race. */
  constraints?: Record<string, ErrorCode>
  /** For what is not a JSON route of the contract: pages, sockets, the stores' calls. */
  plugin?: (app: FastifyInstance, ctx: Context) => Promise<void> | void
}

export type AdminCommand = {
  usage: string
  /** Resolves to whether it succeeded. */
  run: (ctx: Context, args: string[], print: (line: string) => void) => Promise<boolean>
}
