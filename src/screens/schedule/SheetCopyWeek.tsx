import { MAX_COPY_WEEKS } from '@nabda/core/contract/studio/schedule'
import { WEEK_DAYS } from '@nabda/core/rules/schedule'
import { addStudioDays, type StudioDate, studioDateOf } from '@nabda/core/rules/time'
import { skipToken } from '@reduxjs/toolkit/query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Checkbox from '../../components/common/Checkbox'
import Stepper from '../../components/common/Stepper'
import BarWeek from '../../components/schedule/BarWeek'
import { countChanged } from '../../components/schedule/impact'
import SheetImpact from '../../components/schedule/SheetImpact'
import { findUnpublishedWeek, isStanding, weekOf } from '../../components/schedule/week'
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

/** The range searched for an unpublished week. `readSchedule` accepts at most 62 days. */
const LOOKAHEAD_DAYS = 8 * WEEK_DAYS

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
  const range = { from, to: addStudioDays(from, LOOKAHEAD_DAYS - 1) }
  const schedule = useReadScheduleQuery(visible ? { query: range } : skipToken)
  const classes = schedule.currentData?.classes ?? []
  const isTargetKnown = schedule.currentData !== undefined || schedule.isError
  const [selectedTarget, setTarget] = useKeyedState<StudioDate | null>(visible, null)
  const target = selectedTarget ?? findUnpublishedWeek(source, today, classes)
  const [weeks, setWeeks] = useKeyedState(visible, 1)
  const [includeCancelled, setIncludeCancelled] = useKeyedState(visible, false)
  const request = { body: { source, target, weeks, includeCancelled } }
  const preview = usePreviewCopyWeekQuery(isTargetKnown ? request : skipToken)
  const hasCancelled = classes.some(
    (session) => !isStanding(session) && studioDateOf(session.startsAt) <= to,
  )
  const [copy] = useCopyWeekMutation()
  const count = countChanged(preview.currentData)

  async function publishCopy(): Promise<void> {
    // Publishing advances the default target, but a retry must repeat the same request.
    setTarget(target)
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
      onConfirm={publishCopy}>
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
