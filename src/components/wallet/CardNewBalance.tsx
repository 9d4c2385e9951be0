import type { Order } from '@nabda/core/contract/orders'
import { UNLIMITED } from '@nabda/core/rules/orders'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import Icon from '../common/Icon'
import Text from '../common/Text'

type Props = {
  order: Order
  /** Missing until her wallet has been read again. */
  balance: number | undefined
}

export default function CardNewBalance({ order, balance }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const credits = balance === undefined ? '…' : t('common.credits', { count: balance })
  return (
    <View style={styles.card}>
      <Icon icon={CircleCheck} size={48} color="accent" />
      <Text variant="overline" color="quiet" align="center">
        {t('wallet.outcome.newBalance')}
      </Text>
      <Text variant="headline" align="center">
        {order.credits === UNLIMITED ? t('wallet.unlimitedRides') : credits}
      </Text>
      <Text align="center">{t('wallet.outcome.added', { name: format.pick(order, 'name') })}</Text>
      {order.expiresAt ? (
        <Text variant="small" color="quiet" align="center">
          {t('wallet.outcome.details', { date: format.date(order.expiresAt) })}
        </Text>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({ card: { alignItems: 'center', gap: 8, paddingVertical: 8 } })
