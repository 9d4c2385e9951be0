import type { StudioBike } from '@nabda/core/contract/studio/rooms'
import { isBefore } from '@nabda/core/rules/time'
import { skipToken } from '@reduxjs/toolkit/query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Note from '../../components/common/Note'
import InputService, { type Service } from '../../components/rooms/InputService'
import SheetImpact from '../../components/schedule/SheetImpact'
import { useKeyedState } from '../../components/studio/useKeyedState'
import { useNow } from '../../global/hooks/useNow'
import { useToast } from '../../global/hooks/useToast'
import {
  usePreviewSetBikeServiceQuery,
  useSetBikeServiceMutation,
} from '../../redux/rooms/endpoints'

type Props = { bike: StudioBike | undefined; onClose: () => void }

export default function SheetBikeService({ bike, onClose }: Props): ReactElement {
  const { t } = useTranslation()
  const toast = useToast()
  const now = useNow()
  const isOut = bike?.inService === false
  const [body, setBody] = useKeyedState<Service>(bike, { inService: isOut, outUntil: null })
  const isPast = body.outUntil !== null && !isBefore(now, body.outUntil)
  const request = bike && !isPast ? { params: { id: bike.id }, body } : null
  const preview = usePreviewSetBikeServiceQuery(request ?? skipToken)
  const [setService] = useSetBikeServiceMutation()
  const outLabel = isOut ? t('common.save') : t('rooms.service.takeOut')

  async function confirm(): Promise<void> {
    if (!request) return
    const { number, inService } = await setService(request).unwrap()
    toast.show(t(inService ? 'rooms.service.isBack' : 'rooms.service.isOut', { number }))
    onClose()
  }

  return (
    <SheetImpact
      visible={bike !== undefined}
      title={t('common.bike', { number: bike?.number })}
      preview={preview}
      confirmLabel={body.inService ? t('rooms.service.putBack') : outLabel}
      onClose={onClose}
      onConfirm={confirm}>
      <InputService value={body} offersRepair={isOut} onChange={setBody} />
      {isPast && <Note tone="danger" text={t('schedule.impact.reasons.in_the_past')} />}
    </SheetImpact>
  )
}
