import type { Language } from '@nabda/core/contract/account'
import { type Colors, darkColors, lightColors } from './colors'
import {
  type Fonts,
  type TextVariant,
  type TypeStyle,
  fontsByLanguage,
  typeStyle,
} from './typography'

const measures = {
  /** A screen's side margin. Other spacing goes in steps of 4. */
  margin: 20,
  /** The smallest thing that can be tapped. */
  target: 44,
  readableWidth: 680,
  radius: { button: 3, tag: 4, card: 10, sheet: 20 },
}

export type Theme = typeof measures & {
  dark: boolean
  language: Language
  direction: 'ltr' | 'rtl'
  colors: Colors
  fonts: Fonts
  type: (variant: TextVariant) => TypeStyle
}

export function directionOf(language: Language): Theme['direction'] {
  return language === 'ar' ? 'rtl' : 'ltr'
}

function buildTheme(language: Language, dark: boolean): Theme {
  return {
    ...measures,
    dark,
    language,
    direction: directionOf(language),
    colors: dark ? darkColors : lightColors,
    fonts: fontsByLanguage[language],
    type: (variant) => typeStyle(variant, language),
  }
}

const themes = {
  en: { light: buildTheme('en', false), dark: buildTheme('en', true) },
  ar: { light: buildTheme('ar', false), dark: buildTheme('ar', true) },
}

/** Always the same object for the same choice, so styles can be cached by theme. */
export function themeFor(language: Language, dark: boolean): Theme {
  return themes[language][dark ? 'dark' : 'light']
}
