import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { useOnline } from '../../global/hooks/useOnline'
import { usePress } from '../../global/hooks/usePress'
import { useTheme } from '../../global/hooks/useTheme'
import type { ColorName } from '../../global/theme/colors'
import { makeStyles } from '../../global/theme/makeStyles'
import Icon from './Icon'
import Text from './Text'
import Touch from './Touch'

type Look = { text: ColorName; ground?: ColorName; edge?: ColorName }

const looks = {
  solid: { text: 'surface', ground: 'ink' },
  outlined: { text: 'ink', edge: 'ink' },
  grey: { text: 'ink', ground: 'fill' },
  accent: { text: 'surface', ground: 'accent' },
  danger: { text: 'danger', edge: 'danger' },
  plain: { text: 'ink' },
} satisfies Record<string, Look>

function dimmed({ ground, edge }: Look): Look {
  return { text: 'outline', ground: ground && 'raised', edge: (edge ?? ground) && 'hairline' }
}

type Props = {
  label: string
  /** Return the promise: the button is busy until it settles, and a failure shows in the toast. */
  onPress: () => unknown
  variant?: keyof typeof looks
  small?: boolean
  icon?: LucideIcon
  busy?: boolean
  disabled?: boolean
  /** Disabled while offline. A full-size button also says why. */
  needsNetwork?: boolean
  /** What a screen reader hears, where the label alone is not enough. */
  spokenLabel?: string
  style?: StyleProp<ViewStyle>
}

export default function Button(props: Props): ReactElement {
  const { label, variant = 'solid', small, icon, needsNetwork = false, spokenLabel, style } = props
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles()
  const { press, working } = usePress(props.onPress)
  const offline = !useOnline() && needsNetwork
  const busy = working || Boolean(props.busy)
  const disabled = offline || Boolean(props.disabled)
  const { text, ground, edge }: Look = disabled ? dimmed(looks[variant]) : looks[variant]
  return (
    <Touch
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      accessibilityHint={offline ? t('common.offline') : undefined}
      disabled={disabled || busy}
      onPress={press}
      style={[
        styles.button,
        small && styles.small,
        ground && { backgroundColor: colors[ground] },
        edge && { borderColor: colors[edge], borderWidth: 1 },
        style,
      ]}>
      <View style={[styles.content, busy && styles.hidden]}>
        {icon && <Icon icon={icon} size={small ? 16 : 18} color={text} />}
        <Text
          variant={small ? 'small' : 'body'}
          weight="bold"
          color={text}
          align="center"
          style={styles.label}>
          {label}
        </Text>
      </View>
      {offline && !small && !busy && (
        <Text variant="caption" color="quiet" align="center">
          {t('common.offline')}
        </Text>
      )}
      {busy && (
        <ActivityIndicator aria-hidden color={colors[text]} style={StyleSheet.absoluteFill} />
      )}
    </Touch>
  )
}

const useStyles = makeStyles(({ radius, target }) => ({
  button: {
    borderRadius: radius.button,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 4,
  },
  small: { minHeight: target, minWidth: 84, paddingHorizontal: 12 },
  content: { alignItems: 'center', flexDirection: 'row', gap: 8, justifyContent: 'center' },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
}))
