import type { ReactElement, ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useCloseScreen } from '../../global/hooks/useAppNavigation'
import { useToast } from '../../global/hooks/useToast'
import type { ZodForm } from '../../global/hooks/useZodForm'
import Button from '../common/Button'
import GuardUnsaved from '../common/GuardUnsaved'
import Screen from '../common/Screen'
import { pickDirtyValues } from '../studio/pickDirtyValues'

type Props<Typed extends FieldValues, Clean> = {
  title: string
  form: ZodForm<Typed, Clean>
  /** Receives only the dirty fields, so that a concurrent edit of another field is preserved. */
  onSave: (changes: Partial<Clean>) => Promise<unknown>
  children: ReactNode
}

/** A screen that is one form, and closes once it is saved. */
export default function ScreenForm<Typed extends FieldValues, Clean extends FieldValues>(
  props: Props<Typed, Clean>,
): ReactElement {
  const { title, form, onSave, children } = props
  const { t } = useTranslation()
  const closeScreen = useCloseScreen()
  const toast = useToast()
  const { dirtyFields } = form.formState
  const save = form.submit(async (values) => {
    await onSave(pickDirtyValues(values, dirtyFields))
    toast.show(t('common.saved'))
    closeScreen()
  })
  return (
    <Screen title={title} footer={<Button needsNetwork label={t('common.save')} onPress={save} />}>
      {children}
      <GuardUnsaved when={form.unsaved} />
    </Screen>
  )
}
