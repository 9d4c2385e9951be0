import type { LucideIcon } from 'lucide-react-native'
import { type ReactElement, useState } from 'react'
import { Pressable, View } from 'react-native'
import { Switch } from 'react-native-paper'
import { useOnline } from '../../global/hooks/useOnline'
import { usePress } from '../../global/hooks/usePress'
import { useTheme } from '../../global/hooks/useTheme'
import { makeStyles } from '../../global/theme/makeStyles'
import Icon from './Icon'
import Text from './Text'

type Props = {
  label: string
  detail?: string
  icon?: LucideIcon
  value: boolean
  /** Return the promise of a save, and a failure shows in the toast. */
  onChange: (value: boolean) => unknown
  disabled?: boolean
  needsNetwork?: boolean
  /** No side margins, for use where the screen or sheet already has them. */
  bare?: boolean
}

export default function RowSwitch(props: Props): ReactElement {
  const { label, detail, icon, value, onChange, needsNetwork = false, bare } = props
  const { colors } = useTheme()
  const styles = useStyles()
  const [requestedValue, setRequestedValue] = useState(value)
  const { press, working } = usePress(() => {
    setRequestedValue(!value)
    return onChange(!value)
  })
  const disabled = (!useOnline() && needsNetwork) || Boolean(props.disabled)
  return (
    <View style={[styles.row, !bare && styles.inset]}>
      {icon && <Icon icon={icon} />}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={press}
        style={styles.words}>
        <Text weight="medium">{label}</Text>
        {detail ? (
          <Text variant="caption" color="quiet">
            {detail}
          </Text>
        ) : null}
      </Pressable>
      <Switch
        // React Native's Switch ignores aria-label.
        accessibilityLabel={label}
        color={colors.accent}
        disabled={disabled}
        // A native switch snaps back unless `value` follows it while the save is pending.
        value={working ? requestedValue : value}
        onValueChange={press}
      />
    </View>
  )
}

const useStyles = makeStyles(({ margin }) => ({
  row: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  inset: { paddingHorizontal: margin },
  words: { flex: 1, gap: 2, justifyContent: 'center', minHeight: 56, paddingVertical: 12 },
}))
