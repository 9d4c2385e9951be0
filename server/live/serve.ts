import websocket from '@fastify/websocket'
import { LIVE_PATH } from '@nabda/core/contract/live'
import type { FastifyInstance } from 'fastify'
import type { Context } from '../context'
import { type Feed, startFeed } from './feed'
import { addPhone, greet } from './greet'
import type { Phone } from './phones'

// A hello is about 120 bytes. A socket that ignores being closed is cut a second later.
const socketLimits = { maxPayload: 1024, closeTimeout: 1000 }

export async function serveLive(app: FastifyInstance, ctx: Context): Promise<void> {
  const phones = new Set<Phone>()
  let feed: Feed | undefined
  app.server.once('listening', () => (feed = startFeed(ctx, phones)))
  app.addHook('onClose', async () => feed?.stop())

  // On a bad frame, ws has already closed the socket with the fitting code.
  await app.register(websocket, { options: socketLimits, errorHandler: () => {} })
  app.get(LIVE_PATH, { websocket: true }, (socket) =>
    greet(ctx, socket, (actor) => {
      addPhone(phones, socket, actor)
      feed?.checkSessions()
    }),
  )
}
