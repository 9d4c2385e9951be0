import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Text from '../common/Text'

type Props = { label: string; value: string | null }

export default function Fact({ label, value }: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <View accessible style={styles.fact}>
      <Text variant="caption" color="quiet">
        {label}
      </Text>
      {value ? <Text selectable>{value}</Text> : <Text color="quiet">{t('riders.notGiven')}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({ fact: { flexShrink: 1 } })
