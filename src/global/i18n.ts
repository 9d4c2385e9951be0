// Hermes has no Intl.PluralRules, and without it i18next gets Arabic plurals wrong.
import 'intl-pluralrules'
import type { Language } from '@nabda/core/contract/account'
import { embed } from '@nabda/core/format/text'
import { createInstance, type i18n } from 'i18next'
import ar from '../assets/locales/ar'
import en from '../assets/locales/en'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

const locales = { en, ar }

/** Each area words its own refusals. They are also gathered under `errors.<code>`. */
function withErrors(areas: Record<string, { errors: object }>): object {
  const errors = Object.values(areas).flatMap((area) => Object.entries(area.errors))
  return { ...areas, errors: Object.fromEntries(errors) }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance()
  void instance.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: { [language]: { translation: withErrors(locales[language]) } },
    // React needs no escaping. What a value does need is to keep its own direction.
    interpolation: { escape: (value) => embed(value, language) },
  })
  return instance
}
