import { type Cell, featureOf, type Marker, rowOf } from '@nabda/core/rules/room'
import { useTranslation } from 'react-i18next'

type Describe = (bike: Cell, bikes: Cell[], markers: Marker[]) => string[]

/** Where a bike stands, in words: "row 2", "near a fan". */
export function useBikePlace(): Describe {
  const { t } = useTranslation()
  return (bike, bikes, markers) => {
    const row = rowOf(bike, bikes, markers)
    const feature = featureOf(bike, bikes, markers)
    const rowName = row === 1 ? t('classes.room.frontRow') : t('classes.room.row', { row })
    return feature === 'fan' || feature === 'door'
      ? [rowName, t(`classes.room.near.${feature}`)]
      : [rowName]
  }
}
