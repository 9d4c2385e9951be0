import { randomUUID } from 'node:crypto'

type Options = {
  platform: 'android' | 'ios'
  serverUrl: string
  emitEvent: (name: string, payload: unknown) => void
}

/** The native half of React Native's `fetch`. Every request goes to `serverUrl`, whatever its host. */
export function createNetworkModules({ platform, serverUrl, emitEvent }: Options) {
  const blobs = new Map<string, Buffer>()
  let requestCount = 0

  async function sendRequest(requestId: number, { method, url, headers, data }) {
    const { pathname, search } = new URL(url)
    const body = data.base64 ? Buffer.from(data.base64, 'base64') : data.string
    try {
      const response = await fetch(serverUrl + pathname + search, { method, headers, body })
      const bytes = Buffer.from(await response.arrayBuffer())
      const blobId = randomUUID()
      blobs.set(blobId, bytes)
      const responseHeaders = Object.fromEntries(response.headers)
      emitEvent('didReceiveNetworkResponse', [requestId, response.status, responseHeaders, url])
      emitEvent('didReceiveNetworkData', [requestId, { blobId, offset: 0, size: bytes.length }])
      emitEvent('didCompleteNetworkResponse', [requestId, null])
    } catch (error) {
      emitEvent('didCompleteNetworkResponse', [requestId, String(error)])
    }
  }

  const networkingByPlatform = {
    android: {
      sendRequest(method, url, requestId, headers, data) {
        void sendRequest(requestId, { method, url, headers, data })
      },
    },
    ios: {
      sendRequest(request, receiveRequestId) {
        receiveRequestId(++requestCount)
        void sendRequest(requestCount, request)
      },
    },
  }

  return {
    Networking: networkingByPlatform[platform],
    FileReaderModule: {
      readAsText: async ({ blobId }) => blobs.get(blobId).toString(),
      readAsDataURL: async ({ blobId }) => `data:;base64,${blobs.get(blobId).toString('base64')}`,
    },
  }
}
