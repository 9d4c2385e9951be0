import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

type Props = ViewProps & {
  gap?: number
  /** Pushes the first and last apart. */
  spread?: boolean
}

/** Things side by side, which wrap when they run out of room. */
export default function Inline({ gap = 8, spread, style, ...rest }: Props): ReactElement {
  return <View {...rest} style={[styles.inline, spread && styles.spread, { gap }, style]} />
}

const styles = StyleSheet.create({
  inline: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
})
