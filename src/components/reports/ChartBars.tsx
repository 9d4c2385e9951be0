import type { ReactElement } from 'react'
import { View } from 'react-native'
import { makeStyles } from '../../global/theme/makeStyles'
import Inline from '../common/Inline'
import Text from '../common/Text'

type Bar = {
  key: string
  label: string
  valueLabel: string
  detail?: string
  /** The filled share of the track. Clamped to 0–100, and null draws an empty track. */
  percent: number | null
}

type Props = { bars: Bar[] }

export default function ChartBars({ bars }: Props): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.chart}>
      {bars.map(({ key, label, valueLabel, detail, percent }) => (
        <View accessible key={key} style={styles.bar}>
          <Inline spread gap={4}>
            <Text variant="label">{label}</Text>
            <Text variant="subheading">{valueLabel}</Text>
          </Inline>
          <View style={styles.track}>
            <View
              style={[styles.fill, { width: `${Math.min(100, Math.max(0, percent ?? 0))}%` }]}
            />
          </View>
          {detail ? (
            <Text variant="caption" color="quiet">
              {detail}
            </Text>
          ) : null}
        </View>
      ))}
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  chart: { gap: 16 },
  bar: { gap: 4 },
  track: { backgroundColor: colors.fill, borderRadius: 2, flexDirection: 'row', height: 8 },
  fill: { backgroundColor: colors.ink, borderRadius: 2 },
}))
