import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useChangeAnnouncement } from '../../global/hooks/useAnnouncement'
import ButtonIcon from './ButtonIcon'
import Inline from './Inline'
import Text from './Text'

type Props = {
  label: string
  value: number
  onChange: (value: number) => void
  min: number
  max: number
  step?: number
  /** The value as she should read it, such as "45 min". */
  display?: string
}

export default function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  display,
}: Props): ReactElement {
  const { t } = useTranslation()
  useChangeAnnouncement(display ?? String(value))
  return (
    <Inline spread>
      <Text weight="medium">{label}</Text>
      <View style={styles.controls}>
        <ButtonIcon
          filled
          icon={Minus}
          label={t('common.decrease', { label })}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text variant="heading" align="center" style={styles.value}>
          {display ?? value}
        </Text>
        <ButtonIcon
          filled
          icon={Plus}
          label={t('common.increase', { label })}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </Inline>
  )
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center', flexDirection: 'row', gap: 8, maxWidth: '100%' },
  value: { flexShrink: 1, minWidth: 40 },
})
