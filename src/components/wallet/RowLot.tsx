import type { CreditLot } from '@nabda/core/contract/wallet'
import { isExpired } from '@nabda/core/rules/credits'
import { daysLeft } from '@nabda/core/rules/orders'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import { makeStyles } from '../../global/theme/makeStyles'
import Inline from '../common/Inline'
import ProgressBar from '../common/ProgressBar'
import Text from '../common/Text'
import { lotName } from './wording'

type Props = { lot: CreditLot; now: number }

const EXPIRING_DAYS = 7

export default function RowLot({ lot, now }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const styles = useStyles()
  const { total, remaining } = lot
  // A wallet kept on the phone can outlive a lot.
  const state = lot.state === 'active' && isExpired(lot, now) ? 'expired' : lot.state
  const active = state === 'active'
  const days = daysLeft(lot, now)
  const expiring = active && days <= EXPIRING_DAYS
  const name = lotName(lot, t, format)

  function countText(): string {
    const lapsed = lot.lapsed || remaining
    if (state === 'refunded') return t('wallet.order.status.refunded')
    if (lot.unlimited) return t('wallet.unlimited')
    if (active) return t('wallet.lot.left', { remaining, total })
    return lapsed > 0 ? t('wallet.lot.unused', { lapsed, total }) : t('wallet.lot.allUsed')
  }

  function expiryText(): string {
    const date = format.date(lot.expiresAt)
    if (state === 'expired') return t('wallet.lot.expired', { date })
    if (!expiring) return t('wallet.lot.expires', { date })
    return days === 0 ? t('wallet.lot.expiresToday') : t('wallet.lot.expiresIn', { count: days })
  }

  const share = lot.unlimited ? 1 : remaining / total
  return (
    <View style={styles.lot}>
      <Inline spread>
        <Text variant="subheading" color={active ? 'ink' : 'quiet'}>
          {name}
        </Text>
        <Text variant="small" color={active ? 'ink' : 'quiet'}>
          {countText()}
        </Text>
      </Inline>
      <View aria-hidden>
        <ProgressBar progress={active ? share : 0} label={name} />
      </View>
      {(active || state === 'expired') && (
        <Text
          variant="caption"
          color={expiring ? 'accent' : 'quiet'}
          weight={expiring ? 'medium' : 'regular'}>
          {expiryText()}
        </Text>
      )}
    </View>
  )
}

const useStyles = makeStyles(({ margin }) => ({
  lot: { gap: 8, paddingHorizontal: margin, paddingVertical: 12 },
}))
