import { skipToken } from '@reduxjs/toolkit/query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Checkbox from '../../components/common/Checkbox'
import SheetImpact from '../../components/schedule/SheetImpact'
import { useKeyedState } from '../../components/studio/useKeyedState'
import { useToast } from '../../global/hooks/useToast'
import { useCancelClassMutation, usePreviewCancelClassQuery } from '../../redux/schedule/endpoints'

type Props = { classId: string | null; onClose: () => void; onDone: () => void }

export default function SheetCancelClass({ classId, onClose, onDone }: Props): ReactElement {
  const { t } = useTranslation()
  const toast = useToast()
  const [returnForfeits, setReturnForfeits] = useKeyedState(classId, true)
  const request = classId ? { params: { id: classId }, body: { returnForfeits } } : null
  const preview = usePreviewCancelClassQuery(request ?? skipToken)
  const [cancel] = useCancelClassMutation()

  async function confirm(): Promise<void> {
    if (!request) return
    await cancel(request).unwrap()
    toast.show(t('schedule.cancelledCount', { count: 1 }))
    onDone()
  }

  return (
    <SheetImpact
      danger
      visible={request !== null}
      title={t('schedule.cancel.title')}
      message={t('schedule.cancel.message')}
      preview={preview}
      confirmLabel={t('schedule.cancel.confirm')}
      cancelLabel={t('schedule.cancel.keep')}
      onClose={onClose}
      onConfirm={confirm}>
      <Checkbox
        label={t('schedule.cancel.returnForfeits')}
        value={returnForfeits}
        onChange={setReturnForfeits}
      />
    </SheetImpact>
  )
}
