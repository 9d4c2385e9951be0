import type { DateRange } from '@nabda/core/contract/classes'
import type { ReportInterval } from '@nabda/core/contract/studio/reportFigures'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useChangeAnnouncement } from '../../global/hooks/useAnnouncement'
import { useFormat } from '../../global/hooks/useFormat'
import ButtonIcon from '../common/ButtonIcon'
import Inline from '../common/Inline'
import Text from '../common/Text'
import { formatBucket } from './formatting'
import PlotColumns from './PlotColumns'

type Point = DateRange & { value: number; valueLabel: string }

type Props = { points: Point[]; interval: ReportInterval }

/** A time series with a readout of one point, initially the highest. */
export default function ChartSeries({ points, interval }: Props): ReactElement | null {
  const { t } = useTranslation()
  const format = useFormat()
  const values = points.map((point) => point.value)
  const [selectedIndex, setSelectedIndex] = useState(values.lastIndexOf(Math.max(...values)))
  const [first, selected, last] = [points[0], points[selectedIndex], points.at(-1)]
  const bucketLabel = selected && formatBucket(selected, interval, format)
  useChangeAnnouncement(format.join(bucketLabel, selected?.valueLabel))
  if (!first || !selected || !last) return null
  return (
    <View style={styles.chart}>
      <View style={styles.toolbar}>
        <View accessible testID="chart-readout" style={styles.readout}>
          <Text variant="subheading">{selected.valueLabel}</Text>
          <Text variant="caption" color="quiet">
            {bucketLabel}
          </Text>
        </View>
        <ButtonIcon
          directional
          icon={ChevronLeft}
          label={t('reports.chart.earlier')}
          disabled={selected === first}
          onPress={() => setSelectedIndex(selectedIndex - 1)}
        />
        <ButtonIcon
          directional
          icon={ChevronRight}
          label={t('reports.chart.later')}
          disabled={selected === last}
          onPress={() => setSelectedIndex(selectedIndex + 1)}
        />
      </View>
      <PlotColumns values={values} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
      <Inline spread aria-hidden>
        <Text variant="caption" color="quiet">
          {format.dayMonth(first.from)}
        </Text>
        <Text variant="caption" color="quiet">
          {format.dayMonth(last.to)}
        </Text>
      </Inline>
    </View>
  )
}

const styles = StyleSheet.create({
  chart: { gap: 8 },
  toolbar: { alignItems: 'center', flexDirection: 'row' },
  readout: { flex: 1 },
})
