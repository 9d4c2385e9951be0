import {
  balanceOf,
  expiryAfter,
  expiryAfterReturn,
  payingLot,
  purchaseExpiry,
} from '@nabda/core/rules/credits'
import { studioDateOf, studioInstant } from '@nabda/core/rules/time'
import fc from 'fast-check'
import { expect, test } from 'vitest'

const now = studioInstant('2027-01-07', '09:00')
const pack = (days, remaining = 3) => ({
  id: `pack ${days}`,
  unlimited: false,
  remaining,
  expiresAt: expiryAfter(now, days),
})
const membership = (days) => ({ ...pack(days, 0), id: `membership ${days}`, unlimited: true })

test('a lot works at 23:30 on its last day, and not after midnight', () => {
  const lots = [pack(30)]
  expect(balanceOf(lots, studioInstant('2027-02-06', '23:30'))).toBe(3)
  expect(balanceOf(lots, studioInstant('2027-02-07', '00:00'))).toBe(0)
})

test.each([
  ['the earliest expiry pays', [pack(30), pack(6), membership(20)], 'pack 6'],
  ['a membership wins a tie', [pack(20), membership(20)], 'membership 20'],
  ['empty and expired lots are passed over', [pack(-1), pack(6, 0), pack(9)], 'pack 9'],
  ['a credit may expire before the class', [pack(1)], 'pack 1'],
  ['a membership may not', [membership(1)], undefined],
])('for a class in five days, %s', (_, lots, id) => {
  expect(payingLot(lots, studioInstant('2027-01-12', '18:00'), now)?.id).toBe(id)
})

test('something pays whenever the balance is above zero, in whatever order the lots come', () => {
  const lots = fc.array(
    fc.tuple(fc.integer({ min: -5, max: 5 }), fc.nat(2)).map(([days, left]) => pack(days, left)),
  )
  fc.assert(
    fc.property(lots, (held) => {
      const chosen = payingLot(held, now, now)
      expect(Boolean(chosen)).toBe(balanceOf(held, now) > 0)
      expect(payingLot([...held].reverse(), now, now)?.id).toBe(chosen?.id)
    }),
    { seed: 1 },
  )
})

test('only a membership bought during another starts at its end', () => {
  const ends = (unlimited, held) =>
    studioDateOf(purchaseExpiry({ unlimited, validityDays: 30 }, held, now))
  expect(ends(true, [membership(10), pack(50)])).toBe('2027-02-16')
  expect(ends(true, [membership(-10)])).toBe('2027-02-06')
  expect(ends(false, [membership(10)])).toBe('2027-02-06')
})

test.each([
  [-3, 'rider', '2027-01-14'],
  [2, 'rider', '2027-01-09'],
  [2, 'studio', '2027-01-14'],
  [20, 'studio', '2027-01-27'],
])('a lot with %i days left, after a return caused by the %s, ends on %s', (days, cause, date) => {
  expect(studioDateOf(expiryAfterReturn(pack(days), cause, now))).toBe(date)
})
