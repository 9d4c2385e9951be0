import type { WebSocket } from '@fastify/websocket'
import { liveHello, readLiveText } from '@nabda/core/contract/live'
import { findActor } from '../auth/sessions'
import type { Actor, Context } from '../context'
import { dismiss, type Phone } from './phones'

const HELLO_LIMIT_MS = 5000
const SOCKETS_PER_RIDER = 10

/** Waits for a socket's one message, and calls `admit` if that signs it in. */
export function greet(ctx: Context, socket: WebSocket, admit: (actor: Actor) => void): void {
  async function hear(text: string): Promise<void> {
    const hello = readLiveText(liveHello, text)
    if (!hello) return dismiss(socket, 'badInput')
    const actor = await findActor(ctx, hello.token)
    if (!actor) return dismiss(socket, 'signedOut')
    if (hello.pushToken) await ctx.pushSender.register(hello.pushToken, actor.sessionId)
    if (socket.readyState === socket.OPEN) admit(actor)
  }

  const silence = setTimeout(() => dismiss(socket, 'badInput'), HELLO_LIMIT_MS)
  socket.once('close', () => clearTimeout(silence))
  socket.once('message', (bytes: Buffer) => {
    clearTimeout(silence)
    socket.once('message', () => dismiss(socket, 'badInput'))
    hear(bytes.toString()).catch((error: unknown) => {
      ctx.log.warn({ err: error }, 'a live connection could not be checked')
      dismiss(socket, 'unavailable')
    })
  })
}

/** Past her limit the oldest socket goes, since that is the likeliest to be dead. */
export function addPhone(phones: Set<Phone>, socket: WebSocket, actor: Actor): void {
  const phone: Phone = { socket, actor, view: null, needsCheck: true, hasAnsweredPing: true }
  phones.add(phone)
  socket.on('pong', () => (phone.hasAnsweredPing = true))
  socket.once('close', () => phones.delete(phone))

  const hers = [...phones].filter((other) => other.actor.id === actor.id)
  for (const oldest of hers.slice(0, -SOCKETS_PER_RIDER)) dismiss(oldest.socket, 'tooMany')
}
