import type { Product } from '@nabda/core/contract/products'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import { makeStyles } from '../../global/theme/makeStyles'
import Divider from '../common/Divider'
import Note from '../common/Note'
import Row from '../common/Row'
import SectionTitle from '../common/SectionTitle'
import Tag from '../common/Tag'
import { useTermsText } from './useTermsText'

type Props = { products: Product[]; hasStores: boolean; onOpen: (product: Product) => void }

export default function ListStaffProducts({ products, hasStores, onOpen }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const termsText = useTermsText()
  const styles = useStyles()
  const sections = [
    { title: t('sales.products.onSale'), items: products.filter(({ active }) => active) },
    { title: t('sales.products.retired'), items: products.filter(({ active }) => !active) },
  ].filter(({ items }) => items.length > 0)
  return (
    <>
      {sections.map(({ title, items }) => (
        <View key={title}>
          <SectionTitle inset title={title} />
          {items.map((product) => (
            <View key={product.id}>
              <Row
                title={format.pick(product, 'name')}
                detail={termsText(product)}
                onPress={() => onOpen(product)}>
                {product.active && !product.storeId && <Tag label={t('sales.products.deskOnly')} />}
              </Row>
              <Divider />
            </View>
          ))}
        </View>
      ))}
      <View style={styles.note}>
        <Note text={t(hasStores ? 'sales.products.storePrices' : 'sales.products.noStores')} />
      </View>
    </>
  )
}

const useStyles = makeStyles(({ margin }) => ({ note: { padding: margin } }))
