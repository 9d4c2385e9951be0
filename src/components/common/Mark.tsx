import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'
import { useTheme } from '../../global/hooks/useTheme'

type Props = { size: number }

/** Nabda's mark: a wheel with a pulse through it. */
export default function Mark({ size }: Props): ReactElement {
  const { colors } = useTheme()
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 108 108" fill="none">
        <Circle cx={54} cy={54} r={51} stroke={colors.ink} strokeWidth={6} />
        <Path
          d="M18 56h19l9-26 15 50 9-24h20"
          stroke={colors.accent}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  )
}
