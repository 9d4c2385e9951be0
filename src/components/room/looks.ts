import type { ViewStyle } from 'react-native'
import type { ColorName, Colors } from '../../global/theme/colors'

export type BikeLook = 'solid' | 'muted' | 'outlined' | 'tinted' | 'accent' | 'danger' | 'dashed'

export const bikeLooks: Record<
  BikeLook,
  { text: ColorName; ground?: ColorName; edge?: ColorName }
> = {
  solid: { text: 'surface', ground: 'ink' },
  muted: { text: 'quiet', ground: 'fill' },
  outlined: { text: 'ink', edge: 'ink' },
  tinted: { text: 'ink', ground: 'accentTint', edge: 'accent' },
  accent: { text: 'surface', ground: 'accent' },
  danger: { text: 'danger', ground: 'dangerTint', edge: 'danger' },
  dashed: { text: 'quiet', edge: 'outline' },
}

export function discStyle(look: BikeLook, diameter: number, colors: Colors): ViewStyle {
  const { ground, edge } = bikeLooks[look]
  const dashed = look === 'dashed'
  return {
    alignItems: 'center',
    backgroundColor: ground && colors[ground],
    borderRadius: diameter / 2,
    height: diameter,
    justifyContent: 'center',
    width: diameter,
    ...(edge && {
      borderColor: colors[edge],
      borderStyle: dashed ? 'dashed' : 'solid',
      borderWidth: dashed ? 1 : 2,
    }),
  }
}
