import type { DateRange } from '@nabda/core/contract/classes'
import type { StudioDate } from '@nabda/core/rules/time'
import { skipToken } from '@reduxjs/toolkit/query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import InputSelect from '../../components/common/InputSelect'
import Loaded from '../../components/common/Loaded'
import { countChanged } from '../../components/schedule/impact'
import InputRange from '../../components/schedule/InputRange'
import PairFields from '../../components/schedule/PairFields'
import SheetImpact from '../../components/schedule/SheetImpact'
import { useKeyedState } from '../../components/studio/useKeyedState'
import { useFormat } from '../../global/hooks/useFormat'
import { useToast } from '../../global/hooks/useToast'
import { useListInstructorsQuery } from '../../redux/instructors/endpoints'
import {
  usePreviewSwapInstructorQuery,
  useSwapInstructorMutation,
} from '../../redux/schedule/endpoints'

type Props = { visible: boolean; days: DateRange; today: StudioDate; onClose: () => void }

export default function SheetSwap({ visible, days, today, onClose }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const toast = useToast()
  const team = useListInstructorsQuery(visible ? undefined : skipToken)
  const [body, setBody] = useKeyedState(visible, { ...days, instructorId: '', substituteId: '' })
  const isChosen = body.instructorId !== '' && body.substituteId !== ''
  const preview = usePreviewSwapInstructorQuery(isChosen ? { body } : skipToken)
  const [swap] = useSwapInstructorMutation()
  const count = countChanged(preview.currentData)
  const options = (team.data?.instructors ?? []).map((each) => ({
    value: each.id,
    label: format.pick(each, 'name'),
  }))

  async function confirm(): Promise<void> {
    const { done } = await swap({ body }).unwrap()
    toast.show(t('schedule.swap.done', { count: done }))
    onClose()
  }

  return (
    <SheetImpact
      visible={visible}
      title={t('schedule.swap.title')}
      preview={preview}
      nothing={t('schedule.swap.nothing')}
      confirmLabel={count > 0 ? t('schedule.swap.confirm', { count }) : t('schedule.swap.title')}
      disabled={count === 0}
      onClose={onClose}
      onConfirm={confirm}>
      <Loaded query={team}>
        {() => (
          <PairFields>
            <InputSelect
              label={t('schedule.swap.away')}
              options={options}
              value={body.instructorId}
              onChange={(instructorId) => setBody({ ...body, instructorId, substituteId: '' })}
            />
            <InputSelect
              label={t('schedule.swap.substitute')}
              options={options.filter(({ value }) => value !== body.instructorId)}
              value={body.substituteId}
              onChange={(substituteId) => setBody({ ...body, substituteId })}
            />
          </PairFields>
        )}
      </Loaded>
      <InputRange value={body} today={today} onChange={(range) => setBody({ ...body, ...range })} />
    </SheetImpact>
  )
}
