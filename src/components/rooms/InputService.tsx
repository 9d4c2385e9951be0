import type { StudioBike } from '@nabda/core/contract/studio/rooms'
import {
  addStudioDays,
  type StudioDate,
  studioDateOf,
  studioInstant,
  studioTimeOf,
  toIso,
} from '@nabda/core/rules/time'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import { useNow } from '../../global/hooks/useNow'
import Choices from '../common/Choices'
import InputDateTime from '../common/InputDateTime'
import PairFields from '../schedule/PairFields'

export type Service = Pick<StudioBike, 'inService' | 'outUntil'>

type Props = { value: Service; offersRepair: boolean; onChange: (value: Service) => void }

/** Whether a bike is in service and, if not, until when. */
export default function InputService({ value, offersRepair, onChange }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const today = studioDateOf(useNow())
  const { inService, outUntil } = value
  const until = (date: StudioDate, time: string): Service => ({
    inService: false,
    outUntil: toIso(studioInstant(date, time)),
  })
  const choices = {
    working: { inService: true, outUntil: null },
    open: { inService: false, outUntil: null },
    timed: until(addStudioDays(today, 1), '12:00'),
  }
  const offered = (['working', 'open', 'timed'] as const).slice(offersRepair ? 0 : 1)
  const outage = outUntil ? 'timed' : 'open'
  return (
    <>
      <Choices<keyof typeof choices>
        label={t('rooms.service.label')}
        options={offered.map((choice) => ({ value: choice, label: t(`rooms.service.${choice}`) }))}
        value={inService ? 'working' : outage}
        onChange={(choice) => onChange(choices[choice])}
      />
      {outUntil ? (
        <PairFields>
          <InputDateTime
            mode="date"
            label={t('rooms.service.backOn')}
            min={today}
            value={studioDateOf(outUntil)}
            onChange={(date) => onChange(until(date, studioTimeOf(outUntil)))}
          />
          <InputDateTime
            mode="time"
            label={format.zoned(t('rooms.service.backAt'))}
            value={studioTimeOf(outUntil)}
            onChange={(time) => onChange(until(studioDateOf(outUntil), time))}
          />
        </PairFields>
      ) : null}
    </>
  )
}
