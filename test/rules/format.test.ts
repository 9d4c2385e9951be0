import { formatMoney, formatNumber } from '@nabda/core/format/money'
import { embed, formatPhone, inLanguage, isolate, scriptDirection } from '@nabda/core/format/text'
import {
  formatClock,
  formatDate,
  formatDay,
  formatDayTime,
  formatTime,
} from '@nabda/core/format/time'
import fc from 'fast-check'
import { afterEach, describe, expect, test, vi } from 'vitest'

afterEach(() => vi.unstubAllEnvs())

describe.each(['Asia/Qatar', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'on a device in %s',
  (zone) => {
    test('a class at 15:00 UTC reads 6:00 PM', () => {
      vi.stubEnv('TZ', zone)
      expect(formatDayTime('2027-01-07T15:00:00Z', 'en')).toBe('Thu, 7 Jan · 6:00 PM')
      expect(formatDayTime('2027-01-07T15:00:00Z', 'ar')).toBe('الخميس، 7 يناير · 6:00 م')
    })

    test("the day turns at the studio's midnight, and a plain date keeps its day", () => {
      vi.stubEnv('TZ', zone)
      expect(formatDate('2026-12-31T20:59:59Z', 'en')).toBe('31 Dec 2026')
      expect(formatDate('2026-12-31T21:00:00Z', 'en')).toBe('1 Jan 2027')
      expect(formatDay('2027-01-07', 'en', 'long')).toBe('Thursday, 7 Jan')
    })

    test('the hour that Los Angeles skips in March still exists', () => {
      vi.stubEnv('TZ', zone)
      expect(formatTime('2027-03-14T02:30:00+03:00', 'en')).toBe('2:30 AM')
    })
  },
)

test('any time agrees with the time zone database', () => {
  const reference = new Intl.DateTimeFormat('en-US', { timeZone: 'Asia/Qatar', timeStyle: 'short' })
  const instants = fc.date({
    min: new Date('2000-01-01'),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  })
  fc.assert(
    fc.property(instants, (at) => formatTime(at, 'en') === reference.format(at).replace(/\s/, ' ')),
    { seed: 7 },
  )
})

test('midnight and noon are twelve', () => {
  expect(['00:05', '12:05'].map((time) => formatClock(time, 'en'))).toEqual([
    '12:05 AM',
    '12:05 PM',
  ])
})

test.each([
  ['450.00', 'QAR 450'],
  ['1250.5', 'QAR 1,250.50'],
  ['0.05', 'QAR 0.05'],
  ['-1200.00', 'QAR -1,200'],
  ['9007199254740993.01', 'QAR 9,007,199,254,740,993.01'],
])('%s is shown exactly as %s', (amount, shown) => {
  expect(formatMoney(amount, 'en')).toBe(shown)
})

test('Arabic keeps Latin digits', () => {
  expect(formatMoney('1250.50', 'ar')).toBe('1,250.50 ر.ق')
  expect(formatNumber(20000)).toBe('20,000')
})

test('English stands in where staff gave no Arabic', () => {
  expect(inLanguage({ type: 'Climb', typeAr: 'صعود' }, 'type', 'ar')).toBe('صعود')
  expect(inLanguage({ type: 'Climb', typeAr: 'صعود' }, 'type', 'en')).toBe('Climb')
  expect(inLanguage({ type: 'Climb', typeAr: '' }, 'type', 'ar')).toBe('Climb')
})

test('only what the sentence would reorder is isolated', () => {
  expect(formatPhone('+97455123456', 'ar')).toBe(isolate('+974 5512 3456'))
  for (const text of ['Noor K.', '7KQ2 M9XA', '5512 3456', '-2'])
    expect(embed(text, 'ar')).toBe(isolate(text))
  expect(embed('نور', 'en')).toBe(isolate('نور'))
  expect([embed('نور', 'ar'), embed('7', 'ar'), embed('Noor', 'en')]).toEqual(['نور', '7', 'Noor'])
})

test('a text in one script runs its own way', () => {
  const texts = ['Three hills.', 'ثلاث تلال.', 'مع Maya', `مع ${isolate('Maya')}`, '12']
  expect(texts.map(scriptDirection)).toEqual(['ltr', 'rtl', null, 'rtl', null])
})
