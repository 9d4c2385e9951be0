import { setTimeout as sleep } from 'node:timers/promises'
import type { Logger } from 'pino'
import type { Changes } from '../context'

const RETRY_MS = 500

/** Some of a `Changes`, in sets or in lists. */
export type SomeChanges = {
  classIds?: Iterable<string>
  riderIds?: Iterable<string>
  studio?: boolean
}

export type Coalescer = {
  add: (changes: SomeChanges) => void
  /** Hands on what is left, and takes no more. */
  close: () => Promise<void>
}

/**
 * Hands a change to `handle` at once, and those that come during its run and the pause after it as
 * one batch. So a quiet studio waits for nothing, and a rush costs a few runs a second. A batch that
 * fails joins the next.
 */
export function coalesce(
  log: Logger,
  pauseMs: number,
  handle: (batch: Changes) => Promise<void>,
): Coalescer {
  let pending: Changes | null = null
  let running: Promise<void> | null = null
  let isClosed = false

  async function run(): Promise<void> {
    while (pending) {
      const batch = pending
      pending = null
      try {
        await handle(batch)
        await sleep(pauseMs)
      } catch (error) {
        log.warn({ err: error }, 'live changes are held up')
        add(batch)
        await sleep(RETRY_MS)
      }
    }
    running = null
  }

  function add({ classIds = [], riderIds = [], studio = false }: SomeChanges): void {
    if (isClosed) return
    pending ??= { classIds: new Set(), riderIds: new Set(), studio: false }
    for (const id of classIds) pending.classIds.add(id)
    for (const id of riderIds) pending.riderIds.add(id)
    pending.studio ||= studio
    running ??= run()
  }

  return {
    add,
    close: async () => {
      isClosed = true
      await running
    },
  }
}
