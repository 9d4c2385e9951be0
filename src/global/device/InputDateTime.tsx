import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useState, type ReactNode } from 'react'
import { Keyboard, Platform, Pressable, StyleSheet, Text, View } from 'react-native'
import type { DateTimeInputProps } from '../services/phone'
import { fromPickerDate, toPickerDate } from './wallClock'

/** Android opens its own dialog. On iOS the wheels unfold under the field. */
export default function InputDateTime(props: DateTimeInputProps): ReactNode {
  const { mode, value, startAt, min, max, display, label, language, dark, textStyle } = props
  const [unfolded, setUnfolded] = useState(false)

  const picker = {
    mode,
    value: toPickerDate(mode, value ?? startAt),
    minimumDate: min ? toPickerDate(mode, min, '00:00') : undefined,
    maximumDate: max ? toPickerDate(mode, max, '23:59') : undefined,
    onValueChange: (_event: unknown, date: Date) => props.onChange(fromPickerDate(mode, date)),
  }

  function open(): void {
    Keyboard.dismiss()
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker)
    // The wheels report only a turn, so the value that they open on could not be chosen otherwise.
    if (!unfolded && value === null) props.onChange(startAt)
    setUnfolded(!unfolded)
  }

  return (
    <View>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={label}
        accessibilityValue={{ text: display }}
        accessibilityState={Platform.OS === 'ios' ? { expanded: unfolded } : undefined}
        onPress={open}
        style={({ pressed }) => [styles.field, pressed && styles.pressed]}>
        <Text style={textStyle}>{display}</Text>
      </Pressable>
      {unfolded && (
        <DateTimePicker
          {...picker}
          display="spinner"
          locale={`${language}@calendar=gregorian;numbers=latn`}
          themeVariant={dark ? 'dark' : 'light'}
          style={styles.wheels}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { minHeight: 44, justifyContent: 'center', alignItems: 'flex-start' },
  pressed: { opacity: 0.6 },
  wheels: { alignSelf: 'center' },
})
