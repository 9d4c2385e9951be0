import type { ClassSummary } from '@nabda/core/contract/classes'
import Check from 'lucide-react-native/icons/check'
import Moon from 'lucide-react-native/icons/moon'
import Sun from 'lucide-react-native/icons/sun'
import Sunrise from 'lucide-react-native/icons/sunrise'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import Button from '../common/Button'
import ButtonGroup from '../common/ButtonGroup'
import Chip from '../common/Chip'
import Inline from '../common/Inline'
import SectionTitle from '../common/SectionTitle'
import Sheet from '../common/Sheet'
import Text from '../common/Text'
import {
  AFTERNOON_FROM,
  countOf,
  EVENING_FROM,
  type Filters,
  noFilters,
  timesOfDay,
} from './filters'

type Props = {
  visible: boolean
  /** Whose instructors are offered. */
  classes: readonly ClassSummary[]
  value: Filters
  onChange: (filters: Filters) => void
  onClose: () => void
}

const icons = { morning: Sunrise, afternoon: Sun, evening: Moon }

function toggled<Item>(list: Item[], item: Item): Item[] {
  return list.includes(item) ? list.filter((other) => other !== item) : [...list, item]
}

export default function SheetFilters({
  visible,
  classes,
  value,
  onChange,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const names = new Map(
    classes.map(({ instructorId, instructor }) => [instructorId, format.pick(instructor, 'name')]),
  )
  const instructors = [...names].sort(([, first], [, second]) => first.localeCompare(second))
  const { instructorIds, times } = value
  return (
    <Sheet
      visible={visible}
      title={t('classes.filters.title')}
      onClose={onClose}
      footer={
        <ButtonGroup>
          <Button
            variant="outlined"
            label={t('classes.filters.clear')}
            disabled={countOf(value) === 0}
            onPress={() => onChange(noFilters)}
          />
          <Button label={t('classes.filters.show')} onPress={onClose} />
        </ButtonGroup>
      }>
      <SectionTitle title={t('classes.filters.timeOfDay')} />
      <Inline>
        {timesOfDay.map((time) => (
          <Chip
            key={time}
            label={t(`classes.filters.${time}`)}
            icon={times.includes(time) ? Check : icons[time]}
            selected={times.includes(time)}
            onPress={() => onChange({ ...value, times: toggled(times, time) })}
          />
        ))}
      </Inline>
      <Text variant="caption" color="quiet">
        {t('classes.filters.hours', {
          afternoon: format.clock(AFTERNOON_FROM),
          evening: format.zoned(format.clock(EVENING_FROM)),
        })}
      </Text>
      {instructors.length > 0 && <SectionTitle title={t('classes.filters.instructor')} />}
      <Inline>
        {instructors.map(([id, name]) => (
          <Chip
            key={id}
            label={name}
            selected={instructorIds.includes(id)}
            onPress={() => onChange({ ...value, instructorIds: toggled(instructorIds, id) })}
          />
        ))}
      </Inline>
    </Sheet>
  )
}
