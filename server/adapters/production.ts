import type { Adapters } from '../context'
import type { Environment } from '../environment'
import { createSmtpMailer } from './smtpMailer'
import { createStoreChecks } from './stores/storeChecks'
import { createStudioPushSender } from './studioPushSender'

export function productionAdapters(env: Environment): Adapters {
  return {
    clock: { now: () => new Date() },
    mailer: createSmtpMailer(env),
    receiptChecks: createStoreChecks(env),
    createPushSender: createStudioPushSender,
  }
}
