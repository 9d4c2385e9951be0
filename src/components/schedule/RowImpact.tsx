import type { AffectedClass } from '@nabda/core/contract/studio/impact'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import { makeStyles } from '../../global/theme/makeStyles'
import Inline from '../common/Inline'
import Text from '../common/Text'
import { hasAdverseOutcome } from './impact'
import { useSkipText } from './useSkipText'

type Props = { affected: AffectedClass }

export default function RowImpact({ affected }: Props): ReactElement {
  const { class: session, skipped, riders } = affected
  const { t } = useTranslation()
  const format = useFormat()
  const describeSkip = useSkipText()
  const styles = useStyles()
  return (
    <View style={styles.row}>
      <View accessible>
        <Text variant="label">{format.dayTime(session.startsAt)}</Text>
        <Text variant="caption" color="quiet">
          {t('schedule.taughtBy', {
            type: format.pick(session, 'type'),
            instructor: format.pick(session.instructor, 'name'),
          })}
        </Text>
      </View>
      {skipped && (
        <Text variant="caption" weight="medium" color="warning">
          {describeSkip(skipped)}
        </Text>
      )}
      {riders.map((rider, index) => (
        <Inline accessible spread gap={4} key={index}>
          <Text variant="small">{rider.name}</Text>
          <Text variant="caption" color={hasAdverseOutcome(rider) ? 'danger' : 'quiet'}>
            {t(`schedule.impact.outcomes.${rider.outcome}`, {
              from: rider.fromBike,
              to: rider.toBike,
            })}
          </Text>
        </Inline>
      ))}
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  row: { borderTopColor: colors.hairline, borderTopWidth: 1, gap: 8, paddingTop: 12 },
}))
