import { classSeries, type ScheduledClass } from '@nabda/core/contract/studio/schedule'
import { seriesDates } from '@nabda/core/rules/schedule'
import { isBefore, type StudioDate, studioDateOf, studioInstant } from '@nabda/core/rules/time'
import { skipToken } from '@reduxjs/toolkit/query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../../components/common/Button'
import GuardUnsaved from '../../components/common/GuardUnsaved'
import Screen from '../../components/common/Screen'
import {
  type ClassChoices,
  type ClassValues,
  newValues,
  oneClassOf,
} from '../../components/schedule/classForm'
import FieldsRepeat from '../../components/schedule/FieldsRepeat'
import FormClass from '../../components/schedule/FormClass'
import { countChanged } from '../../components/schedule/impact'
import SheetImpact from '../../components/schedule/SheetImpact'
import { useAppNavigation } from '../../global/hooks/useAppNavigation'
import { useNow } from '../../global/hooks/useNow'
import { useToast } from '../../global/hooks/useToast'
import { useZodForm } from '../../global/hooks/useZodForm'
import {
  useCreateClassMutation,
  usePreviewPublishSeriesQuery,
  usePublishSeriesMutation,
} from '../../redux/schedule/endpoints'
import { useScheduleConflict } from './useScheduleConflict'

type Props = { choices: ClassChoices; like?: ScheduledClass; date?: StudioDate }

export default function ClassEditorNew({ choices, like, date }: Props): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const toast = useToast()
  const now = useNow()
  const today = studioDateOf(now)
  const form = useZodForm(
    classSeries,
    newValues(choices, date && date > today ? date : today, like),
  )
  const conflict = useScheduleConflict(form)
  const [repeats, setRepeats] = useState(false)
  const [series, setSeries] = useState<ClassValues | null>(null)
  const preview = usePreviewPublishSeriesQuery(series ? { body: series } : skipToken)
  const [create, creating] = useCreateClassMutation()
  const [publishSeries] = usePublishSeriesMutation()
  const count = countChanged(preview.currentData)

  function finish(values: ClassValues, published: number): void {
    toast.show(t('schedule.published', { count: published }))
    if (!navigation.isFocused()) return
    navigation.popTo('Schedule', { date: (repeats && seriesDates(values)[0]) || values.from })
  }

  const submit = form.submit(async (values) => {
    if (repeats) {
      setSeries(values)
    } else if (isBefore(now, studioInstant(values.from, values.time))) {
      await create({ body: oneClassOf(values) }).unwrap()
      finish(values, 1)
    } else {
      toast.warn(t('schedule.impact.reasons.in_the_past'))
    }
  })

  return (
    <Screen
      title={t('schedule.newClass')}
      footer={
        <Button
          needsNetwork
          label={t(repeats ? 'schedule.review' : 'schedule.publishOne')}
          onPress={submit}
        />
      }>
      <FormClass
        form={form}
        choices={choices}
        today={today}
        conflict={repeats || creating.isSuccess ? undefined : conflict}>
        <FieldsRepeat form={form} repeats={repeats} onChange={setRepeats} />
      </FormClass>
      <GuardUnsaved when={form.unsaved && !series} />
      <SheetImpact
        visible={series !== null}
        title={t('schedule.review')}
        preview={preview}
        confirmLabel={count > 0 ? t('schedule.publishCount', { count }) : t('schedule.publish')}
        cancelLabel={t('common.unsaved.keep')}
        disabled={count === 0}
        onClose={() => setSeries(null)}
        onConfirm={async () => {
          if (series) finish(series, (await publishSeries({ body: series }).unwrap()).done)
        }}
      />
    </Screen>
  )
}
