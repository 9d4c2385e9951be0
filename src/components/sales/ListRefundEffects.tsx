import type { RefundPreview } from '@nabda/core/contract/studio/sales'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import SectionTitle from '../common/SectionTitle'
import Text from '../common/Text'

type Props = { preview: RefundPreview; unlimited: boolean }

export default function ListRefundEffects({ preview, unlimited }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { creditsVoided: count, ridesTaken, classes, membershipEndsAt } = preview
  const credits =
    count > 0 ? t('sales.refund.creditsVoided', { count }) : t('sales.refund.nothingLeft')
  return (
    <View style={styles.effects}>
      <Text weight="bold">{unlimited ? t('sales.refund.membershipEnds') : credits}</Text>
      {membershipEndsAt ? (
        <Text>{t('sales.refund.laterMembership', { date: format.date(membershipEndsAt) })}</Text>
      ) : null}
      {ridesTaken > 0 && <Text>{t('sales.refund.ridesTaken', { count: ridesTaken })}</Text>}
      {classes.length > 0 && <SectionTitle title={t('sales.refund.bookings')} />}
      {classes.map((session) => (
        <Text key={session.id} variant="small">
          {format.join(
            format.pick(session, 'type'),
            format.zoned(format.dayTime(session.startsAt)),
          )}
        </Text>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({ effects: { gap: 4 } })
