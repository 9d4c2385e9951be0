import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import { makeStyles } from '../../global/theme/makeStyles'
import Icon from '../common/Icon'
import Text from '../common/Text'
import Touch from '../common/Touch'
import ButtonReopen from './ButtonReopen'
import CardScheduled from './CardScheduled'
import type { WeekProps } from './week'

/** A week on a tablet: a column for each day. */
export default function WeekGrid(props: WeekProps): ReactElement {
  const { days, today, showRoom, onOpen, onAdd, onReopen } = props
  const { t } = useTranslation()
  const format = useFormat()
  const styles = useStyles()
  return (
    <View style={styles.grid}>
      {days.map(({ date, closed, classes }) => (
        <View key={date} style={styles.column}>
          <View accessible style={[styles.day, date === today && styles.today]}>
            <Text variant="caption" color="quiet" align="center">
              {format.join(
                date === today ? t('common.today') : format.weekday(date, 'short'),
                closed && t('schedule.closed'),
              )}
            </Text>
            <Text role="heading" variant="subheading" align="center">
              {format.dayMonth(date)}
            </Text>
          </View>
          {classes.map((session) => (
            <CardScheduled
              key={session.id}
              session={session}
              showRoom={showRoom}
              onPress={() => onOpen(session)}
            />
          ))}
          {date >= today && closed && <ButtonReopen date={date} onReopen={onReopen} />}
          {date >= today && !closed && (
            <Touch
              aria-label={t('schedule.addOn', { day: format.day(date, 'long') })}
              onPress={() => onAdd(date)}
              style={styles.add}>
              <Icon icon={Plus} color="quiet" />
            </Touch>
          )}
        </View>
      ))}
    </View>
  )
}

const useStyles = makeStyles(({ colors, margin, radius, target }) => ({
  grid: { flexDirection: 'row', gap: 8, paddingHorizontal: margin },
  column: { flex: 1, gap: 8 },
  day: { borderBottomColor: colors.hairline, borderBottomWidth: 3, paddingVertical: 12 },
  today: { borderBottomColor: colors.ink },
  add: {
    alignItems: 'center',
    borderColor: colors.hairline,
    borderRadius: radius.card,
    borderStyle: 'dashed',
    borderWidth: 1,
    justifyContent: 'center',
    minHeight: target,
  },
}))
