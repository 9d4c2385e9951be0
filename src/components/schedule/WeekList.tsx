import Plus from 'lucide-react-native/icons/plus'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import { makeStyles } from '../../global/theme/makeStyles'
import Button from '../common/Button'
import ButtonIcon from '../common/ButtonIcon'
import Text from '../common/Text'
import ButtonReopen from './ButtonReopen'
import RowScheduled from './RowScheduled'
import type { WeekProps } from './week'

/** A week on a phone: day under day, from today on unless she asks for the days gone by. */
export default function WeekList(props: WeekProps): ReactElement {
  const { days, today, showRoom, onOpen, onAdd, onReopen } = props
  const { t } = useTranslation()
  const format = useFormat()
  const styles = useStyles()
  const [showsAll, setShowsAll] = useState(false)
  const first = showsAll
    ? 0
    : Math.max(
        0,
        days.findIndex(({ date }) => date === today),
      )
  return (
    <>
      {first > 0 && (
        <Button
          small
          variant="plain"
          label={t('schedule.earlierDays')}
          onPress={() => setShowsAll(true)}
        />
      )}
      {days.slice(first).map(({ date, closed, classes }) => (
        <View key={date}>
          <View style={styles.day}>
            <Text role="heading" variant="label" style={styles.name}>
              {format.join(
                date === today && t('common.today'),
                format.day(date, 'long'),
                closed && t('schedule.closed'),
              )}
            </Text>
            {date >= today && closed && <ButtonReopen date={date} onReopen={onReopen} />}
            {date >= today && !closed && (
              <ButtonIcon
                icon={Plus}
                label={t('schedule.addOn', { day: format.day(date, 'long') })}
                onPress={() => onAdd(date)}
              />
            )}
          </View>
          {classes.map((session) => (
            <RowScheduled
              key={session.id}
              session={session}
              showRoom={showRoom}
              onPress={() => onOpen(session)}
            />
          ))}
          {classes.length === 0 && (
            <Text variant="small" color="quiet" style={styles.none}>
              {t('schedule.noClasses')}
            </Text>
          )}
        </View>
      ))}
    </>
  )
}

const useStyles = makeStyles(({ colors, margin, target }) => ({
  day: {
    alignItems: 'center',
    backgroundColor: colors.raised,
    flexDirection: 'row',
    minHeight: target,
    paddingEnd: 8,
    paddingStart: margin,
  },
  name: { flex: 1 },
  none: { paddingHorizontal: margin, paddingVertical: 12 },
}))
