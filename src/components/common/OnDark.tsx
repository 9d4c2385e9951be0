import type { ReactElement, ReactNode } from 'react'
import { ThemeContext, useTheme } from '../../global/hooks/useTheme'
import { themeFor } from '../../global/theme/theme'

type Props = { children: ReactNode }

/** Gives what is inside the dark colours, whatever the phone's theme. */
export default function OnDark({ children }: Props): ReactElement {
  const { language } = useTheme()
  return <ThemeContext value={themeFor(language, true)}>{children}</ThemeContext>
}
