import type { Terms } from '@nabda/core/rules/orders'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import { ridesText } from '../wallet/wording'

type Offer = Omit<Terms, 'priceQar'> & { priceQar?: string }

/** "QAR 450 · 5 rides · 60 days" */
export function useTermsText(): (offer: Offer) => string {
  const { t } = useTranslation()
  const format = useFormat()
  return (offer) =>
    format.join(
      offer.priceQar && format.money(offer.priceQar),
      ridesText(offer, t),
      t('common.days', { count: offer.validityDays }),
    )
}
