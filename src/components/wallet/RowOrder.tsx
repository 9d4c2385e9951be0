import type { Order } from '@nabda/core/contract/orders'
import { providerName } from '@nabda/core/format/providers'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import { useLanguage } from '../../global/hooks/useLanguage'
import { makeStyles } from '../../global/theme/makeStyles'
import Tag from '../common/Tag'
import Text from '../common/Text'
import Touch from '../common/Touch'
import { amountText, failureText } from './wording'

type Props = { order: Order; onPress: () => void }

export default function RowOrder({ order, onPress }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { language } = useLanguage()
  const styles = useStyles()
  const { status } = order
  return (
    <Touch onPress={onPress} style={styles.row}>
      <View style={styles.words}>
        <Text weight="medium">{format.pick(order, 'name')}</Text>
        <Text variant="caption" color="quiet">
          {format.join(
            format.date(order.paidAt ?? order.createdAt),
            order.provider && providerName(order.provider, language),
            order.sandbox && t('wallet.order.sandbox'),
            failureText(order, t),
          )}
        </Text>
      </View>
      <View>
        {status === 'paid' ? (
          <Text variant="small">{amountText(order, format)}</Text>
        ) : (
          <Tag
            label={t(`wallet.order.status.${status}`)}
            tone={status === 'failed' ? 'danger' : 'neutral'}
          />
        )}
      </View>
    </Touch>
  )
}

const useStyles = makeStyles(({ margin }) => ({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: margin,
    paddingVertical: 10,
  },
  words: { flex: 1, gap: 2, minWidth: '60%' },
}))
