import type { ClassSummary } from '@nabda/core/contract/classes'
import type { ClassFloor } from '@nabda/core/contract/studio/teaching'
import Wrench from 'lucide-react-native/icons/wrench'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import type { DrawnBike } from '../room/RoomBike'
import RoomMap from '../room/RoomMap'
import { useBikePlace } from '../room/useBikePlace'
import type { FloorBike } from './seats'

export type Dressing = Partial<DrawnBike> & {
  /** What a screen reader says of whoever is on it. Without it, the bike is empty. */
  spoken?: string[]
}

type Props = {
  floor: ClassFloor & { class: ClassSummary }
  dress: (bike: FloorBike) => Dressing
  height?: 'fill' | 'content'
  onPressBike?: (id: string) => void
}

/** A class's room as the team sees it. */
export default function FloorClass({ floor, dress, ...map }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const placeOf = useBikePlace()
  const { room, bikes } = floor

  function draw(bike: FloorBike): DrawnBike {
    const { id, x, y, number, inService } = bike
    const { spoken, ...dressing } = dress(bike)
    const state = spoken ?? [
      ...placeOf(bike, bikes, room.markers),
      t(inService ? 'roster.room.free' : 'roster.room.outOfService'),
    ]
    const label = format.list([t('common.bike', { number }), ...state])
    const drawn = { id, x, y, label, text: String(number) }
    if (!spoken && !inService) return { ...drawn, look: 'dashed', icon: Wrench, disabled: true }
    return { ...drawn, look: 'muted', ...dressing }
  }

  return (
    <RoomMap
      {...map}
      room={room}
      bikes={bikes.map(draw)}
      podiumName={format.pick(floor.class.instructor, 'name')}
    />
  )
}
