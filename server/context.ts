import type { EventEmitter } from 'node:events'
import type { Role } from '@nabda/core/contract/account'
import type { Logger } from 'pino'
import type { Database } from './db/connect'
import type { Environment } from './environment'
import type { Mailer } from './mail/mailer'
import type { PushSender } from './notices/pushSender'
import type { ReceiptChecks } from './wallet/receiptCheck'

export type Clock = { now(): Date }

/** What a transaction touched. `studio` is anything wider: the timetable, a room, a setting. */
export type Changes = { classIds: Set<string>; riderIds: Set<string>; studio: boolean }

export type Context = Database & {
  env: Environment
  log: Logger
  clock: Clock
  mailer: Mailer
  receiptChecks: ReceiptChecks
  pushSender: PushSender
  commits: EventEmitter<{ commit: [Changes] }>
}

/** What an entry point hands in. */
export type Adapters = Pick<Context, 'clock' | 'mailer' | 'receiptChecks'> & {
  createPushSender: (ctx: Omit<Context, 'pushSender'>) => PushSender
}

export type Actor = { id: string; role: Role; sessionId: string }

export type PublicCall = Context & { networkAddress: string }

export type Call = PublicCall & {
  actor: Actor
  /** Names the route, input and Idempotency-Key together. Null without a key. */
  requestHash: Buffer | null
}
