import type { Order } from '@nabda/core/contract/orders'
import ShoppingBag from 'lucide-react-native/icons/shopping-bag'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../../components/common/Button'
import List from '../../components/common/List'
import Screen from '../../components/common/Screen'
import StateEmpty from '../../components/common/StateEmpty'
import SheetRefund, { type Refund } from '../../components/sales/SheetRefund'
import RowOrder from '../../components/wallet/RowOrder'
import SheetOrder from '../../components/wallet/SheetOrder'
import { useFormat } from '../../global/hooks/useFormat'
import { useToast } from '../../global/hooks/useToast'
import type { ScreenProps } from '../../global/routes'
import {
  useLazyPreviewRefundQuery,
  useListRiderOrdersInfiniteQuery,
  useRefundOrderMutation,
} from '../../redux/sales/endpoints'

export default function RiderOrders({
  navigation,
  route,
}: ScreenProps<'RiderOrders'>): ReactElement {
  const { riderId } = route.params
  const { t } = useTranslation()
  const format = useFormat()
  const toast = useToast()
  const query = useListRiderOrdersInfiniteQuery({ params: { id: riderId }, query: {} })
  const [previewRefund] = useLazyPreviewRefundQuery({
    refetchOnFocus: false,
    refetchOnReconnect: false,
  })
  const [refundOrder] = useRefundOrderMutation()
  const [open, setOpen] = useState<Order>()
  const [refund, setRefund] = useState<Refund | null>(null)

  async function askToRefund(order: Order): Promise<void> {
    const preview = await previewRefund({ params: { id: order.id } }).unwrap()
    setOpen(undefined)
    setRefund({ order, preview })
  }

  async function confirmRefund(order: Order, reason: string): Promise<void> {
    await refundOrder({ params: { id: order.id }, body: { reason } }).unwrap()
    setRefund(null)
    toast.show(t('sales.refund.done', { name: format.pick(order, 'name') }))
  }

  return (
    <Screen
      title={t('sales.orders.title')}
      subtitle={query.data?.pages[0]?.buyer.name}
      query={query}
      body="fixed"
      footer={
        <Button
          label={t('sales.orders.sell')}
          onPress={() => navigation.navigate('DeskSale', { riderId })}
        />
      }>
      <List
        query={query}
        items={query.data?.pages.flatMap((page) => page.orders)}
        keyOf={(order) => order.id}
        renderItem={(order) => <RowOrder order={order} onPress={() => setOpen(order)} />}
        empty={
          <StateEmpty
            icon={ShoppingBag}
            title={t('wallet.noPurchases')}
            message={t('sales.orders.emptyHint')}
          />
        }
      />
      <SheetOrder
        order={open}
        onClose={() => setOpen(undefined)}
        footer={
          open?.status === 'paid' && (
            <Button
              needsNetwork
              variant="danger"
              label={t('sales.refund.action')}
              onPress={() => askToRefund(open)}
            />
          )
        }
      />
      <SheetRefund refund={refund} onConfirm={confirmRefund} onClose={() => setRefund(null)} />
    </Screen>
  )
}
