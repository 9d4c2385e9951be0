import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest'
import { browserServices } from '../../dev/preview/services/browserServices'
import { api as cache } from '../../src/redux/api/api'
import { selectClockOffset, selectOnline } from '../../src/redux/connection/slice'
import { languageChosen } from '../../src/redux/preferences/slice'
import { sessionApi } from '../../src/redux/session/endpoints'
import { signedIn, signedOut } from '../../src/redux/session/slice'
import { openStore } from '../../src/redux/store'
import { createScriptedApi } from './scriptedApi'

const { readMe, readWaiver, acceptWaiver, requestCode } = sessionApi.endpoints
const noor = { token: 'token-of-noor', user: { id: '1', firstName: 'Noor' } }
const sara = { token: 'token-of-sara', user: { id: '2', firstName: 'Sara' } }
const waiver = { version: 1, text: 'Ride safely', textAr: '' }
const signedOutReply = [{ code: 'signed_out', message: '' }, { status: 401 }] as const

beforeEach(() => sessionStorage.clear())
afterEach(() => vi.useRealTimers())

async function launch(rider?: typeof noor) {
  const { api, nextCall } = createScriptedApi()
  const record = vi.fn()
  const { store, flush, close } = await openStore({
    ...browserServices,
    api,
    crashReports: { record },
  })
  onTestFinished(() => flush().then(close))
  if (rider) store.dispatch(signedIn(rider))
  async function run(action, path: string, body: unknown, init?: ResponseInit) {
    const result = store.dispatch(action)
    const call = await nextCall(path)
    call.answer(body, init)
    return { ...(await result), headers: call.init.headers }
  }
  return { store, flush, nextCall, record, run, state: store.getState }
}

test("a 401 wipes her token, account and cache, and keeps the phone's language", async () => {
  const { store, run, flush, state } = await launch(noor)
  store.dispatch(languageChosen('ar'))
  await run(readWaiver.initiate(), '/waiver', waiver)
  await flush()
  expect(JSON.stringify(sessionStorage)).toContain('Ride safely')

  const { headers } = await run(readMe.initiate(), '/me', ...signedOutReply)
  await flush()

  expect(headers.Authorization).toBe('Bearer token-of-noor')
  expect(JSON.stringify([sessionStorage, state()])).not.toMatch(/noor|Ride safely/i)
  expect(state()).toMatchObject({ session: { expired: true }, preferences: { language: 'ar' } })
})

test.each([
  ['reply', [noor.user]],
  ['401', signedOutReply],
])("the last rider's late %s does not reach the next", async (_, reply) => {
  const { store, nextCall, state } = await launch(noor)
  const accepting = store.dispatch(acceptWaiver.initiate({ body: { version: 1 } }))
  const call = await nextCall('/me/waiver')
  store.dispatch(signedOut())
  store.dispatch(signedIn(sara))

  call.answer(...reply)
  await accepting
  await new Promise((resolve) => setTimeout(resolve, 100))

  expect(state().session).toMatchObject(sara)
  expect(JSON.stringify(state())).not.toContain('Noor')
})

test('a retry after a timeout has the same key, and the next write a new one', async () => {
  const { store, nextCall, run } = await launch(noor)
  const accept = acceptWaiver.initiate({ body: { version: 1 } })
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
  const attempt = store.dispatch(accept)
  const key = (await nextCall('/me/waiver')).init.headers['Idempotency-Key']
  await vi.advanceTimersByTimeAsync(12_000)
  vi.useRealTimers()
  expect((await attempt).error).toMatchObject({ code: 'timeout' })

  const retry = await run(accept, '/me/waiver', noor.user)
  const next = await run(accept, '/me/waiver', noor.user)

  expect(retry.headers['Idempotency-Key']).toBe(key)
  expect(next.headers['Idempotency-Key']).not.toBe(key)
})

test.each([
  ["a proxy's 502", 'Bad gateway', 502],
  ['a server with no database', { code: 'unavailable', message: '' }, 503],
  ['a Wi-Fi sign-in page', '<html>', 200],
  ["a Wi-Fi sign-in page's 401", '<html>', 401],
])('%s signs nobody out, and the app recovers by itself', async (_, body, status) => {
  const { nextCall, run, state } = await launch(noor)
  await run(readMe.initiate(), '/me', body, { status })
  expect(selectOnline(state())).toBe(false)
  expect(state().session).toMatchObject(noor)

  const probe = await nextCall('/health')
  probe.answer({ status: 'ok' })
  const refresh = await nextCall('/me')
  refresh.answer({ ...noor.user, firstName: 'Nour' })

  await expect.poll(() => state().session.user.firstName).toBe('Nour')
  expect(selectOnline(state())).toBe(true)
})

test('a mail outage is an answer, not a lost connection', async () => {
  const { run, state } = await launch()
  const asking = requestCode.initiate({ body: { email: 'noor@example.com' } })
  const { error } = await run(
    asking,
    '/auth/code',
    { code: 'mail_unavailable', message: '' },
    { status: 503 },
  )
  expect([error.code, selectOnline(state())]).toEqual(['mail_unavailable', true])
})

test("a server's fault is reported with nothing of hers", async () => {
  const { run, record } = await launch(noor)
  await run(
    readMe.initiate(),
    '/me',
    { code: 'server_error', message: 'noor@example.com' },
    { status: 500 },
  )
  expect(record.mock.calls).toEqual([[new Error('readMe answered 500')]])
})

test("a kept reply, and the server's clock, outlast staleness, a failed refresh and a restart", async () => {
  const first = await launch(noor)
  const reading = readWaiver.initiate(undefined, { subscribe: false, forceRefetch: true })
  const tomorrow = new Date(Date.now() + 86_400_000).toISOString()
  await first.run(reading, '/waiver', waiver, { headers: { 'x-server-time': tomorrow } })
  first.store.dispatch(cache.util.invalidateTags(['Studio']))
  await first.run(reading, '/waiver', '', { status: 504 })
  await first.flush()

  const { state } = await launch()

  expect(readWaiver.select()(state())).toMatchObject({ data: waiver, isSuccess: true })
  expect(selectClockOffset(state()) / 86_400_000).toBeCloseTo(1)
  expect(state().session).toMatchObject(noor)
  expect(sessionStorage.getItem('app:persist:nabda')).not.toContain(noor.token)
})

test('what is saved of a rider whose token has gone is wiped at launch', async () => {
  await (await launch(noor)).flush()
  await browserServices.tokenStore.clear()

  await (await launch()).flush()

  expect(JSON.stringify(sessionStorage)).not.toContain('Noor')
})
