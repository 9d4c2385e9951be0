import { createContext, useContext } from 'react'
import { type Theme, themeFor } from '../theme/theme'

export const ThemeContext = createContext(themeFor('en', false))

export function useTheme(): Theme {
  return useContext(ThemeContext)
}
