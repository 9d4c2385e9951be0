import type { ComponentProps, ReactElement } from 'react'
import type { FieldValues } from 'react-hook-form'
import { type FieldBinding, useField } from '../../global/hooks/useField'
import InputText from './InputText'

type Props<Typed extends FieldValues, Clean> = FieldBinding<Typed, Clean> &
  Omit<ComponentProps<typeof InputText>, 'value' | 'onChangeText' | 'error'> & {
    /** An empty field gives null. */
    nullable?: boolean
  }

export default function FieldText<Typed extends FieldValues, Clean>(
  props: Props<Typed, Clean>,
): ReactElement {
  const { control, name, nullable, ...input } = props
  const { value, onChange, onBlur, attach, error } = useField({ control, name })
  return (
    <InputText
      {...input}
      ref={attach}
      error={error}
      value={String(value ?? '')}
      onBlur={onBlur}
      onChangeText={(text) => onChange(nullable && text === '' ? null : text)}
    />
  )
}
