import type { ClassSummary } from '@nabda/core/contract/classes'
import { noShowsOpenAt } from '@nabda/core/rules/attendance'
import { isBefore } from '@nabda/core/rules/time'
import Bike from 'lucide-react-native/icons/bike'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import StateEmpty from '../common/StateEmpty'

type Props = { session: ClassSummary; now: number; onBack: () => void }

export default function StateNoWalkIns({ session, now, onBack }: Props): ReactElement {
  const { t } = useTranslation()
  const time = useFormat().time(noShowsOpenAt(session.startsAt))
  const phase = isBefore(now, session.startsAt) ? 'full' : 'started'
  const reason = session.status === 'cancelled' ? 'cancelled' : phase
  return (
    <StateEmpty
      icon={Bike}
      title={t(`roster.walkIn.${reason}.title`)}
      message={t(`roster.walkIn.${reason}.message`, { time })}
      action={{ label: t('roster.walkIn.back'), variant: 'outlined', onPress: onBack }}
    />
  )
}
