import type { Order } from '@nabda/core/contract/orders'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import Note from '../common/Note'

type Props = { hasTrial: boolean; orders: Order[] }

/** Warnings for staff before they take a payment. */
export default function NotesBuyer({ hasTrial, orders }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const pendingOrders = orders.filter(({ status }) => status === 'pending')
  return (
    <>
      {hasTrial && <Note tone="warning" text={t('sales.desk.trial')} />}
      {pendingOrders.map((order) => (
        <Note
          key={order.id}
          tone="warning"
          text={t('sales.desk.pendingOrder', { name: format.pick(order, 'name') })}
        />
      ))}
    </>
  )
}
