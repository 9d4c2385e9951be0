import { expiryAfter } from '@nabda/core/rules/credits'
import {
  expiryAfterReversal,
  pricePerRide,
  savingPercent,
  shortenedMemberships,
  termsFor,
  UNLIMITED,
} from '@nabda/core/rules/orders'
import { addMillis, DAY } from '@nabda/core/rules/time'
import { describe, expect, test } from 'vitest'
import { TEST_NOW } from '../support/samples'

const single = { credits: 1, validityDays: 30, priceQar: '100.00' }
const pack = { credits: 3, validityDays: 60, priceQar: '280.10' }
const monthly = { credits: UNLIMITED, validityDays: 30, priceQar: '1200.00' }

function createMembership(id: string, daysLeft: number, validityDays: number | null = 30) {
  return {
    id,
    unlimited: true,
    remaining: 0,
    validityDays,
    expiresAt: expiryAfter(TEST_NOW, daysLeft),
  }
}

test("a quantity multiplies a pack's credits and price", () => {
  expect(termsFor(pack, 3)).toEqual({ credits: 9, validityDays: 60, priceQar: '840.30' })
})

test("a quantity multiplies a membership's days and price", () => {
  expect(termsFor(monthly, 2)).toEqual({
    credits: UNLIMITED,
    validityDays: 60,
    priceQar: '2400.00',
  })
})

test('the price per ride is rounded to two decimals', () => {
  expect([pack, monthly].map(pricePerRide)).toEqual(['93.37', '80.00'])
})

test('a saving is rounded down', () => {
  expect(savingPercent(pack, [single, pack])).toBe(6)
})

describe('after a membership is refunded', () => {
  test('every later membership moves up and keeps its own days', () => {
    const keptLots = [createMembership('second', 50), createMembership('third', 80)]
    expect(shortenedMemberships(keptLots, TEST_NOW)).toEqual([
      createMembership('second', 30),
      createMembership('third', 60),
    ])
  })

  test('the running membership is unchanged if a queued one was refunded', () => {
    const keptLots = [createMembership('first', 20), createMembership('third', 80)]
    expect(shortenedMemberships(keptLots, TEST_NOW)).toEqual([createMembership('third', 50)])
  })

  test('a membership with no order is unchanged', () => {
    expect(shortenedMemberships([createMembership('imported', 200, null)], TEST_NOW)).toEqual([])
  })
})

describe("after a membership's refund is reversed", () => {
  const voidedAt = addMillis(TEST_NOW, -5 * DAY)
  const heldLots = [createMembership('running', 25)]

  test('the days left at the refund follow the running membership', () => {
    const lot = { ...createMembership('refunded', 15), voidedAt }
    expect(expiryAfterReversal(lot, heldLots, TEST_NOW)).toEqual(expiryAfter(TEST_NOW, 25 + 20))
  })

  test('a queued membership gets no more than its own days', () => {
    const lot = { ...createMembership('refunded', 55), voidedAt }
    expect(expiryAfterReversal(lot, heldLots, TEST_NOW)).toEqual(expiryAfter(TEST_NOW, 25 + 30))
  })
})
