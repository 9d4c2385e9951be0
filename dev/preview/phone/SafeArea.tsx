import { type ReactElement, type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { type Rect, SafeAreaFrameContext } from 'react-native-safe-area-context'

type Props = { children: ReactNode }

/** Gives the app the drawn phone's size, and leaves its insets alone. */
export default function SafeArea({ children }: Props): ReactElement {
  const [frame, setFrame] = useState<Rect | null>(null)
  return (
    <View onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)} style={{ flex: 1 }}>
      {frame && <SafeAreaFrameContext value={frame}>{children}</SafeAreaFrameContext>}
    </View>
  )
}
