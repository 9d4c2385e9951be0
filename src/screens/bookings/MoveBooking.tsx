import { studioDateOf } from '@nabda/core/rules/time'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Screen from '../../components/common/Screen'
import { useFormat } from '../../global/hooks/useFormat'
import type { ScreenProps } from '../../global/routes'
import { useTimetable } from '../../redux/classes/useTimetable'
import PaneTimetable from '../classes/PaneTimetable'

export default function MoveBooking({ route }: ScreenProps<'MoveBooking'>): ReactElement {
  const { id, class: from } = route.params.booking
  const { t } = useTranslation()
  const format = useFormat()
  const timetable = useTimetable()
  return (
    <Screen
      title={t('bookings.moving.title')}
      subtitle={t('bookings.moving.from', {
        name: format.pick(from, 'type'),
        when: format.dayTime(from.startsAt),
      })}
      query={timetable.query}
      body="fixed">
      <PaneTimetable {...timetable} moveBookingId={id} initialDay={studioDateOf(from.startsAt)} />
    </Screen>
  )
}
