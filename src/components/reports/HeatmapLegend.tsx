import { isolate } from '@nabda/core/format/text'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '../../global/hooks/useTheme'
import Inline from '../common/Inline'
import Text from '../common/Text'
import { formatPercent } from './formatting'
import { OCCUPANCY_LEVELS } from './occupancyLevels'

export default function HeatmapLegend(): ReactElement {
  const { colors } = useTheme()
  return (
    <Inline aria-hidden spread>
      {OCCUPANCY_LEVELS.map(({ min, max, background }) => (
        <Inline key={min} gap={4}>
          <View style={[styles.swatch, { backgroundColor: colors[background] }]} />
          <Text variant="caption" color="quiet">
            {isolate(`${min}–${formatPercent(max)}`)}
          </Text>
        </Inline>
      ))}
    </Inline>
  )
}

const styles = StyleSheet.create({
  swatch: { borderRadius: 2, height: 12, width: 12 },
})
