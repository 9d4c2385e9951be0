import { chooseInterval, resolvePreset, splitPeriod } from '@nabda/core/rules/reportPeriods'
import { expect, test } from 'vitest'

test.each([
  ['last7Days', '2027-01-07', '2027-01-01', '2027-01-07'],
  ['last30Days', '2027-01-07', '2026-12-09', '2027-01-07'],
  ['last90Days', '2027-01-07', '2026-10-10', '2027-01-07'],
  ['thisMonth', '2027-03-01', '2027-03-01', '2027-03-01'],
  ['lastMonth', '2027-01-07', '2026-12-01', '2026-12-31'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['thisYear', '2028-12-31', '2028-01-01', '2028-12-31'],
] as const)('resolves %s on %s', (preset, today, from, to) => {
  expect(resolvePreset(preset, today)).toEqual({ from, to })
})

test.each([
  ['2027-01-31', 'day'],
  ['2027-02-01', 'week'],
  ['2027-07-01', 'week'],
  ['2027-07-02', 'month'],
])('charts 1 January to %s by %s', (to, expected) => {
  expect(chooseInterval({ from: '2027-01-01', to })).toBe(expected)
})

test('splits into Sunday-to-Saturday weeks clipped to the period', () => {
  expect(splitPeriod({ from: '2027-01-01', to: '2027-01-11' }, 'week')).toEqual([
    { from: '2027-01-01', to: '2027-01-02' },
    { from: '2027-01-03', to: '2027-01-09' },
    { from: '2027-01-10', to: '2027-01-11' },
  ])
})

test('splits into calendar months clipped to the period', () => {
  expect(splitPeriod({ from: '2028-01-31', to: '2028-03-01' }, 'month')).toEqual([
    { from: '2028-01-31', to: '2028-01-31' },
    { from: '2028-02-01', to: '2028-02-29' },
    { from: '2028-03-01', to: '2028-03-01' },
  ])
})
