import MicVocal from 'lucide-react-native/icons/mic-vocal'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { makeStyles } from '../../global/theme/makeStyles'
import Icon from '../common/Icon'
import Text from '../common/Text'

type Props = { name: string | null; width: number }

// Approximate widths in points, for the `overline` text variant.
const UPPER_CASE_LETTER_WIDTH = 10
const MIXED_CASE_LETTER_WIDTH = 7.5
const ICON_WIDTH = 24
const HORIZONTAL_INSETS = 14

/** To fit `name` into `width` it drops the icon, then the upper case, then all but the first word. */
export default function RoomPodium({ name, width }: Props): ReactElement {
  const styles = useStyles()
  const innerWidth = width - HORIZONTAL_INSETS
  const label =
    name && name.length * MIXED_CASE_LETTER_WIDTH > innerWidth ? name.split(' ')[0] : name
  const spareWidth = innerWidth - (label?.length ?? 0) * UPPER_CASE_LETTER_WIDTH
  return (
    <View aria-hidden style={styles.podium}>
      {spareWidth >= ICON_WIDTH && <Icon icon={MicVocal} size={16} />}
      {label ? (
        <Text
          fixed
          variant="overline"
          numberOfLines={1}
          style={[styles.label, spareWidth < 0 && styles.mixedCase]}>
          {label}
        </Text>
      ) : null}
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  podium: {
    alignItems: 'center',
    borderBottomEndRadius: 26,
    borderBottomStartRadius: 26,
    borderColor: colors.outline,
    borderTopEndRadius: 6,
    borderTopStartRadius: 6,
    borderWidth: 1,
    flex: 1,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    maxHeight: 52,
    paddingHorizontal: 4,
    width: '100%',
  },
  label: { flexShrink: 1 },
  mixedCase: { letterSpacing: 0, textTransform: 'none' },
}))
