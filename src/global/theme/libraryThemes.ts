import type { Theme as NavigationTheme } from '@react-navigation/native'
import { type MD3Theme, configureFonts } from 'react-native-paper'
import type { Theme } from './theme'

export function toPaperTheme({ colors, dark, fonts, radius }: Theme, base: MD3Theme): MD3Theme {
  const { ink, surface, raised, fill, card } = colors
  return {
    ...base,
    dark,
    roundness: radius.button,
    fonts: configureFonts({
      config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      primary: ink,
      onPrimary: surface,
      primaryContainer: fill,
      onPrimaryContainer: ink,
      secondary: ink,
      onSecondary: surface,
      secondaryContainer: fill,
      onSecondaryContainer: ink,
      tertiary: colors.accent,
      onTertiary: surface,
      tertiaryContainer: colors.accentTint,
      onTertiaryContainer: colors.accent,
      background: surface,
      onBackground: ink,
      surface,
      onSurface: ink,
      surfaceVariant: raised,
      onSurfaceVariant: colors.quiet,
      inverseSurface: ink,
      inverseOnSurface: surface,
      inversePrimary: surface,
      outline: colors.outline,
      outlineVariant: colors.hairline,
      error: colors.danger,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  }
}

export function toNavigationTheme({ colors, dark, fonts }: Theme): NavigationTheme {
  return {
    dark,
    colors: {
      primary: colors.ink,
      background: colors.surface,
      card: colors.raised,
      text: colors.ink,
      border: colors.hairline,
      notification: colors.accent,
    },
    // Each weight is a family of its own, so none is asked for.
    fonts: {
      regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
      medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
      bold: { fontFamily: fonts.bold, fontWeight: 'normal' },
      heavy: { fontFamily: fonts.title, fontWeight: 'normal' },
    },
  }
}
