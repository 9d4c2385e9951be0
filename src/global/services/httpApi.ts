import type { Api } from './index'

export function createHttpApi(serverUrl: string): Api {
  const baseUrl = serverUrl.replace(/\/$/, '')
  return {
    baseUrl,
    fetch: (url, init) => fetch(url, init),
    openSocket: (path) => new WebSocket(baseUrl.replace(/^http/, 'ws') + path),
  }
}
