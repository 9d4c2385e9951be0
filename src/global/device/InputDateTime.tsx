import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useState, type ReactNode } from 'react'
import { Keyboard, Platform, Pressable, StyleSheet, Text } from 'react-native'
import type { DateTimeInputProps } from '../services/phone'
import { fromPickerDate, toPickerDate } from './wallClock'

/** Android opens its own dialog. The iOS wheels are wider than a field, so they open in a sheet. */
export default function InputDateTime(props: DateTimeInputProps): ReactNode {
  const { mode, min, max, display, label, language, textStyle, onChange, PickerSheet } = props
  const initialValue = props.value ?? props.startAt
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const [draftValue, setDraftValue] = useState(initialValue)

  const pickerOptions = {
    mode,
    minimumDate: min ? toPickerDate(mode, min, '00:00') : undefined,
    maximumDate: max ? toPickerDate(mode, max, '23:59') : undefined,
  }

  function openAndroidDialog(): void {
    Keyboard.dismiss()
    DateTimePickerAndroid.open({
      ...pickerOptions,
      value: toPickerDate(mode, initialValue),
      onValueChange: (_event, date) => onChange(fromPickerDate(mode, date)),
    })
  }

  function openSheet(): void {
    setDraftValue(initialValue)
    setIsSheetVisible(true)
  }

  function confirmDraft(): void {
    setIsSheetVisible(false)
    onChange(draftValue)
  }

  return (
    <>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={label}
        accessibilityValue={{ text: display }}
        onPress={Platform.OS === 'android' ? openAndroidDialog : openSheet}
        style={({ pressed }) => [styles.field, pressed && styles.pressed]}>
        <Text style={textStyle}>{display}</Text>
      </Pressable>
      <PickerSheet
        visible={isSheetVisible}
        title={label}
        onConfirm={confirmDraft}
        onClose={() => setIsSheetVisible(false)}>
        <DateTimePicker
          {...pickerOptions}
          display="spinner"
          locale={`${language}@calendar=gregorian;numbers=latn`}
          value={toPickerDate(mode, draftValue)}
          onValueChange={(_event, date) => setDraftValue(fromPickerDate(mode, date))}
          style={styles.wheels}
        />
      </PickerSheet>
    </>
  )
}

const styles = StyleSheet.create({
  field: { minHeight: 44, justifyContent: 'center', alignItems: 'flex-start' },
  pressed: { opacity: 0.6 },
  wheels: { alignSelf: 'center' },
})
