import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible'
import type { Context } from '../context'
import { Refusal } from '../refusal'
import { keyedHash } from './hashes'

export type RateLimit = { name: string; times: number; perMillis: number }

function limiterFor(ctx: Context, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: ctx.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.times,
    duration: limit.perMillis / 1000,
  })
}

/**
 * Counts one try in PostgreSQL, so across processes, and refuses past the limit. Call it outside a
 * transaction. It returns a way to take the try back, for limits that count only failures.
 */
export async function countTry(
  ctx: Context,
  limit: RateLimit,
  who: string,
): Promise<() => Promise<unknown>> {
  const limiter = limiterFor(ctx, limit)
  const key = keyedHash(ctx, who).toString('base64url')
  try {
    await limiter.consume(key)
  } catch (error) {
    throw error instanceof RateLimiterRes ? new Refusal('too_often') : error
  }
  return () => limiter.reward(key)
}
