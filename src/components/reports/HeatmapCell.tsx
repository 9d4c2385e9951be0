import type { TimeSlot } from '@nabda/core/contract/studio/reportFigures'
import { calculateOccupancy } from '@nabda/core/rules/reportMetrics'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import { useTheme } from '../../global/hooks/useTheme'
import { makeStyles } from '../../global/theme/makeStyles'
import Text from '../common/Text'
import { formatPercent, formatSlot } from './formatting'
import { getOccupancyLevel } from './occupancyLevels'

type Props = { slot: TimeSlot | undefined }

export default function HeatmapCell({ slot }: Props): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles()
  const format = useFormat()
  if (!slot) {
    return (
      <View style={styles.cell}>
        <View style={styles.emptyMarker} />
      </View>
    )
  }
  const percent = calculateOccupancy(slot) ?? 0
  const level = getOccupancyLevel(percent)
  const label = format.list([
    formatSlot(slot, format),
    t('reports.occupancy.percentFull', { percent: formatPercent(percent) }),
    t('reports.counts.classes', { count: slot.classCount }),
  ])
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.cell, { backgroundColor: colors[level.background] }]}>
      <Text variant="label" color={level.text} align="center">
        {percent}
      </Text>
    </View>
  )
}

const useStyles = makeStyles(({ colors, radius }) => ({
  cell: {
    alignItems: 'center',
    borderRadius: radius.button,
    flex: 1,
    justifyContent: 'center',
    minHeight: 36,
  },
  emptyMarker: { backgroundColor: colors.hairline, borderRadius: 2, height: 4, width: 4 },
}))
