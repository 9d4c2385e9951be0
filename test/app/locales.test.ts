import { errors } from '@nabda/core/contract/errors'
import { fieldProblems } from '@nabda/core/contract/fields'
import { describe, expect, test } from 'vitest'
import ar from '../../src/assets/locales/ar'
import en from '../../src/assets/locales/en'
import { createI18n } from '../../src/global/i18n'

const ARABIC_FORMS = ['zero', 'one', 'two', 'few', 'many', 'other']
const PLURAL = /_(zero|one|two|few|many|other)$/

function flatten(texts: object, prefix = ''): Record<string, string> {
  return Object.fromEntries(
    Object.entries(texts).flatMap(([key, value]) =>
      typeof value === 'string'
        ? [[prefix + key, value]]
        : Object.entries(flatten(value, `${prefix}${key}.`)),
    ),
  )
}

/** A form for one exact number may spell it out. */
function placeholdersIn(text: string, key: string) {
  const names = [...text.matchAll(/{{\s*(\w+)/g)].map(([, name]) => name)
  return [...new Set(names)]
    .filter((name) => name !== 'count' || !/_(zero|one|two)$/.test(key))
    .sort()
}

describe.each(Object.keys(en))('the %s texts', (area) => {
  const english = flatten(en[area])
  const arabic = flatten(ar[area])

  test('Arabic has every key, and all six forms of each plural', () => {
    const wanted = Object.keys(english).flatMap((key) =>
      PLURAL.test(key) ? ARABIC_FORMS.map((form) => key.replace(PLURAL, `_${form}`)) : key,
    )
    expect(new Set(Object.keys(arabic))).toEqual(new Set(wanted))
  })

  test('English has both forms of each plural', () => {
    const plurals = Object.keys(english).filter((key) => PLURAL.test(key))
    const wanted = plurals.flatMap((key) =>
      ['_one', '_other'].map((form) => key.replace(PLURAL, form)),
    )
    expect(wanted.filter((key) => !english[key])).toEqual([])
  })

  test('both languages take the same values', () => {
    for (const [key, text] of Object.entries(arabic)) {
      const original = english[key.replace(PLURAL, '_other')]
      expect(placeholdersIn(text, key), key).toEqual(placeholdersIn(english[key] ?? original, key))
    }
  })

  test('no sentence is empty or left in English', () => {
    const untranslated = (text: string) =>
      !/[\u0620-\u064a]/.test(text) && /[a-z] [a-z]/i.test(text)
    expect(Object.entries(arabic).filter(([, text]) => !text || untranslated(text))).toEqual([])
  })
})

test('each error code is worded by exactly one area', () => {
  const worded = Object.values(en).flatMap((area) => Object.keys(area.errors))
  expect(Object.keys(errors).filter((code) => !worded.includes(code))).toEqual([])
  expect(worded.filter((code, index) => worded.indexOf(code) !== index)).toEqual([])
})

test("each of a field's problems has its text", () => {
  expect(Object.keys(fieldProblems).filter((key) => !(key in en.common.problems))).toEqual([])
})

test('an address keeps its order inside an Arabic sentence', () => {
  const text = createI18n('ar').t('signIn.profile.signedInAs', { email: '1noor@example.com' })
  expect(text).toContain('\u20681noor@example.com\u2069')
})

test("a rider's own text stays text", () => {
  const email = "<i>O'Hara & $t(common.save) {{email}} $&"
  expect(createI18n('en').t('signIn.profile.signedInAs', { email })).toBe(`Signed in as ${email}`)
})
