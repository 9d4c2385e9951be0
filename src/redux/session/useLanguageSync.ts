import type { Language } from '@nabda/core/contract/account'
import { useEffect, useEffectEvent } from 'react'
import { selectOnline } from '../connection/slice'
import { useAppSelector } from '../hooks'
import { useUpdateMeMutation } from './endpoints'

/** Saves `language` to the account, where it selects the language of e-mails and notices. */
export function useLanguageSync(language: Language): void {
  const isOnline = useAppSelector(selectOnline)
  const userId = useAppSelector((state) => state.session.user?.id)
  const savedLanguage = useAppSelector((state) => state.session.user?.language)
  const [updateMe] = useUpdateMeMutation()

  // `savedLanguage` must not trigger the effect: two devices with different languages would
  // overwrite each other in a loop.
  const saveLanguage = useEffectEvent(() => {
    if (savedLanguage !== language) void updateMe({ body: { language } })
  })
  useEffect(() => {
    if (isOnline && userId) saveLanguage()
  }, [isOnline, language, userId])
}
