import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

type Props = {
  room: ReactNode
  /** Scrolls `children` with the room. Otherwise they are pinned below it. */
  scrolls: boolean
  children: ReactNode
}

/** The room, with what she does next under it. */
export default function FrameMap({ room, scrolls, children }: Props): ReactElement {
  const footer = <View style={styles.footer}>{children}</View>
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content} tabIndex={0}>
        <View style={styles.room}>{room}</View>
        {scrolls && footer}
      </ScrollView>
      {!scrolls && footer}
    </>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  room: { flexGrow: 1, gap: 14, paddingHorizontal: 12, paddingTop: 8 },
  footer: { gap: 12, paddingBottom: 12, paddingHorizontal: 20, paddingTop: 4 },
})
