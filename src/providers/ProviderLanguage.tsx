import type { Language } from '@nabda/core/contract/account'
import { type ReactElement, type ReactNode, useEffect, useMemo, useSyncExternalStore } from 'react'
import { I18nextProvider } from 'react-i18next'
import { AppState } from 'react-native'
import { LanguageContext } from '../global/hooks/useLanguage'
import { useServices } from '../global/hooks/useServices'
import { createI18n } from '../global/i18n'
import { directionOf } from '../global/theme/theme'
import { useAppDispatch, useAppSelector } from '../redux/hooks'
import { languageChosen } from '../redux/preferences/slice'
import { useLanguageSync } from '../redux/session/useLanguageSync'

type Props = { flush: () => Promise<unknown>; children: ReactNode }

/** The phone's language can change while she is away in its settings. */
function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange)
  return () => subscription.remove()
}

export default function ProviderLanguage({ flush, children }: Props): ReactElement {
  const { locale } = useServices()
  const dispatch = useAppDispatch()
  const phoneTag = useSyncExternalStore(watchAppState, () => locale.deviceLanguage())
  const chosen = useAppSelector((state) => state.preferences.language)
  const language: Language = chosen ?? (/^ar(?![a-z])/i.test(phoneTag) ? 'ar' : 'en')

  // A change of direction restarts the app, so her choice is saved first.
  useEffect(() => {
    void flush().then(() => locale.setDirection(directionOf(language)))
  }, [flush, language, locale])

  useLanguageSync(language)

  const i18n = useMemo(() => createI18n(language), [language])
  const choice = useMemo(
    () => ({ language, setLanguage: (next: Language) => void dispatch(languageChosen(next)) }),
    [dispatch, language],
  )
  return (
    <LanguageContext value={choice}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LanguageContext>
  )
}
