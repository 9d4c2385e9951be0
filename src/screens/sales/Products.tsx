import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import ButtonIcon from '../../components/common/ButtonIcon'
import Loaded from '../../components/common/Loaded'
import Screen from '../../components/common/Screen'
import FormStarterPrices from '../../components/sales/FormStarterPrices'
import ListStaffProducts from '../../components/sales/ListStaffProducts'
import { useToast } from '../../global/hooks/useToast'
import type { ScreenProps } from '../../global/routes'
import { useCreateProductsMutation, useListAllProductsQuery } from '../../redux/sales/endpoints'

export default function Products({ navigation }: ScreenProps<'Products'>): ReactElement {
  const { t } = useTranslation()
  const toast = useToast()
  const query = useListAllProductsQuery()
  const [createProducts] = useCreateProductsMutation()
  return (
    <Screen
      title={t('sales.products.title')}
      query={query}
      body="flush"
      actions={
        <ButtonIcon
          icon={Plus}
          label={t('sales.products.add')}
          onPress={() => navigation.navigate('ProductEditor', {})}
        />
      }>
      <Loaded query={query}>
        {({ products, providers }) =>
          products.length === 0 ? (
            <FormStarterPrices
              onSave={async (priced) => {
                await createProducts({ body: { products: priced } }).unwrap()
                toast.show(t('sales.products.starterDone'))
                // The form stays busy until the list replaces it.
                await query.refetch()
              }}
            />
          ) : (
            <ListStaffProducts
              products={products}
              hasStores={providers.length > 0}
              onOpen={(product) => navigation.navigate('ProductEditor', { product })}
            />
          )
        }
      </Loaded>
    </Screen>
  )
}
