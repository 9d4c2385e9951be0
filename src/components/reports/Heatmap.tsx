import type { TimeSlot } from '@nabda/core/contract/studio/reportFigures'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import { useLayout } from '../../global/hooks/useLayout'
import Text from '../common/Text'
import { WEEKDAYS } from '../schedule/week'
import HeatmapCell from './HeatmapCell'
import HeatmapLegend from './HeatmapLegend'

type Props = { slots: TimeSlot[] }

const TIME_LABEL_WIDTH = 64

/** Occupancy with a row per start time and a column per weekday. */
export default function Heatmap({ slots }: Props): ReactElement {
  const format = useFormat()
  const timeLabelStyle = { width: TIME_LABEL_WIDTH * useLayout().textScale }
  const times = [...new Set(slots.map((slot) => slot.time))].sort()
  return (
    <>
      <View style={styles.grid}>
        <View aria-hidden style={styles.row}>
          <View style={timeLabelStyle} />
          {WEEKDAYS.map((weekday) => (
            <Text key={weekday} variant="micro" color="quiet" align="center" style={styles.weekday}>
              {format.weekdayName(weekday, 'strip')}
            </Text>
          ))}
        </View>
        {times.map((time) => (
          <View key={time} style={styles.row}>
            <Text aria-hidden variant="caption" color="quiet" style={timeLabelStyle}>
              {format.clock(time)}
            </Text>
            {WEEKDAYS.map((weekday) => (
              <HeatmapCell
                key={weekday}
                slot={slots.find((slot) => slot.weekday === weekday && slot.time === time)}
              />
            ))}
          </View>
        ))}
      </View>
      <HeatmapLegend />
    </>
  )
}

const styles = StyleSheet.create({
  grid: { gap: 2 },
  row: { alignItems: 'center', flexDirection: 'row', gap: 2 },
  weekday: { flex: 1, paddingBottom: 4 },
})
