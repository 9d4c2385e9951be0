import type { ReactElement } from 'react'
import type { FieldValues } from 'react-hook-form'
import { type FieldBinding, useField } from '../../global/hooks/useField'
import InputSelect, { type InputSelectProps } from './InputSelect'

type Props<Typed extends FieldValues, Clean> = FieldBinding<Typed, Clean> &
  Omit<InputSelectProps<unknown>, 'value' | 'onChange' | 'error'>

export default function FieldSelect<Typed extends FieldValues, Clean>(
  props: Props<Typed, Clean>,
): ReactElement {
  const { control, name, ...input } = props
  const { value, onChange, error } = useField({ control, name })
  return <InputSelect {...input} error={error} value={value} onChange={onChange} />
}
