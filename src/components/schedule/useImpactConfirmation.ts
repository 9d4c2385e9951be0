import type { Impact } from '@nabda/core/contract/studio/impact'
import { useTranslation } from 'react-i18next'
import { isUnanswered } from '../../global/apiError'
import { useToast } from '../../global/hooks/useToast'
import type { Query } from '../../global/query'
import { useKeyedState } from '../studio/useKeyedState'
import { haveSameOutcomes } from './impact'

export type ImpactQuery = Omit<Query<Impact>, 'refetch'> & {
  originalArgs?: unknown
  refetch: () => { unwrap: () => Promise<Impact> }
}

type Confirmation = {
  visible: boolean
  preview: ImpactQuery
  confirmLabel: string
  disabled?: boolean
  onConfirm: () => unknown
}

/**
 * Calls `onConfirm` only if a refetch of `preview` still matches the displayed one.
 *
 * After a write without a response, the confirmed preview stays displayed. A newer one would include
 * the write's own effects and prevent its idempotent retry.
 */
export function useImpactConfirmation(current: Confirmation): Omit<Confirmation, 'visible'> {
  const { t } = useTranslation()
  const toast = useToast()
  const requestKey = current.visible && JSON.stringify(current.preview.originalArgs)
  const [unanswered, setUnanswered] = useKeyedState<Confirmation | null>(requestKey, null)
  const { preview, confirmLabel, disabled } = unanswered ?? current
  const impact = preview.isFetching || preview.error ? undefined : preview.currentData

  async function confirmChange(): Promise<void> {
    if (!impact) return
    if (!unanswered && !haveSameOutcomes(impact, await preview.refetch().unwrap())) {
      toast.warn(t('schedule.impact.changed'))
      return
    }
    try {
      await current.onConfirm()
    } catch (error) {
      setUnanswered(isUnanswered(error) ? (unanswered ?? current) : null)
      throw error
    }
  }

  return { preview, confirmLabel, disabled: !impact || disabled, onConfirm: confirmChange }
}
