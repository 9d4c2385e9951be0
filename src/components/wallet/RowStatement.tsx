import type { StatementEntry } from '@nabda/core/contract/wallet'
import { isolate } from '@nabda/core/format/text'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import Row from '../common/Row'
import Text from '../common/Text'
import { lotName } from './wording'

type Props = { entry: StatementEntry }

export default function RowStatement({ entry }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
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

  const namesLot = ['added', 'voided', 'reinstated'].includes(kind)
  // A membership is never counted.
  const figures = entry.unlimited ? null : (
    <View style={styles.figures}>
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
      detail={booking ? format.dayTime(booking.startsAt) : (note ?? undefined)}
      trailing={figures}>
      <Text variant="caption" color="quiet">
        {format.join(format.date(entry.createdAt), !namesLot && name)}
      </Text>
    </Row>
  )
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end' } })
