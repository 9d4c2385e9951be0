import type { Api } from '../../../src/global/services'
import { createHttpApi } from '../../../src/global/services/httpApi'
import type { Network } from '../../../src/global/services/phone'
import { offline } from '../settings'

const http = createHttpApi(`${location.origin}/api`)

/** The real HTTP adapter, behind the panel's airplane mode. */
export const api: Api = {
  baseUrl: http.baseUrl,
  fetch: (url, init) =>
    offline.get() ? Promise.reject(new TypeError('Network request failed')) : http.fetch(url, init),
  openSocket(path) {
    const socket = http.openSocket(path)
    const dropIfOffline = (): void => {
      if (offline.get() && socket?.readyState === WebSocket.OPEN) socket.close()
    }
    socket?.addEventListener('open', dropIfOffline)
    socket?.addEventListener('close', offline.watch(dropIfOffline))
    return socket
  },
}

export const network: Network = {
  watch(listener) {
    const report = (): void => listener(navigator.onLine && !offline.get())
    const watching = new AbortController()
    addEventListener('online', report, watching)
    addEventListener('offline', report, watching)
    watching.signal.addEventListener('abort', offline.watch(report))
    report()
    return () => watching.abort()
  },
}
