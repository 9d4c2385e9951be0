import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { errorCode } from '../apiError'

/** Words any failure by its code. A code from a newer server gets the general apology. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation()
  return useCallback(
    (error) =>
      t(`errors.${errorCode(error) ?? 'unknown'}`, { defaultValue: t('common.errors.unknown') }),
    [t],
  )
}
