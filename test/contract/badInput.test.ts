import { randomUUID } from 'node:crypto'
import { contract } from '@nabda/core/contract'
import { urlOf } from '@nabda/core/contract/route'
import { beforeAll, describe, expect, test } from 'vitest'
import { generateInputs, generateMutations } from '../support/generateInputs'
import { createRouteFixture, type RouteFixture } from '../support/routeFixture'
import { sharedStudio } from '../support/sharedStudio'

const INVALID_IDS = ['1', 'null', '\0', 'x'.repeat(200)]
const INVALID_VALUES = {
  query: ['a\0b', 'x'.repeat(5000)],
  body: ['a\0b', 'a\ud800', 1e308, 'x'.repeat(60_000), [[[[[[{}]]]]]]],
}
/** Valid for some fields and invalid for others. */
const BOUNDARY_VALUES = [
  ...[null, true, -1, 0, 1.5, 2 ** 31, [], {}],
  ...['', ' ', "'; select 1 --", '%_\\'],
  ...['2027-02-30', '0000-01-01', '1900-01-01', '2199-12-31', '9999-12-31', '9999-12-31T23:59:59Z'],
]
const MALFORMED_BODIES = [
  '{',
  'null',
  '\0',
  '{"__proto__":{}}',
  '['.repeat(50_000) + ']'.repeat(50_000),
]

const studio = sharedStudio()
let fixture: RouteFixture
beforeAll(async () => {
  fixture = await createRouteFixture(studio)
})

const routesWithInput = Object.entries(contract).filter(
  ([, route]) => route.body || route.query || route.upload || route.path.includes(':'),
)

describe.each(routesWithInput)('%s', (_routeName, route) => {
  let token: string
  let validInput

  async function signIn() {
    token = (await studio.addRider({ role: 'staff', credits: 5 })).token
  }

  async function sendRequest(input, body = route.upload ? input.body : JSON.stringify(input.body)) {
    const response = await fetch(studio.url + urlOf(route, input), {
      method: route.method,
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': route.upload?.mediaTypes[0] ?? 'application/json',
        'idempotency-key': 'key',
      },
      body,
    })
    const text = await response.text()
    if (route === contract.signOut) await signIn()
    return { status: response.status, field: response.ok ? undefined : JSON.parse(text).field }
  }

  /** Sends `validInput` once for each property of `part` and each of `replacements`. */
  async function sendMutations(part: 'query' | 'body', replacements: unknown[]) {
    const results = []
    for (const replacement of replacements) {
      for (const { path, value } of generateMutations(validInput[part], replacement)) {
        const response = await sendRequest({ ...validInput, [part]: value })
        results.push({ path, replacement: JSON.stringify(replacement).slice(0, 30), ...response })
      }
    }
    return results
  }

  beforeAll(async () => {
    await signIn()
    for (validInput of generateInputs(route, fixture)) {
      if ((await sendRequest(validInput)).status !== 404) break
    }
  })

  if (route.path.includes(':')) {
    test('returns 404 for an unknown id, unless the body is refused first', async () => {
      for (const { value: params } of generateMutations(validInput.params, randomUUID())) {
        const { status } = await sendRequest({ ...validInput, params })
        expect(route.body || route.upload ? [400, 404] : [404]).toContain(status)
      }
    })

    test('returns 404 for a malformed id', async () => {
      for (const id of INVALID_IDS) {
        for (const { value: params } of generateMutations(validInput.params, id)) {
          expect((await sendRequest({ ...validInput, params })).status).toBe(404)
        }
      }
    })
  }

  for (const part of ['query', 'body'].filter((name) => route[name])) {
    test(`returns 400 naming an invalid ${part} field`, async () => {
      const results = await sendMutations(part, INVALID_VALUES[part])

      const unexpected = results.filter(
        ({ status, field, path }) => status !== 400 || field.split('.')[0] !== path[0],
      )
      expect(unexpected).toEqual([])
    })

    test(`returns no 5xx for boundary values in the ${part}`, async () => {
      const results = await sendMutations(part, BOUNDARY_VALUES)

      expect(results.filter(({ status }) => status >= 500)).toEqual([])
    })
  }

  if (route.body || route.upload) {
    test('returns 400 for a malformed body', async () => {
      for (const body of MALFORMED_BODIES) {
        expect((await sendRequest(validInput, body)).status, body.slice(0, 20)).toBe(400)
      }
    })
  }

  if (route.body) {
    test('returns 413 for an oversized body', async () => {
      expect((await sendRequest(validInput, `"${'x'.repeat(140_000)}"`)).status).toBe(413)
    })
  }
})
