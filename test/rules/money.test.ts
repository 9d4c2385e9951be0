import { expiryAfter } from '@nabda/core/rules/credits'
import { divideAmount, fromThousandths, multiplyAmount, parsePrice } from '@nabda/core/rules/money'
import {
  expiryAfterReversal,
  pricePerRide,
  savingPercent,
  shortenedMemberships,
  termsFor,
} from '@nabda/core/rules/orders'
import { addMillis, DAY } from '@nabda/core/rules/time'
import fc from 'fast-check'
import { expect, test } from 'vitest'

const START = '2027-01-07T06:00:00.000Z'
const day = (days: number) => addMillis(START, days * DAY)
const endOfDay = (days: number) => expiryAfter(START, days)

function membership(endsOn: number, validityDays: number | null = 30) {
  return {
    id: `${endsOn}`,
    unlimited: true,
    remaining: 0,
    expiresAt: endOfDay(endsOn),
    validityDays,
  }
}

test.each(['1250.5', ' 1,250.50 ', '1 250.50', '1250,50', 'QAR 1250.5', '١٬٢٥٠٫٥ ر.ق', '01250.5'])(
  '"%s" is 1250.50',
  (typed) => expect(parsePrice(typed)).toBe('1250.50'),
)

test.each(['', '1.250', '1.250,50', '0,250', '12,34,56', '1e3', '-1', '$5', '4 50'])(
  '"%s" is no price',
  (typed) => expect(parsePrice(typed)).toBeNull(),
)

test('sums are exact where a float is not', () => {
  expect(multiplyAmount('0.10', 3)).toBe('0.30')
  expect(divideAmount('2.01', 2)).toBe('1.01')
  expect(divideAmount('100.00', 3)).toBe('33.33')
  expect([0, 5, 449_990].map(fromThousandths)).toEqual(['0.00', '0.005', '449.99'])
})

test('dividing undoes multiplying', () => {
  const property = fc.property(fc.nat(1e8), fc.integer({ min: 1, max: 500 }), (dirhams, times) => {
    const amount = fromThousandths(dirhams * 10)
    expect(divideAmount(multiplyAmount(amount, times), times)).toBe(amount)
  })
  fc.assert(property, { seed: 3 })
})

test('the Shop never overstates a saving', () => {
  const terms = (credits: number, priceQar: string) => ({ credits, priceQar, validityDays: 30 })
  const offers = [
    terms(1, '120.00'),
    terms(1, '100.00'),
    terms(3, '280.00'),
    terms(2, '210.00'),
    terms(-1, '1200.00'),
  ]
  expect(offers.map((offer) => savingPercent(offer, offers))).toEqual([0, 0, 6, 0, 0])
  expect(offers.map(pricePerRide)).toEqual(['120.00', '100.00', '93.33', '105.00', '80.00'])
})

test('two memberships at once add their days and stay unlimited', () => {
  const terms = termsFor({ credits: -1, validityDays: 30, priceQar: '1200.00' }, 2)
  expect(terms).toEqual({ credits: -1, validityDays: 60, priceQar: '2400.00' })
})

test.each([
  ['the running one of three', [membership(60), membership(90)], 10, [40, 70]],
  ['the middle one of three', [membership(30), membership(90)], 10, [60]],
  ['the last one of three', [membership(30), membership(60)], 10, []],
  ['one that has ended', [membership(60)], 45, []],
  ['one beside an imported membership', [membership(200, null), membership(230)], 10, []],
])('refunding %s leaves the others their own days', (_name, kept, today, ends) => {
  const shortened = shortenedMemberships(kept, day(today))
  expect(shortened.map((lot) => lot.expiresAt)).toEqual(ends.map(endOfDay))
})

test('a reversed refund gives a membership its lost days, after any bought since', () => {
  const voided = { ...membership(30), validityDays: 30, voidedAt: day(10) }
  expect(expiryAfterReversal(voided, [], day(15))).toEqual(endOfDay(35))
  expect(expiryAfterReversal(voided, [membership(42)], day(15))).toEqual(endOfDay(62))
  expect(expiryAfterReversal({ ...voided, voidedAt: day(31) }, [], day(40))).toEqual(endOfDay(30))
})
