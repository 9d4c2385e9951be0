import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useTheme } from '../../global/hooks/useTheme'
import { fontsByLanguage } from '../../global/theme/typography'
import Text from '../common/Text'
import { type BikeLook, bikeLooks, discStyle } from '../room/looks'

type Props = {
  caption: string
  number: number
  look?: BikeLook
  size?: number
  /** For screen readers, which otherwise skip it. */
  label?: string
}

/** Her bike's number, or her place in a line. */
export default function DiscNumber({
  caption,
  number,
  look = 'outlined',
  size = 58,
  label,
}: Props): ReactElement {
  const { colors, language } = useTheme()
  const color = bikeLooks[look].text
  const captionSize = Math.round(size / 14) + (language === 'ar' ? 7 : 5)
  return (
    <View
      accessible={Boolean(label)}
      role="img"
      aria-label={label}
      aria-hidden={!label}
      style={discStyle(look, size, colors)}>
      <Text
        fixed
        variant="overline"
        color={color}
        align="center"
        style={{ fontSize: captionSize, lineHeight: captionSize * 1.4 }}>
        {caption}
      </Text>
      <Text
        fixed
        color={color}
        align="center"
        style={{
          fontFamily: fontsByLanguage.en.title,
          fontSize: size * 0.36,
          lineHeight: size * 0.42,
        }}>
        {number}
      </Text>
    </View>
  )
}
