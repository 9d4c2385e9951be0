import type { RiderName } from '@nabda/core/contract/studio/teaching'
import { useTranslation } from 'react-i18next'

/** Her full name. Before set-up she has only an address, and after deletion not even that. */
export function useRiderName(): (rider: RiderName & { email?: string }) => string {
  const { t } = useTranslation()
  return ({ firstName, lastName, email }) =>
    [firstName, lastName].filter(Boolean).join(' ') || (email ?? t('riders.deleted'))
}
