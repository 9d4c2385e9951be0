import Tags from 'lucide-react-native/icons/tags'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Loaded from '../../components/common/Loaded'
import Screen from '../../components/common/Screen'
import StateEmpty from '../../components/common/StateEmpty'
import FormDeskSale from '../../components/sales/FormDeskSale'
import NotesBuyer from '../../components/sales/NotesBuyer'
import { useFormat } from '../../global/hooks/useFormat'
import { useToast } from '../../global/hooks/useToast'
import type { ScreenProps } from '../../global/routes'
import { useListRiderOrdersInfiniteQuery, useSellAtDeskMutation } from '../../redux/sales/endpoints'
import { useListProductsQuery } from '../../redux/wallet/endpoints'

export default function DeskSale({ navigation, route }: ScreenProps<'DeskSale'>): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const toast = useToast()
  const params = { id: route.params.riderId }
  const shop = useListProductsQuery()
  const orders = useListRiderOrdersInfiniteQuery({ params, query: {} })
  const [sell] = useSellAtDeskMutation()
  const { buyer, orders: recentOrders = [] } = orders.data?.pages[0] ?? {}
  const products = shop.data?.products ?? []
  return (
    <Screen
      title={t('sales.desk.title')}
      subtitle={buyer && format.join(buyer.name, t('common.credits', { count: buyer.balance }))}
      query={shop}>
      <Loaded<unknown> query={shop.data ? orders : shop}>
        {() =>
          buyer && products.length > 0 ? (
            <>
              <NotesBuyer hasTrial={buyer.trialAvailable} orders={recentOrders} />
              <FormDeskSale
                products={products}
                buyer={buyer}
                onSell={async (body) => {
                  const order = await sell({ params, body }).unwrap()
                  toast.show(
                    t('sales.desk.done', { product: format.pick(order, 'name'), name: buyer.name }),
                  )
                  navigation.goBack()
                }}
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
