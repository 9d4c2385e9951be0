import type { RosterEntry } from '@nabda/core/contract/studio/roster'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'

/** "Shoes 39 · Saddle 6/C · Bars 4", or as much of it as she has given. */
export function useBikeFit(rider: RosterEntry['rider']): string {
  const { t } = useTranslation()
  const format = useFormat()
  const { ownShoes, shoeSize, saddleHeight, saddleDistance, handlebarHeight } = rider
  const saddle = saddleDistance ? `${saddleHeight || '–'}/${saddleDistance}` : saddleHeight
  return format.join(
    ownShoes
      ? t('riders.fit.ownShoes')
      : shoeSize !== null && t('riders.fit.shoes', { size: shoeSize }),
    saddle && t('riders.fit.saddle', { mark: saddle }),
    handlebarHeight && t('riders.fit.bars', { mark: handlebarHeight }),
  )
}
