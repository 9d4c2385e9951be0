import type { Booking } from '@nabda/core/contract/bookings'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../../components/common/Button'
import { useCalendar } from '../notices/useCalendar'

type Props = { booking: Booking }

export default function ButtonCalendar({ booking }: Props): ReactElement {
  const { t } = useTranslation()
  const calendar = useCalendar()
  const added = calendar.has(booking)
  return (
    <Button
      small
      variant={added ? 'grey' : 'outlined'}
      icon={added ? CalendarCheck : CalendarPlus}
      label={t(added ? 'bookings.inCalendar' : 'bookings.addToCalendar')}
      onPress={() => calendar.add(booking)}
    />
  )
}
