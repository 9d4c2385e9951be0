import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import RoomLegend from '../room/RoomLegend'
import { lookOfState } from './useDrawnBikes'

const states = ['free', 'taken', 'friend', 'yours', 'out_of_service'] as const

export default function LegendStates(): ReactElement {
  const { t } = useTranslation()
  return (
    <RoomLegend
      entries={states.map((state) => ({
        look: lookOfState[state],
        label: t(`classes.map.legend.${state}`),
      }))}
    />
  )
}
