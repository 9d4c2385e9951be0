import { Children, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLayout } from '../../global/hooks/useLayout'

type Props = { children: ReactNode }

/** Buttons that share a line, and stack when the text is large. */
export default function ButtonGroup({ children }: Props): ReactElement {
  const { cramped } = useLayout()
  const share = { minWidth: `${90 / Children.toArray(children).length}%` } as const
  return (
    <View style={[styles.group, !cramped && styles.line]}>
      {Children.map(children, (child) =>
        child ? <View style={!cramped && [styles.place, share]}>{child}</View> : null,
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  line: { flexDirection: 'row', flexWrap: 'wrap' },
  place: { flexGrow: 1, maxWidth: '100%' },
})
