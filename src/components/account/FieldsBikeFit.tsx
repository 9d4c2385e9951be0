import type { ReactElement } from 'react'
import type { Control, FieldPath } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import FieldText from '../common/FieldText'

const FIELD_NAMES = ['saddleHeight', 'saddleDistance', 'handlebarHeight'] as const

type FitValues = Partial<Record<(typeof FIELD_NAMES)[number], unknown>>

type Props<Values extends FitValues, Output> = {
  control: Control<Values, unknown, Output>
  /** Shown under the first field. */
  hint?: string
}

export default function FieldsBikeFit<Values extends FitValues, Output>({
  control,
  hint,
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      {FIELD_NAMES.map((name, index) => (
        <FieldText
          key={name}
          control={control}
          name={name as FieldPath<Values>}
          kind="code"
          autoCapitalize="characters"
          label={t(`account.fit.${name}`)}
          hint={index === 0 ? hint : undefined}
        />
      ))}
    </>
  )
}
