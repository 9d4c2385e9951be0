import { preventDateTimeWrapping } from '@nabda/core/format/lineBreaks'
import { expect, test } from 'vitest'

test.each([
  ['bike 7 on Fri, 8 Jan at 6:00 PM.', 'bike 7 on Fri, 8\u00a0Jan at 6:00\u00a0PM.'],
  ['الجمعة، 8 يناير الساعة 6:00 م', 'الجمعة، 8\u00a0يناير الساعة 6:00\u00a0م'],
])('the date and time in "%s" get no-break spaces', (text, expected) => {
  expect(preventDateTimeWrapping(text)).toBe(expected)
})
