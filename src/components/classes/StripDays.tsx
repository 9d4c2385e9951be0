import type { DateRange } from '@nabda/core/contract/classes'
import {
  addStudioDays,
  type StudioDate,
  studioDaysBetween,
  weekdayOf,
} from '@nabda/core/rules/time'
import { type ReactElement, useCallback, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import type { DateData } from 'react-native-calendars'
import Week from 'react-native-calendars/src/expandableCalendar/week'
import { useLayout } from '../../global/hooks/useLayout'
import { useReducedMotion } from '../../global/hooks/useReducedMotion'
import { useTheme } from '../../global/hooks/useTheme'
import { makeStyles } from '../../global/theme/makeStyles'
import Unmirrored from '../common/Unmirrored'
import StripDay from './StripDay'

type Props = {
  days: DateRange
  value: StudioDate
  /** The days that get a dot. */
  marked: readonly StudioDate[]
  onChange: (day: StudioDate) => void
}

/** Part of an eighth day shows that the strip goes on. */
const DAYS_IN_SIGHT = 7.55

const clearGround = { calendarBackground: 'transparent' }

export default function StripDays({ days, value, marked, onChange }: Props): ReactElement {
  const { t } = useTranslation()
  const { direction, margin, readableWidth, target } = useTheme()
  const layout = useLayout()
  const styles = useStyles()
  const animated = !useReducedMotion()
  const scroller = useRef<ScrollView>(null)
  // `Week` memoises its days, which needs a stable callback.
  const selectDay = useCallback(({ dateString }: DateData) => onChange(dateString), [onChange])

  const dates = Array.from({ length: studioDaysBetween(days.from, days.to) + 1 }, (_, index) =>
    addStudioDays(days.from, index),
  )
  const markedDates = Object.fromEntries(
    dates.map((date) => [date, { selected: date === value, marked: marked.includes(date) }]),
  )
  const width = Math.min(layout.width, readableWidth)
  const share = layout.wide ? (width - 2 * margin) / dates.length : (width - margin) / DAYS_IN_SIGHT
  const dayWidth = Math.max(share, target, 38 * layout.textScale)

  // Platforms disagree on scroll offsets right to left. So the scroller keeps one direction, and
  // the days are reversed inside it.
  const index = dates.indexOf(value)
  const place = direction === 'rtl' ? dates.length - 1 - index : index
  const x = Math.max(0, margin + (place + 0.5) * dayWidth - width / 2)
  useEffect(() => {
    scroller.current?.scrollTo({ x, animated })
  }, [x, animated])

  return (
    <Unmirrored style={styles.strip}>
      <ScrollView
        horizontal
        ref={scroller}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scroller.current?.scrollTo({ x, animated: false })}
        contentContainerStyle={styles.content}>
        <View
          role="tablist"
          aria-label={t('classes.days')}
          style={[styles.line, { width: dates.length * dayWidth }]}>
          {dates
            .filter((_, position) => position % 7 === 0)
            .map((first) => (
              <Week
                key={first}
                current={first}
                firstDay={weekdayOf(first)}
                markedDates={markedDates}
                dayComponent={StripDay}
                onDayPress={selectDay}
                theme={clearGround}
                style={[styles.line, styles.week, { width: 7 * dayWidth }]}
              />
            ))}
        </View>
      </ScrollView>
    </Unmirrored>
  )
}

const useStyles = makeStyles(({ colors, direction, margin }) => ({
  strip: { borderBottomColor: colors.hairline, borderBottomWidth: 1 },
  content: { paddingHorizontal: margin },
  line: { flexDirection: direction === 'rtl' ? 'row-reverse' : 'row', overflow: 'hidden' },
  // eslint-disable-next-line no-restricted-syntax -- undoes the library's own left and right
  week: { marginBottom: 0, marginTop: 0, paddingLeft: 0, paddingRight: 0 },
}))
