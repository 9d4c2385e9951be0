import type { Order } from '@nabda/core/contract/orders'
import { deskMethod, type RefundPreview, saleRoutes } from '@nabda/core/contract/studio/sales'
import { UNLIMITED } from '@nabda/core/rules/orders'
import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import { useZodForm } from '../../global/hooks/useZodForm'
import FieldText from '../common/FieldText'
import GuardUnsaved from '../common/GuardUnsaved'
import Note from '../common/Note'
import SheetConfirm from '../common/SheetConfirm'
import { amountText } from '../wallet/wording'
import ListRefundEffects from './ListRefundEffects'

export type Refund = { order: Order; preview: RefundPreview }

type Props = {
  refund: Refund | null
  onConfirm: (order: Order, reason: string) => Promise<unknown>
  onClose: () => void
}

export default function SheetRefund({ refund, onConfirm, onClose }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { control, reset, submit, unsaved } = useZodForm(saleRoutes.refundOrder.body, {
    reason: '',
  })
  // One order's reason must not go with the next.
  useEffect(() => reset(), [refund, reset])
  const price = refund && amountText(refund.order, format)
  const paidAtDesk = deskMethod.safeParse(refund?.order.provider).success
  return (
    <SheetConfirm
      danger
      visible={refund !== null}
      title={refund ? t('sales.refund.title', { name: format.pick(refund.order, 'name') }) : ''}
      confirmLabel={t('sales.refund.confirm', { price })}
      cancelLabel={t('sales.refund.keep')}
      onConfirm={submit(({ reason }) => refund && onConfirm(refund.order, reason))}
      onClose={onClose}>
      {refund && (
        <ListRefundEffects
          preview={refund.preview}
          unlimited={refund.order.credits === UNLIMITED}
        />
      )}
      <Note
        tone="warning"
        text={paidAtDesk ? t('sales.refund.handBack', { price }) : t('sales.refund.throughStore')}
      />
      <FieldText
        control={control}
        name="reason"
        label={t('sales.refund.reason')}
        hint={t('sales.refund.reasonHint')}
      />
      <GuardUnsaved when={unsaved} />
    </SheetConfirm>
  )
}
