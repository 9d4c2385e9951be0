import type { ReactElement } from 'react'
import { Text } from 'react-native'
import type { DateTimeInputProps } from '../../../src/global/services/phone'

/** The browser's own picker, lying unseen over the app's wording of the value. */
export default function InputDateTime(props: DateTimeInputProps): ReactElement {
  const { mode, value, min, max, display, label, dark, textStyle, onChange } = props
  return (
    <div className="date-time">
      <Text aria-hidden style={textStyle}>
        {display}
      </Text>
      <input
        aria-label={label}
        type={mode}
        value={value ?? ''}
        min={min}
        max={max}
        onChange={({ target }) => target.value && onChange(target.value)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        style={{ colorScheme: dark ? 'dark' : 'light' }}
      />
    </div>
  )
}
