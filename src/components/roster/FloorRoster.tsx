import type { Roster } from '@nabda/core/contract/studio/roster'
import { HOUR, isBefore } from '@nabda/core/rules/time'
import Check from 'lucide-react-native/icons/check'
import Star from 'lucide-react-native/icons/star'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useLayout } from '../../global/hooks/useLayout'
import { useOnline } from '../../global/hooks/useOnline'
import Text from '../common/Text'
import { useRiderName } from '../riders/useRiderName'
import RoomLegend from '../room/RoomLegend'
import type { DeskActions } from './deskActions'
import FloorClass, { type Dressing } from './FloorClass'
import { formatBikeCaption } from './formatBikeCaption'
import { type FloorBike, holderOf, ridingIn, takesWalkIns } from './seats'

type Props = { roster: Roster; now: number; desk: DeskActions }

/** Earlier than this before the start, a tap on a rider opens her details and marks nothing. */
const TAP_CHECK_IN_LEAD_MS = 2 * HOUR

/** Below this height in points, the hint would push the map into panning. */
const HINT_MIN_HEIGHT = 700

export default function FloorRoster({ roster, now, desk }: Props): ReactElement {
  const { t } = useTranslation()
  const { cramped, height } = useLayout()
  const nameOf = useRiderName()
  const riders = ridingIn(roster).map((entry) => entry.rider)
  const online = useOnline()
  const bookable = takesWalkIns(roster, now)
  const tapChecksIn = online && isBefore(roster.class.startsAt, now + TAP_CHECK_IN_LEAD_MS)

  function dress(bike: FloorBike): Dressing {
    const entry = holderOf(roster, bike.id)
    if (!entry) return { disabled: !bookable }
    const first = entry.rideNumber === 1
    const rider = {
      caption: formatBikeCaption(entry.rider, riders),
      spoken: [
        nameOf(entry.rider),
        t(`roster.status.${entry.status}`),
        ...(first ? [t('roster.firstRide')] : []),
      ],
    }
    if (entry.status === 'attended')
      return { ...rider, look: first ? 'accent' : 'solid', badge: Check }
    return first ? { ...rider, look: 'tinted', badge: Star } : { ...rider, look: 'outlined' }
  }

  function handleBikePress(bikeId: string): void {
    const entry = holderOf(roster, bikeId)
    if (!entry) desk.bookWalkIn({ bikeId })
    else if (entry.status === 'booked' && tapChecksIn) desk.mark(entry, 'attended')
    else desk.open('details', entry)
  }

  return (
    <>
      <RoomLegend
        entries={[
          { look: 'outlined', label: t('roster.room.booked') },
          { look: 'solid', label: t('roster.status.attended') },
          { look: 'tinted', label: t('roster.firstRide') },
          { look: 'muted', label: t('roster.room.free') },
        ]}
      />
      <FloorClass floor={roster} dress={dress} onPressBike={handleBikePress} />
      {!cramped && height >= HINT_MIN_HEIGHT && (
        <Text variant="caption" color="quiet" align="center">
          {t(tapChecksIn ? 'roster.room.checkInHint' : 'roster.room.detailsHint')}
        </Text>
      )}
    </>
  )
}
