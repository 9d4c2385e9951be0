import type { WaitingRider } from '@nabda/core/contract/studio/roster'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../common/Button'
import Text from '../common/Text'
import { useRiderName } from '../riders/useRiderName'
import type { DeskActions } from './deskActions'
import RowSeat from './RowSeat'

type Props = { rider: WaitingRider; bookable: boolean; desk: DeskActions }

export default function RowWaiting({ rider, bookable, desk }: Props): ReactElement {
  const { t } = useTranslation()
  const name = useRiderName()(rider)
  const { position, skippedFor, userId } = rider
  return (
    <RowSeat
      faint
      number={position}
      spokenNumber={t('roster.position', { position })}
      name={name}
      onPress={() => desk.openProfile(userId)}
      actions={
        bookable && (
          <Button
            small
            variant="outlined"
            label={t('roster.giveBike')}
            spokenLabel={t('roster.giveBikeTo', { name })}
            onPress={() => desk.bookWalkIn({ riderId: userId })}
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
