import type { ReactElement } from 'react'
import type { FieldValues } from 'react-hook-form'
import { type FieldBinding, useField } from '../../global/hooks/useField'
import Checkbox from './Checkbox'
import InputFrame from './InputFrame'

type Props<Typed extends FieldValues, Clean> = FieldBinding<Typed, Clean> & {
  label: string
  detail?: string
}

export default function FieldCheckbox<Typed extends FieldValues, Clean>(
  props: Props<Typed, Clean>,
): ReactElement {
  const { control, name, ...words } = props
  const { value, onChange, error } = useField({ control, name })
  return (
    <InputFrame error={error}>
      <Checkbox {...words} value={Boolean(value)} onChange={onChange} />
    </InputFrame>
  )
}
