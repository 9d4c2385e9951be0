import Phone from 'lucide-react-native/icons/phone'
import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking, StyleSheet, View } from 'react-native'
import { useToast } from '../../global/hooks/useToast'
import ButtonIcon from '../common/ButtonIcon'
import Fact from './Fact'

type Props = ComponentProps<typeof Fact> & {
  /** In E.164. Null hides the call button. */
  phoneNumber: string | null
  callLabel: string
}

export default function FactCallable({ phoneNumber, callLabel, ...fact }: Props): ReactElement {
  const { t } = useTranslation()
  const toast = useToast()
  return (
    <View style={styles.row}>
      <Fact {...fact} />
      {phoneNumber ? (
        <ButtonIcon
          filled
          icon={Phone}
          label={callLabel}
          onPress={() =>
            Linking.openURL(`tel:${phoneNumber}`).catch(() => toast.warn(t('riders.cannotCall')))
          }
        />
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 8, justifyContent: 'space-between' },
})
