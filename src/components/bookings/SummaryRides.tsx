import type { BookingLists } from '@nabda/core/contract/bookings'
import { isMilestone, nextMilestone } from '@nabda/core/rules/milestones'
import Award from 'lucide-react-native/icons/award'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import { makeStyles } from '../../global/theme/makeStyles'
import Inline from '../common/Inline'
import ProgressBar from '../common/ProgressBar'
import Tag from '../common/Tag'
import Text from '../common/Text'

type Props = BookingLists['totals']

const MILESTONES_SHOWN = 3

export default function SummaryRides({ rides, minutes }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const styles = useStyles()
  const next = nextMilestone(rides)
  const toGo = t('bookings.past.toGo', { count: next - rides })
  const reached = Array.from({ length: rides }, (_, index) => index + 1).filter(isMilestone)
  const figures = [
    { value: rides, label: t('bookings.past.rides', { count: rides }) },
    { value: minutes, label: t('classes.detail.minutes', { count: minutes }) },
    { value: next, label: t('bookings.past.nextMilestone') },
  ]
  return (
    <View style={styles.summary}>
      <Inline spread gap={16}>
        {figures.map(({ value, label }) => (
          <View accessible key={label}>
            <Text variant="display">{format.number(value)}</Text>
            <Text variant="caption" color="quiet">
              {label}
            </Text>
          </View>
        ))}
      </Inline>
      <View style={styles.progress}>
        <ProgressBar color="accent" progress={rides / next} label={toGo} />
        <Text aria-hidden variant="caption" color="quiet">
          {toGo}
        </Text>
      </View>
      <Inline>
        {reached.slice(-MILESTONES_SHOWN).map((count) => (
          <Tag
            key={count}
            tone="accent"
            icon={Award}
            label={t('bookings.past.milestone', { count })}
          />
        ))}
      </Inline>
    </View>
  )
}

const useStyles = makeStyles(({ colors, margin }) => ({
  summary: { borderBottomColor: colors.hairline, borderBottomWidth: 1, gap: 16, padding: margin },
  progress: { gap: 8 },
}))
