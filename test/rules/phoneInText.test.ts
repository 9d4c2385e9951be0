import { isolate, isolatePhoneNumbers } from '@nabda/core/format/text'
import { findPhoneInText } from '@nabda/core/rules/typing'
import { expect, test } from 'vitest'

test.each([
  ['Mona Rahman, 5500 0001', '+97455000001'],
  ['أمي ٥٥٠٠٠٠٠١', '+97455000001'],
  ['Dad: 00974 5500-0001 or 6600 0002', '+97455000001'],
  ['Sister (UK) +44 20 7946 0958', '+442079460958'],
  ['Mona, villa 12', null],
])('findPhoneInText(%s) returns %s', (text, expected) => {
  expect(findPhoneInText(text)).toBe(expected)
})

test('isolatePhoneNumbers isolates a grouped number that follows Arabic text', () => {
  expect(isolatePhoneNumbers('منى +974 5500 0001')).toBe(`منى ${isolate('+974 5500 0001')}`)
})
