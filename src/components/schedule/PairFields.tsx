import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLayout } from '../../global/hooks/useLayout'

type Props = { children: [ReactNode, ReactNode] }

const ROOM_FOR_TWO = 360

/** Two fields that share a line where both fit. */
export default function PairFields({ children: [first, second] }: Props): ReactElement {
  const { width, textScale } = useLayout()
  const fits = width / textScale >= ROOM_FOR_TWO
  return (
    <View style={[styles.pair, fits && styles.line]}>
      <View style={fits && styles.half}>{first}</View>
      <View style={fits && styles.half}>{second}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  pair: { gap: 16 },
  line: { flexDirection: 'row' },
  half: { flex: 1 },
})
