import { zodResolver } from '@hookform/resolvers/zod'
import { fieldProblems } from '@nabda/core/contract/fields'
import { useRef } from 'react'
import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
  get,
  useForm,
} from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { z } from 'zod'
import { type ApiError, isApiError } from '../apiError'
import { useToast } from './useToast'

export type ZodForm<Typed extends FieldValues, Clean> = UseFormReturn<Typed, unknown, Clean> & {
  /** Checks, then saves. A refusal shows beside the field it names, or else in the toast. */
  submit: (save: (values: Clean) => unknown) => () => Promise<void>
  /** Whether leaving now would lose something. */
  unsaved: boolean
}

function problemOf({ code, message }: ApiError): string {
  if (code !== 'bad_input') return `errors.${code}`
  return Object.entries(fieldProblems).find(([, english]) => message.endsWith(english))?.[0] ?? code
}

/** Only the first invalid text input is focused, and therefore scrolled into view. */
function mayHaveOffscreenError(errors: FieldErrors): boolean {
  const fieldErrors = Object.values(errors)
  return fieldErrors.length > 1 || !get(fieldErrors[0], 'ref.focus')
}

export function useZodForm<Typed extends FieldValues, Clean>(
  schema: z.ZodType<Clean, Typed>,
  defaultValues: DefaultValues<NoInfer<Typed>>,
): ZodForm<Typed, Clean> {
  const { t } = useTranslation()
  const toast = useToast()
  const saving = useRef(false)
  const form = useForm<Typed, unknown, Clean>({ resolver: zodResolver(schema), defaultValues })
  const { isDirty, isSubmitting } = form.formState

  function showRefusal(error: unknown): void {
    if (isApiError(error) && error.field && get(form.getValues(), error.field) !== undefined) {
      form.setError(
        error.field as Path<Typed>,
        { message: problemOf(error) },
        { shouldFocus: true },
      )
    } else {
      toast.error(error)
    }
  }

  function submit(save: (values: Clean) => unknown): () => Promise<void> {
    return async () => {
      if (saving.current) return
      saving.current = true
      await form
        .handleSubmit(save, (errors) => {
          if (mayHaveOffscreenError(errors)) toast.warn(t('common.checkFields'))
        })()
        .catch(showRefusal)
      saving.current = false
    }
  }

  return { ...form, submit, unsaved: isDirty && !isSubmitting }
}
