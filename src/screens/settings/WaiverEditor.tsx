import { documentFields } from '@nabda/core/contract/studio/settings'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../../components/common/Button'
import GuardUnsaved from '../../components/common/GuardUnsaved'
import Note from '../../components/common/Note'
import Screen from '../../components/common/Screen'
import SheetConfirm from '../../components/common/SheetConfirm'
import FieldsDocument from '../../components/settings/FieldsDocument'
import { errorCode } from '../../global/apiError'
import { useCloseScreen } from '../../global/hooks/useAppNavigation'
import { useToast } from '../../global/hooks/useToast'
import { useZodForm } from '../../global/hooks/useZodForm'
import type { ScreenProps } from '../../global/routes'
import { usePublishWaiverMutation } from '../../redux/settings/endpoints'

export default function WaiverEditor({ route }: ScreenProps<'WaiverEditor'>): ReactElement {
  const { version: replaces, ...texts } = route.params.waiver
  const version = replaces + 1
  const { t } = useTranslation()
  const closeScreen = useCloseScreen()
  const toast = useToast()
  const [publishWaiver] = usePublishWaiverMutation()
  const [asking, setAsking] = useState(false)
  const form = useZodForm(documentFields, texts)
  const { isDirty, dirtyFields } = form.formState
  const halfChanged = texts.textAr !== '' && !(dirtyFields.text && dirtyFields.textAr)

  const publish = form.submit(async (values) => {
    try {
      await publishWaiver({ body: { ...values, replaces } }).unwrap()
      toast.show(t('settings.waiver.published', { version }))
      closeScreen()
    } catch (error) {
      if (errorCode(error) !== 'waiver_outdated') throw error
      toast.warn(t('settings.waiver.overtaken'))
    } finally {
      setAsking(false)
    }
  })

  return (
    <Screen
      title={t('signIn.waiver.title')}
      subtitle={t('settings.waiver.version', { version: replaces })}
      footer={
        <Button
          needsNetwork
          disabled={!isDirty}
          label={t('settings.waiver.start')}
          onPress={form.submit(() => setAsking(true))}
        />
      }>
      <Note tone="warning" text={t('settings.waiver.note')} />
      <FieldsDocument control={form.control} />
      <SheetConfirm
        visible={asking}
        title={t('settings.waiver.ask', { version })}
        message={t('settings.waiver.consequence')}
        confirmLabel={t('settings.waiver.confirm')}
        cancelLabel={t('common.unsaved.keep')}
        onConfirm={publish}
        onClose={() => setAsking(false)}>
        {halfChanged && <Note tone="warning" text={t('settings.waiver.halfChanged')} />}
      </SheetConfirm>
      <GuardUnsaved when={form.unsaved} />
    </Screen>
  )
}
