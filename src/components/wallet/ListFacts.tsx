import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Inline from '../common/Inline'
import Text from '../common/Text'

type Props = { facts: readonly (readonly [label: string, value: string | null | false])[] }

/** Lines as on a receipt. One with no value is left out. */
export default function ListFacts({ facts }: Props): ReactElement {
  return (
    <View style={styles.facts}>
      {facts.map(([label, value]) =>
        value ? (
          <Inline accessible spread key={label}>
            <Text variant="small" color="quiet">
              {label}
            </Text>
            <Text variant="label">{value}</Text>
          </Inline>
        ) : null,
      )}
    </View>
  )
}

const styles = StyleSheet.create({ facts: { gap: 12 } })
