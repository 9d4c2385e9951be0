import type { AffectedClass } from '@nabda/core/contract/studio/impact'
import { CLASS_MINUTES } from '@nabda/core/contract/studio/schedule'
import type { StudioDate } from '@nabda/core/rules/time'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement, ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import FieldDateTime from '../common/FieldDateTime'
import FieldSelect from '../common/FieldSelect'
import FieldText from '../common/FieldText'
import Note from '../common/Note'
import SectionTitle from '../common/SectionTitle'
import Stepper from '../common/Stepper'
import type { ClassChoices, ClassForm } from './classForm'
import FieldGenres from './FieldGenres'
import FieldsClassType from './FieldsClassType'
import PairFields from './PairFields'
import { useSkipText } from './useSkipText'

type Props = {
  form: ClassForm
  choices: ClassChoices
  today: StudioDate
  conflict: AffectedClass['skipped']
  /** A class that has started keeps its time and room. */
  started?: boolean
  /** Goes under the time. */
  children?: ReactNode
}

const MAX_CHIPS = 8

export default function FormClass({
  form,
  choices,
  today,
  conflict,
  started,
  children,
}: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const describeSkip = useSkipText()
  const { control } = form
  const { rooms, instructors, types } = choices
  const minutes = Number(useWatch({ control, name: 'durationMin' }))
  return (
    <>
      <FieldsClassType form={form} types={types} isDurationFixed={started} />
      <FieldSelect
        control={control}
        name="instructorId"
        label={t('schedule.form.instructor')}
        look={instructors.length > MAX_CHIPS ? 'sheet' : 'chips'}
        options={instructors.map((each) => ({ value: each.id, label: format.pick(each, 'name') }))}
      />
      {rooms.length > 1 && !started && (
        <FieldSelect
          control={control}
          name="roomId"
          label={t('schedule.form.room')}
          look="chips"
          options={rooms.map((room) => ({ value: room.id, label: room.name }))}
        />
      )}
      <SectionTitle title={format.zoned(t('schedule.form.when'))} />
      {started ? (
        <Note text={t('schedule.form.started')} />
      ) : (
        <>
          <PairFields>
            <FieldDateTime
              control={control}
              name="from"
              mode="date"
              min={today}
              label={t('schedule.form.date')}
            />
            <FieldDateTime
              control={control}
              name="time"
              mode="time"
              label={t('schedule.form.time')}
            />
          </PairFields>
          <Stepper
            {...CLASS_MINUTES}
            step={5}
            label={t('schedule.form.duration')}
            value={minutes}
            display={t('common.minutes', { count: minutes })}
            onChange={(next) => form.setValue('durationMin', next, { shouldDirty: true })}
          />
        </>
      )}
      {conflict && (
        <Note
          tone={conflict.reason === 'closed' ? 'warning' : 'danger'}
          icon={TriangleAlert}
          text={describeSkip(conflict)}
        />
      )}
      {children}
      <SectionTitle title={t('schedule.form.music')} />
      <FieldText control={control} name="playlistTitle" label={t('schedule.form.playlist')} />
      <FieldGenres control={control} name="playlistTags" />
    </>
  )
}
