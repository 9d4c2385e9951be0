import type { StudioDate } from '@nabda/core/rules/time'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import Button from '../common/Button'
import type { WeekProps } from './week'

type Props = Pick<WeekProps, 'onReopen'> & { date: StudioDate }

export default function ButtonReopen({ date, onReopen }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <Button
      small
      needsNetwork
      variant="plain"
      label={t('schedule.reopen')}
      spokenLabel={t('schedule.reopenOn', { day: format.day(date, 'long') })}
      onPress={() => onReopen(date)}
    />
  )
}
