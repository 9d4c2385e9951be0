import { createHmac } from 'node:crypto'
import type { Context } from '../context'

/** Keyed, so that a copy of the database is no help in guessing a code or an address. */
export function keyedHash(ctx: Pick<Context, 'env'>, value: string): Buffer {
  return createHmac('sha256', ctx.env.APP_SECRET).update(value).digest()
}
