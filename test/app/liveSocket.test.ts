import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { keepSocket } from '../../src/redux/live/socket'

beforeEach(() => vi.useFakeTimers())
afterEach(() => vi.useRealTimers())

function startConnection() {
  const sockets = []
  function openSocket() {
    sockets.push({ send: vi.fn(), close: vi.fn(), openedAt: Date.now() })
    return sockets.at(-1)
  }
  const handlers = { onMessage: vi.fn(), onDrop: vi.fn() }
  const connection = keepSocket({ openSocket }, { token: 'token' }, handlers)
  return { connection, sockets, ...handlers }
}

test('a socket with no message for 30 seconds is replaced', () => {
  const { sockets } = startConnection()
  vi.advanceTimersByTime(31_000)
  expect(sockets[0].close).toHaveBeenCalledOnce()
  expect(sockets).toHaveLength(2)
})

test('a heartbeat resets the idle timeout', () => {
  const { sockets } = startConnection()
  vi.advanceTimersByTime(20_000)
  sockets[0].onmessage({ data: '{"type":"beat"}' })
  vi.advanceTimersByTime(20_000)
  expect(sockets[0].close).not.toHaveBeenCalled()
})

test('the reconnect delay backs off to between 15 and 30 seconds', () => {
  const { sockets } = startConnection()
  for (let attempt = 0; attempt < 10; attempt++) {
    sockets.at(-1).onclose()
    vi.advanceTimersToNextTimer()
  }
  const delayMs = sockets.at(-1).openedAt - sockets.at(-2).openedAt
  expect(delayMs).toBeGreaterThanOrEqual(15_000)
  expect(delayMs).toBeLessThanOrEqual(30_000)
})

test('returning to the foreground after a suspension reconnects immediately', () => {
  const { connection, sockets } = startConnection()
  vi.setSystemTime(Date.now() + 60_000)
  connection.wake()
  expect(sockets).toHaveLength(2)
})

test('stop cancels a pending reconnect', () => {
  const { connection, sockets } = startConnection()
  sockets[0].onclose()
  connection.stop()
  vi.advanceTimersByTime(60_000)
  expect(sockets).toHaveLength(1)
})

test('a message of an unknown type is ignored', () => {
  const { sockets, onMessage } = startConnection()
  sockets[0].onmessage({ data: '{"type":"unknown"}' })
  expect(onMessage).not.toHaveBeenCalled()
})
