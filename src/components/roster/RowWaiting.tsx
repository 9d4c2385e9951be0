import type { WaitingRider } from '@nabda/core/contract/studio/roster'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../common/Button'
import Text from '../common/Text'
import { useRiderName } from '../riders/useRiderName'
import RowSeat from './RowSeat'

type Props = {
  rider: WaitingRider
  bookable: boolean
  onPress: (riderId: string) => void
  onBook: (riderId: string) => void
}

export default function RowWaiting({ rider, bookable, onPress, onBook }: Props): ReactElement {
  const { t } = useTranslation()
  const name = useRiderName()(rider)
  const { position, skippedFor, userId } = rider
  return (
    <RowSeat
      faint
      number={position}
      spokenNumber={t('roster.position', { position })}
      name={name}
      onPress={() => onPress(userId)}
      actions={
        bookable && (
          <Button
            small
            variant="outlined"
            label={t('roster.giveBike')}
            spokenLabel={t('roster.giveBikeTo', { name })}
            onPress={() => onBook(userId)}
          />
        )
      }>
      {skippedFor ? (
        <Text variant="caption" color="quiet">
          {t(`roster.skipped.${skippedFor}`)}
        </Text>
      ) : null}
    </RowSeat>
  )
}
