import type { Roster } from '@nabda/core/contract/studio/roster'
import { useTranslation } from 'react-i18next'
import type { Figure } from '../common/Figures'
import { freeBikesIn, ridingIn } from './seats'

/** Check-ins, first rides and free bikes. A full class shows its waitlist length as the third. */
export function useRosterFigures(roster: Roster): Figure[] {
  const { t } = useTranslation()
  const activeEntries = ridingIn(roster)
  const checkedInCount = activeEntries.filter(({ status }) => status === 'attended').length
  const firstRideCount = activeEntries.filter(({ rideNumber }) => rideNumber === 1).length
  const freeCount = freeBikesIn(roster).length
  const waitingCount = roster.waitlist.length
  return [
    {
      value: t('roster.figures.of', { present: checkedInCount, booked: activeEntries.length }),
      label: t('roster.figures.checkedIn'),
    },
    {
      value: String(firstRideCount),
      label: t('roster.figures.firstRides', { count: firstRideCount }),
    },
    freeCount === 0 && waitingCount > 0
      ? { value: String(waitingCount), label: t('roster.figures.waiting') }
      : { value: String(freeCount), label: t('roster.figures.free', { count: freeCount }) },
  ]
}
