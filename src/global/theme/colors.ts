export const lightColors = {
  ink: '#0B0B0C',
  quiet: '#62626A',
  surface: '#FFFFFF',
  raised: '#F4F4F5',
  /** What floats: figure cards and sheets. */
  card: '#FFFFFF',
  /** Grey buttons, avatars and empty tracks. */
  fill: '#E8E8EB',
  hairline: '#E4E4E7',
  /** The edge of a control, at 3:1 against the surface. */
  outline: '#8A8A93',
  header: '#0B0B0C',
  pressed: 'rgba(128, 128, 136, 0.24)',
  accent: '#8A1538',
  accentTint: '#FBE9EE',
  danger: '#B3261E',
  dangerTint: '#FCEEEE',
  warning: '#6B4A00',
  warningTint: '#FFF3D6',
  success: '#17663A',
  successTint: '#E6F4EB',
}

export type Colors = typeof lightColors
export type ColorName = keyof Colors

export const darkColors: Colors = {
  ink: '#FFFFFF',
  quiet: '#B4B4BB',
  surface: '#0B0B0C',
  raised: '#151517',
  card: '#1C1C1F',
  fill: '#2E2E33',
  hairline: '#2E2E33',
  outline: '#77777F',
  header: '#0B0B0C',
  pressed: 'rgba(128, 128, 136, 0.32)',
  accent: '#FF6B8E',
  accentTint: '#3D0D1C',
  danger: '#FFB4AB',
  dangerTint: '#3B1512',
  warning: '#F5D384',
  warningTint: '#33280C',
  success: '#86DBA6',
  successTint: '#10291B',
}

export type Tone = 'neutral' | 'accent' | 'danger' | 'warning' | 'success'

/** Text and its ground, for tags and notes. */
export const tones: Record<Tone, { text: ColorName; ground: ColorName }> = {
  neutral: { text: 'ink', ground: 'raised' },
  accent: { text: 'accent', ground: 'accentTint' },
  danger: { text: 'danger', ground: 'dangerTint' },
  warning: { text: 'warning', ground: 'warningTint' },
  success: { text: 'success', ground: 'successTint' },
}
