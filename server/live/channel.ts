import { once } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import { HEARTBEAT_MS } from '@nabda/core/contract/live'
import pg from 'pg'
import type { Changes, Context } from '../context'
import type { SomeChanges } from './coalesce'

const CHANNEL = 'nabda_changes'
// A NOTIFY carries under 8,000 bytes, and an id takes 39. A payload has two lists of them.
const IDS_PER_LIST = 100
const RECONNECT_MS = 500

/** Tells every process, this one included. It follows the commit, where it holds up no booking. */
export async function announce(pool: pg.Pool, changes: Changes): Promise<void> {
  const classIds = [...changes.classIds]
  const riderIds = [...changes.riderIds]
  const payloads: SomeChanges[] = changes.studio ? [{ studio: true }] : []
  while (classIds.length + riderIds.length > 0) {
    payloads.push({
      classIds: classIds.splice(0, IDS_PER_LIST),
      riderIds: riderIds.splice(0, IDS_PER_LIST),
    })
  }
  if (payloads.length === 0) return
  await pool.query('select pg_notify($1, unnest($2::text[]))', [
    CHANNEL,
    payloads.map((payload) => JSON.stringify(payload)),
  ])
}

type Hearer = {
  onChanges: (changes: SomeChanges) => void
  /** Whatever was announced before this was missed. */
  onListening: () => void
}

/** Settles only when the connection is lost or the signal aborts. */
async function listenUntilCut(ctx: Context, hearer: Hearer, signal: AbortSignal): Promise<void> {
  const client = new pg.Client({
    ...ctx.pool.options,
    application_name: CHANNEL,
    query_timeout: HEARTBEAT_MS,
  })
  client.on('error', () => {})
  client.on('notification', ({ payload = '{}' }) =>
    hearer.onChanges(JSON.parse(payload) as SomeChanges),
  )
  // A connection that only listens would never notice a network that drops it in silence.
  const probe = setInterval(
    () => void client.query('select').catch(() => client.end()),
    HEARTBEAT_MS,
  )
  try {
    await client.connect()
    await client.query(`listen ${CHANNEL}`)
    hearer.onListening()
    await once(client, 'end', { signal })
  } finally {
    clearInterval(probe)
    await client.end()
  }
}

/** Listens on a connection of its own, and again whenever that is cut. Returns the way to stop. */
export function listenForChanges(ctx: Context, hearer: Hearer): () => Promise<void> {
  const stopping = new AbortController()

  async function keepListening({ signal }: AbortController): Promise<void> {
    while (!signal.aborted) {
      await listenUntilCut(ctx, hearer, signal).catch(async (error: unknown) => {
        if (signal.aborted) return
        ctx.log.warn({ err: error }, 'not listening for changes')
        await sleep(RECONNECT_MS)
      })
    }
  }

  const listening = keepListening(stopping)
  return () => {
    stopping.abort()
    return listening
  }
}
