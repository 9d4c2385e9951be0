import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../common/Button'
import type { Standing } from './standing'

type Props = { standing: Standing; onPress: () => void }

/** The main button for a class that is still to come. */
export default function ButtonStanding({ standing, onPress }: Props): ReactElement {
  const { t } = useTranslation()
  const labels: Partial<Record<Standing, string>> = {
    booked: t('bookings.changeBike'),
    waiting: t('classes.detail.viewWaitlist'),
    full: t('bookings.waitlist.join'),
  }
  return (
    <Button
      label={labels[standing] ?? t('classes.detail.choose')}
      needsNetwork={standing === 'full'}
      disabled={standing === 'notOpen'}
      onPress={onPress}
    />
  )
}
