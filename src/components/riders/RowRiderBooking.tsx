import type { Booking } from '@nabda/core/contract/bookings'
import type { WaitlistEntry } from '@nabda/core/contract/waitlist'
import { holdsForfeit } from '@nabda/core/rules/cancellation'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import Inline from '../common/Inline'
import Row from '../common/Row'
import Tag from '../common/Tag'
import ButtonReturnForfeit from '../roster/ButtonReturnForfeit'

type Props = {
  place: Booking | WaitlistEntry
  now: number
  onPress: () => void
  onReturn: () => unknown
}

export default function RowRiderBooking({ place, now, onPress, onReturn }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const when = format.relativeDayTime(place.class.startsAt, now)
  const type = format.pick(place.class, 'type')
  if ('position' in place) {
    const detail = format.join(type, t('roster.position', { position: place.position }))
    return <Row title={when} detail={detail} onPress={onPress} />
  }
  const { status, bikeNumber: number, paidWith } = place
  const forfeited = holdsForfeit(place)
  return (
    <Row
      title={when}
      detail={format.join(type, t('common.bike', { number }), t(`roster.paidWith.${paidWith}`))}
      trailing={
        forfeited && <ButtonReturnForfeit booking={place} about={when} onPress={onReturn} />
      }
      onPress={onPress}>
      {status !== 'booked' && (
        <Inline gap={4}>
          <Tag tone={forfeited ? 'danger' : 'neutral'} label={t(`roster.status.${status}`)} />
          {place.forfeitReturned && <Tag tone="success" label={t('roster.forfeitReturned')} />}
        </Inline>
      )}
    </Row>
  )
}
