import { afterEach, describe, expect, test, vi } from 'vitest'
import { changeDirection } from '../../src/global/device/changeDirection'
import { createTapRelay } from '../../src/global/device/tapRelay'
import { toWebAuthnJson } from '../../src/global/device/toWebAuthnJson'
import { fromPickerDate, toPickerDate } from '../../src/global/device/wallClock'

afterEach(() => {
  vi.useRealTimers()
  vi.unstubAllEnvs()
})

describe('changing direction', () => {
  async function launch(direction, { isRTL, restartedFor = null }) {
    vi.useFakeTimers()
    const phone = { restarts: [] }
    await changeDirection(
      direction,
      { isRTL, allowRTL: (on) => (phone.allowed = on), forceRTL: (on) => (phone.forced = on) },
      { getReason: async () => restartedFor, restart: (why) => phone.restarts.push(why) },
    )
    vi.runAllTimers()
    return phone
  }

  test('choosing Arabic forces right-to-left and restarts', async () => {
    const phone = await launch('rtl', { isRTL: false })
    expect(phone).toEqual({ allowed: true, forced: true, restarts: ['rtl'] })
  })

  test('going back to English forbids right-to-left, also on an Arabic phone', async () => {
    const phone = await launch('ltr', { isRTL: true, restartedFor: 'rtl' })
    expect(phone).toEqual({ allowed: false, forced: false, restarts: ['ltr'] })
  })

  test('the present direction needs no restart', async () => {
    expect((await launch('rtl', { isRTL: true })).restarts).toEqual([])
  })

  test('a restart that did not help is not repeated', async () => {
    expect((await launch('rtl', { isRTL: false, restartedFor: 'rtl' })).restarts).toEqual([])
  })
})

test('a tap made before anyone listens is delivered once', () => {
  const taps = createTapRelay()
  const heard = []
  taps.send({ bookingId: 'launch' })
  const stop = taps.listen((data) => heard.push(data.bookingId))
  stop()
  taps.listen((data) => heard.push(data.bookingId))
  taps.send({ bookingId: 'later' })
  expect(heard).toEqual(['launch', 'later'])
})

describe('a passkey ceremony', () => {
  test('gets the fields that the library leaves out', async () => {
    expect(await toWebAuthnJson(Promise.resolve({ id: 'abc', response: {} }))).toEqual({
      id: 'abc',
      rawId: 'abc',
      type: 'public-key',
      response: {},
      clientExtensionResults: {},
    })
  })

  test('gives null if she backs out, and an Error if it fails', async () => {
    const failWith = (error) => toWebAuthnJson(Promise.reject({ error, message: 'No' }))
    expect(await failWith('UserCancelled')).toBeNull()
    await expect(failWith('BadConfiguration')).rejects.toEqual(new Error('BadConfiguration: No'))
  })
})

test.each(['Asia/Qatar', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'a picker on a phone in %s shows and returns the same day and time',
  (zone) => {
    vi.stubEnv('TZ', zone)
    expect(toPickerDate('date', '2027-03-14').getDate()).toBe(14)
    expect(toPickerDate('time', '02:30').getHours()).toBe(2)
    expect(fromPickerDate('date', new Date(2027, 2, 14, 0, 5))).toBe('2027-03-14')
    expect(fromPickerDate('date', new Date(2027, 2, 14, 23, 55))).toBe('2027-03-14')
    expect(fromPickerDate('time', new Date(2027, 2, 14, 18, 30))).toBe('18:30')
  },
)
