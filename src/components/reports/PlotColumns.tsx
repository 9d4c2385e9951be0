import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { makeStyles } from '../../global/theme/makeStyles'

type Props = { values: number[]; selectedIndex: number; onSelect: (index: number) => void }

const PLOT_HEIGHT = 128

/** Columns on a zero baseline, with negative values below it. Hidden from screen readers. */
export default function PlotColumns({ values, selectedIndex, onSelect }: Props): ReactElement {
  const styles = useStyles()
  const minValue = Math.min(0, ...values)
  const scale = PLOT_HEIGHT / (Math.max(0, ...values) - minValue || 1)
  const getOffset = (value: number): number => (Math.min(0, value) - minValue) * scale
  return (
    <View aria-hidden style={styles.plot}>
      {values.map((value, index) => (
        <Pressable
          key={index}
          testID="chart-column"
          tabIndex={-1}
          onPress={() => onSelect(index)}
          style={[styles.track, index === selectedIndex && styles.selectedTrack]}>
          <View
            style={[
              styles.column,
              index === selectedIndex && styles.selectedColumn,
              { height: Math.abs(value) * scale, marginBottom: getOffset(value) },
            ]}
          />
        </Pressable>
      ))}
      <View style={[styles.baseline, { bottom: getOffset(0) }]} />
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  plot: { flexDirection: 'row', height: PLOT_HEIGHT },
  track: { alignItems: 'center', flex: 1, justifyContent: 'flex-end' },
  selectedTrack: { backgroundColor: colors.fill },
  column: { backgroundColor: colors.outline, borderRadius: 1, maxWidth: 40, width: '70%' },
  selectedColumn: { backgroundColor: colors.ink },
  baseline: { backgroundColor: colors.outline, end: 0, height: 1, position: 'absolute', start: 0 },
}))
