import type { AddressInfo } from 'node:net'
import { preview, type ProxyOptions } from 'vite'
import { previewConfig, serverProxy } from '../../dev/preview/viteConfig'

/** Serves the run's build. The server needs this address to start, so it is named afterwards. */
export async function servePreview() {
  let proxyOptions: ProxyOptions
  const proxy = serverProxy({ configure: (_, options) => (proxyOptions = options) })
  const server = await preview({
    ...previewConfig,
    build: { outDir: process.env.NABDA_TEST_PREVIEW },
    preview: { host: '127.0.0.1', port: 0, proxy },
  })
  return {
    url: `http://localhost:${(server.httpServer.address() as AddressInfo).port}`,
    forwardTo: (apiUrl: string) => void (proxyOptions.target = apiUrl),
    stop: () => server.close(),
  }
}
