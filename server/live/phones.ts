import type { WebSocket } from '@fastify/websocket'
import { liveCloseCodes, type LiveMessage } from '@nabda/core/contract/live'
import type { Actor } from '../context'
import type { SessionView } from './queries'

// A phone this far behind is better off connecting again and catching up.
const MAX_UNSENT_BYTES = 256 * 1024

/** One signed-in socket. */
export type Phone = {
  socket: WebSocket
  actor: Actor
  /** What it was last told of. Null until it has been told `ready`. */
  view: SessionView | null
  /** Its session is read with the next batch, whether or not that touches its rider. */
  needsCheck: boolean
  hasAnsweredPing: boolean
}

/** The message becomes bytes once, however many phones get it. */
export function tell(phones: Iterable<Phone>, message: LiveMessage): void {
  const bytes = Buffer.from(JSON.stringify(message))
  for (const { socket } of phones) {
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate()
    else socket.send(bytes, { binary: false })
  }
}

export function dismiss(socket: WebSocket, reason: keyof typeof liveCloseCodes): void {
  socket.close(liveCloseCodes[reason])
}

/** An app cannot see pings, so it gets a message of its own to tell a quiet line from a dead one. */
export function beat(phones: Set<Phone>): void {
  for (const phone of phones) {
    if (phone.hasAnsweredPing) phone.socket.ping()
    else phone.socket.terminate()
    phone.hasAnsweredPing = false
    phone.needsCheck = true
  }
  tell(phones, { type: 'beat' })
}
