import { createContext, useContext } from 'react'
import { useSafeAreaFrame } from 'react-native-safe-area-context'

export const TextScaleContext = createContext(1)

type Layout = {
  width: number
  height: number
  textScale: number
  /** A tablet: there is room for two panes. */
  wide: boolean
  /** Large text leaves too little room for things side by side, so stack them. */
  cramped: boolean
}

export function useLayout(): Layout {
  const { width, height } = useSafeAreaFrame()
  const textScale = useContext(TextScaleContext)
  return { width, height, textScale, wide: width >= 700, cramped: width / textScale < 290 }
}
