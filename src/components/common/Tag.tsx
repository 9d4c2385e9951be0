import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useTheme } from '../../global/hooks/useTheme'
import { type Tone, tones } from '../../global/theme/colors'
import { makeStyles } from '../../global/theme/makeStyles'
import Icon from './Icon'
import Text from './Text'

type Props = { label: string; tone?: Tone; icon?: LucideIcon }

export default function Tag({ label, tone = 'neutral', icon }: Props): ReactElement {
  const { colors, dark } = useTheme()
  const styles = useStyles()
  const { text, ground } = tones[tone]
  return (
    <View
      style={[
        styles.tag,
        { backgroundColor: colors[dark && tone === 'neutral' ? 'fill' : ground] },
      ]}>
      {icon && <Icon icon={icon} size={13} color={text} />}
      <Text variant="caption" weight="medium" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  )
}

const useStyles = makeStyles(({ radius }) => ({
  tag: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderRadius: radius.tag,
    flexDirection: 'row',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
  },
  label: { flexShrink: 1 },
}))
