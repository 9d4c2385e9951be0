import { once } from 'node:events'
import { expect, onTestFinished, test } from 'vitest'
import { type ClientOptions, WebSocket, WebSocketServer } from 'ws'
import { addPhone } from '../../server/live/greet'
import { beat, type Phone, tell } from '../../server/live/phones'

async function connectPhone(clientOptions: ClientOptions = {}) {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 })
  await once(server, 'listening')
  const client = new WebSocket(`ws://127.0.0.1:${server.address().port}`, clientOptions)
  const [[socket]] = await Promise.all([once(server, 'connection'), once(client, 'open')])
  onTestFinished(() => {
    client.terminate()
    server.close()
  })
  const phones = new Set<Phone>()
  addPhone(phones, socket, { id: 'rider', sessionId: 'session', role: 'rider' })
  return { phones, socket, client }
}

test('a client that stops reading is disconnected before its buffer reaches 1 MB', async () => {
  const { phones, socket, client } = await connectPhone()
  client.pause()
  while (socket.readyState === socket.OPEN && socket.bufferedAmount < 1024 * 1024) {
    tell(phones, { type: 'stale', topics: Array(1000).fill('everything') })
  }
  expect(socket.readyState).toBe(socket.CLOSING)
})

test('a client that misses a ping is removed at the next heartbeat', async () => {
  const { phones, socket, client } = await connectPhone({ autoPong: false })
  beat(phones)
  await once(client, 'ping')
  beat(phones)
  await once(socket, 'close')
  expect(phones.size).toBe(0)
})

test('a client that answers a ping stays connected', async () => {
  const { phones, socket } = await connectPhone()
  beat(phones)
  await once(socket, 'pong')
  beat(phones)
  expect(socket.readyState).toBe(socket.OPEN)
})
