import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useTheme } from '../../global/hooks/useTheme'
import type { ColorName } from '../../global/theme/colors'
import { makeStyles } from '../../global/theme/makeStyles'

type Props = {
  icon: LucideIcon
  size?: number
  color?: ColorName
  /** It points along the line, so it turns round in Arabic. */
  directional?: boolean
}

export default function Icon({
  icon: Glyph,
  size = 20,
  color = 'ink',
  directional,
}: Props): ReactElement {
  const { colors } = useTheme()
  const styles = useStyles()
  return (
    <View aria-hidden style={directional && styles.directional}>
      <Glyph size={size} color={colors[color]} strokeWidth={1.9} />
    </View>
  )
}

const useStyles = makeStyles(({ direction }) => ({
  directional: { transform: [{ scaleX: direction === 'rtl' ? -1 : 1 }] },
}))
