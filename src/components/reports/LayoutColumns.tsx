import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLayout } from '../../global/hooks/useLayout'

type Props = { children: [ReactNode, ReactNode] }

const MIN_TWO_COLUMN_WIDTH = 720

/** Two columns on a tablet, stacked on a phone or at large text sizes. */
export default function LayoutColumns({ children: [first, second] }: Props): ReactElement {
  const { width, textScale } = useLayout()
  const isSideBySide = width / textScale >= MIN_TWO_COLUMN_WIDTH
  const columnStyle = [styles.stack, isSideBySide && styles.column]
  return (
    <View style={isSideBySide ? styles.row : styles.stack}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  stack: { gap: 32 },
  row: { flexDirection: 'row', gap: 48, paddingHorizontal: 12 },
  column: { flex: 1 },
})
