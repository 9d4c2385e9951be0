import { MAX_SERIES_WEEKS } from '@nabda/core/contract/studio/schedule'
import { WEEK_DAYS } from '@nabda/core/rules/schedule'
import { weekdayOf } from '@nabda/core/rules/time'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useField } from '../../global/hooks/useField'
import { useFormat } from '../../global/hooks/useFormat'
import Chip from '../common/Chip'
import Inline from '../common/Inline'
import InputFrame from '../common/InputFrame'
import RowSwitch from '../common/RowSwitch'
import Stepper from '../common/Stepper'
import type { ClassForm } from './classForm'

type Props = { form: ClassForm; repeats: boolean; onChange: (repeats: boolean) => void }

const WEEKDAYS = Array.from({ length: WEEK_DAYS }, (_, weekday) => weekday)

export default function FieldsRepeat({ form, repeats, onChange }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { control } = form
  const [from, weekdays, weeks] = useWatch({ control, name: ['from', 'weekdays', 'weeks'] })
  const days = useField({ control, name: 'weekdays' })

  function toggle(weekday: number): void {
    const others = weekdays.filter((other) => other !== weekday)
    days.onChange(others.length < weekdays.length ? others : [...others, weekday])
  }

  return (
    <>
      <RowSwitch
        bare
        label={t('schedule.form.repeat')}
        detail={t('schedule.form.repeatDetail')}
        value={repeats}
        onChange={(next) => {
          days.onChange([weekdayOf(from)])
          onChange(next)
        }}
      />
      {repeats && (
        <>
          <InputFrame label={t('schedule.form.weekdays')} error={days.error}>
            <Inline gap={4}>
              {WEEKDAYS.map((weekday) => (
                <Chip
                  key={weekday}
                  label={format.weekdayName(weekday, 'strip')}
                  spokenLabel={format.weekdayName(weekday)}
                  selected={weekdays.includes(weekday)}
                  onPress={() => toggle(weekday)}
                />
              ))}
            </Inline>
          </InputFrame>
          <Stepper
            label={t('schedule.weeks')}
            value={Number(weeks)}
            min={1}
            max={MAX_SERIES_WEEKS}
            onChange={(next) => form.setValue('weeks', next)}
          />
        </>
      )}
    </>
  )
}
