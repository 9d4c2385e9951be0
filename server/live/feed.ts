import { HEARTBEAT_MS } from '@nabda/core/contract/live'
import type { Context } from '../context'
import { connect } from '../db/connect'
import { announce, listenForChanges } from './channel'
import { coalesce, type SomeChanges } from './coalesce'
import { beat, type Phone } from './phones'
import { relayClasses, relayPersonal } from './relay'

const ANNOUNCE_PAUSE_MS = 20
const CLASS_PAUSE_MS = 100
const PERSONAL_PAUSE_MS = 150

export type Feed = { checkSessions: () => void; stop: () => Promise<void> }

/** A commit is announced through PostgreSQL, and each process relays it to its own phones. */
export function startFeed(ctx: Context, phones: Set<Phone>): Feed {
  const { log } = ctx
  // In a rush, when the map matters most, the main pool has a queue of bookings.
  const { db, pool } = connect(ctx.env.DATABASE_URL, 1, log)
  const outgoing = coalesce(log, ANNOUNCE_PAUSE_MS, (batch) => announce(pool, batch))
  const classes = coalesce(log, CLASS_PAUSE_MS, (batch) => relayClasses(db, [...phones], batch))
  const personal = coalesce(log, PERSONAL_PAUSE_MS, (batch) =>
    relayPersonal(ctx, [...phones], batch),
  )

  function relay(changes: SomeChanges): void {
    classes.add(changes)
    personal.add(changes)
  }

  ctx.commits.on('commit', outgoing.add)
  // The process that this one replaces may have died between a commit and its announcement.
  outgoing.add({ studio: true })
  const stopListening = listenForChanges(ctx, {
    onChanges: relay,
    onListening: () => relay({ studio: true }),
  })
  const checkSessions = (): void => personal.add({})
  const heartbeat = setInterval(() => {
    beat(phones)
    checkSessions()
  }, HEARTBEAT_MS)

  return {
    checkSessions,
    stop: async () => {
      clearInterval(heartbeat)
      await Promise.all([stopListening(), outgoing.close(), classes.close(), personal.close()])
      await pool.end()
    },
  }
}
