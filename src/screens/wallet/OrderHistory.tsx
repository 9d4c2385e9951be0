import ShoppingBag from 'lucide-react-native/icons/shopping-bag'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import List from '../../components/common/List'
import Screen from '../../components/common/Screen'
import StateEmpty from '../../components/common/StateEmpty'
import RowOrder from '../../components/wallet/RowOrder'
import SheetOrder from '../../components/wallet/SheetOrder'
import { useListOrdersInfiniteQuery } from '../../redux/wallet/endpoints'

export default function OrderHistory(): ReactElement {
  const { t } = useTranslation()
  const query = useListOrdersInfiniteQuery({ query: {} })
  const [openId, setOpenId] = useState<string | null>(null)
  const orders = query.data?.pages.flatMap((page) => page.orders)
  return (
    <Screen title={t('wallet.purchases')} query={query} body="fixed">
      <List
        query={query}
        items={orders}
        keyOf={(order) => order.id}
        renderItem={(order) => <RowOrder order={order} onPress={() => setOpenId(order.id)} />}
        empty={<StateEmpty icon={ShoppingBag} title={t('wallet.noPurchases')} />}
      />
      <SheetOrder order={orders?.find(({ id }) => id === openId)} onClose={() => setOpenId(null)} />
    </Screen>
  )
}
