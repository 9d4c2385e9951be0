import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { makeStyles } from '../../global/theme/makeStyles'
import Choices, { type Option } from './Choices'
import Icon from './Icon'
import InputFrame, { type Labelled } from './InputFrame'
import Sheet from './Sheet'
import Text from './Text'
import Touch from './Touch'

export type InputSelectProps<Value> = Labelled & {
  options: readonly Option<Value>[]
  value: Value | null | undefined
  onChange: (value: Value) => void
  /** A few options are quicker as `chips` or `radios`. By default they open in a sheet. */
  look?: 'sheet' | 'chips' | 'radios'
  placeholder?: string
}

export default function InputSelect<Value>(props: InputSelectProps<Value>): ReactElement {
  const { hint, error, look = 'sheet', placeholder, ...choices } = props
  const { label, options, value, onChange } = choices
  const { t } = useTranslation()
  const styles = useStyles()
  const [open, setOpen] = useState(false)
  if (look !== 'sheet') {
    return (
      <InputFrame label={label} hint={hint} error={error}>
        <Choices {...choices} chips={look === 'chips'} />
      </InputFrame>
    )
  }
  const chosen = options.find((option) => option.value === value)
  const shown = chosen?.label ?? placeholder ?? t('common.choose')
  return (
    <InputFrame underlined label={label} hint={hint} error={error}>
      <Touch aria-label={`${label}: ${shown}`} onPress={() => setOpen(true)} style={styles.line}>
        <Text color={chosen ? 'ink' : 'quiet'} style={styles.value}>
          {shown}
        </Text>
        <Icon icon={ChevronDown} size={18} color="quiet" />
      </Touch>
      <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
        <Choices
          {...choices}
          onChange={(next) => {
            onChange(next)
            setOpen(false)
          }}
        />
      </Sheet>
    </InputFrame>
  )
}

const useStyles = makeStyles(({ target }) => ({
  line: { alignItems: 'center', flexDirection: 'row', gap: 8, minHeight: target },
  value: { flex: 1, fontSize: 17 },
}))
