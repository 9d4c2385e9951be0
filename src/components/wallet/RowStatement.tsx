import type { StatementEntry } from '@nabda/core/contract/wallet'
import { isolate } from '@nabda/core/format/text'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import { useLayout } from '../../global/hooks/useLayout'
import Row from '../common/Row'
import Text from '../common/Text'
import { lotName } from './wording'

type Props = { entry: StatementEntry }

const EXPLAINED_STATUSES = ['late_cancelled', 'no_show', 'moved'] as const

export default function RowStatement({ entry }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { cramped } = useLayout()
  const { kind, reason, delta, booking, note } = entry
  const name = lotName(entry, t, format)
  const type = booking ? format.pick(booking, 'type') : ''

  function explanation(): string {
    if (kind === 'added') {
      return t(`wallet.statement.${reason === 'purchase' ? 'bought' : reason}`, { name })
    }
    if (kind !== 'returned') return t(`wallet.statement.${kind}`, { name, type })
    const cause = (booking?.status === 'cancelled' && booking.cancelReason) || 'forfeit'
    return t(`wallet.statement.returned.${cause}`, { type })
  }

  /** Why a spent credit did not return, or belongs to another class than the one named. */
  function describeBookingStatus(): string | undefined {
    const status = EXPLAINED_STATUSES.find((each) => each === booking?.status)
    return kind === 'spent' && status ? t(`wallet.statement.bookingStatus.${status}`) : undefined
  }

  const namesLot = ['added', 'voided', 'reinstated'].includes(kind)
  // A membership is never counted.
  const figures = entry.unlimited ? null : (
    <View style={cramped ? styles.inlineFigures : styles.figures}>
      <Text variant="heading" color={delta > 0 ? 'accent' : 'ink'}>
        {isolate(delta > 0 ? `+${delta}` : String(delta).replace('-', '−'))}
      </Text>
      <Text variant="caption" color="quiet">
        {t('wallet.statement.balance', { balance: entry.balanceAfter })}
      </Text>
    </View>
  )
  return (
    <Row
      title={explanation()}
      detail={
        booking
          ? format.join(
              t('wallet.statement.classTime', { time: format.dayTime(booking.startsAt) }),
              describeBookingStatus(),
            )
          : (note ?? undefined)
      }
      trailing={figures}>
      <Text variant="caption" color="quiet">
        {format.join(format.date(entry.createdAt), !namesLot && name)}
      </Text>
    </Row>
  )
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end' },
  inlineFigures: { alignItems: 'baseline', flexDirection: 'row', gap: 12 },
})
