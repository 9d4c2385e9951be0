import { type Report, RIDER_LIST_LIMIT } from '@nabda/core/contract/studio/reportFigures'
import type { LucideIcon } from 'lucide-react-native'
import Hourglass from 'lucide-react-native/icons/hourglass'
import UserPlus from 'lucide-react-native/icons/user-plus'
import UserX from 'lucide-react-native/icons/user-x'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'

/** A list of riders for staff to contact, with the text of the row that opens it. */
export type FollowUp = {
  icon: LucideIcon
  title: string
  advice: string
  listTitle: string
  listCaption: string
  riders: { id: string; name: string; detail: string }[]
}

export function useFollowUps({
  attendance,
  credits,
  trials,
}: Report): Record<'trials' | 'credits' | 'absentees', FollowUp> {
  const { t } = useTranslation()
  const format = useFormat()
  const limit = RIDER_LIST_LIMIT
  return {
    trials: {
      icon: UserPlus,
      title: t('reports.followUps.trials.title', { count: trials.unconvertedRiderCount }),
      advice: t('reports.followUps.trials.advice'),
      listTitle: t('reports.followUps.trials.listTitle'),
      listCaption: t('reports.followUps.trials.listCaption', { limit }),
      riders: trials.unconvertedRiders.map((rider) => ({
        ...rider,
        detail: t('reports.followUps.trials.rodeOn', { day: format.day(rider.rodeAt) }),
      })),
    },
    credits: {
      icon: Hourglass,
      title: t('reports.followUps.credits.title', { count: credits.expiringInWeek }),
      advice: t('reports.followUps.credits.advice'),
      listTitle: t('reports.followUps.credits.listTitle'),
      listCaption: t('reports.followUps.credits.listCaption', { limit }),
      riders: credits.expiringRiders.map((rider) => ({
        ...rider,
        detail: format.join(
          t('common.credits', { count: rider.credits }),
          t('reports.followUps.credits.nextExpiry', { day: format.day(rider.expiresAt) }),
        ),
      })),
    },
    absentees: {
      icon: UserX,
      title: t('reports.followUps.absentees.title', { count: attendance.repeatAbsenteeCount }),
      advice: t('reports.followUps.absentees.advice'),
      listTitle: t('reports.followUps.absentees.listTitle'),
      listCaption: t('reports.followUps.absentees.listCaption', { limit }),
      riders: attendance.repeatAbsentees.map((rider) => ({
        ...rider,
        detail: format.join(
          rider.noShows > 0 && t('reports.counts.noShows', { count: rider.noShows }),
          rider.lateCancels > 0 && t('reports.counts.lateCancels', { count: rider.lateCancels }),
        ),
      })),
    },
  }
}
