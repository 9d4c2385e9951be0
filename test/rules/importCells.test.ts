import { normalizeCell } from '@nabda/core/rules/imports/cells'
import { findDuplicateHeaders, mapColumns } from '@nabda/core/rules/imports/columns'
import {
  isGarbled,
  parseEmailCell,
  parsePhoneCell,
  splitFullName,
} from '@nabda/core/rules/imports/contacts'
import { inferDateOrder, parseDateReadings } from '@nabda/core/rules/imports/dates'
import { parseCredits } from '@nabda/core/rules/imports/numbers'
import { addStudioDays } from '@nabda/core/rules/time'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'

describe('cells', () => {
  test.each([
    ['="0097455123456"', '0097455123456'],
    ["'+97455123456", '+97455123456'],
    ["'=1+1", '=1+1'],
    ["'Aisha", "'Aisha"],
    ['\u200f٢٥\u200f/٠٣\u200f/٢٠٣١', '25/03/2031'],
    [' Al\u00a0\r\nThani ', 'Al Thani'],
    ['Rene\u0301e', 'Ren\u00e9e'],
  ])('%j is normalised to %j', (cell, expected) => {
    expect(normalizeCell(cell)).toBe(expected)
  })
})

describe('headers', () => {
  test.each([
    ['E-mail Address', 'email'],
    ['customer_email', 'email'],
    ['البريد الإلكتروني', 'email'],
    ['firstName', 'firstName'],
    ['الاسم الأول', 'firstName'],
    ['Surname', 'lastName'],
    ['اسم العائلة', 'lastName'],
    ['Client Name', 'fullName'],
    ['الاسم', 'fullName'],
    ['Mobile phone', 'phone'],
    ['Phone #', 'phone'],
    ['رقم الجوال', 'phone'],
    ['Remaining Visits', 'credits'],
    ['Classes left', 'credits'],
    ['Credit Balance', 'credits'],
    ['الرصيد المتبقي', 'credits'],
    ['Exp. Date', 'expiry'],
    ['Expiry (dd/mm/yyyy)', 'expiry'],
    ['Credits expire', 'expiry'],
    ['تاريخ الانتهاء', 'expiry'],
    ['Membership ends', 'membershipExpiry'],
    ['Pricing Option', 'membership'],
    ['Total Visits', 'visits'],
    ['# of Check-ins', 'visits'],
    ['عدد الزيارات', 'visits'],
    ['Last Visit Date', 'lastVisit'],
  ])('"%s" is the %s column', (header, field) => {
    expect(mapColumns([header])).toEqual({ [field]: [0] })
  })

  test.each([
    'Email Consent',
    'Emergency Contact Name',
    'Emergency Contact Phone',
    'Emergency Contact Email',
    'Account Balance',
    'Balance (QAR)',
    'Credits Used',
    'Credits (used)',
    'Credit Card Expiry',
  ])('"%s" is not used', (header) => {
    expect(mapColumns([header])).toEqual({})
  })

  test('remaining credits are preferred to the size of the pack', () => {
    expect(mapColumns(['Total Credits', 'Credits Remaining']).credits).toEqual([1])
  })

  test('"Name" beside "Surname" is the first name', () => {
    expect(mapColumns(['Name', 'Surname'])).toEqual({ firstName: [0], lastName: [1] })
  })

  test('two equally good credits columns are reported', () => {
    const headers = ['Classes Left', 'Credits Remaining']
    expect(findDuplicateHeaders(['Email', ...headers])).toEqual(headers)
  })
})

describe('credits', () => {
  test.each([
    ['10,0', 10],
    ['4.00', 4],
    ['1.0E+01', 10],
    ['4 classes', 4],
    ['998', 998],
    ['(2)', -2],
    ['2-', -2],
    ['−2', -2],
    ['999', 'unlimited'],
    ['99,999', 'unlimited'],
    ['99 999', 'unlimited'],
    ['9,999.00', 'unlimited'],
    ['UNLIMITED', 'unlimited'],
    ['غير محدود', 'unlimited'],
  ])('"%s" is %s', (cell, expected) => {
    expect(parseCredits(cell)).toBe(expected)
  })

  test.each(['2.5', '4.000', '1,000', '3 of 10', 'about 4', 'QAR 450', '#REF!', 'Infinity'])(
    '"%s" is not guessed at',
    (cell) => {
      expect(parseCredits(cell)).toBeNull()
    },
  )
})

