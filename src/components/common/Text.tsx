import { preventDateTimeWrapping } from '@nabda/core/format/lineBreaks'
import { scriptDirection } from '@nabda/core/format/text'
import { Children, type ReactElement } from 'react'
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native'
import { useTheme } from '../../global/hooks/useTheme'
import type { ColorName } from '../../global/theme/colors'
import { type Fonts, fontsByLanguage, type TextVariant } from '../../global/theme/typography'

type Props = TextProps & {
  variant?: TextVariant
  color?: ColorName
  weight?: keyof Fonts
  align?: keyof typeof alignments
  /** Keeps its size at any text setting. Only for a mark inside a shape, such as initials. */
  fixed?: boolean
}

// A phone reads left as the start of the line, in either direction.
const alignments = { start: 'left', center: 'center', end: 'right' } as const

// Tajawal sits high in its line.
const lowered = { transform: [{ translateY: 2 }] }
const arabicFonts = Object.values(fontsByLanguage.ar)

export default function Text(props: Props): ReactElement {
  const { variant = 'body', color = 'ink', weight, align = 'start', fixed, style, ...rest } = props
  const theme = useTheme()
  const ownDirection = typeof rest.children === 'string' ? scriptDirection(rest.children) : null
  const fontFamily = StyleSheet.flatten(style)?.fontFamily ?? theme.fonts.regular
  return (
    <NativeText
      allowFontScaling={!fixed}
      testID={fixed ? 'fixed-size-text' : undefined}
      {...rest}
      style={[
        theme.type(variant),
        arabicFonts.includes(fontFamily) && lowered,
        weight && { fontFamily: theme.fonts[weight] },
        {
          color: theme.colors[color],
          maxWidth: '100%',
          textAlign: alignments[align],
          writingDirection: ownDirection ?? theme.direction,
        },
        style,
      ]}>
      {Children.map(rest.children, (child) =>
        typeof child === 'string' ? preventDateTimeWrapping(child) : child,
      )}
    </NativeText>
  )
}
