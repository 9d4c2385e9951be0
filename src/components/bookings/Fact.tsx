import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon from '../common/Icon'
import Text from '../common/Text'

type Props = { icon: LucideIcon; text: string }

export default function Fact({ icon, text }: Props): ReactElement {
  return (
    <View style={styles.fact}>
      <Icon icon={icon} color="quiet" />
      <Text variant="small" style={styles.text}>
        {text}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  fact: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  text: { flex: 1 },
})
