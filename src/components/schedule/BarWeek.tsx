import { WEEK_DAYS } from '@nabda/core/rules/schedule'
import { addStudioDays, type StudioDate } from '@nabda/core/rules/time'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useChangeAnnouncement } from '../../global/hooks/useAnnouncement'
import { useFormat } from '../../global/hooks/useFormat'
import ButtonIcon from '../common/ButtonIcon'
import Text from '../common/Text'
import { weekOf } from './week'

type Props = { date: StudioDate; detail?: string; onChange: (date: StudioDate) => void }

/** Steps from week to week. */
export default function BarWeek({ date, detail, onChange }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { from, to } = weekOf(date)
  const weekLabel = t('schedule.span', { from: format.dayMonth(from), to: format.dayMonth(to) })
  useChangeAnnouncement(weekLabel)
  return (
    <View style={styles.bar}>
      <ButtonIcon
        filled
        directional
        icon={ChevronLeft}
        label={t('schedule.previousWeek')}
        onPress={() => onChange(addStudioDays(from, -WEEK_DAYS))}
      />
      <View accessible style={styles.words}>
        <Text variant="subheading" align="center">
          {weekLabel}
        </Text>
        {detail ? (
          <Text variant="caption" color="quiet" align="center">
            {detail}
          </Text>
        ) : null}
      </View>
      <ButtonIcon
        filled
        directional
        icon={ChevronRight}
        label={t('schedule.nextWeek')}
        onPress={() => onChange(addStudioDays(from, WEEK_DAYS))}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', flexDirection: 'row', gap: 8 },
  words: { flex: 1 },
})
