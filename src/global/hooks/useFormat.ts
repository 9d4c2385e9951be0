import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { type Format, createFormat } from '../format'
import { useLanguage } from './useLanguage'

export function useFormat(): Format {
  const { language } = useLanguage()
  const { t } = useTranslation()
  return useMemo(() => createFormat(language, t), [language, t])
}
