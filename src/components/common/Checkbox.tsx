import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { makeStyles } from '../../global/theme/makeStyles'
import Icon from './Icon'
import Text from './Text'
import Touch from './Touch'

type Props = {
  label: string
  detail?: string
  value: boolean
  onChange: (value: boolean) => void
  disabled?: boolean
  role?: 'checkbox' | 'radio'
}

export default function Checkbox({
  label,
  detail,
  value,
  onChange,
  disabled,
  role = 'checkbox',
}: Props): ReactElement {
  const styles = useStyles()
  const radio = role === 'radio'
  return (
    <Touch
      role={role}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, disabled && styles.disabled]}>
      <View
        style={[
          styles.box,
          radio && styles.round,
          value && (radio ? styles.chosen : styles.ticked),
        ]}>
        {value && !radio && <Icon icon={Check} size={16} color="surface" />}
      </View>
      <View style={styles.words}>
        <Text>{label}</Text>
        {detail ? (
          <Text variant="caption" color="quiet">
            {detail}
          </Text>
        ) : null}
      </View>
    </Touch>
  )
}

const useStyles = makeStyles(({ colors, radius, target }) => ({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    minHeight: target,
    paddingVertical: 8,
  },
  box: {
    alignItems: 'center',
    borderColor: colors.outline,
    borderRadius: radius.button,
    borderWidth: 2,
    height: 22,
    justifyContent: 'center',
    width: 22,
  },
  round: { borderRadius: 11 },
  ticked: { backgroundColor: colors.ink, borderColor: colors.ink },
  chosen: { borderColor: colors.ink, borderWidth: 7 },
  words: { flex: 1, gap: 2 },
  disabled: { opacity: 0.45 },
}))
