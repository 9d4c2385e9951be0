import type { Roster } from '@nabda/core/contract/studio/roster'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useRiderName } from '../riders/useRiderName'
import RoomLegend from '../room/RoomLegend'
import FloorClass, { type Dressing } from './FloorClass'
import { formatBikeCaption } from './formatBikeCaption'
import { type FloorBike, holderOf, ridingIn } from './seats'

type Props = {
  roster: Roster
  value: string | undefined
  onChange: (bikeId: string) => void
  /** The bike that she is on. With one to offer, a taken bike can be chosen for a swap. */
  ownBikeId?: string
}

export default function FloorPicker({ roster, value, onChange, ownBikeId }: Props): ReactElement {
  const { t } = useTranslation()
  const nameOf = useRiderName()
  const riders = ridingIn(roster).map((entry) => entry.rider)

  function dress({ id }: FloorBike): Dressing {
    const rider = holderOf(roster, id)?.rider
    const held = rider && { caption: formatBikeCaption(rider, riders), spoken: [nameOf(rider)] }
    if (id === value) return { ...held, look: 'accent', selected: true }
    if (id === ownBikeId) return { ...held, look: 'tinted', disabled: true }
    return held ? { ...held, disabled: !ownBikeId } : { look: 'solid' }
  }

  return (
    <View style={styles.picker}>
      <RoomLegend
        entries={[
          { look: 'solid', label: t('roster.room.free') },
          { look: 'muted', label: t('roster.room.booked') },
        ]}
      />
      <FloorClass floor={roster} dress={dress} height="content" onPressBike={onChange} />
    </View>
  )
}

const styles = StyleSheet.create({ picker: { gap: 8 } })
