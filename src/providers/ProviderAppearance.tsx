import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react'
import { AccessibilityInfo, PixelRatio, StyleSheet, Text, View, useColorScheme } from 'react-native'
import { PaperProvider, useTheme as usePaperTheme } from 'react-native-paper'
import { useLanguage } from '../global/hooks/useLanguage'
import { TextScaleContext } from '../global/hooks/useLayout'
import { ReducedMotionContext } from '../global/hooks/useReducedMotion'
import { ThemeContext } from '../global/hooks/useTheme'
import { toPaperTheme } from '../global/theme/libraryThemes'
import { themeFor } from '../global/theme/theme'

type Props = { children: ReactNode }

const GAUGE_LINE = 20

/** Follows the phone's theme, text size and motion settings. */
export default function ProviderAppearance({ children }: Props): ReactElement {
  const theme = themeFor(useLanguage().language, useColorScheme() === 'dark')
  // Importing Paper's default theme by name would bundle the whole library.
  const paperDefault = usePaperTheme()
  const paperTheme = useMemo(() => toPaperTheme(theme, paperDefault), [paperDefault, theme])
  const [textScale, setTextScale] = useState(() => PixelRatio.getFontScale())
  const [reducedMotion, setReducedMotion] = useState(false)

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReducedMotion)
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReducedMotion)
    return () => subscription.remove()
  }, [])

  return (
    <ThemeContext value={theme}>
      {/* Android enlarges each size by its own factor, so a line of text is measured. */}
      <View
        aria-hidden
        style={styles.gauge}
        onLayout={({ nativeEvent }) => setTextScale(nativeEvent.layout.height / GAUGE_LINE || 1)}>
        <Text style={styles.gaugeLine}>{'\u00a0'}</Text>
      </View>
      <TextScaleContext value={textScale}>
        <ReducedMotionContext value={reducedMotion}>
          <PaperProvider theme={paperTheme}>{children}</PaperProvider>
        </ReducedMotionContext>
      </TextScaleContext>
    </ThemeContext>
  )
}

const styles = StyleSheet.create({
  gauge: { position: 'absolute', pointerEvents: 'none' },
  gaugeLine: { fontSize: 14, lineHeight: GAUGE_LINE },
})
