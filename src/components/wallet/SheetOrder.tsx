import type { Order } from '@nabda/core/contract/orders'
import { providerName } from '@nabda/core/format/providers'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import { useLanguage } from '../../global/hooks/useLanguage'
import Note from '../common/Note'
import Sheet from '../common/Sheet'
import ListFacts from './ListFacts'
import { amountText, failureText, ridesText } from './wording'

type Props = { order: Order | undefined; onClose: () => void; footer?: ReactNode }

export default function SheetOrder({ order, ...sheet }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { language } = useLanguage()
  return (
    <Sheet {...sheet} visible={order !== undefined} title={order ? format.pick(order, 'name') : ''}>
      {order?.status === 'pending' && <Note text={t('wallet.order.waiting')} />}
      {order?.status === 'failed' && <Note tone="warning" text={failureText(order, t)} />}
      {order && (
        <ListFacts
          facts={[
            [t('wallet.order.state'), t(`wallet.order.status.${order.status}`)],
            [t('wallet.order.number'), String(order.number)],
            [t('wallet.order.date'), format.date(order.paidAt ?? order.createdAt)],
            [t('wallet.order.contents'), ridesText(order, t)],
            [t('wallet.order.amount'), amountText(order, format)],
            [t('wallet.order.paidWith'), order.provider && providerName(order.provider, language)],
            [
              t('wallet.order.validUntil'),
              order.status === 'paid' && order.expiresAt && format.date(order.expiresAt),
            ],
            [t('wallet.order.refundedOn'), order.refundedAt && format.date(order.refundedAt)],
          ]}
        />
      )}
    </Sheet>
  )
}
