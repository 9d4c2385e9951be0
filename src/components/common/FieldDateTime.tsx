import type { ComponentProps, ReactElement } from 'react'
import type { FieldValues } from 'react-hook-form'
import { type FieldBinding, useField } from '../../global/hooks/useField'
import InputDateTime from './InputDateTime'

type Props<Typed extends FieldValues, Clean> = FieldBinding<Typed, Clean> &
  Omit<ComponentProps<typeof InputDateTime>, 'value' | 'onChange' | 'error'>

export default function FieldDateTime<Typed extends FieldValues, Clean>(
  props: Props<Typed, Clean>,
): ReactElement {
  const { control, name, ...input } = props
  const { value, onChange, error } = useField({ control, name })
  return <InputDateTime {...input} error={error} value={value || null} onChange={onChange} />
}
