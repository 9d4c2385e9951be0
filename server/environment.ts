import { z } from 'zod'
import { passkeyEnvironment } from './passkeys/environment'
import { storeEnvironment } from './wallet/environment'

export function isLoopback(url: URL): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/.test(url.hostname)
}

const environment = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an https:// address', abort: true })
    .refine(
      (url) => url.startsWith('https:') || isLoopback(new URL(url)),
      'must use https unless it is on loopback',
    )
    .transform((url) => url.replace(/\/$/, '')),
  APP_SECRET: z.string().min(32, 'must be at least 32 characters'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(5).default(12),
  TRUSTED_PROXIES: z.string().optional(),
  METRICS_TOKEN: z.string().min(16, 'must be at least 16 characters').optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  ...storeEnvironment,
  ...passkeyEnvironment,
})

export type Environment = z.output<typeof environment>

/** A start that failed for a reason which the operator can mend. Its message says how. */
export class SetupError extends Error {}

export function readEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value))
  const parsed = environment.safeParse(given)
  if (parsed.success) return parsed.data
  const faults = parsed.error.issues.map(({ path, message }) => {
    const name = String(path[0])
    return `${name} ${name in given ? message : 'is not set'}`
  })
  throw new SetupError(`Check the settings (see .env.example): ${faults.join('; ')}.`)
}
