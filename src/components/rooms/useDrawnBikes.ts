import type { Layout, LayoutBike } from '@nabda/core/rules/layout'
import type { Piece } from '@nabda/core/rules/layoutEdits'
import Wrench from 'lucide-react-native/icons/wrench'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import type { DrawnBike } from '../room/RoomBike'
import { useBikePlace } from '../room/useBikePlace'

type Marks = { outOfService?: (bike: LayoutBike) => boolean; selected?: Piece }

/** A layout's bikes for the room map, which knows each by its number, since a new one has no id. */
export function useDrawnBikes(layout: Layout, { outOfService, selected }: Marks = {}): DrawnBike[] {
  const { t } = useTranslation()
  const format = useFormat()
  const placeOf = useBikePlace()
  return layout.bikes.map((bike) => {
    const { number, x, y } = bike
    const isOut = outOfService?.(bike)
    const words = [t('common.bike', { number }), ...placeOf(bike, layout.bikes, layout.markers)]
    return {
      id: String(number),
      x,
      y,
      text: String(number),
      label: format.list(isOut ? [...words, t('rooms.outOfService')] : words),
      look: isOut ? 'dashed' : 'solid',
      badge: isOut ? Wrench : undefined,
      selected: bike === selected,
    }
  })
}
