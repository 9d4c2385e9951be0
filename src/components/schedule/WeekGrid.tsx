import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import { makeStyles } from '../../global/theme/makeStyles'
import Icon from '../common/Icon'
import Text from '../common/Text'
import Touch from '../common/Touch'
import MeterSeats from './MeterSeats'
import type { WeekProps } from './week'

/** A week on a tablet: a column for each day. */
export default function WeekGrid({
  days,
  today,
  showRoom,
  onOpen,
  onAdd,
}: WeekProps): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const styles = useStyles()
  return (
    <View style={styles.grid}>
      {days.map(({ date, classes }) => (
        <View key={date} style={styles.column}>
          <View accessible style={[styles.day, date === today && styles.today]}>
            <Text variant="caption" color="quiet" align="center">
              {date === today ? t('common.today') : format.weekday(date, 'short')}
            </Text>
            <Text role="heading" variant="subheading" align="center">
              {format.dayMonth(date)}
            </Text>
          </View>
          {classes.map((session) => (
            <Touch
              key={session.id}
              onPress={() => onOpen(session)}
              style={[styles.card, session.status === 'scheduled' && styles.coming]}>
              <View>
                <Text variant="caption" weight="medium">
                  {format.time(session.startsAt)}
                </Text>
                <Text variant="small" weight="bold">
                  {format.pick(session, 'type')}
                </Text>
                <Text variant="caption" color="quiet">
                  {format.join(
                    format.pick(session.instructor, 'name'),
                    showRoom && session.roomName,
                  )}
                </Text>
              </View>
              <MeterSeats session={session} />
            </Touch>
          ))}
          {date >= today && (
            <Touch
              aria-label={t('schedule.addOn', { day: format.day(date, 'long') })}
              onPress={() => onAdd(date)}
              style={[styles.card, styles.add]}>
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
  card: {
    borderColor: colors.hairline,
    borderRadius: radius.card,
    borderWidth: 1,
    gap: 8,
    padding: 8,
  },
  coming: { backgroundColor: colors.raised },
  add: { alignItems: 'center', borderStyle: 'dashed', justifyContent: 'center', minHeight: target },
}))
