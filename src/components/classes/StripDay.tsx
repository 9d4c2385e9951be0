import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { DateData } from 'react-native-calendars'
import { useFormat } from '../../global/hooks/useFormat'
import { makeStyles } from '../../global/theme/makeStyles'
import Text from '../common/Text'
import Touch from '../common/Touch'

type Props = {
  date?: DateData
  /** A day past the timetable's end has none. */
  marking?: { selected?: boolean; marked?: boolean }
  onPress?: (date: DateData) => void
}

export default function StripDay({ date, marking, onPress }: Props): ReactElement | null {
  const { t } = useTranslation()
  const format = useFormat()
  const styles = useStyles()
  if (!date || !marking) return null
  const { selected = false, marked = false } = marking
  const day = format.day(date.dateString, 'long')
  const look = {
    align: 'center',
    color: selected ? 'ink' : 'quiet',
    weight: selected ? 'bold' : 'regular',
  } as const
  return (
    <Touch
      role="tab"
      aria-label={marked ? t('classes.ridingDay', { day }) : day}
      aria-selected={selected}
      onPress={() => onPress?.(date)}
      style={[styles.day, selected && styles.selected]}>
      <Text variant="micro" {...look}>
        {format.weekday(date.dateString, 'strip')}
      </Text>
      <Text variant="heading" {...look}>
        {date.day}
      </Text>
      <View style={[styles.dot, marked && styles.riding]} />
    </Touch>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  day: {
    alignItems: 'center',
    alignSelf: 'stretch',
    borderBottomColor: 'transparent',
    borderBottomWidth: 4,
    gap: 3,
    paddingVertical: 5,
  },
  selected: { borderBottomColor: colors.ink },
  dot: { borderRadius: 3, height: 5, width: 5 },
  riding: { backgroundColor: colors.accent },
}))
