import { vi } from 'vitest'
import type { Api } from '../../src/global/services'

export type Call = {
  path: string
  init: RequestInit
  answer: (body: unknown, init?: ResponseInit) => void
}

/** A server whose every answer, and its timing, is the test's to give. */
export function createScriptedApi() {
  const waiting: Call[] = []
  const api: Api = {
    baseUrl: '',
    openSocket: () => null,
    fetch: (path, init) =>
      new Promise((resolve, reject) => {
        init.signal.addEventListener('abort', reject)
        const answer: Call['answer'] = (body, reply) =>
          resolve(typeof body === 'string' ? new Response(body, reply) : Response.json(body, reply))
        waiting.push({ path, init, answer })
      }),
  }
  async function nextCall(path: string) {
    const call = await vi.waitUntil(() => waiting.find((other) => other.path.startsWith(path)), {
      timeout: 15_000,
      interval: 5,
    })
    waiting.splice(waiting.indexOf(call), 1)
    return call
  }
  return { api, nextCall }
}
