import { MAX_COPY_WEEKS } from '@nabda/core/contract/studio/schedule'
import { WEEK_DAYS } from '@nabda/core/rules/schedule'
import { addStudioDays, type StudioDate } from '@nabda/core/rules/time'
import { skipToken } from '@reduxjs/toolkit/query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Checkbox from '../../components/common/Checkbox'
import Stepper from '../../components/common/Stepper'
import BarWeek from '../../components/schedule/BarWeek'
import { countChanged } from '../../components/schedule/impact'
import SheetImpact from '../../components/schedule/SheetImpact'
import { isStanding, weekOf } from '../../components/schedule/week'
import { useKeyedState } from '../../components/studio/useKeyedState'
import { useFormat } from '../../global/hooks/useFormat'
import { useToast } from '../../global/hooks/useToast'
import {
  useCopyWeekMutation,
  usePreviewCopyWeekQuery,
  useReadScheduleQuery,
} from '../../redux/schedule/endpoints'

type Props = {
  visible: boolean
  /** Any day of the week to copy. */
  source: StudioDate
  today: StudioDate
  onClose: () => void
  onDone: (target: StudioDate) => void
}

export default function SheetCopyWeek({
  visible,
  source,
  today,
  onClose,
  onDone,
}: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const toast = useToast()
  const { from, to } = weekOf(source)
  const followingWeek = addStudioDays(from, WEEK_DAYS)
  const [target, setTarget] = useKeyedState(visible, followingWeek > today ? followingWeek : today)
  const [weeks, setWeeks] = useKeyedState(visible, 1)
  const [includeCancelled, setIncludeCancelled] = useKeyedState(visible, false)
  const request = { body: { source, target, weeks, includeCancelled } }
  const preview = usePreviewCopyWeekQuery(visible ? request : skipToken)
  const original = useReadScheduleQuery(visible ? { query: { from, to } } : skipToken)
  const hasCancelled = original.currentData?.classes.every(isStanding) === false
  const [copy] = useCopyWeekMutation()
  const count = countChanged(preview.currentData)

  async function confirm(): Promise<void> {
    const { done } = await copy(request).unwrap()
    toast.show(t('schedule.published', { count: done }))
    onDone(target)
  }

  return (
    <SheetImpact
      visible={visible}
      title={t('schedule.copy.title')}
      message={t('schedule.copy.message', { from: format.dayMonth(from), to: format.dayMonth(to) })}
      preview={preview}
      nothing={t('schedule.copy.nothing')}
      confirmLabel={count > 0 ? t('schedule.publishCount', { count }) : t('schedule.publish')}
      disabled={count === 0}
      onClose={onClose}
      onConfirm={confirm}>
      <BarWeek date={target} onChange={setTarget} />
      <Stepper
        label={t('schedule.weeks')}
        value={weeks}
        min={1}
        max={MAX_COPY_WEEKS}
        onChange={setWeeks}
      />
      {hasCancelled && (
        <Checkbox
          label={t('schedule.copy.includeCancelled')}
          value={includeCancelled}
          onChange={setIncludeCancelled}
        />
      )}
    </SheetImpact>
  )
}
