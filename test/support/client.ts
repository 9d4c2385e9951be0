import assert from 'node:assert/strict'
import { contract, type Input, type Reply, type RouteName } from '@nabda/core/contract'
import { commonErrors } from '@nabda/core/contract/errors/common'
import { type Route, successStatus, urlOf } from '@nabda/core/contract/route'

type Send = (url: string, init: RequestInit) => Promise<Response>
type Options = { key?: string; headers?: Record<string, string> }
type LooseInput = { params?: object; query?: object; body?: unknown }

/** Calls routes by name, and holds every answer to the contract: no field or refusal beyond it. */
export function createClient(baseUrl: string, token?: string, send: Send = fetch) {
  async function attempt(name: RouteName, input: LooseInput = {}, options: Options = {}) {
    const route: Route = contract[name]
    const mediaType = route.upload?.mediaTypes[0] ?? 'application/json'
    const response = await send(baseUrl + urlOf(route, input), {
      method: route.method,
      headers: {
        ...(input.body !== undefined && { 'content-type': mediaType }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...(options.key && { 'idempotency-key': options.key }),
        ...options.headers,
      },
      body: route.upload ? (input.body as BodyInit) : JSON.stringify(input.body),
    })
    const { ok, status, headers } = response
    const bytes = new Uint8Array(await response.arrayBuffer())
    const text = new TextDecoder().decode(bytes)
    const body = ok && route.download ? bytes : text ? JSON.parse(text) : undefined
    if (ok) {
      assert.equal(status, successStatus(route))
      if (route.reply) assert.deepEqual(body, route.reply.parse(body))
    } else {
      const declared = body.code in commonErrors || route.errors?.includes(body.code)
      assert.ok(declared, `${name} does not declare ${body.code}`)
    }
    return { ok, status, headers, body, text }
  }

  return {
    attempt,

    /** The reply of a call that must succeed. */
    async call<Name extends RouteName>(name: Name, input?: Input<Name>, options?: Options) {
      const { ok, status, body, text } = await attempt(name, input as LooseInput, options)
      assert.ok(ok, `${name} answered ${status} ${text}`)
      return body as Reply<Name>
    },

    /** The status and code of a call that must be refused, as in `409 bike_taken`. */
    async refusal(name: RouteName, input?: LooseInput, options?: Options) {
      const { ok, status, body } = await attempt(name, input, options)
      assert.ok(!ok, `${name} was not refused`)
      return `${status} ${body.code}`
    },
  }
}
