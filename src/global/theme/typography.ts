import type { Language } from '@nabda/core/contract/account'

export type Fonts = Record<'regular' | 'medium' | 'bold' | 'title', string>

export const fontsByLanguage: Record<Language, Fonts> = {
  en: {
    regular: 'Roboto-Regular',
    medium: 'Roboto-Medium',
    bold: 'Roboto-Bold',
    title: 'Montserrat-Bold',
  },
  ar: {
    regular: 'Tajawal-Regular',
    medium: 'Tajawal-Medium',
    bold: 'Tajawal-Bold',
    title: 'Tajawal-Bold',
  },
}

type Step = { font: keyof Fonts; size: number; line: number; capsSpacing?: number }

const scale = {
  display: { font: 'title', size: 34, line: 42, capsSpacing: 0.5 },
  headline: { font: 'title', size: 22, line: 28 },
  title: { font: 'title', size: 18, line: 24, capsSpacing: 1 },
  heading: { font: 'title', size: 17, line: 22 },
  subheading: { font: 'title', size: 15, line: 20 },
  overline: { font: 'title', size: 12, line: 16, capsSpacing: 1 },
  body: { font: 'regular', size: 16, line: 23 },
  label: { font: 'medium', size: 14, line: 20 },
  small: { font: 'regular', size: 14, line: 20 },
  caption: { font: 'regular', size: 13, line: 18 },
  micro: { font: 'regular', size: 11, line: 14, capsSpacing: 0 },
} satisfies Record<string, Step>

export type TextVariant = keyof typeof scale

export type TypeStyle = {
  fontFamily: string
  fontSize: number
  lineHeight: number
  letterSpacing: number
  textTransform: 'none' | 'uppercase'
}

export function typeStyle(variant: TextVariant, language: Language): TypeStyle {
  const { font, size, line, capsSpacing }: Step = scale[variant]
  const arabic = language === 'ar'
  return {
    fontFamily: fontsByLanguage[language][font],
    // Tajawal runs small and needs taller lines. Spacing would break its joined letters.
    fontSize: arabic ? size + 1 : size,
    lineHeight: arabic ? Math.round((size + 1) * 1.5) : line,
    letterSpacing: arabic ? 0 : (capsSpacing ?? 0),
    textTransform: arabic || capsSpacing === undefined ? 'none' : 'uppercase',
  }
}
