import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg'
import { lightColors } from '../../global/theme/colors'

/** The wine-red light behind the mark on Welcome. */
export default function Glow(): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 200" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id="glow" cx={50} cy={54} r={76} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={lightColors.accent} stopOpacity={0.66} />
            <Stop offset={1} stopColor={lightColors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={200} fill="url(#glow)" />
      </Svg>
    </View>
  )
}
