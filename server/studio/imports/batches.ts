import { setImmediate } from 'node:timers/promises'

/** Yields to the event loop between batches, so that bookings are served during a long import. */
export async function* iterateBatches<Item>(items: Item[], size: number): AsyncGenerator<Item[]> {
  for (let offset = 0; offset < items.length; offset += size) {
    yield items.slice(offset, offset + size)
    await setImmediate()
  }
}
