import type { BikeMap, MapBike } from '@nabda/core/contract/classes'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Divider from '../common/Divider'
import Row from '../common/Row'
import Sheet from '../common/Sheet'
import { useBikeLocation } from './useBikeLocation'

type Props = {
  visible: boolean
  map: BikeMap
  favouriteIds: string[]
  onSelect: (bikeId: string) => void
  onClose: () => void
}

/**
 * The free bikes as a list, favourites first. A screen reader cannot focus the bikes that a large
 * room clips, and the numbers on the map do not scale with the text size.
 */
export default function SheetFreeBikes(props: Props): ReactElement {
  const { visible, map, favouriteIds, onSelect, onClose } = props
  const { t } = useTranslation()
  const describeLocation = useBikeLocation(map)
  const freeBikes = visible ? map.bikes.filter(({ state }) => state === 'free') : []
  const favourites = favouriteIds.flatMap((id) => freeBikes.filter((bike) => bike.id === id))

  function renderBike(bike: MapBike): ReactElement {
    return (
      <View key={bike.id}>
        <Row
          title={t('common.bike', { number: bike.number })}
          detail={describeLocation(bike)}
          value={favourites.includes(bike) ? t('classes.map.list.favourite') : undefined}
          onPress={() => {
            onSelect(bike.id)
            onClose()
          }}
        />
        <Divider />
      </View>
    )
  }

  return (
    <Sheet flush visible={visible} title={t('classes.map.list.title')} onClose={onClose}>
      {[...new Set([...favourites, ...freeBikes])].map(renderBike)}
      {freeBikes.length === 0 && <Row title={t('classes.map.full')} />}
    </Sheet>
  )
}
