import type { Language } from '@nabda/core/contract/account'
import { createContext, useContext } from 'react'

type LanguageChoice = { language: Language; setLanguage: (language: Language) => void }

/** Each in its own language, so that she can find hers. */
export const languageNames: Record<Language, string> = { en: 'English', ar: 'العربية' }

export const LanguageContext = createContext<LanguageChoice>({
  language: 'en',
  setLanguage: () => undefined,
})

export function useLanguage(): LanguageChoice {
  return useContext(LanguageContext)
}
