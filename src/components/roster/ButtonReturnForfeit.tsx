import type { Booking } from '@nabda/core/contract/bookings'
import { holdsForfeit } from '@nabda/core/rules/cancellation'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import Button from '../common/Button'

type Props = {
  booking: Pick<Booking, 'status' | 'forfeitReturned' | 'paidWith'>
  /** Tells it from its neighbours in a list, for screen readers. */
  about: string
  onPress: () => unknown
}

/** Shown only where something was lost. A membership loses nothing. */
export default function ButtonReturnForfeit({
  booking,
  about,
  onPress,
}: Props): ReactElement | null {
  const { t } = useTranslation()
  const format = useFormat()
  if (!holdsForfeit(booking) || booking.paidWith === 'membership') return null
  const label = t(`roster.return.${booking.paidWith}`)
  return (
    <Button
      small
      needsNetwork
      variant="outlined"
      label={label}
      spokenLabel={format.list([label, about])}
      onPress={onPress}
    />
  )
}
