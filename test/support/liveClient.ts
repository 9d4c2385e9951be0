import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { LIVE_PATH, liveMessage, type LiveMessage } from '@nabda/core/contract/live'
import { onTestFinished, vi } from 'vitest'
import { WebSocket } from 'ws'

export const PATIENTLY = { timeout: 10_000, interval: 10 }

/** A bare socket to the server. It holds every message to the contract, with no field beyond it. */
export async function openLive(serverUrl: string, query = '') {
  const socket = new WebSocket(serverUrl.replace('http', 'ws') + LIVE_PATH + query)
  const raw: string[] = []
  const messages: LiveMessage[] = []
  socket.on('message', (bytes) => {
    raw.push(String(bytes))
    const message = JSON.parse(String(bytes))
    assert.deepEqual(message, liveMessage.parse(message))
    if (message.type !== 'beat') messages.push(message)
  })
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve))
  onTestFinished(() => socket.terminate())
  await once(socket, 'open')

  const states = () => messages.flatMap((each) => (each.type === 'classes' ? each.classes : []))
  return {
    socket,
    raw,
    messages,
    closeCode,
    topics: () => messages.flatMap((each) => (each.type === 'stale' ? each.topics : [])),
    stateOf: (session: { id: string }) => states().findLast(({ id }) => id === session.id),
  }
}

/** Signed in, registered for notices unless told otherwise, and ready. */
export async function connectLive(serverUrl: string, rider: { token: string }, hello: object = {}) {
  const phone = await openLive(serverUrl)
  phone.socket.send(JSON.stringify({ token: rider.token, pushToken: randomUUID(), ...hello }))
  await vi.waitUntil(() => phone.messages.length > 0, PATIENTLY)
  assert.deepEqual(phone.messages.shift(), { type: 'ready' })
  return phone
}

export type LivePhone = Awaited<ReturnType<typeof connectLive>>
