import type { LucideIcon } from 'lucide-react-native'
import Info from 'lucide-react-native/icons/info'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useAnnouncement } from '../../global/hooks/useAnnouncement'
import { useTheme } from '../../global/hooks/useTheme'
import { type Tone, tones } from '../../global/theme/colors'
import { makeStyles } from '../../global/theme/makeStyles'
import Icon from './Icon'
import Text from './Text'

type Props = { text: string; title?: string; tone?: Tone; icon?: LucideIcon; children?: ReactNode }

/** Something that she should know before going on, on a tinted ground. */
export default function Note({
  text,
  title,
  tone = 'neutral',
  icon = Info,
  children,
}: Props): ReactElement {
  const { colors } = useTheme()
  const styles = useStyles()
  useAnnouncement(tone === 'danger' ? text : null)
  const { text: color, ground } = tones[tone]
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.note, { backgroundColor: colors[ground] }]}>
      <Icon icon={icon} color={color} />
      <View style={styles.words}>
        {title ? (
          <Text variant="small" weight="bold" color={color}>
            {title}
          </Text>
        ) : null}
        <Text variant="small" color={color}>
          {text}
        </Text>
        {children}
      </View>
    </View>
  )
}

const useStyles = makeStyles(({ radius }) => ({
  note: { borderRadius: radius.tag, flexDirection: 'row', gap: 12, padding: 12 },
  words: { flex: 1, gap: 4 },
}))
