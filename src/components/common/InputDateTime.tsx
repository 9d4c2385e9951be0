import { studioDateOf } from '@nabda/core/rules/time'
import Calendar from 'lucide-react-native/icons/calendar'
import Clock from 'lucide-react-native/icons/clock'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import { useNow } from '../../global/hooks/useNow'
import { useServices } from '../../global/hooks/useServices'
import { useTheme } from '../../global/hooks/useTheme'
import type { DateTimeInputProps } from '../../global/services/phone'
import ButtonIcon from './ButtonIcon'
import Icon from './Icon'
import InputFrame, { type Labelled } from './InputFrame'
import SheetPicker from './SheetPicker'

type Props = Labelled &
  Pick<DateTimeInputProps, 'mode' | 'value' | 'onChange' | 'min' | 'max'> & {
    startAt?: string
    placeholder?: string
    /** Offers a way back to no value. */
    onClear?: () => void
  }

/** A studio date or a time of day, picked with the platform's own picker. */
export default function InputDateTime(props: Props): ReactElement {
  const { label, hint, error, startAt, placeholder, onClear, ...picker } = props
  const { t } = useTranslation()
  const { DateTimeInput } = useServices()
  const { colors, dark, fonts, language } = useTheme()
  const format = useFormat()
  const today = studioDateOf(useNow())
  const { value } = picker
  const isDate = picker.mode === 'date'
  const prompt = placeholder ?? t(isDate ? 'common.pickDate' : 'common.pickTime')
  return (
    <InputFrame underlined label={label} hint={hint} error={error}>
      <View style={styles.line}>
        <View style={styles.icon}>
          <Icon icon={isDate ? Calendar : Clock} size={18} color="quiet" />
        </View>
        <View style={styles.picker}>
          <DateTimeInput
            {...picker}
            dark={dark}
            display={value ? format[isDate ? 'date' : 'clock'](value) : prompt}
            label={label}
            language={language}
            PickerSheet={SheetPicker}
            startAt={startAt ?? (isDate ? today : '18:00')}
            textStyle={{
              color: value ? colors.ink : colors.quiet,
              fontFamily: fonts.regular,
              fontSize: 17,
            }}
          />
        </View>
        {onClear && value ? (
          <ButtonIcon icon={X} color="quiet" label={t('common.clear')} onPress={onClear} />
        ) : null}
      </View>
    </InputFrame>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 8 },
  icon: { height: 44, justifyContent: 'center' },
  picker: { flex: 1, justifyContent: 'center' },
})
