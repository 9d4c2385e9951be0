import { type ReactElement, useState } from 'react'
import { makeStyles } from '../../global/theme/makeStyles'
import { fontsByLanguage } from '../../global/theme/typography'
import InputFrame, { type Labelled } from './InputFrame'
import TextEntry, { type TextEntryProps } from './TextEntry'

const literal = { autoCapitalize: 'none', autoCorrect: false, direction: 'ltr' } as const

/** The keyboard and direction for each kind of text. */
const kinds = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  arabic: { direction: 'rtl' },
  email: { ...literal, inputMode: 'email' },
  phone: { ...literal, inputMode: 'tel' },
  number: { ...literal, inputMode: 'numeric' },
  price: { ...literal, inputMode: 'decimal' },
  code: literal,
} satisfies Record<string, Partial<TextEntryProps>>

type Props = Labelled & TextEntryProps & { kind?: keyof typeof kinds }

export default function InputText({
  label,
  hint,
  error,
  kind = 'text',
  ...entry
}: Props): ReactElement {
  const styles = useStyles()
  const [focused, setFocused] = useState(false)
  return (
    <InputFrame underlined label={label} hint={hint} error={error} focused={focused}>
      <TextEntry
        aria-label={label}
        accessibilityHint={error ?? hint}
        {...kinds[kind]}
        {...entry}
        onFocus={(event) => {
          setFocused(true)
          entry.onFocus?.(event)
        }}
        onBlur={(event) => {
          setFocused(false)
          entry.onBlur?.(event)
        }}
        style={[
          entry.multiline && styles.multiline,
          entry.readOnly && styles.readOnly,
          kind === 'arabic' && styles.arabic,
          entry.style,
        ]}
      />
    </InputFrame>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  multiline: { minHeight: 96, paddingVertical: 8, verticalAlign: 'top' },
  readOnly: { color: colors.quiet },
  arabic: { fontFamily: fontsByLanguage.ar.regular },
}))
