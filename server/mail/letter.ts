import type { Language } from '@nabda/core/contract/account'
import { preventDateTimeWrapping } from '@nabda/core/format/lineBreaks'
import { embed } from '@nabda/core/format/text'
import Mustache from 'mustache'
import { textIn } from '../text/translate'
import type { MailContent } from './mailer'
import { htmlTemplate, textTemplate } from './templates'

/** What an e-mail says, top to bottom. Every part is plain text. */
export type Letter = {
  subject: string
  heading: string
  paragraphs: string[]
  code?: string
  facts?: { label: string; value: string }[]
  /** The small print. */
  note?: string
}

const layouts = {
  en: { direction: 'ltr', start: 'left', end: 'right', brandSpacing: '6px' },
  ar: { direction: 'rtl', start: 'right', end: 'left', brandSpacing: '0' },
}

export function layOutLetter(letter: Letter, language: Language): MailContent {
  const t = textIn(language)
  const view = {
    ...letter,
    ...layouts[language],
    language,
    facts: letter.facts?.map(({ label, value }) => ({ label, value: embed(value, language) })),
    brand: t('mail.brand'),
    footer: t('mail.footer'),
  }
  return {
    subject: letter.subject,
    text: Mustache.render(textTemplate, view, {}, { escape: String }),
    html: Mustache.render(htmlTemplate, {
      ...view,
      heading: preventDateTimeWrapping(letter.heading),
      paragraphs: letter.paragraphs.map(preventDateTimeWrapping),
    }),
  }
}
