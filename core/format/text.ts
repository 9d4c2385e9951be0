import { parsePhoneNumberFromString } from 'libphonenumber-js'
import type { Language } from '../contract/account'
import { cleanTyped } from '../rules/typing'

export type Bilingual<Field extends string> = Record<Field | `${Field}Ar`, string>

/** Picks from a pair such as `type` and `typeAr`. English stands in where staff gave no Arabic. */
export function inLanguage<Field extends string>(
  record: Bilingual<NoInfer<Field>>,
  field: Field,
  language: Language,
): string {
  return (language === 'ar' && record[`${field}Ar`]) || record[field]
}

/** Keeps a name, phone number or code in its own order inside text that runs the other way. */
export function isolate(text: string): string {
  return `\u2068${text}\u2069`
}

const ARABIC_LETTER = /[\u0620-\u064a]/
const LEFT_TO_RIGHT = /[a-z]|^[-+−]\d|\d[-– ]\d/i

/** Isolates only what a sentence in that language would reorder. */
export function embed(text: string, language: Language): string {
  return (language === 'ar' ? LEFT_TO_RIGHT : ARABIC_LETTER).test(text) ? isolate(text) : text
}

/** The way a text runs if all its letters are of one script, as in a bio with no translation. */
export function scriptDirection(text: string): 'ltr' | 'rtl' | null {
  const own = text.replace(/\u2068.*?\u2069/g, '')
  const arabic = ARABIC_LETTER.test(own)
  if (arabic === /[a-z]/i.test(own)) return null
  return arabic ? 'rtl' : 'ltr'
}

/** "+974 5512 3456", from E.164. */
export function formatPhone(phone: string, language: Language): string {
  return embed(parsePhoneNumberFromString(phone)?.formatInternational() ?? phone, language)
}

const GROUPED_DIGITS = /\+?\d[\d -]{5,}\d/g

/** Isolates each phone number in free text. After Arabic words, its digit groups would be reversed. */
export function isolatePhoneNumbers(text: string): string {
  return cleanTyped(text).replace(GROUPED_DIGITS, isolate)
}
