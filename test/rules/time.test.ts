import { cancelDeadline, cancelPhase } from '@nabda/core/rules/cancellation'
import { ageAt } from '@nabda/core/rules/eligibility'
import {
  addStudioDays,
  endOfStudioDay,
  studioDateOf,
  studioInstant,
  studioTimeOf,
  weekdayOf,
} from '@nabda/core/rules/time'
import fc from 'fast-check'
import { expect, test } from 'vitest'

test('the studio day turns at 21:00 UTC', () => {
  expect(studioDateOf('2027-01-07T20:59:59.999Z')).toBe('2027-01-07')
  expect(studioDateOf('2027-01-07T21:00:00.000Z')).toBe('2027-01-08')
  expect(endOfStudioDay('2027-01-07').toISOString()).toBe('2027-01-07T20:59:59.999Z')
  expect(studioInstant('2027-01-07', '18:00').toISOString()).toBe('2027-01-07T15:00:00.000Z')
  expect(addStudioDays('2028-02-28', 2)).toBe('2028-03-01')
  expect(weekdayOf('2027-01-10')).toBe(0)
})

test("the fixed offset agrees with the time zone database's Asia/Qatar", () => {
  const qatar = new Intl.DateTimeFormat('sv', {
    timeZone: 'Asia/Qatar',
    dateStyle: 'short',
    timeStyle: 'short',
  })
  const instants = fc.date({
    min: new Date('2000-01-01'),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  })
  fc.assert(
    fc.property(instants, (at) => `${studioDateOf(at)} ${studioTimeOf(at)}` === qatar.format(at)),
    { seed: 1 },
  )
})

test.each([
  ['2027-01-08T02:59:59.999Z', 'free'],
  ['2027-01-08T03:00:00.000Z', 'late'],
  ['2027-01-08T14:59:59.999Z', 'late'],
  ['2027-01-08T15:00:00.000Z', 'started'],
])('at %s, cancelling a 15:00 UTC class is %s', (now, phase) => {
  const startsAt = '2027-01-08T15:00:00Z'
  expect(cancelPhase({ startsAt, cancelBy: cancelDeadline(startsAt, 12) }, now)).toBe(phase)
})

test("age counts on the studio's date", () => {
  expect(ageAt('2011-01-08', '2027-01-07T20:59:00Z')).toBe(15)
  expect(ageAt('2011-01-08', '2027-01-07T21:00:00Z')).toBe(16)
  expect(ageAt('2008-02-29', '2026-02-28T12:00:00Z')).toBe(17)
  expect(ageAt('2008-02-29', '2026-03-01T12:00:00Z')).toBe(18)
})
