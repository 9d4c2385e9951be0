import { email } from '../../contract/fields'
import { parsePhone } from '../typing'

export type PersonName = { firstName: string | null; lastName: string | null }

// Question marks replace the letters that a code page lacks. The pairs are UTF-8 read as
// Windows-1252 or Windows-1256, and then saved again.
const GARBLED =
  /\?\?|\ufffd|[ÃØÙ][\u00a0-\u00bf\u2018-\u2030]|[طظ][\u00a1-\u00aa\u00ac-\u00ba\u2020\u2021\u201e]/
const SCIENTIFIC_NOTATION = /^(\d)(?:[.,](\d+))?e\+?(\d+)$/i

export function isGarbled(text: string): boolean {
  return GARBLED.test(text)
}

/** Reads "Noor Al Thani" and "Al Thani, Noor". */
export function splitFullName(fullName: string): PersonName {
  const [beforeComma = '', ...afterComma] = fullName.split(/ ?[,،] ?/)
  const givenNames = afterComma.join(' ')
  if (givenNames) return { firstName: givenNames, lastName: beforeComma || null }
  const [firstWord, ...otherWords] = beforeComma.split(' ')
  return { firstName: firstWord || null, lastName: otherWords.join(' ') || null }
}

/** Also reads "Noor <noor@example.com>" and a mailto: link. */
export function parseEmailCell(cell: string): string | null {
  const address = cell.replace(/^[^<@]*<([^<>]*)>$/, '$1').replace(/^mailto:/i, '')
  return email.safeParse(address).data ?? null
}

/** 9.7455123456E+10 still has every digit, and 9.75E+10 does not. */
export function isRoundedNumber(cell: string): boolean {
  const [, , decimals = '', exponent] = SCIENTIFIC_NOTATION.exec(cell) ?? []
  return exponent !== undefined && decimals.length < Number(exponent)
}

export function parsePhoneCell(cell: string): string | null {
  if (isRoundedNumber(cell)) return null
  const text = SCIENTIFIC_NOTATION.test(cell)
    ? String(Number(cell.replace(',', '.')))
    : cell.replace(/^(\d{8,})[.,]0+$/, '$1')
  // A spreadsheet that stores the phone as a number drops the plus before its country code.
  return parsePhone(text) ?? (/^\d{11,}$/.test(text) ? parsePhone(`+${text}`) : null)
}
