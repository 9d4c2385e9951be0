import type { Language, StudioInfo } from '@nabda/core/contract/account'
import { formatPhone, inLanguage } from '@nabda/core/format/text'
import Mustache from 'mustache'
import type { PublicCall } from '../../context'
import type { Translate } from '../../text/translate'
import { pageTemplate } from './template'

export const pagePaths = { privacy: '/privacy', deletion: '/delete-account' } as const
export type PageName = keyof typeof pagePaths

export type Visit = PublicCall & { language: Language; t: Translate; studio: StudioInfo }

type Field = { name: string; value: string }

/** What a page says, top to bottom. Every part is plain text. */
export type Page = {
  status?: number
  heading?: string
  points?: string[]
  paragraphs: string[]
  form?: {
    action: string
    kept?: Field
    field?: Field & { label: string; inputMode: string; autoComplete: string }
    button: string
    /** Submits the form with a `cancel` field. */
    cancelButton?: string
    danger?: boolean
  }
  problem?: string
  /** The label of a link to the page's first step. */
  wayBack?: string
}

const layouts = {
  en: { direction: 'ltr', other: { language: 'ar', name: 'العربية' } },
  ar: { direction: 'rtl', other: { language: 'en', name: 'English' } },
}

export function privacyPage({ studio, language }: Visit): Page {
  return { paragraphs: inLanguage(studio, 'privacyText', language).split(/\n\s*\n/) }
}

export function layOutPage({ language, t, studio }: Visit, name: PageName, page: Page): string {
  const link = (to: PageName): object => ({ path: pagePaths[to], title: t(`account.${to}.title`) })
  const studioName = inLanguage(studio, 'name', language)
  const address = inLanguage(studio, 'address', language)
  return Mustache.render(pageTemplate, {
    ...page,
    ...layouts[language],
    ...link(name),
    language,
    studioName,
    brand: t('mail.brand'),
    links: [link('privacy'), link('deletion')],
    contact: [studioName, address, formatPhone(studio.phone, language)].filter(Boolean),
  })
}
