import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { makeStyles } from '../../global/theme/makeStyles'
import Icon from './Icon'
import Text from './Text'
import Touch from './Touch'

type Props = {
  label: string
  selected?: boolean
  onPress: () => void
  icon?: LucideIcon
  disabled?: boolean
  role?: 'checkbox' | 'radio' | 'button'
  spokenLabel?: string
}

export default function Chip(props: Props): ReactElement {
  const { label, selected = false, onPress, icon, disabled, role = 'checkbox', spokenLabel } = props
  const styles = useStyles()
  const color = selected ? 'surface' : 'ink'
  return (
    <Touch
      role={role}
      aria-label={spokenLabel}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected, disabled && styles.disabled]}>
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="label" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touch>
  )
}

const useStyles = makeStyles(({ colors, radius, target }) => ({
  chip: {
    alignItems: 'center',
    backgroundColor: colors.fill,
    borderRadius: radius.button,
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: target,
    minWidth: target,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  selected: { backgroundColor: colors.ink },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}))
