import type { Product } from '@nabda/core/contract/products'
import { providerName } from '@nabda/core/format/providers'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import { useLanguage } from '../../global/hooks/useLanguage'
import SheetConfirm from '../common/SheetConfirm'
import ListFacts from '../wallet/ListFacts'
import type { Sale } from './saleSchema'

type Props = {
  sale: Sale | null
  products: Product[]
  buyerName: string
  onConfirm: (sale: Sale) => Promise<unknown>
  onClose: () => void
}

export default function SheetDeskSale(props: Props): ReactElement {
  const { sale, products, buyerName, onConfirm, onClose } = props
  const { t } = useTranslation()
  const format = useFormat()
  const { language } = useLanguage()
  const product = products.find(({ id }) => id === sale?.productId)
  return (
    <SheetConfirm
      visible={sale !== null}
      title={t('sales.desk.confirmTitle')}
      message={
        product &&
        t('sales.desk.confirmText', { product: format.pick(product, 'name'), name: buyerName })
      }
      confirmLabel={sale ? t('sales.desk.confirm', { price: format.money(sale.amountQar) }) : ''}
      onConfirm={() => sale && onConfirm(sale)}
      onClose={onClose}>
      <ListFacts
        facts={[[t('wallet.order.paidWith'), sale && providerName(sale.method, language)]]}
      />
    </SheetConfirm>
  )
}
