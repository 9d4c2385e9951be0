import type { Language } from '@nabda/core/contract/account'
import type { CodePurpose } from '../db/tables/accounts'
import type { MailContent } from './mailer'

export function codeMail(code: string, _purpose: CodePurpose, _language: Language): MailContent {
  const text = `${code} is your Nabda code`
  return { subject: text, text, html: `<p>${text}</p>` }
}
