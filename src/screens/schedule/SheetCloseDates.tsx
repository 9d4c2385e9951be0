import type { StudioDate } from '@nabda/core/rules/time'
import { skipToken } from '@reduxjs/toolkit/query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Checkbox from '../../components/common/Checkbox'
import { countChanged } from '../../components/schedule/impact'
import InputRange from '../../components/schedule/InputRange'
import SheetImpact from '../../components/schedule/SheetImpact'
import { useKeyedState } from '../../components/studio/useKeyedState'
import { useToast } from '../../global/hooks/useToast'
import { useCloseDatesMutation, usePreviewCloseDatesQuery } from '../../redux/schedule/endpoints'

type Props = { visible: boolean; from: StudioDate; today: StudioDate; onClose: () => void }

export default function SheetCloseDates({ visible, from, today, onClose }: Props): ReactElement {
  const { t } = useTranslation()
  const toast = useToast()
  const [range, setRange] = useKeyedState(visible, { from, to: from })
  const [returnForfeits, setReturnForfeits] = useKeyedState(visible, true)
  const request = { body: { ...range, returnForfeits } }
  const preview = usePreviewCloseDatesQuery(visible ? request : skipToken)
  const [close] = useCloseDatesMutation()
  const count = countChanged(preview.currentData)

  async function confirm(): Promise<void> {
    const { done } = await close(request).unwrap()
    toast.show(done > 0 ? t('schedule.cancelledCount', { count: done }) : t('schedule.close.done'))
    onClose()
  }

  return (
    <SheetImpact
      danger
      visible={visible}
      title={t('schedule.close.title')}
      message={t('schedule.close.message')}
      preview={preview}
      nothing={t('schedule.close.nothing')}
      confirmLabel={count > 0 ? t('schedule.close.confirm', { count }) : t('schedule.close.title')}
      onClose={onClose}
      onConfirm={confirm}>
      <InputRange value={range} today={today} onChange={setRange} />
      <Checkbox
        label={t('schedule.cancel.returnForfeits')}
        value={returnForfeits}
        onChange={setReturnForfeits}
      />
    </SheetImpact>
  )
}
