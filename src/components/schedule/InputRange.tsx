import type { DateRange } from '@nabda/core/contract/classes'
import { MAX_RANGE_DAYS } from '@nabda/core/contract/studio/schedule'
import { addStudioDays, type StudioDate } from '@nabda/core/rules/time'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import InputDateTime from '../common/InputDateTime'
import PairFields from './PairFields'

type Props = { value: DateRange; today: StudioDate; onChange: (range: DateRange) => void }

/** A first and a last day. The last follows the first, so the range is always one that is allowed. */
export default function InputRange({ value, today, onChange }: Props): ReactElement {
  const { t } = useTranslation()
  const latestAfter = (from: StudioDate): StudioDate => addStudioDays(from, MAX_RANGE_DAYS - 1)

  function change(from: StudioDate, wanted: StudioDate): void {
    const [, to = from] = [from, wanted, latestAfter(from)].sort()
    onChange({ from, to })
  }

  return (
    <PairFields>
      <InputDateTime
        mode="date"
        label={t('schedule.firstDay')}
        value={value.from}
        min={today}
        onChange={(from) => change(from, value.to)}
      />
      <InputDateTime
        mode="date"
        label={t('schedule.lastDay')}
        value={value.to}
        min={value.from}
        max={latestAfter(value.from)}
        onChange={(to) => change(value.from, to)}
      />
    </PairFields>
  )
}
