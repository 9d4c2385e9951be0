import type { ReactElement, ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useAppNavigation } from '../../global/hooks/useAppNavigation'
import { useToast } from '../../global/hooks/useToast'
import type { ZodForm } from '../../global/hooks/useZodForm'
import Button from '../common/Button'
import GuardUnsaved from '../common/GuardUnsaved'
import Screen from '../common/Screen'

type Props<Typed extends FieldValues, Clean> = {
  title: string
  form: ZodForm<Typed, Clean>
  onSave: (values: Clean) => Promise<unknown>
  children: ReactNode
}

/** A screen that is one form, and closes once it is saved. */
export default function ScreenForm<Typed extends FieldValues, Clean>(
  props: Props<Typed, Clean>,
): ReactElement {
  const { title, form, onSave, children } = props
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const toast = useToast()
  const save = form.submit(async (values) => {
    await onSave(values)
    toast.show(t('common.saved'))
    navigation.goBack()
  })
  return (
    <Screen title={title} footer={<Button needsNetwork label={t('common.save')} onPress={save} />}>
      {children}
      <GuardUnsaved when={form.unsaved} />
    </Screen>
  )
}
