import { StyleSheet } from 'react-native'
import { useTheme } from '../hooks/useTheme'
import type { Theme } from './theme'

/** Makes a component's styles hook. The sheet is built once per theme, not once per render. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = new Map<Theme, Styles>()
  function sheetFor(theme: Theme): Styles {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme))
    sheets.set(theme, sheet)
    return sheet
  }
  return function useStyles(): Styles {
    return sheetFor(useTheme())
  }
}
