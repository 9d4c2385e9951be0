import type { DateRange } from '@nabda/core/contract/classes'
import { reportPeriod } from '@nabda/core/contract/studio/reports'
import { PERIOD_PRESETS, type PeriodPreset } from '@nabda/core/rules/reportPeriods'
import type { StudioDate } from '@nabda/core/rules/time'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../common/Button'
import Choices from '../common/Choices'
import InputDateTime from '../common/InputDateTime'
import SectionTitle from '../common/SectionTitle'

export type PeriodSelection = PeriodPreset | DateRange

type Props = {
  selection: PeriodSelection
  period: DateRange
  today: StudioDate
  onSelect: (selection: PeriodSelection) => void
}

export default function FormPeriod({ selection, period, today, onSelect }: Props): ReactElement {
  const { t } = useTranslation()
  const [draft, setDraft] = useState(period)
  const isValid = reportPeriod.safeParse(draft).success
  const error = t(draft.to < draft.from ? 'reports.period.reversed' : 'reports.period.tooLong')
  return (
    <>
      <Choices<PeriodSelection>
        chips
        label={t('reports.period.title')}
        options={PERIOD_PRESETS.map((value) => ({
          value,
          label: t(`reports.period.options.${value}`),
        }))}
        value={selection}
        onChange={onSelect}
      />
      <SectionTitle title={t('reports.period.customTitle')} />
      <InputDateTime
        mode="date"
        label={t('reports.period.from')}
        value={draft.from}
        max={today}
        onChange={(from) => setDraft({ ...draft, from })}
      />
      <InputDateTime
        mode="date"
        label={t('reports.period.to')}
        value={draft.to}
        max={today}
        error={isValid ? undefined : error}
        onChange={(to) => setDraft({ ...draft, to })}
      />
      <Button
        label={t('reports.period.apply')}
        disabled={!isValid}
        onPress={() => onSelect(draft)}
      />
    </>
  )
}
