import { describe, expect, test } from 'vitest'
import { codeMail } from '../../server/mail/codeMail'
import { layOutLetter } from '../../server/mail/letter'
import { noticeLetter } from '../../server/notices/letter'
import { wordNotice } from '../../server/notices/wording'
import { texts } from '../../server/text/translate'
import { noticeKinds, sampleEvent } from '../support/notices'

const NOW = new Date('2027-01-07T06:00:00Z')
const PLURAL = /_(zero|one|two|few|many|other)$/
const languages = ['en', 'ar'] as const

function flatten(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  )
}

describe("the server's texts", () => {
  const all = languages.flatMap((language) => flatten(texts[language]))

  test.each(languages)('%s has every key, and every plural form of its own', (language) => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories
    const needed = all.flatMap(([key]) =>
      PLURAL.test(key) ? forms.map((form) => key.replace(PLURAL, `_${form}`)) : key,
    )
    const own = new Map(flatten(texts[language]))
    expect(needed.filter((key) => !own.get(key))).toEqual([])
  })

  test('both languages fill in the same values', () => {
    const slots = (text = '') => new Set(text.match(/{{(?!count)\w+}}/g))
    const english = new Map(flatten(texts.en))
    for (const [key, arabic] of flatten(texts.ar)) {
      expect(slots(arabic), key).toEqual(slots(english.get(key.replace(PLURAL, '_other'))))
    }
  })
})

describe('the wording of notices', () => {
  test.each(noticeKinds)('%s is whole in both languages', (kind) => {
    for (const language of languages) {
      const { subject, text } = layOutLetter(
        noticeLetter(sampleEvent(kind), language, NOW),
        language,
      )
      expect(subject + text).not.toMatch(/{{|notices\.|undefined|false|null|\d{4}-\d\d/)
      expect(subject).toMatch(language === 'ar' ? /[ء-ي]/ : /^[^ء-ي]+$/)
    }
  })

  test('a class at 15:00 UTC reads 6:00 PM', () => {
    expect(wordNotice(sampleEvent('reminder'), 'en', NOW).title).toBe('Climb starts at 6:00 PM')
    expect(wordNotice(sampleEvent('reminder'), 'ar', NOW).title).toBe('تبدأ حصة صعود الساعة 6:00 م')
    const { text } = layOutLetter(noticeLetter(sampleEvent('class_cancelled'), 'en', NOW), 'en')
    expect(text).toContain('Day: Friday, 8 Jan\nTime: 6:00 PM Doha time')
  })

  test('a promotion gives the free-cancel deadline, or says that it has passed', () => {
    const bodyAt = (now: Date) => wordNotice(sampleEvent('waitlist_booked'), 'en', now).body
    expect(bodyAt(NOW)).toContain('cancel for free until Fri, 8 Jan at 6:00 AM')
    expect(bodyAt(new Date('2027-01-08T03:00:00Z'))).toContain('has already ended')
  })

  test('a changed class says what changed', () => {
    expect(wordNotice(sampleEvent('class_changed'), 'en', NOW).body).toMatch(
      /from Fri, 8 Jan at 5:00 PM to Fri, 8 Jan at 6:00 PM. Maya is teaching in place of Dana.*bike 7.*cancel for free/,
    )
  })

  test('Arabic counts credits in its own forms', () => {
    const titles = [1, 2, 3, 11, 100].map(
      (amount) => wordNotice(sampleEvent('credits_adjusted', { amount }), 'ar', NOW).title,
    )
    expect(titles).toEqual([
      'أُضيف رصيد واحد',
      'أُضيف رصيدان',
      'أُضيفت 3 أرصدة',
      'أُضيف 11 رصيدًا',
      'أُضيف 100 رصيد',
    ])
  })

  test.each(['<img src=x> & "more"', '{{type}} $t(mail.brand)', '$& $1'])(
    '%s stays text',
    (typed) => {
      const invite = wordNotice(sampleEvent('invite', { friendName: typed }), 'en', NOW)
      expect(invite.title).toBe(`${typed} invited you to ride`)
      const letter = noticeLetter(sampleEvent('class_message', { text: typed }), 'en', NOW)
      const { text, html } = layOutLetter(letter, 'en')
      expect(text).toContain(typed)
      expect(html).not.toContain('<img')
    },
  )
})

test.each(languages)('a code mail in %s leads with its code and runs the right way', (language) => {
  for (const purpose of ['sign_in', 'deletion'] as const) {
    const { subject, text, html } = codeMail('042917', purpose, language)
    expect(subject).toMatch(/^042917 /)
    expect(text).toContain('\n042917\n')
    expect(html).toContain(`<html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}">`)
  }
})

test('a Latin fact value is bidi-isolated in an Arabic mail', () => {
  const facts = [{ label: 'المنتج', value: '5-pack' }]
  const { html } = layOutLetter({ subject: '', heading: '', paragraphs: [], facts }, 'ar')
  expect(html).toContain('>\u20685-pack\u2069<')
})

test('each line of an English class message is bidi-isolated in Arabic', () => {
  const event = sampleEvent('class_message', { text: 'Use door B.\nSee you!' })
  expect(wordNotice(event, 'ar', NOW).body).toBe('\u2068Use door B.\u2069\n\u2068See you!\u2069')
})
