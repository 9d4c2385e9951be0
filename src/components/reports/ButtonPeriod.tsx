import type { DateRange } from '@nabda/core/contract/classes'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import { makeStyles } from '../../global/theme/makeStyles'
import Icon from '../common/Icon'
import Inline from '../common/Inline'
import Text from '../common/Text'
import Touch from '../common/Touch'
import { formatPeriod } from './formatting'
import type { PeriodSelection } from './FormPeriod'

type Props = { selection: PeriodSelection; period: DateRange; onPress: () => void }

export default function ButtonPeriod({ selection, period, onPress }: Props): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const format = useFormat()
  const option = typeof selection === 'string' ? selection : 'custom'
  return (
    <Touch accessibilityHint={t('reports.period.change')} onPress={onPress} style={styles.button}>
      <Inline spread gap={4} style={styles.labels}>
        <Text variant="label">{t(`reports.period.options.${option}`)}</Text>
        <Text variant="caption" color="quiet">
          {formatPeriod(period, format)}
        </Text>
      </Inline>
      <Icon icon={ChevronDown} size={18} />
    </Touch>
  )
}

const useStyles = makeStyles(({ colors, margin, radius, readableWidth, target }) => ({
  button: {
    alignItems: 'center',
    alignSelf: 'center',
    borderColor: colors.outline,
    borderRadius: radius.button,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 8,
    marginTop: 16,
    maxWidth: readableWidth - 2 * margin,
    minHeight: target,
    paddingHorizontal: 12,
    paddingVertical: 4,
    width: '100%',
  },
  labels: { flex: 1 },
}))
