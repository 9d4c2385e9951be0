import type { BikeMap, MapBike } from '@nabda/core/contract/classes'
import Check from 'lucide-react-native/icons/check'
import Wrench from 'lucide-react-native/icons/wrench'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import type { BikeLook } from '../room/looks'
import type { DrawnBike } from '../room/RoomBike'
import { useBikePlace } from '../room/useBikePlace'
import HeartFilled from './HeartFilled'

export const lookOfState: Record<MapBike['state'], BikeLook> = {
  free: 'solid',
  taken: 'muted',
  friend: 'tinted',
  yours: 'accent',
  out_of_service: 'dashed',
}

type Choosing = { selectedId?: string; favouriteIds: string[]; locked: boolean }

/** Each bike as a rider sees and hears it. */
export function useDrawnBikes(
  map: BikeMap,
  { selectedId, favouriteIds, locked }: Choosing,
): DrawnBike[] {
  const { t } = useTranslation()
  const format = useFormat()
  const placeOf = useBikePlace()
  return map.bikes.map((bike) => {
    const { id, x, y, number, state, initials } = bike
    const selected = id === selectedId
    const favourite = favouriteIds.includes(id)
    const name = map.class.friends.find(({ bikeNumber }) => bikeNumber === number)?.firstName
    const heart = favourite ? HeartFilled : undefined
    return {
      id,
      x,
      y,
      selected,
      text: initials ?? String(number),
      look: selected ? 'accent' : lookOfState[state],
      icon: state === 'out_of_service' ? Wrench : undefined,
      badge: state === 'yours' ? Check : heart,
      disabled: locked || (state !== 'free' && state !== 'yours'),
      label: format.list([
        t('common.bike', { number }),
        ...placeOf(bike, map.bikes, map.room.markers),
        t(`classes.map.spoken.${state}`, { name: name ?? initials }),
        ...(favourite ? [t('classes.map.spoken.favourite')] : []),
        ...(selected ? [t('classes.map.spoken.selected')] : []),
      ]),
    }
  })
}
