import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '../../global/hooks/useTheme'
import Text from '../common/Text'
import { type BikeLook, discStyle } from './looks'

type Props = { entries: readonly { look: BikeLook; label: string }[] }

/** A screen reader skips it, since each bike speaks its own state. */
export default function RoomLegend({ entries }: Props): ReactElement {
  const { colors } = useTheme()
  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ look, label }) => (
        <View key={label} style={styles.entry}>
          <View style={discStyle(look, 14, colors)} />
          <Text variant="caption" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  legend: {
    columnGap: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: 4,
  },
  entry: { alignItems: 'center', flexDirection: 'row', gap: 5 },
  label: { fontSize: 12 },
})
