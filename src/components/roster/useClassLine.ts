import type { ClassSummary } from '@nabda/core/contract/classes'
import { MINUTE, studioDateOf, toMillis } from '@nabda/core/rules/time'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'

const COUNTDOWN_MINUTES = 90

/** "Rhythm · 5:00 PM · starts in 8 min" */
export function useClassLine(session: ClassSummary | undefined, now: number): string | undefined {
  const { t } = useTranslation()
  const format = useFormat()
  if (!session) return undefined
  const { startsAt, status, durationMin } = session
  const count = Math.ceil((toMillis(startsAt) - now) / MINUTE)

  function progress(): string | null {
    if (status === 'cancelled') return t('roster.progress.cancelled')
    if (count > COUNTDOWN_MINUTES) return null
    if (count > 0) return t('roster.progress.startsIn', { count })
    return t(count > -durationMin ? 'roster.progress.started' : 'roster.progress.ended')
  }

  const today = studioDateOf(startsAt) === studioDateOf(now)
  const when = today ? format.time(startsAt) : format.relativeDayTime(startsAt, now)
  return format.join(format.pick(session, 'type'), format.zoned(when), progress())
}
