import type { Booking } from '@nabda/core/contract/bookings'
import { cancelPhase } from '@nabda/core/rules/cancellation'
import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../common/Button'
import ButtonGroup from '../common/ButtonGroup'
import Tag from '../common/Tag'
import CardRide from './CardRide'
import DiscNumber from './DiscNumber'
import { useDeadline } from './useDeadline'

type Props = {
  booking: Booking
  now: number
  highlighted: boolean
  onOpen: () => void
  onChangeBike: () => void
  onMove: () => void
  onCancel: () => void
}

export default function CardUpcoming({
  booking,
  onChangeBike,
  onMove,
  onCancel,
  ...card
}: Props): ReactElement {
  const { t } = useTranslation()
  const deadline = useDeadline(card.now)
  const { bikeNumber: number, cancelBy, class: session } = booking
  const phase = cancelPhase({ ...session, cancelBy }, card.now)
  const origin = booking.fromWaitlist && <Tag tone="accent" label={t('bookings.fromWaitlist')} />
  return (
    <CardRide
      {...card}
      session={session}
      disc={
        <DiscNumber
          caption={t('bookings.bike')}
          number={number}
          label={t('bookings.yourBike', { number })}
        />
      }
      status={t(`bookings.deadline.${phase}`, { when: deadline(cancelBy) })}
      tag={
        booking.status === 'attended' ? (
          <Tag tone="success" icon={Check} label={t('bookings.checkedIn')} />
        ) : (
          origin
        )
      }>
      {phase !== 'started' && (
        <ButtonGroup>
          <Button
            small
            needsNetwork
            variant="outlined"
            label={t('bookings.changeBike')}
            onPress={onChangeBike}
          />
          <Button
            small
            needsNetwork
            variant="outlined"
            label={t('bookings.move')}
            disabled={phase === 'late'}
            onPress={onMove}
          />
          <Button small needsNetwork variant="grey" label={t('common.cancel')} onPress={onCancel} />
        </ButtonGroup>
      )}
    </CardRide>
  )
}