describe('dates', () => {
  test.each([
    '2031-03-25',
    '2031/3/25',
    '20310325',
    '25 Mar 2031',
    '25-Mar-31',
    '25th March, 2031',
    'March 25, 2031',
    'Mar. 25, 2031, 11:59 p.m.',
    'Tuesday, March 25, 2031',
    '25 مارس 2031',
    'الثلاثاء، 25 آذار، 2031 م',
    '2031-03-25 23:59:59',
    '2031-03-25T00:00:00.000',
    '2031-03-25T23:59:59+03:00',
    '2031-03-25 23:59:59+03',
    '2031-03-24T21:00:00Z',
    '47932',
    '47932.99',
  ])('"%s" is 25 March 2031 in either order', (cell) => {
    expect(parseDateReadings(cell)).toEqual({ dmy: '2031-03-25', mdy: '2031-03-25' })
  })

  test.each(['03/04/2031', '3.4.31', '03-04-2031 11:59 PM', '03/04/2031 11:59:00 م'])(
    '"%s" has two readings',
    (cell) => {
      expect(parseDateReadings(cell)).toEqual({ dmy: '2031-04-03', mdy: '2031-03-04' })
    },
  )

  test.each(['31/02/2031', '2031-02-30T00:00:00Z', '01/12/1452', 'March 2031', '30', '########'])(
    '"%s" is no date',
    (cell) => {
      expect(parseDateReadings(cell)).toEqual({ dmy: null, mdy: null })
    },
  )

  test('one date with a day over 12 settles the order', () => {
    expect(inferDateOrder(['03/04/2031', '3/25/2031']).dateOrder).toBe('mdy')
  })

  test('dates that contradict each other settle nothing', () => {
    expect(inferDateOrder(['25/03/2031', '03/25/2031', '03/04/2031'])).toEqual({
      dateOrder: null,
      ambiguousDate: { text: '03/04/2031', dmy: '2031-04-03', mdy: '2031-03-04' },
    })
  })

  const dates = fc.nat(30_000).map((days) => addStudioDays('2000-01-01', days))
  const orders = fc.constantFrom('dmy', 'mdy')
  const formatDate = (date: string, order: string) => {
    const [year, month, day] = date.split('-').map(Number)
    return (order === 'dmy' ? [day, month, year] : [month, day, year]).join('/')
  }

  test('any date is read back under the order that it was written in', () => {
    fc.assert(
      fc.property(dates, orders, (date, order) => {
        expect(parseDateReadings(formatDate(date, order))[order]).toBe(date)
      }),
      { seed: 1 },
    )
  })

  test('the inferred order is never the wrong one', () => {
    fc.assert(
      fc.property(fc.array(dates), orders, (list, order) => {
        const { dateOrder } = inferDateOrder(list.map((date) => formatDate(date, order)))
        expect([order, null]).toContain(dateOrder)
      }),
      { seed: 1 },
    )
  })
})

describe('contact details', () => {
  test.each([
    ['55123456', '+97455123456'],
    ['97455123456', '+97455123456'],
    ['55123456.0', '+97455123456'],
    ['9.7455123456E+10', '+97455123456'],
    ['447400123456', '+447400123456'],
    ['9.74551E+10', null],
    ['5512', null],
  ])('the phone "%s" is %s', (cell, expected) => {
    expect(parsePhoneCell(cell)).toBe(expected)
  })

  test.each([
    ['Noor <Noor@Example.com>', 'noor@example.com'],
    ['mailto:noor@example.com', 'noor@example.com'],
    ['noor@example.com; sara@example.com', null],
  ])('the address "%s" is %s', (cell, expected) => {
    expect(parseEmailCell(cell)).toBe(expected)
  })

  test.each([
    ['Noor Al Thani', 'Noor', 'Al Thani'],
    ['Al Thani, Noor', 'Noor', 'Al Thani'],
    ['نورة آل ثاني', 'نورة', 'آل ثاني'],
    ['Noor', 'Noor', null],
  ])('"%s" is split into %s and %s', (fullName, firstName, lastName) => {
    expect(splitFullName(fullName)).toEqual({ firstName, lastName })
  })

  test.each(['????', 'Ù†ÙˆØ±Ø©', 'ظ†ظˆط±ط©', 'RenÃ©e', 'Ren\ufffde'])('"%s" is garbled', (name) => {
    expect(isGarbled(name)).toBe(true)
  })

  test.each(['فاطمة', 'Øystein', 'JOÃO', 'O’Hara'])('"%s" is not garbled', (name) => {
    expect(isGarbled(name)).toBe(false)
  })
})
