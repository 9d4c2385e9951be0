import type { StudioDate } from '@nabda/core/rules/time'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import { makeStyles } from '../../global/theme/makeStyles'
import Icon from '../common/Icon'
import Inline from '../common/Inline'
import Text from '../common/Text'
import Touch from '../common/Touch'

type Props = { day: StudioDate; filterCount: number; onFilter: () => void }

/** The chosen day in words, and the way to the filters. */
export default function BarDay({ day, filterCount, onFilter }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const styles = useStyles()
  const zone = format.zoneNote()
  const filtering = filterCount > 0
  return (
    <Inline spread gap={0} style={styles.bar}>
      <Inline style={styles.day}>
        <Text role="heading" variant="subheading">
          {format.day(day, 'long')}
        </Text>
        {zone ? (
          <Text variant="caption" color="quiet">
            {zone}
          </Text>
        ) : null}
      </Inline>
      <Touch onPress={onFilter} style={styles.filters}>
        <Icon icon={SlidersHorizontal} size={16} />
        <Text variant="small" weight={filtering ? 'bold' : 'regular'}>
          {filtering
            ? t('classes.filters.active', { number: filterCount })
            : t('classes.filters.title')}
        </Text>
      </Touch>
    </Inline>
  )
}

const useStyles = makeStyles(({ margin, radius, target }) => ({
  bar: { paddingHorizontal: margin - 8, paddingTop: 6 },
  day: { flexShrink: 1, paddingHorizontal: 8 },
  filters: {
    alignItems: 'center',
    borderRadius: radius.button,
    flexDirection: 'row',
    gap: 8,
    minHeight: target,
    paddingHorizontal: 8,
  },
}))
