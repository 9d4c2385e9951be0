import type { Input } from '@nabda/core/contract'
import { classSeries, type ScheduledClass } from '@nabda/core/contract/studio/schedule'
import { isBefore, studioDateOf } from '@nabda/core/rules/time'
import { skipToken } from '@reduxjs/toolkit/query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../../components/common/Button'
import GuardUnsaved from '../../components/common/GuardUnsaved'
import Screen from '../../components/common/Screen'
import { changesBetween, type ClassChoices, valuesOf } from '../../components/schedule/classForm'
import FormClass from '../../components/schedule/FormClass'
import { countRiders } from '../../components/schedule/impact'
import SheetImpact from '../../components/schedule/SheetImpact'
import { useCloseScreen } from '../../global/hooks/useAppNavigation'
import { useNow } from '../../global/hooks/useNow'
import { useToast } from '../../global/hooks/useToast'
import { useZodForm } from '../../global/hooks/useZodForm'
import {
  useEditClassMutation,
  useLazyPreviewEditClassQuery,
  usePreviewEditClassQuery,
} from '../../redux/schedule/endpoints'
import SheetCancelClass from './SheetCancelClass'
import { useScheduleConflict } from './useScheduleConflict'

type Props = { choices: ClassChoices; session: ScheduledClass }

export default function ClassEditorOld({ choices, session }: Props): ReactElement {
  const { t } = useTranslation()
  const closeScreen = useCloseScreen()
  const toast = useToast()
  const now = useNow()
  const form = useZodForm(classSeries, valuesOf(session))
  const conflict = useScheduleConflict(form, session.id)
  const [asking, setAsking] = useState<Input<'editClass'> | null>(null)
  const [cancelling, setCancelling] = useState(false)
  const [fetchPreview] = useLazyPreviewEditClassQuery()
  const preview = usePreviewEditClassQuery(asking ?? skipToken)
  const [edit] = useEditClassMutation()

  async function save(request: Input<'editClass'>): Promise<void> {
    await edit(request).unwrap()
    toast.show(t('common.saved'))
    closeScreen()
  }

  const submit = form.submit(async (values) => {
    const body = changesBetween(valuesOf(session), values)
    const request = { params: { id: session.id }, body }
    if (body.startsAt && !isBefore(now, body.startsAt)) {
      toast.warn(t('schedule.impact.reasons.in_the_past'))
    } else if (countRiders(await fetchPreview(request).unwrap()) > 0) {
      setAsking(request)
    } else {
      await save(request)
    }
  })

  return (
    <Screen
      title={t('schedule.actions.edit')}
      footer={<Button needsNetwork label={t('common.save')} onPress={submit} />}>
      <FormClass
        form={form}
        choices={choices}
        today={studioDateOf(now)}
        conflict={conflict}
        started={!isBefore(now, session.startsAt)}
      />
      {session.status === 'scheduled' && (
        <Button
          variant="danger"
          label={t('schedule.actions.cancel')}
          onPress={() => setCancelling(true)}
        />
      )}
      <GuardUnsaved when={form.unsaved && !asking && !cancelling} />
      <SheetImpact
        visible={asking !== null}
        title={t('schedule.edit.title')}
        message={
          (asking?.body.startsAt ?? asking?.body.durationMin)
            ? t('schedule.edit.newTime')
            : undefined
        }
        preview={preview}
        confirmLabel={t('schedule.edit.confirm')}
        cancelLabel={t('common.unsaved.keep')}
        onClose={() => setAsking(null)}
        onConfirm={() => asking && save(asking)}
      />
      <SheetCancelClass
        classId={cancelling ? session.id : null}
        onClose={() => setCancelling(false)}
        onDone={closeScreen}
      />
    </Screen>
  )
}
