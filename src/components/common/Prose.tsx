import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '../../global/hooks/useTheme'
import Text from './Text'

type Props = { text: string }

const STARTS_IN_ARABIC = /^[^a-z]*[\u0620-\u064a]/i

/** Long text that staff wrote. Each paragraph runs its own way, since it may have no translation. */
export default function Prose({ text }: Props): ReactElement {
  const { direction } = useTheme()
  return (
    <View style={styles.prose}>
      {text.split(/\n\s*\n/).map((paragraph, index) => {
        const writingDirection = STARTS_IN_ARABIC.test(paragraph) ? 'rtl' : 'ltr'
        return (
          <Text
            key={index}
            align={writingDirection === direction ? 'start' : 'end'}
            style={{ writingDirection }}>
            {paragraph}
          </Text>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({ prose: { gap: 12 } })
