import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Text from '../common/Text'

type Props = { title: string; caption?: string; children: ReactNode }

export default function Section({ title, caption, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" color="quiet">
            {caption}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: 12 },
  heading: { gap: 4 },
})
