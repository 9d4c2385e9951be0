import type { ReactElement } from 'react'
import { languageNames, useLanguage } from '../../global/hooks/useLanguage'
import { ThemeContext, useTheme } from '../../global/hooks/useTheme'
import { themeFor } from '../../global/theme/theme'
import Button from './Button'

/** Switches to the other language, which it names in that language's own script and typeface. */
export default function ButtonLanguage(): ReactElement {
  const { language, setLanguage } = useLanguage()
  const { dark } = useTheme()
  const other = language === 'en' ? 'ar' : 'en'
  return (
    <ThemeContext value={themeFor(other, dark)}>
      <Button
        small
        variant="plain"
        label={languageNames[other]}
        onPress={() => setLanguage(other)}
      />
    </ThemeContext>
  )
}
