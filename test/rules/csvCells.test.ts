import { expect, test } from 'vitest'
import { escapeCell } from '../../server/studio/reports/exports/csv'

test.each(['=1+1', '+97455123456', '-2+3', '@SUM(A1)', ' =1', '＝1', '"=1'])(
  'prefixes the formula %j with an apostrophe',
  (text) => expect(escapeCell(text)).toBe(`'${text}`),
)

test.each([';', '\t', '\r', '\n'])('escapes a formula after the separator %j', (separator) => {
  expect(escapeCell(`Noor${separator}=1+1`)).toBe(`Noor${separator}'=1+1`)
})

test.each(['0097455123456', '2000000123456789'])('keeps every digit of %s', (digits) => {
  expect(escapeCell(digits)).toBe(`'${digits}`)
})

test.each(['-450.00', '0.00', '2027-01-07 09:00', 'Al-Thani', 'a+b@example.com', 'نورة', ''])(
  'leaves %j unchanged',
  (text) => expect(escapeCell(text)).toBe(text),
)
