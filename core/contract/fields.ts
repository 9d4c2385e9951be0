import { z } from 'zod'
import { cleanTyped, parsePhone } from '../rules/typing'

/**
 * A field's check fails with one of these keys as its message. The server answers with the English
 * here, and the app's forms translate the key.
 */
export const fieldProblems = {
  required: 'is required',
  too_long: 'is too long',
  bad_characters: 'has characters that cannot be stored',
  bad_email: 'is not an e-mail address',
  bad_phone: 'is not a phone number',
  bad_code: 'must be 6 digits',
  bad_friend_code: 'must be 8 letters and digits',
  bad_date: 'must be a real date, as YYYY-MM-DD',
  bad_instant: 'must be an ISO 8601 time with its offset',
  bad_number: 'must be a whole number',
  bad_price: 'must be an amount with at most two decimals',
  bad_range: 'must not be before the start, nor too long after it',
  out_of_range: 'is out of range',
  in_the_past: 'must not be in the past',
  in_the_future: 'must not be in the future',
  repeated: 'is used twice',
} as const

export type FieldProblem = keyof typeof fieldProblems

export function problem(key: FieldProblem): { error: FieldProblem } {
  return { error: key }
}

/** A short value as people type it: spaces around it, Arabic digits, direction marks. */
export const typed = z.string().max(300, problem('too_long')).overwrite(cleanTyped)

export const id = z.guid().toLowerCase()

// PostgreSQL stores neither NUL nor half a surrogate pair.
const isStorable = (value: string): boolean =>
  !value.includes('\0') && !/[\ud800-\udfff]/u.test(value)

/** Free text that may be empty and may run over several lines. */
export function prose(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, problem('too_long'))
    .refine(isStorable, problem('bad_characters'))
}

/** One line that may be empty. */
export function optionalLine(maxLength: number): z.ZodString {
  return prose(maxLength).overwrite((value) => value.replace(/\s+/g, ' '))
}

export function line(maxLength: number): z.ZodString {
  return optionalLine(maxLength).min(1, problem('required'))
}

export const email = typed
  .toLowerCase()
  .pipe(z.email(problem('bad_email')).max(254, problem('too_long')))

export const phone = typed.transform(parsePhone).pipe(z.string(problem('bad_phone')))

export const oneTimeCode = typed
  .overwrite((value) => value.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, problem('bad_code'))

const PLAUSIBLE_YEAR = /^(19|20|21)/

export const studioDate = typed.pipe(
  z.iso.date(problem('bad_date')).regex(PLAUSIBLE_YEAR, problem('out_of_range')),
)

/** Adds the seconds, and the offset's minutes and colon, which ISO 8601 allows a client to omit. */
function normalizeInstant(text: string): string {
  return text
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')
    .replace(/([+-]\d\d)(\d\d)?$/, (_, hours: string, minutes = '00') => `${hours}:${minutes}`)
}

export const instant = typed
  .overwrite(normalizeInstant)
  .pipe(
    z.iso
      .datetime({ offset: true, ...problem('bad_instant') })
      .regex(PLAUSIBLE_YEAR, problem('out_of_range')),
  )

/** A number, or its digits as text in either script. */
export function wholeNumber(min: number, max: number): z.ZodType<number, number | string> {
  const digits = typed.regex(/^[-+]?\d+$/, problem('bad_number'))
  return z
    .union([z.number(), digits], problem('bad_number'))
    .transform(Number)
    .pipe(
      z
        .int(problem('bad_number'))
        .min(min, problem('out_of_range'))
        .max(max, problem('out_of_range')),
    )
}

/** An instant in a reply: UTC, with milliseconds. */
export const timestamp = z.iso.datetime({ precision: 3 })
