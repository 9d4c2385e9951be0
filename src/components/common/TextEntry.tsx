import { type ReactElement, type Ref, useState } from 'react'
import { TextInput, type TextInputProps } from 'react-native'
import { useTheme } from '../../global/hooks/useTheme'
import { makeStyles } from '../../global/theme/makeStyles'

export type TextEntryProps = Omit<TextInputProps, 'value' | 'onChangeText'> & {
  value: string
  onChangeText: (text: string) => void
  /** Where it differs from the app's: a phone number, or the Arabic version of a text. */
  direction?: 'ltr' | 'rtl'
  ref?: Ref<TextInput>
}

/** The bare text input, in the theme. */
export default function TextEntry({
  value,
  onChangeText,
  direction,
  style,
  ...rest
}: TextEntryProps): ReactElement {
  const theme = useTheme()
  const styles = useStyles()
  // In a sheet the value comes back a render late, which would throw the cursor to the end.
  const [shown, setShown] = useState({ text: value, given: value })
  if (shown.given !== value) setShown({ text: value, given: value })
  const writingDirection = direction ?? theme.direction
  const fromRight = writingDirection === 'rtl' || (theme.direction === 'rtl' && !rest.multiline)
  return (
    <TextInput
      cursorColor={theme.colors.accent}
      keyboardAppearance={theme.dark ? 'dark' : 'light'}
      placeholderTextColor={theme.colors.quiet}
      // iOS scrolls the screen to a multiline input's caret only if the input itself does not scroll.
      scrollEnabled={rest.multiline ? false : undefined}
      // The default, blurAndSubmit, closes the keyboard before the next field reopens it.
      submitBehavior={rest.enterKeyHint === 'next' ? 'submit' : undefined}
      {...rest}
      value={shown.text}
      onChangeText={(text) => {
        setShown({ text, given: value })
        onChangeText(text)
      }}
      style={[styles.entry, { textAlign: fromRight ? 'right' : 'left', writingDirection }, style]}
    />
  )
}

const useStyles = makeStyles(({ colors, fonts, target }) => ({
  entry: {
    color: colors.ink,
    fontFamily: fonts.regular,
    fontSize: 17,
    minHeight: target,
    minWidth: 0,
    padding: 0,
  },
}))
