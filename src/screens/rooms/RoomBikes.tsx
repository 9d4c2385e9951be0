import type { StudioBike, StudioRoom } from '@nabda/core/contract/studio/rooms'
import Wrench from 'lucide-react-native/icons/wrench'
import { type ComponentProps, type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Row from '../../components/common/Row'
import Text from '../../components/common/Text'
import ScreenRoom from '../../components/rooms/ScreenRoom'
import { useDrawnBikes } from '../../components/rooms/useDrawnBikes'
import { useFormat } from '../../global/hooks/useFormat'
import SheetBikeService from './SheetBikeService'

type Props = Omit<ComponentProps<typeof ScreenRoom>, 'floor'> & { room: StudioRoom }

/** A room as it stands. A tap on a bike takes it out of service or puts it back. */
export default function RoomBikes({ room, ...screen }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const [chosen, setChosen] = useState<StudioBike>()
  const out = room.bikes.filter((bike) => !bike.inService)
  const bikes = useDrawnBikes(room, {
    outOfService: ({ id }) => out.some((bike) => bike.id === id),
  })
  const onPressBike = (number: string): void =>
    setChosen(room.bikes.find((bike) => String(bike.number) === number))
  return (
    <ScreenRoom {...screen} floor={{ room, bikes, onPressBike }}>
      <View>
        <Text role="heading" variant="heading">
          {t('rooms.inService', {
            working: room.bikes.length - out.length,
            total: room.bikes.length,
          })}
        </Text>
        <Text variant="small" color="quiet">
          {t('rooms.serviceHint')}
        </Text>
      </View>
      <View>
        {out.map((bike) => (
          <Row
            bare
            key={bike.id}
            icon={Wrench}
            title={t('common.bike', { number: bike.number })}
            detail={
              bike.outUntil
                ? t('rooms.outUntil', { time: format.zoned(format.dayTime(bike.outUntil)) })
                : t('rooms.outForNow')
            }
            onPress={() => setChosen(bike)}
          />
        ))}
      </View>
      <SheetBikeService bike={chosen} onClose={() => setChosen(undefined)} />
    </ScreenRoom>
  )
}
