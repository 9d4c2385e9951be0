import {
  email,
  instant,
  line,
  oneTimeCode,
  phone,
  studioDate,
  wholeNumber,
} from '@nabda/core/contract/fields'
import { expect, test } from 'vitest'

test.each([
  '5512 3456',
  '00974 5512-3456',
  '(+974) 5512.3456',
  '97455123456',
  '٥٥١٢٣٤٥٦',
  '۵۵۱۲۳۴۵۶',
  '\u202a+974 5512 3456\u202c',
])('the phone number %s is +97455123456', (typed) => {
  expect(phone.parse(typed)).toBe('+97455123456')
})

test.each([
  [phone, '0044 7400 123456', '+447400123456'],
  [email, '  Noor@Example.COM\u200f ', 'noor@example.com'],
  [oneTimeCode, '٠١٢ ٣٤٥', '012345'],
  [studioDate, '١٩٩٥-٠٤-١٢', '1995-04-12'],
  [wholeNumber(-5, 50), '٣٨', 38],
  [wholeNumber(-5, 50), ' -2', -2],
  [line(20), ' Noor\r\n Karim 🚲', 'Noor Karim 🚲'],
])('typed value %# is read as its clean form', (field, typed, value) => {
  expect(field.parse(typed)).toBe(value)
})

test.each([
  [phone, '5512', 'bad_phone'],
  [email, 'noor@example.com, sara@example.com', 'bad_email'],
  [studioDate, '2027-02-29', 'bad_date'],
  [studioDate, '0000-01-01', 'out_of_range'],
  [wholeNumber(1, 9), '1.5', 'bad_number'],
  [wholeNumber(1, 9), '', 'bad_number'],
  [wholeNumber(1, 9), 10, 'out_of_range'],
  [line(9), '   ', 'required'],
  [line(9), 'a\0b', 'bad_characters'],
  [line(9), 'a\ud83d', 'bad_characters'],
])('wrong value %# is refused with its cause', (field, typed, problem) => {
  expect(field.safeParse(typed).error?.issues[0].message).toBe(problem)
})

test.each([
  '2027-01-07T15:00:00.000Z',
  '2027-01-07T15:00:00Z',
  '2027-01-07T15:00Z',
  '2027-01-07T18:00+03:00',
  '2027-01-07T18:00:00+0300',
  '2027-01-07T18:00:00+03',
  '2027-01-07T11:30:00.000000-0330',
])('the instant %s is 15:00 UTC', (text) => {
  expect(new Date(instant.parse(text)).toISOString()).toBe('2027-01-07T15:00:00.000Z')
})

test('an instant without an offset is refused', () => {
  expect(instant.safeParse('2027-01-07T18:00:00').error?.issues[0].message).toBe('bad_instant')
})
