import type { Language } from '@nabda/core/contract/account'
import { createInstance } from 'i18next'
import arAccount from './ar/account'
import arMail from './ar/mail'
import arNotices from './ar/notices'
import arWallet from './ar/wallet'
import account from './en/account'
import mail from './en/mail'
import notices from './en/notices'
import wallet from './en/wallet'

export const texts = {
  en: { account, mail, notices, wallet },
  ar: { account: arAccount, mail: arMail, notices: arNotices, wallet: arWallet },
}

type WithoutPlural<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key

// i18next's own key types are global, and the app has those.
type KeysOf<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string
    ? WithoutPlural<Key>
    : `${Key}.${KeysOf<Tree[Key]>}`
}[keyof Tree & string]

/** Gives plain text, which whoever puts it into HTML must escape. `count` picks the plural form. */
export type Translate = (
  key: KeysOf<typeof texts.en>,
  values?: Record<string, string | number>,
) => string

const i18n = createInstance()
void i18n.init({
  initAsync: false,
  resources: { en: { translation: texts.en }, ar: { translation: texts.ar } },
  fallbackLng: 'en',
  interpolation: { escapeValue: false },
})

export function textIn(language: Language): Translate {
  return (key, values) => i18n.t(key, { ...values, lng: language, defaultValue: key })
}
