import { contract } from '@nabda/core/contract'
import type { User } from '@nabda/core/contract/account'
import { type Route, successStatus } from '@nabda/core/contract/route'
import { inputOf } from '../../server/http/input'
import { found, Refusal } from '../../server/refusal'
import type { Api } from '../../src/global/services'
import { accountRoutes } from './accounts'
import { bookingRoutes } from './bookings'
import { classRoutes } from './classes'
import { friendRoutes } from './friends'
import { staffRoutes } from './staff'
import type { FakeState } from './state'
import { walletRoutes } from './wallet'

type Handler = (state: FakeState, input: object, me?: User) => unknown

const handlers = {
  ...accountRoutes,
  ...classRoutes,
  ...bookingRoutes,
  ...walletRoutes,
  ...friendRoutes,
  ...staffRoutes,
} as object as Record<string, Handler>

function matchRoute(method: string, path: string): { name: string; route: Route; params: object } {
  for (const [name, route] of Object.entries<Route>(contract)) {
    const match = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[\\da-f-]{36})')}$`).exec(
      path,
    )
    if (match && route.method === method) return { name, route, params: { ...match.groups } }
  }
  throw new Refusal('not_found')
}

/** The core routes, served from memory on the real rules. The rest answer 404. */
export function createFakeApi(state: FakeState): Api {
  const firstReplies = new Map<string, string | undefined>()

  async function answer(request: Request): Promise<[status: number, body?: string]> {
    const url = new URL(request.url)
    const { name, route, params } = matchRoute(request.method, url.pathname)
    const me = state.sessions.get(
      request.headers.get('authorization')?.replace('Bearer ', '') ?? '',
    )
    if (route.access !== 'public' && !me) throw new Refusal('signed_out')
    if (route.access === 'staff' && me?.role !== 'staff') throw new Refusal('forbidden')

    const text = await request.text()
    const key = [
      request.headers.get('idempotency-key') ?? Math.random(),
      me?.id,
      name,
      url,
      text,
    ].join()
    if (!firstReplies.has(key)) {
      const input = inputOf(route, {
        params,
        query: Object.fromEntries(url.searchParams),
        body: JSON.parse(text || '{}'),
      })
      const reply = found(handlers[name])(state, input, me)
      // Parsing drops whatever the contract does not name.
      firstReplies.set(key, route.reply && JSON.stringify(route.reply.parse(reply)))
    }
    return [successStatus(route), firstReplies.get(key)]
  }

  return {
    baseUrl: 'http://fake.invalid',
    openSocket: () => null,
    fetch: async (url, init) => {
      const [status, body] = await answer(new Request(url, init)).catch((error: unknown) => {
        if (!(error instanceof Refusal)) throw error
        return [error.status, JSON.stringify(error.toReply())] as const
      })
      return new Response(body, {
        status,
        headers: { 'content-type': 'application/json', 'x-server-time': state.now },
      })
    },
  }
}
