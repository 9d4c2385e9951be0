import type { ReactElement, ReactNode } from 'react'
import { type AccessibilityProps, Platform, type StyleProp, type ViewStyle } from 'react-native'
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
      // iOS has no trait for the tab role, so VoiceOver would read a tab as static text.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      onPress={() => onPress()}
      {...rest}>
      <>{children}</>
    </TouchableRipple>
  )
}
