import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { ActivityIndicator, View } from 'react-native'
import { useOnline } from '../../global/hooks/useOnline'
import { usePress } from '../../global/hooks/usePress'
import { useTheme } from '../../global/hooks/useTheme'
import type { ColorName } from '../../global/theme/colors'
import { makeStyles } from '../../global/theme/makeStyles'
import Badge from './Badge'
import Icon from './Icon'
import Touch from './Touch'

type Props = {
  icon: LucideIcon
  /** For screen readers. It should include what the badge counts. */
  label: string
  onPress: () => unknown
  color?: ColorName
  directional?: boolean
  filled?: boolean
  badge?: number
  disabled?: boolean
  needsNetwork?: boolean
}

export default function ButtonIcon(props: Props): ReactElement {
  const { icon, label, color = 'ink', directional, filled, badge = 0, needsNetwork = false } = props
  const { colors } = useTheme()
  const styles = useStyles()
  const { press, working } = usePress(props.onPress)
  const disabled = (!useOnline() && needsNetwork) || Boolean(props.disabled)
  return (
    <View>
      <Touch
        aria-label={label}
        aria-busy={working}
        disabled={disabled || working}
        onPress={press}
        style={[styles.button, filled && styles.filled, disabled && styles.disabled]}>
        {working ? (
          <ActivityIndicator aria-hidden color={colors[color]} />
        ) : (
          <Icon icon={icon} size={22} color={color} directional={directional} />
        )}
      </Touch>
      <Badge count={badge} style={styles.badge} />
    </View>
  )
}

const useStyles = makeStyles(({ colors, radius, target }) => ({
  button: {
    alignItems: 'center',
    borderRadius: target / 2,
    height: target,
    justifyContent: 'center',
    width: target,
  },
  filled: { backgroundColor: colors.fill, borderRadius: radius.button },
  disabled: { opacity: 0.35 },
  badge: { end: 0, position: 'absolute', top: 0 },
}))
