import type { AffectedClass } from '@nabda/core/contract/studio/impact'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'

/** Why a class cannot go where it was meant to, naming the class in its way. */
export function useSkipText(): (skipped: NonNullable<AffectedClass['skipped']>) => string {
  const { t } = useTranslation()
  const format = useFormat()
  return ({ reason, other }) =>
    t(`schedule.impact.reasons.${reason}`, {
      type: other && format.pick(other, 'type'),
      time: other && format.time(other.startsAt),
      instructor: other && format.pick(other.instructor, 'name'),
    })
}
