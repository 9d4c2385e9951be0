import { inspect } from 'node:util'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { createCrashReports } from '../../src/global/device/crashReports'
import { scrubError } from '../../src/global/device/scrubError'

const rider = {
  email: 'noor.karim@example.com',
  phone: '+97455123456',
  name: 'Noor',
  arabicName: 'نور',
  dob: '1994-03-17',
  token: 'q8Zr1vKx0mTnB4yWc7LsHd2f',
  code: '482913',
}
const quoted = JSON.stringify(rider)

const SCRUBBED = `Error: TypeError
    at confirm (main.jsbundle:1:5204)
    at ?anon_0_ (index.android.bundle:1:977)`

function hermesError(message) {
  const stack = `TypeError: ${message}
    at confirm (address at /Users/Noor/Nabda.app/main.jsbundle:1:5204)
    at apply (native)
    at ?anon_0_ (address at index.android.bundle:1:977)`
  return Object.assign(new TypeError(message), { stack })
}

function startReports() {
  const sent = []
  const ways = {}
  const send = (error) => sent.push(error)
  ways.recorded = createCrashReports(
    send,
    { getGlobalHandler: () => send, setGlobalHandler: (handler) => (ways.fatal = handler) },
    { enablePromiseRejectionTracker: (on) => (ways.rejected = (why) => on.onUnhandled(1, why)) },
  ).record
  return { sent, ways }
}

describe.each(['recorded', 'fatal', 'rejected'])('a %s error', (way) => {
  test.each([
    ['its message', hermesError(quoted)],
    ['a message shaped like a stack', hermesError('\n    at Noor (main.jsbundle:1:482913)')],
    ['its properties and name', Object.assign(new Error('Refused'), rider)],
    ['its cause', new Error('Refused', { cause: new Error(quoted) })],
    ['a thrown string', quoted],
    ['a thrown reply', { status: 400, data: rider, message: quoted, stack: quoted }],
    ['an error with no stack', Object.assign(new Error(quoted), { stack: null })],
  ])('is reported with no personal field from %s', (_place, thrown) => {
    const { sent, ways } = startReports()
    ways[way](thrown)

    expect(sent).toEqual([expect.any(Error)])
    const report = inspect(sent, { showHidden: true, depth: null })
    for (const field of Object.values(rider)) expect(report).not.toContain(field)
  })
})

test('a report is the error’s class and places, whatever the message', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (message) => {
      expect(scrubError(hermesError(message)).stack).toBe(SCRUBBED)
    }),
    { seed: 1 },
  )
})
