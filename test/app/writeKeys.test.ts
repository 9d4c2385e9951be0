import { HOUR } from '@nabda/core/rules/time'
import { afterEach, expect, test, vi } from 'vitest'
import { createWriteKeys } from '../../src/redux/api/writeKeys'

const book = { method: 'POST', url: '/bookings', body: '{"bikeId":"7"}' }
const cancel = { method: 'POST', url: '/bookings/1/cancel', body: '{}' }
const setLanguage = { method: 'PATCH', url: '/me', body: '{"language":"ar"}' }

afterEach(() => vi.useRealTimers())

function afterUnansweredBooking() {
  const keys = createWriteKeys()
  const complete = (write: typeof book, succeeded = true) => {
    keys.keyFor(write)
    keys.answered(write, succeeded)
  }
  return { keys, complete, first: keys.keyFor(book) }
}

test('a retry has the same key, and another bike a new one', () => {
  const { keys, first } = afterUnansweredBooking()
  expect(keys.keyFor({ ...book })).toBe(first)
  expect(keys.keyFor({ ...book, body: '{"bikeId":"8"}' })).not.toBe(first)
})

test.each([true, false])(
  'once answered (success: %s), the same write is a new one',
  (succeeded) => {
    const { keys, complete, first } = afterUnansweredBooking()
    complete(book, succeeded)
    expect(keys.keyFor(book)).not.toBe(first)
  },
)

test('booking again after a cancel is no retry', () => {
  const { keys, complete, first } = afterUnansweredBooking()
  complete(cancel)
  expect(keys.keyFor(book)).not.toBe(first)
})

test('an unrelated or refused write in between leaves the retry its key', () => {
  const { keys, complete, first } = afterUnansweredBooking()
  complete(setLanguage)
  complete(cancel, false)
  expect(keys.keyFor(book)).toBe(first)
})

test('the same write an hour later is a new one', () => {
  vi.useFakeTimers()
  const { keys, first } = afterUnansweredBooking()
  vi.advanceTimersByTime(HOUR)
  expect(keys.keyFor(book)).not.toBe(first)
})
