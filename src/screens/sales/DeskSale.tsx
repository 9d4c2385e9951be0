import Tags from 'lucide-react-native/icons/tags'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../../components/common/Button'
import Loaded from '../../components/common/Loaded'
import Screen from '../../components/common/Screen'
import StateEmpty from '../../components/common/StateEmpty'
import FieldsDeskSale from '../../components/sales/FieldsDeskSale'
import NotesBuyer from '../../components/sales/NotesBuyer'
import { type Sale, saleSchema } from '../../components/sales/saleSchema'
import SheetDeskSale from '../../components/sales/SheetDeskSale'
import { formatBalance } from '../../components/wallet/wording'
import { useCloseScreen } from '../../global/hooks/useAppNavigation'
import { useFormat } from '../../global/hooks/useFormat'
import { useToast } from '../../global/hooks/useToast'
import { useZodForm } from '../../global/hooks/useZodForm'
import type { ScreenProps } from '../../global/routes'
import { useListRiderOrdersInfiniteQuery, useSellAtDeskMutation } from '../../redux/sales/endpoints'
import { useListProductsQuery } from '../../redux/wallet/endpoints'

export default function DeskSale({ navigation, route }: ScreenProps<'DeskSale'>): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const closeScreen = useCloseScreen()
  const toast = useToast()
  const params = { id: route.params.riderId }
  const shop = useListProductsQuery()
  const orders = useListRiderOrdersInfiniteQuery({ params, query: {} })
  const [sellAtDesk] = useSellAtDeskMutation()
  const [sale, setSale] = useState<Sale | null>(null)
  const form = useZodForm(saleSchema, { productId: '', method: 'card_terminal', amountQar: '' })
  const { buyer, orders: recentOrders = [] } = orders.data?.pages[0] ?? {}
  const products = shop.data?.products ?? []
  const canSell = buyer !== undefined && products.length > 0

  async function recordSale(body: Sale): Promise<void> {
    const order = await sellAtDesk({ params, body }).unwrap()
    toast.show(t('sales.desk.done', { product: format.pick(order, 'name'), name: buyer?.name }))
    closeScreen()
  }

  return (
    <Screen
      title={t('sales.desk.title')}
      subtitle={buyer && format.join(buyer.name, formatBalance(buyer, t, format))}
      query={shop}
      footer={
        canSell && (
          <Button
            needsNetwork
            label={t('sales.desk.record')}
            onPress={form.submit((values) => setSale(values))}
          />
        )
      }>
      <Loaded<unknown> query={shop.data ? orders : shop}>
        {() =>
          canSell ? (
            <>
              <NotesBuyer hasTrial={buyer.trialAvailable} orders={recentOrders} />
              <FieldsDeskSale form={form} products={products} buyer={buyer} />
              <SheetDeskSale
                sale={sale}
                products={products}
                buyerName={buyer.name}
                onConfirm={recordSale}
                onClose={() => setSale(null)}
              />
            </>
          ) : (
            <StateEmpty
              icon={Tags}
              title={t('sales.desk.empty')}
              message={t('sales.desk.emptyHint')}
              action={{
                label: t('sales.desk.setPrices'),
                onPress: () => navigation.navigate('Products'),
              }}
            />
          )
        }
      </Loaded>
    </Screen>
  )
}
