import { findPhoneNumbersInText, parsePhoneNumberFromString } from 'libphonenumber-js'

/** Trims, drops the direction marks that copying from Arabic text adds, and reads Arabic digits. */
export function cleanTyped(typed: string): string {
  return typed
    .replace(/[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/٬/g, ',')
    .trim()
}

/** The number in E.164, read as Qatari unless it names a country. Null if it is no phone number. */
export function parsePhone(typed: string): string | null {
  const parsed = parsePhoneNumberFromString(cleanTyped(typed), 'QA')
  return parsed?.isValid() ? parsed.number : null
}

/** Returns the first valid phone number in `text` in E.164, or null. The default country is Qatar. */
export function findPhoneInText(text: string): string | null {
  const [match] = findPhoneNumbersInText(cleanTyped(text), 'QA')
  return match?.number.number ?? null
}

/** Most Gulf family names start with this prefix, so an initial skips it. Valid in PostgreSQL too. */
export const ARABIC_ARTICLE = /^ال(?=\S\S)/

export function initialOf(name: string): string {
  const [first = ''] = name.trim().replace(ARABIC_ARTICLE, '')
  return first.toUpperCase()
}

export function initialsOf(firstName: string, lastName: string): string {
  return initialOf(firstName) + initialOf(lastName)
}
