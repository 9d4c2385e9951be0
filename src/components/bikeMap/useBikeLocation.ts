import type { BikeMap, MapBike } from '@nabda/core/contract/classes'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import { useBikePlace } from '../room/useBikePlace'

/** Returns a formatter for a bike's location, such as "Row 2, near a fan, next to Noor". */
export function useBikeLocation(map: BikeMap): (bike: MapBike) => string {
  const { t } = useTranslation()
  const format = useFormat()
  const describePosition = useBikePlace()
  return (bike) => {
    const adjacentBikes = map.bikes.filter(({ x, y }) => y === bike.y && Math.abs(x - bike.x) === 1)
    const friend = map.class.friends.find(({ bikeNumber }) =>
      adjacentBikes.some(({ number }) => number === bikeNumber),
    )
    const location = format.list([
      ...describePosition(bike, map.bikes, map.room.markers),
      ...(friend ? [t('classes.map.nextTo', { name: friend.firstName })] : []),
    ])
    // The string may start with a bidi control character, so match the first letter.
    return location.replace(/[a-z\u0620-\u064a]/, (letter) => letter.toUpperCase())
  }
}
