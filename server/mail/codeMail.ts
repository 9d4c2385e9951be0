import type { Language } from '@nabda/core/contract/account'
import type { CodePurpose } from '../db/tables/accounts'
import { textIn } from '../text/translate'
import { layOutLetter } from './letter'
import type { MailContent } from './mailer'

/** The subject holds the code, so that she can read it without opening the mail. */
export function codeMail(code: string, purpose: CodePurpose, language: Language): MailContent {
  const t = textIn(language)
  return layOutLetter(
    {
      subject: t(`mail.${purpose}.subject`, { code }),
      heading: t(`mail.${purpose}.heading`),
      paragraphs: [t(`mail.${purpose}.lead`)],
      code,
      note: t(`mail.${purpose}.note`),
    },
    language,
  )
}
