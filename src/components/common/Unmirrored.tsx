import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'

/** Lays out left to right in Arabic too: the room, a code's digits. */
export default function Unmirrored({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[style, { direction: 'ltr' }]} />
}
