import type { RoomWithBikes } from '@nabda/core/contract/account'
import Heart from 'lucide-react-native/icons/heart'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import type { DrawnBike } from '../room/RoomBike'
import RoomMap from '../room/RoomMap'
import { useBikePlace } from '../room/useBikePlace'

type Props = { room: RoomWithBikes; favouriteIds: string[]; onToggle: (id: string) => void }

export default function RoomFavourites({ room, favouriteIds, onToggle }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const placeOf = useBikePlace()
  const bikes = room.bikes.map((bike): DrawnBike => {
    const rank = favouriteIds.indexOf(bike.id) + 1
    const label = format.list([
      t('common.bike', { number: bike.number }),
      ...placeOf(bike, room.bikes, room.markers),
      ...(rank ? [t('account.favourites.rank', { rank })] : []),
    ])
    const { id, x, y } = bike
    const drawn = { id, x, y, label, text: String(bike.number) }
    return rank ? { ...drawn, look: 'accent', badge: Heart } : { ...drawn, look: 'outlined' }
  })
  return <RoomMap height="content" room={room} bikes={bikes} onPressBike={onToggle} />
}
