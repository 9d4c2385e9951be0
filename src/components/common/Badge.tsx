import type { ReactElement } from 'react'
import { type StyleProp, View, type ViewStyle } from 'react-native'
import { makeStyles } from '../../global/theme/makeStyles'
import Text from './Text'

type Props = { count: number; style?: StyleProp<ViewStyle> }

/** A count of what waits for her. The control that carries it speaks the number. */
export default function Badge({ count, style }: Props): ReactElement | null {
  const styles = useStyles()
  if (count === 0) return null
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text fixed variant="micro" weight="bold" color="surface" align="center">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    backgroundColor: colors.accent,
    borderRadius: 9,
    height: 18,
    justifyContent: 'center',
    minWidth: 18,
    paddingHorizontal: 4,
    pointerEvents: 'none',
  },
}))
