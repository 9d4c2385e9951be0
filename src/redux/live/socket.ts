import {
  HEARTBEAT_MS,
  LIVE_PATH,
  type LiveHello,
  liveMessage,
  type LiveMessage,
  readLiveText,
} from '@nabda/core/contract/live'
import type { Api } from '../../global/services'

const FIRST_RETRY_MS = 1000
const SLOWEST_RETRY_MS = 30_000
const LONGEST_SILENCE_MS = 1.5 * HEARTBEAT_MS

type Handlers = { onMessage: (message: LiveMessage) => void; onDrop: () => void }

export type LiveSocket = {
  /** For a return to the foreground: timers stand still while the app sleeps. */
  wake: () => void
  stop: () => void
}

/** Keeps a socket open until it is stopped. */
export function keepSocket(api: Api, hello: LiveHello, handlers: Handlers): LiveSocket {
  let socket: WebSocket | null = null
  let timer: ReturnType<typeof setTimeout> | undefined
  let retryMs = FIRST_RETRY_MS
  let heardAt = 0

  function stop(): void {
    clearTimeout(timer)
    if (!socket) return
    socket.onopen = socket.onmessage = socket.onclose = null
    socket.close()
    socket = null
  }

  function drop(): void {
    stop()
    // At random, so that a restarted server does not meet every phone in the same instant.
    timer = setTimeout(open, retryMs * (0.5 + Math.random() / 2))
    retryMs = Math.min(2 * retryMs, SLOWEST_RETRY_MS)
    handlers.onDrop()
  }

  function expectMore(): void {
    heardAt = Date.now()
    clearTimeout(timer)
    timer = setTimeout(drop, LONGEST_SILENCE_MS)
  }

  function open(): void {
    stop()
    socket = api.openSocket(LIVE_PATH)
    if (!socket) return
    expectMore()
    socket.onopen = () => socket?.send(JSON.stringify(hello))
    socket.onclose = drop
    socket.onmessage = ({ data }) => {
      expectMore()
      // A newer server may say things that this version does not know.
      const message = readLiveText(liveMessage, String(data))
      if (message?.type === 'beat') retryMs = FIRST_RETRY_MS
      if (message) handlers.onMessage(message)
    }
  }

  open()
  return {
    wake: () => {
      if (!socket || Date.now() - heardAt > LONGEST_SILENCE_MS) open()
    },
    stop,
  }
}
