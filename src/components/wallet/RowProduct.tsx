import type { Product } from '@nabda/core/contract/products'
import type { Wallet } from '@nabda/core/contract/wallet'
import { expiryOfTerms, pricePerRide } from '@nabda/core/rules/orders'
import Clock from 'lucide-react-native/icons/clock'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import { useLayout } from '../../global/hooks/useLayout'
import { makeStyles } from '../../global/theme/makeStyles'
import Inline from '../common/Inline'
import Tag from '../common/Tag'
import Text from '../common/Text'
import { ridesText } from './wording'

type Props = {
  product: Product
  wallet: Wallet | undefined
  now: number
  savingPercent: number
  action: ReactNode
}

export default function RowProduct(props: Props): ReactElement {
  const { product, wallet, now, savingPercent: percent, action } = props
  const { t } = useTranslation()
  const format = useFormat()
  const styles = useStyles()
  const { cramped } = useLayout()
  const unlimited = product.kind === 'membership'
  const price = format.money(pricePerRide(product))
  const date = format.date(
    expiryOfTerms(product, wallet?.lots.filter((lot) => lot.state === 'active') ?? [], now),
  )
  const processing = wallet?.orders.some(
    (order) => order.productId === product.id && order.status === 'pending',
  )
  const captions = [
    unlimited && t('wallet.shop.perRideUnlimited', { price }),
    unlimited && wallet?.membershipEndsAt && t('wallet.shop.afterMembership'),
    t('wallet.shop.valid', { count: product.validityDays, date }),
  ]
  return (
    <View style={[styles.row, !cramped && styles.line]}>
      <View style={[styles.words, !cramped && styles.grow]}>
        <Inline>
          <Text variant="heading">{format.pick(product, 'name')}</Text>
          {percent > 0 && <Tag label={t('wallet.shop.saving', { percent })} />}
        </Inline>
        <Text variant="label">
          {format.join(
            product.credits !== 1 && ridesText(product, t),
            !unlimited && t('wallet.shop.perRide', { price }),
          )}
        </Text>
        <Text variant="caption" color="quiet">
          {captions.filter(Boolean).join('\n')}
        </Text>
        {processing && <Tag tone="warning" icon={Clock} label={t('wallet.order.status.pending')} />}
      </View>
      <View style={styles.offer}>
        <Text variant="subheading" align={cramped ? 'start' : 'center'}>
          {format.money(product.priceQar)}
        </Text>
        {action}
      </View>
    </View>
  )
}

const useStyles = makeStyles(({ colors, margin }) => ({
  row: {
    borderTopColor: colors.hairline,
    borderTopWidth: 1,
    gap: 12,
    paddingHorizontal: margin,
    paddingVertical: 16,
  },
  line: { alignItems: 'center', flexDirection: 'row' },
  words: { gap: 4 },
  grow: { flex: 1 },
  offer: { gap: 8, minWidth: 92 },
}))
