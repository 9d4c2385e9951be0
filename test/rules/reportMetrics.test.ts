import {
  calculateMissedPercent,
  calculateOccupancy,
  findNotableSlots,
} from '@nabda/core/rules/reportMetrics'
import { expect, test } from 'vitest'

function createSlot(fields = {}) {
  return {
    weekday: 1,
    time: '18:30',
    classCount: 4,
    soldOutCount: 0,
    capacity: 100,
    rides: 60,
    noShows: 0,
    lateCancels: 0,
    ...fields,
  }
}

test('occupancy is null without capacity', () => {
  expect(calculateOccupancy(createSlot({ capacity: 0, rides: 0 }))).toBeNull()
})

test('the missed rate is a share of rides, no-shows and late cancels', () => {
  expect(calculateMissedPercent(createSlot({ rides: 30, noShows: 4, lateCancels: 6 }))).toBe(25)
})

test('finds the fullest and the emptiest slot', () => {
  const slots = [90, 49, 97, 20, 85].map((rides) => createSlot({ rides }))
  expect(findNotableSlots(slots)).toMatchObject({ fullest: { rides: 97 }, emptiest: { rides: 20 } })
})

test('ignores slots from 50% to 84% occupancy', () => {
  expect(findNotableSlots([createSlot({ rides: 50 }), createSlot({ rides: 84 })])).toEqual({})
})

test('ignores a slot with a single class', () => {
  expect(findNotableSlots([createSlot({ rides: 100, classCount: 1 })])).toEqual({})
})
