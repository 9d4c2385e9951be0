import { MAX_SERIES_WEEKS } from '@nabda/core/contract/studio/schedule'
import { weekdayOf } from '@nabda/core/rules/time'
import { type ReactElement, useEffect, useState } from 'react'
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
import { WEEKDAYS } from './week'

type Props = { form: ClassForm; repeats: boolean; onChange: (repeats: boolean) => void }

export default function FieldsRepeat({ form, repeats, onChange }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { control, setValue } = form
  const [from, weekdays, weeks] = useWatch({ control, name: ['from', 'weekdays', 'weeks'] })
  const days = useField({ control, name: 'weekdays' })

  // Until another selection is made, `weekdays` follows the start date.
  const startWeekday = weekdayOf(from)
  const [hasCustomWeekdays, setHasCustomWeekdays] = useState(false)
  useEffect(() => {
    if (!repeats || !hasCustomWeekdays) setValue('weekdays', [startWeekday])
  }, [hasCustomWeekdays, repeats, setValue, startWeekday])

  function toggleWeekday(weekday: number): void {
    setHasCustomWeekdays(true)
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
        onChange={onChange}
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
                  onPress={() => toggleWeekday(weekday)}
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
