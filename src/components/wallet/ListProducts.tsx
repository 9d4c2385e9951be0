import type { Product } from '@nabda/core/contract/products'
import type { Wallet } from '@nabda/core/contract/wallet'
import { savingPercent } from '@nabda/core/rules/orders'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import { useNow } from '../../global/hooks/useNow'
import { makeStyles } from '../../global/theme/makeStyles'
import Button from '../common/Button'
import Divider from '../common/Divider'
import SectionTitle from '../common/SectionTitle'
import Tag from '../common/Tag'
import Text from '../common/Text'
import RowProduct from './RowProduct'

type Props = {
  products: Product[]
  wallet: Wallet | undefined
  /** Whether the server can check this phone's store. */
  canPay: boolean
  buyingId: string | null
  onBuy: (productId: string, storeId: string) => unknown
}

export default function ListProducts(props: Props): ReactElement {
  const { products, wallet, canPay, buyingId, onBuy } = props
  const { t } = useTranslation()
  const format = useFormat()
  const styles = useStyles()
  const now = useNow()
  const sections = [
    { title: t('wallet.shop.packs'), items: products.filter(({ kind }) => kind !== 'membership') },
    {
      title: t('wallet.shop.memberships'),
      items: products.filter(({ kind }) => kind === 'membership'),
    },
  ].filter(({ items }) => items.length > 0)

  function actionFor(product: Product): ReactNode {
    const { id, storeId, priceQar } = product
    if (!canPay) return null
    if (!storeId) return <Tag label={t('wallet.shop.atDesk')} />
    const name = format.pick(product, 'name')
    return (
      <Button
        small
        needsNetwork
        label={t('wallet.shop.buy')}
        spokenLabel={t('wallet.shop.buyLabel', { name, price: format.money(priceQar) })}
        busy={buyingId === id}
        disabled={buyingId !== null && buyingId !== id}
        onPress={() => onBuy(id, storeId)}
      />
    )
  }

  return (
    <>
      {sections.map(({ title, items }) => (
        <View key={title}>
          <SectionTitle inset title={title} />
          {items.map((product) => (
            <RowProduct
              key={product.id}
              product={product}
              wallet={wallet}
              now={now}
              savingPercent={savingPercent(product, products)}
              action={actionFor(product)}
            />
          ))}
        </View>
      ))}
      <Divider />
      <Text variant="caption" color="quiet" style={styles.footnote}>
        {t('wallet.shop.onlyHere')}
      </Text>
    </>
  )
}

const useStyles = makeStyles(({ margin }) => ({
  footnote: { paddingHorizontal: margin, paddingTop: 16 },
}))
