import { Readable } from 'node:stream'
import type { Pool } from 'pg'
import { Refusal } from '../../../refusal'

const MAX_CONCURRENT_EXPORTS = 2
const IDLE_TIMEOUT_MS = 60_000

const openStreamsByPool = new WeakMap<Pool, Set<Readable>>()

/**
 * An export holds a connection of `pool` until its client has read it. So that exports cannot
 * starve bookings, this caps their number and destroys one that is idle for `idleTimeoutMs`.
 */
export function openExportStream(
  pool: Pool,
  chunks: AsyncIterable<string>,
  idleTimeoutMs = IDLE_TIMEOUT_MS,
): Readable {
  const openStreams = openStreamsByPool.get(pool) ?? new Set()
  if (openStreams.size >= MAX_CONCURRENT_EXPORTS) throw new Refusal('export_busy')

  function abortIdleStream(): void {
    stream.destroy(new Error(`Export made no progress for ${idleTimeoutMs} ms`))
  }
  let idleTimer = setTimeout(abortIdleStream, idleTimeoutMs)
  async function* trackProgress(): AsyncGenerator<string> {
    for await (const chunk of chunks) {
      clearTimeout(idleTimer)
      idleTimer = setTimeout(abortIdleStream, idleTimeoutMs)
      yield chunk
    }
  }
  const stream = Readable.from(trackProgress(), { objectMode: false })
  openStreamsByPool.set(pool, openStreams.add(stream))
  stream.once('close', () => {
    clearTimeout(idleTimer)
    openStreams.delete(stream)
  })
  return stream
}
