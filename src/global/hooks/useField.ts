import {
  type Control,
  type ControllerRenderProps,
  type FieldValues,
  type Path,
  useController,
} from 'react-hook-form'
import { useTranslation } from 'react-i18next'

export type FieldBinding<Typed extends FieldValues, Clean> = {
  control: Control<Typed, unknown, Clean>
  name: Path<Typed>
}

type Field<Typed extends FieldValues> = Omit<ControllerRenderProps<Typed>, 'ref'> & {
  attach: ControllerRenderProps<Typed>['ref']
  error: string | undefined
}

/** Binds a control to a form. A check's message is a key of `fieldProblems`, or a translation key. */
export function useField<Typed extends FieldValues, Clean>(
  binding: FieldBinding<Typed, Clean>,
): Field<Typed> {
  const { t } = useTranslation()
  const {
    field: { ref: attach, ...field },
    fieldState,
  } = useController(binding)

  function describe(problem = ''): string {
    const value: unknown = field.value
    const defaultValue = t('common.problems.invalid')
    if (/^\w+(\.\w+)+$/.test(problem)) return t(problem, { defaultValue })
    if ((value ?? '') === '') return t('common.problems.required')
    return /^\w+$/.test(problem) ? t(`common.problems.${problem}`, { defaultValue }) : defaultValue
  }

  return { ...field, attach, error: fieldState.error && describe(fieldState.error.message) }
}
