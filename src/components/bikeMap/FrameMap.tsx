import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

type Props = { room: ReactNode; children: ReactNode }

/** The room, with what she does next under it. */
export default function FrameMap({ room, children }: Props): ReactElement {
  return (
    <>
      <View style={styles.room}>{room}</View>
      <View style={styles.foot}>{children}</View>
    </>
  )
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, flexShrink: 1, gap: 14, paddingHorizontal: 12, paddingTop: 8 },
  foot: { gap: 12, paddingBottom: 12, paddingHorizontal: 20, paddingTop: 4 },
})
