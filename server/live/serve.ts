import websocket from '@fastify/websocket'
import { HEARTBEAT_MS, LIVE_PATH } from '@nabda/core/contract/live'
import type { FastifyInstance } from 'fastify'
import type { Context } from '../context'
import { announce, listenForChanges } from './channel'
import { coalesce } from './coalesce'
import { addPhone, greet } from './greet'
import { beat, type Phone } from './phones'
import { relay } from './relay'

const ANNOUNCE_PAUSE_MS = 20
const RELAY_PAUSE_MS = 60
// A hello is about 120 bytes. A socket that ignores being closed is cut a second later.
const socketLimits = { maxPayload: 1024, closeTimeout: 1000 }

/** A commit is announced through PostgreSQL, and each process relays it to its own phones. */
export async function serveLive(app: FastifyInstance, ctx: Context): Promise<void> {
  const phones = new Set<Phone>()
  const outgoing = coalesce(ctx.log, ANNOUNCE_PAUSE_MS, (batch) => announce(ctx, batch))
  const incoming = coalesce(ctx.log, RELAY_PAUSE_MS, (batch) => relay(ctx, [...phones], batch))

  function start(): () => Promise<void> {
    ctx.commits.on('commit', outgoing.add)
    // The process that this one replaces may have died between a commit and its announcement.
    outgoing.add({ studio: true })
    const stopListening = listenForChanges(ctx, {
      onChanges: incoming.add,
      onListening: () => incoming.add({ studio: true }),
    })
    const heartbeat = setInterval(() => {
      beat(phones)
      incoming.add({})
    }, HEARTBEAT_MS)

    return async () => {
      clearInterval(heartbeat)
      await Promise.all([stopListening(), outgoing.close(), incoming.close()])
    }
  }

  let stop: (() => Promise<void>) | undefined
  app.server.once('listening', () => (stop = start()))
  app.addHook('onClose', async () => stop?.())

  // On a bad frame, ws has already closed the socket with the fitting code.
  await app.register(websocket, { options: socketLimits, errorHandler: () => {} })
  app.get(LIVE_PATH, { websocket: true }, (socket) =>
    greet(ctx, socket, (actor) => {
      addPhone(phones, socket, actor)
      incoming.add({})
    }),
  )
}
