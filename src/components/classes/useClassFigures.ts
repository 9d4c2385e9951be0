import type { TimetableClass } from '@nabda/core/contract/classes'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import type { Figure } from '../common/Figures'

type Options = { isMoving: boolean; isCoveredByMembership: boolean }

/** Duration, free bikes and price. A move keeps its payment, so it has no price. */
export function useClassFigures(
  session: TimetableClass | undefined,
  { isMoving, isCoveredByMembership }: Options,
): Figure[] {
  const { t } = useTranslation()
  const format = useFormat()
  if (!session) return []

  const { capacity, durationMin, spotsLeft: free } = session
  const price = isCoveredByMembership
    ? { value: t('classes.detail.included'), label: t('classes.detail.membership') }
    : { value: format.number(1), label: t('classes.detail.credit') }
  return [
    {
      value: format.number(durationMin),
      label: t('classes.detail.minutes', { count: durationMin }),
    },
    { value: t('classes.detail.freeOf', { free, capacity }), label: t('classes.detail.bikesLeft') },
    ...(isMoving ? [] : [price]),
  ]
}
