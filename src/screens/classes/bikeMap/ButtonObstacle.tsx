import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../../../components/common/Button'
import { useAppNavigation, useOpenTab } from '../../../global/hooks/useAppNavigation'
import type { Obstacle } from './useObstacle'

type Props = { obstacle: Obstacle | 'class_full'; isMoving: boolean }

/** Replaces Confirm when no bike can be booked, and opens the screen that resolves `obstacle`. */
export default function ButtonObstacle({ obstacle, isMoving }: Props): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const openTab = useOpenTab()
  switch (obstacle) {
    case 'waiver_required':
      return (
        <Button label={t('classes.map.readWaiver')} onPress={() => navigation.navigate('Waiver')} />
      )
    case 'overlapping_booking':
    case 'booking_limit':
    case 'move_too_late':
      return (
        <Button
          label={t('classes.map.viewBookings')}
          onPress={() => openTab('Bookings', { list: 'upcoming' })}
        />
      )
    case 'under_age':
      return (
        <Button
          label={t('classes.map.contactStudio')}
          onPress={() => navigation.navigate('YourVisit')}
        />
      )
    default:
      return (
        <Button
          label={t('classes.map.findAnother')}
          onPress={() => (isMoving ? navigation.goBack() : openTab('Classes'))}
        />
      )
  }
}
