import type { ReactElement, ReactNode } from 'react'
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { useTheme } from '../../global/hooks/useTheme'

type Props = AccessibilityProps & {
  onPress: () => void
  onLongPress?: () => void
  disabled?: boolean
  style?: StyleProp<ViewStyle>
  testID?: string
  children: ReactNode
}

/** Anything that can be tapped. It shows the press as its platform does. */
export default function Touch({
  role = 'button',
  onPress,
  children,
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme()
  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      onPress={() => onPress()}
      {...rest}>
      <>{children}</>
    </TouchableRipple>
  )
}
