import type { Context } from '../context'

export const STORE_CALLS_PER_SWEEP = 25

/** Side by side, so that a store which hangs costs one timeout. What fails waits for the next sweep. */
export async function eachOnItsOwn<Item>(
  ctx: Context,
  items: Item[],
  work: (item: Item) => Promise<unknown>,
): Promise<void> {
  for (const result of await Promise.allSettled(items.map(work))) {
    if (result.status === 'rejected') ctx.log.error({ err: result.reason }, 'a store sweep failed')
  }
}
