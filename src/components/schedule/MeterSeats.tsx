import type { ScheduledClass } from '@nabda/core/contract/studio/schedule'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Inline from '../common/Inline'
import ProgressBar from '../common/ProgressBar'
import Text from '../common/Text'

type Props = {
  session: ScheduledClass
  /** Rendered on the count's line. The capacity and check-ins are then omitted, to fit. */
  children?: ReactNode
}

/** How full a class is. */
export default function MeterSeats({ session, children }: Props): ReactElement {
  const { booked, capacity, checkedIn, waiting, status } = session
  const { t } = useTranslation()
  const isCancelled = status === 'cancelled'
  const countLabel = t(children ? 'schedule.booked' : 'schedule.bookedOf', { booked, capacity })
  return (
    <View style={styles.meter}>
      <Inline spread gap={4}>
        {children}
        <Text
          variant={children ? 'caption' : 'label'}
          weight="medium"
          color={isCancelled ? 'danger' : 'ink'}>
          {isCancelled ? t('schedule.cancelled') : countLabel}
        </Text>
      </Inline>
      <View aria-hidden style={isCancelled && styles.invisible}>
        <ProgressBar progress={booked / capacity} label={t('studio.figures.booked')} />
      </View>
      {checkedIn > 0 && !children && (
        <Text variant="caption" color="quiet">
          {t('schedule.checkedIn', { number: checkedIn })}
        </Text>
      )}
      {waiting > 0 && (
        <Text variant="caption" color="warning">
          {t('schedule.waiting', { number: waiting })}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  meter: { gap: 4 },
  // A cancelled class keeps the bar's height, so that the rows of the week grid stay aligned.
  invisible: { opacity: 0 },
})
