import { isMilestone } from '@nabda/core/rules/milestones'
import { featureOf, isInServiceAt, nearestBike, rowOf } from '@nabda/core/rules/room'
import { expect, test } from 'vitest'

const bikes = [1, 3, 4].flatMap((y, row) =>
  [0, 1, 2, 3, 4].map((x) => ({ x, y, number: row * 5 + x + 1 })),
)
const marker = (kind, x, y) => ({ kind, x, y, width: 1 })

test('rows count outwards from the podium, whichever wall it is on, and skip aisles', () => {
  const rows = (podiumY) =>
    [1, 3, 4].map((y) => rowOf({ x: 0, y }, bikes, [marker('podium', 2, podiumY)]))
  expect(rows(0)).toEqual([1, 2, 3])
  expect(rows(5)).toEqual([3, 2, 1])
})

test("a bike's feature comes from the markers beside it", () => {
  const markers = [marker('podium', 2, 0), marker('fan', 0, 0), marker('door', 4, 5)]
  const features = [1, 2, 3, 8, 14].map((number) => featureOf(bikes[number - 1], bikes, markers))
  expect(features).toEqual(['fan', 'fan', 'front', 'none', 'door'])
})

test('the nearest bike is beside her rather than behind her', () => {
  expect(nearestBike(bikes[12], [bikes[7], bikes[13], bikes[0]])?.number).toBe(14)
  expect(nearestBike(bikes[12], [])).toBeUndefined()
})

test('an outage ends at its end time', () => {
  const bike = { inService: false, outUntil: '2027-01-08T12:00:00Z' }
  expect(isInServiceAt(bike, '2027-01-08T11:59:00Z')).toBe(false)
  expect(isInServiceAt(bike, '2027-01-08T12:00:00Z')).toBe(true)
})

test('milestones come often at first, then every 50 rides', () => {
  expect(Array.from({ length: 200 }, (_, n) => n + 1).filter(isMilestone)).toEqual([
    1, 10, 25, 50, 100, 150, 200,
  ])
})
